from datetime import datetime, time, timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from ghalla.clock import SAUDI_TIME_ZONE, get_current_time
from ghalla.stores.audit import AuditAction, AuditEntry
from tests.zatca.support import (
    advance_clock,
    build_unpushed_sale,
    fetch_device_status,
    fetch_document,
    make_sale,
    report_due_documents,
)


@pytest.mark.parametrize(
    "statement",
    ["UPDATE documents SET xml = ''", "DELETE FROM documents", "TRUNCATE documents CASCADE"],
)
def test_database_refuses_to_change_issued_xml(server, device, statement):
    make_sale(device)
    with server.session_factory() as session, pytest.raises(IntegrityError, match="append-only"):
        session.execute(text(statement))


def test_missing_documents_are_gaps_until_they_arrive(device):
    records = [build_unpushed_sale(device) for _ in range(3)]
    gap_counts = []
    for record in reversed(records):
        device.apply_records(record)
        gap_counts.append(fetch_device_status(device)["gap_count"])
    assert gap_counts == [2, 1, 0]


@pytest.mark.parametrize(("field", "value"), [("previous_hash", "b3RoZXI="), ("icv", 0)])
def test_document_that_does_not_continue_the_chain_is_a_gap(device, field, value):
    make_sale(device)
    setattr(device.signer, field, value)
    sale = make_sale(device)
    status = fetch_device_status(device)
    assert (status["gap_count"], status["last_gap_invoice_number"]) == (1, sale["invoice_number"])


def test_future_issue_date_is_rejected(worker, device):
    sale = make_sale(device, occurred_at=get_current_time() + timedelta(days=1))
    report_due_documents(worker)
    assert fetch_document(device, sale)["messages"][0]["code"] == "BR-KSA-04"


@pytest.mark.parametrize("clock_error", [timedelta(days=400), timedelta(days=-400)])
def test_impossible_issue_time_is_corrected_to_the_arrival(device, time_machine, clock_error):
    advance_clock(time_machine, seconds=1)
    sale = make_sale(device, occurred_at=get_current_time() + clock_error)
    assert (
        datetime.fromisoformat(fetch_document(device, sale)["effective_at"]) == get_current_time()
    )


def test_possible_issue_time_is_kept(device):
    sale = make_sale(device, occurred_at=get_current_time() - timedelta(minutes=2))
    document = fetch_document(device, sale)
    assert document["effective_at"] == document["issued_at"]


def test_document_dated_just_after_the_coming_midnight_waits_for_it(
    worker, zatca, shop, time_machine
):
    date = get_current_time().date() + timedelta(days=1)
    time_machine.move_to(datetime.combine(date, time(23, 58), SAUDI_TIME_ZONE), tick=False)
    device = shop.add_device()
    sale = make_sale(device, occurred_at=get_current_time() + timedelta(minutes=3))
    report_due_documents(worker)
    advance_clock(time_machine, minutes=3)
    report_due_documents(worker)
    assert fetch_document(device, sale)["state"] == "reported"


@pytest.mark.parametrize(
    ("is_confirmed", "action"),
    [(False, AuditAction.CLOCK_WARNING), (True, AuditAction.CLOCK_CONFIRMED)],
)
def test_clock_warning_is_written_to_the_audit_log(shop, device, is_confirmed, action):
    warning = {
        "reason": "server_offset",
        "device_time": "2030-01-01 10:00:00",
        "reference_time": "2027-01-01 10:00:00",
        "is_confirmed": is_confirmed,
    }
    device.apply_records(device.build_record("clock_warning", warning))
    [entry] = shop.list_rows(AuditEntry, action=action)
    assert entry.details["new_value"] == "2030-01-01 10:00:00"
