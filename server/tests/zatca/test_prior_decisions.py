"""A restored server is one that has not seen a document that ZATCA has."""

import pytest

from ghalla.operations.restore import start_new_epoch
from tests.zatca.support import (
    advance_clock,
    build_unpushed_sale,
    fetch_document,
    get_document_id,
    make_sale,
    replace_document,
    report_due_documents,
)


def upload_decision(device, sale, is_accepted):
    decision = {"document_id": get_document_id(sale), "is_accepted": is_accepted, "messages": []}
    response = device.client.post("/zatca/prior-decisions", {"decisions": [decision] * 2})
    assert response.status_code == 204


@pytest.mark.parametrize(("is_accepted", "expected"), [(True, "reported"), (False, "rejected")])
def test_replayed_document_takes_its_prior_decision(worker, zatca, device, is_accepted, expected):
    record = build_unpushed_sale(device)
    upload_decision(device, record["payload"], is_accepted)
    device.apply_records(record)
    report_due_documents(worker)
    assert (fetch_document(device, record["payload"])["state"], zatca.sent_numbers) == (
        expected,
        [],
    )


def test_decision_from_another_device_is_ignored(worker, zatca, shop, device):
    sale = make_sale(device)
    upload_decision(shop.add_device(), sale, is_accepted=True)
    report_due_documents(worker)
    assert zatca.sent_numbers == [sale["invoice_number"]]


def test_document_replayed_with_its_replacement_is_not_sent(worker, zatca, device):
    sale = make_sale(device)
    replace_document(device, sale)
    report_due_documents(worker)
    assert zatca.sent_numbers == [sale["invoice_number"]]


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 0), (8, 1)])
def test_restored_document_waits_a_week_for_its_device(
    worker, zatca, device, settings, time_machine, day_count, expected_count
):
    make_sale(device)
    start_new_epoch(settings.database_url)
    advance_clock(time_machine, days=day_count)
    report_due_documents(worker)
    assert len(zatca.sent_numbers) == expected_count


def test_restored_document_is_sent_once_its_device_has_pushed(worker, zatca, device, settings):
    sale = make_sale(device)
    start_new_epoch(settings.database_url)
    device.open_shift()
    report_due_documents(worker)
    assert zatca.sent_numbers == [sale["invoice_number"]]
