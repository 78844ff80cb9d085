import pytest

from ghalla.devices.models import FlagCode, RecordFlag
from ghalla.inventory.models import StockMove
from ghalla.sales.models import Sale
from ghalla.stores.audit import AuditAction, AuditEntry
from ghalla.stores.models import Role
from ghalla.zatca.models import Document
from tests.support.api import read_json
from tests.zatca.support import (
    REJECTED_PRICE,
    fetch_document,
    get_document_id,
    list_pulled_states,
    make_sale,
    replace_document,
    report_due_documents,
)


@pytest.fixture
def sale(worker, device):
    """A sale whose document is rejected."""
    sale = make_sale(device, REJECTED_PRICE)
    report_due_documents(worker)
    return sale


@pytest.fixture
def cashier_id(shop, device):
    cashier = shop.add_member(Role.CASHIER)
    read_json(device.bind_client(cashier))
    return cashier.get_member_id()


def request_resubmission(client, sale):
    return client.post(f"/zatca/documents/{get_document_id(sale)}/resubmission")


@pytest.mark.parametrize(("street", "expected"), [("Olaya", "rejected"), ("Tahlia", "reported")])
def test_replacement_is_reported_only_after_a_fix(worker, device, sale, street, expected):
    replace_document(device, sale, street=street)
    report_due_documents(worker)
    assert fetch_document(device, sale)["state"] == expected


def test_rejected_xml_stays_in_the_archive(shop, device, sale):
    replacement = replace_document(device, sale)
    archived = {document.icv: str(document.id) for document in shop.list_rows(Document)}
    assert archived == {1: get_document_id(sale), 2: get_document_id(replacement)}


def test_replacement_adds_no_sale_and_no_stock_move(shop, device, sale):
    replace_document(device, sale)
    assert (len(shop.list_rows(Sale)), len(shop.list_rows(StockMove))) == (1, 1)


def test_replacement_with_another_total_is_flagged(shop, device, sale):
    replace_document(device, sale, total="1.00")
    assert shop.list_rows(RecordFlag, code=FlagCode.TOTALS_MISMATCH)


def test_replacement_of_another_devices_document_does_not_clear_it(shop, device, sale):
    replace_document(shop.add_device(), sale)
    assert read_json(shop.owner.get("/zatca/status"))["counts"]["rejected"] == 1


def test_unrequested_replacement_by_a_cashier_is_flagged(shop, device, sale, cashier_id):
    replace_document(device, sale, actor_id=cashier_id)
    assert shop.list_rows(RecordFlag, code=FlagCode.PERMISSION_DENIED)


def test_cashiers_sync_may_answer_a_request(shop, device, sale, cashier_id):
    request_resubmission(shop.owner, sale)
    replace_document(device, sale, actor_id=cashier_id)
    assert not shop.list_rows(RecordFlag, code=FlagCode.PERMISSION_DENIED)


def test_request_reaches_the_issuing_device(shop, device, sale):
    device.pull_page()
    request_resubmission(shop.owner, sale)
    assert list_pulled_states(device)[0]["is_resubmission_requested"]


def test_repeated_request_and_its_answer_are_audited_once(shop, device, sale):
    request_resubmission(shop.owner, sale)
    request_resubmission(shop.owner, sale)
    replace_document(device, sale)
    [entry] = shop.list_rows(AuditEntry, action=AuditAction.INVOICE_RESUBMITTED)
    assert entry.subject == sale["invoice_number"]


def test_pending_document_cannot_be_resubmitted(shop, device):
    assert request_resubmission(shop.owner, make_sale(device)).json()["code"] == "not_rejected"


def test_retired_device_cannot_be_asked(shop, device, sale):
    read_json(shop.owner.post(f"/devices/{device.id}/retire"))
    assert request_resubmission(shop.owner, sale).json()["code"] == "issuer_retired"


def test_manager_of_another_branch_cannot_request(shop, sale):
    manager = shop.add_member(Role.MANAGER, shop.add_branch())
    assert request_resubmission(manager, sale).status_code == 404
    assert read_json(manager.post("/zatca/resubmissions")) == {"requested_count": 0}


def test_bulk_request_skips_replaced_and_reported_documents(worker, shop, device, sale):
    replace_document(device, sale)
    make_sale(device, REJECTED_PRICE)
    make_sale(shop.add_device(), REJECTED_PRICE)
    report_due_documents(worker)
    assert read_json(shop.owner.post("/zatca/resubmissions")) == {"requested_count": 2}
