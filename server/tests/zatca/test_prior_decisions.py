"""A restored server is one that has not seen a document that ZATCA has."""

import pytest

from tests.zatca.support import (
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
