from ghalla.stores.models import Role
from ghalla.zatca import status
from ghalla.zatca.client import ZatcaRefusedError
from tests.support.api import read_json
from tests.support.shop import Shop
from tests.zatca.support import (
    REJECTED_PRICE,
    advance_clock,
    fetch_device_status,
    make_sale,
    replace_document,
    report_due_documents,
)


def fetch_counts(client):
    return read_json(client.get("/zatca/status"))["counts"]


def test_each_state_is_counted(worker, device):
    make_sale(device)
    make_sale(device, REJECTED_PRICE)
    replaced_sale = make_sale(device, REJECTED_PRICE)
    report_due_documents(worker)
    replace_document(device, replaced_sale)
    assert fetch_counts(device.client) == {
        "pending": 1,
        "rejected": 1,
        "reported": 1,
        "warnings": 0,
    }


def test_late_report_is_listed_with_its_warning(worker, server, shop, device, time_machine):
    make_sale(device)
    advance_clock(time_machine, hours=25)
    report_due_documents(worker)
    owner = server.sign_in(shop.owner.contact)
    [document] = read_json(owner.get("/zatca/documents", category="warnings"))["documents"]
    assert (document["state"], document["messages"][0]["code"]) == ("reported", "BR-KSA-98")


def test_device_shows_its_backlog_and_credential_fault(worker, zatca, device):
    make_sale(device)
    make_sale(device)
    zatca.fail_reports(ZatcaRefusedError("invalid_credentials", "401"))
    report_due_documents(worker)
    device_status = fetch_device_status(device)
    assert (device_status["pending_count"], device_status["faults"]) == (2, ["invalid_credentials"])


def test_documents_are_paged_newest_first(shop, device, monkeypatch):
    monkeypatch.setattr(status, "PAGE_SIZE", 2)
    sale_ids = [make_sale(device)["id"] for _ in range(3)]
    first_page = read_json(shop.owner.get("/zatca/documents", category="pending"))
    cursor = first_page["next_cursor"]
    last_page = read_json(shop.owner.get("/zatca/documents", category="pending", cursor=cursor))
    documents = first_page["documents"] + last_page["documents"]
    assert [document["sale_id"] for document in documents] == sale_ids[::-1]
    assert last_page["next_cursor"] is None


def test_manager_sees_nothing_of_another_branch(shop, device):
    make_sale(device)
    body = read_json(shop.add_member(Role.MANAGER, shop.add_branch()).get("/zatca/status"))
    assert (body["counts"]["pending"], body["devices"]) == (0, [])


def test_another_store_cannot_read_a_document(server, device):
    path = f"/zatca/sales/{make_sale(device)['id']}/document"
    assert Shop.create(server).owner.get(path).status_code == 404


def test_cashier_cannot_read_the_status(shop):
    assert shop.add_member(Role.CASHIER).get("/zatca/status").status_code == 403
