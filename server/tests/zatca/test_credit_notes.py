from tests.support.api import read_json
from tests.zatca.support import (
    REJECTED_PRICE,
    build_unpushed_sale,
    fetch_document,
    make_sale,
    replace_document,
    report_due_documents,
    void_sale,
)


def test_note_waits_while_its_invoice_is_rejected(worker, zatca, device):
    sale = make_sale(device, REJECTED_PRICE)
    note = void_sale(device, sale)
    later_sale = make_sale(device)
    report_due_documents(worker)
    assert zatca.sent_numbers == [sale["invoice_number"], later_sale["invoice_number"]]
    assert fetch_document(device, note)["awaited_invoice_number"] == sale["invoice_number"]


def test_note_is_sent_after_the_replacement_of_its_invoice(worker, zatca, device):
    sale = make_sale(device, REJECTED_PRICE)
    report_due_documents(worker)
    note = void_sale(device, sale)
    replace_document(device, sale)
    report_due_documents(worker)
    assert zatca.sent_numbers[1:] == [sale["invoice_number"], note["invoice_number"]]


def test_note_for_a_reported_invoice_is_sent_at_once(worker, device):
    sale = make_sale(device)
    report_due_documents(worker)
    note = void_sale(device, sale)
    report_due_documents(worker)
    assert fetch_document(device, note)["state"] == "reported"


def test_note_follows_the_invoice_of_a_retired_device(worker, zatca, shop, device):
    retired_device = shop.add_device()
    *_, sale = [make_sale(retired_device) for _ in range(3)]
    read_json(shop.owner.post(f"/devices/{retired_device.id}/retire"))
    note = void_sale(device, sale)
    report_due_documents(worker)
    assert zatca.sent_numbers[2:] == [sale["invoice_number"], note["invoice_number"]]


def test_note_does_not_wait_for_an_invoice_that_the_server_lacks(worker, device):
    note = void_sale(device, build_unpushed_sale(device)["payload"])
    report_due_documents(worker)
    assert fetch_document(device, note)["state"] == "reported"
