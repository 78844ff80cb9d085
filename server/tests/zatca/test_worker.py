from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Event

import pytest
from pydantic import SecretStr
from structlog.testing import capture_logs

from dev.fake_zatca import ADDRESS_MESSAGE
from ghalla.zatca.client import ZatcaRefusedError, ZatcaUnavailableError
from ghalla.zatca.credentials import decrypt_credentials
from ghalla.zatca.models import Csid, CsidType
from ghalla.zatca.reporting_queue import MAX_BLOCKING_ATTEMPTS
from tests.zatca.fatoora_mock import STALL
from tests.zatca.support import (
    REJECTED_PRICE,
    advance_clock,
    fetch_document,
    list_pulled_states,
    make_sale,
    report_due_documents,
)

UNAVAILABLE = ZatcaUnavailableError("timeout")
DEADLOCK_TIMEOUT_SECONDS = 60


def test_accepted_document_becomes_reported(worker, device):
    make_sale(device)
    report_due_documents(worker)
    assert list_pulled_states(device)[0]["state"] == "reported"


def test_rejection_carries_the_authority_message(worker, device):
    make_sale(device, REJECTED_PRICE)
    report_due_documents(worker)
    [state] = list_pulled_states(device)
    assert (state["state"], state["messages"][0]["text"]) == ("rejected", ADDRESS_MESSAGE)


def test_documents_go_oldest_first_after_an_outage(worker, zatca, device, time_machine):
    numbers = [make_sale(device)["invoice_number"] for _ in range(2)]
    zatca.fail_reports(UNAVAILABLE)
    report_due_documents(worker)
    numbers.append(make_sale(device)["invoice_number"])
    report_due_documents(worker)
    zatca.stop_failing()
    advance_clock(time_machine, seconds=2)
    report_due_documents(worker)
    assert zatca.sent_numbers[-3:] == numbers


def test_retry_delay_doubles(worker, zatca, device, time_machine):
    make_sale(device)
    zatca.fail_reports(UNAVAILABLE)
    attempt_counts = []
    for _ in range(8):
        advance_clock(time_machine, seconds=1)
        report_due_documents(worker)
        attempt_counts.append(len(zatca.sent_numbers))
    assert attempt_counts == [1, 1, 2, 2, 2, 2, 3, 3]


def test_timeout_then_409_is_reported_with_identical_bytes(worker, device, fatoora, time_machine):
    sale = make_sale(device)
    fatoora.add_response(STALL)
    fatoora.add_response(409, {"reportingStatus": "NOT_REPORTED"})
    replace(worker, zatca_client=fatoora.create_client(timeout_seconds=1)).report_next_document()
    assert fetch_document(device, sale)["state"] == "pending"
    advance_clock(time_machine, seconds=2)
    report_due_documents(replace(worker, zatca_client=fatoora.create_client()))
    assert fetch_document(device, sale)["state"] == "reported"
    assert fatoora.requests[0].body == fatoora.requests[1].body


def test_document_of_a_killed_worker_is_sent_when_its_lease_ends(
    worker, zatca, device, time_machine
):
    sale = make_sale(device)
    zatca.fail_reports(SystemExit())
    with pytest.raises(SystemExit):
        worker.report_next_document()
    zatca.stop_failing()
    assert not worker.report_next_document()
    advance_clock(time_machine, minutes=1)
    report_due_documents(worker)
    assert fetch_document(device, sale)["state"] == "reported"


def test_late_failure_does_not_undo_another_workers_report(worker, zatca, device, time_machine):
    def outlast_lease(_invoice_number):
        zatca.stop_failing()
        advance_clock(time_machine, minutes=2)
        report_due_documents(worker)
        raise UNAVAILABLE

    sale = make_sale(device)
    zatca.before_report = outlast_lease
    worker.report_next_document()
    document = fetch_document(device, sale)
    assert (document["state"], document["fault"]) == ("reported", None)


def test_concurrent_workers_send_each_document_once_and_in_order(worker, zatca, shop):
    devices = [shop.add_device() for _ in range(3)]
    numbers = [[make_sale(device)["invoice_number"] for _ in range(4)] for device in devices]
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(report_due_documents, [worker] * 4))
    for expected in numbers:
        assert [number for number in zatca.sent_numbers if number in expected] == expected


def test_slow_response_delays_no_other_device(worker, zatca, shop, device):
    other_device = shop.add_device()
    slow_number = make_sale(device)["invoice_number"]
    make_sale(device)
    other_numbers = [make_sale(other_device)["invoice_number"] for _ in range(3)]
    stop_event = Event()

    def stall_first_device(invoice_number):
        if invoice_number == slow_number:
            stop_event.wait(DEADLOCK_TIMEOUT_SECONDS)
        if invoice_number in (slow_number, other_numbers[-1]):
            stop_event.set()

    zatca.before_report = stall_first_device
    worker.run_until_stopped(stop_event)
    assert sorted(zatca.sent_numbers) == sorted([slow_number, *other_numbers])


def test_refused_credentials_delay_no_other_device(worker, zatca, shop, device):
    sale, other_sale = make_sale(device), make_sale(shop.add_device())
    zatca.fail_reports(ZatcaRefusedError("invalid_credentials", "401"), device.invoice_prefix)
    report_due_documents(worker)
    assert fetch_document(device, sale)["fault"] == "invalid_credentials"
    assert fetch_document(device, other_sale)["state"] == "reported"


def test_backlog_takes_turns_with_other_devices(worker, zatca, shop, device):
    for _ in range(3):
        make_sale(device)
    other_sale = make_sale(shop.add_device())
    report_due_documents(worker)
    assert zatca.sent_numbers.index(other_sale["invoice_number"]) == 1


@pytest.mark.parametrize("error", [ZatcaRefusedError("document_too_large", "413"), KeyError()])
def test_document_that_always_fails_does_not_block_its_queue(
    worker, zatca, device, time_machine, error
):
    sales = [make_sale(device), make_sale(device)]
    zatca.fail_reports(error, sales[0]["invoice_number"])
    for attempt_index in range(MAX_BLOCKING_ATTEMPTS + 1):
        advance_clock(time_machine, seconds=2**attempt_index)
        report_due_documents(worker)
    assert [fetch_document(device, sale)["state"] for sale in sales] == ["pending", "reported"]


def test_changed_secret_key_is_a_credential_fault(worker, settings, device):
    sale = make_sale(device)
    changed_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})
    report_due_documents(replace(worker, settings=changed_settings))
    assert fetch_document(device, sale)["fault"] == "invalid_credentials"


def test_api_secret_reaches_neither_the_log_nor_the_device(worker, shop, device, fatoora):
    make_sale(device)
    [csid] = shop.list_rows(Csid, type=CsidType.PRODUCTION)
    secret = decrypt_credentials(worker.settings, csid).secret
    fatoora.add_response(401, {"message": f"Unknown secret {secret}"})
    with capture_logs() as log_entries:
        replace(worker, zatca_client=fatoora.create_client()).report_next_document()
    assert [entry["event"] for entry in log_entries] == ["report_deferred"]
    assert secret not in f"{log_entries} {device.pull_page()}"
