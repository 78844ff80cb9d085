import pytest

from ghalla.purchasing.models import Supplier
from tests.purchasing.records import (
    build_deletion_record,
    build_details,
    build_edit_record,
    build_line,
    build_receipt_record,
    build_supplier,
    build_supplier_record,
    pull_rows,
    push_for_statuses,
    receive_lines,
)
from tests.support.shop import Shop


@pytest.fixture
def supplier(device):
    supplier = build_supplier()
    device.apply_records(build_supplier_record(device, supplier))
    return supplier


def pull_deletion_state(device):
    [supplier] = pull_rows(device, "suppliers")
    return {field: supplier[field] for field in ("is_deleted", "has_purchases")}


def test_older_edit_loses(shop, device, supplier):
    older, newer = (build_supplier_record(device, supplier, name=name) for name in "AB")
    assert push_for_statuses(device, newer, older) == [200, 409]
    assert shop.list_rows(Supplier)[0].name == "B"


def test_deletion_reaches_other_devices(device, other_device, supplier):
    device.apply_records(build_supplier_record(device, supplier, is_deleted=True))
    assert pull_rows(other_device, "suppliers")[0]["is_deleted"]


def test_deletion_is_refused_after_a_purchase_in_another_branch(shop, device, product, supplier):
    other_branch_device = shop.register_device(shop.add_branch())
    receive_lines(other_branch_device, build_line(product), supplier_id=supplier["id"])
    device.pull_page()
    assert push_for_statuses(device, build_supplier_record(device, supplier, is_deleted=True)) == [
        409
    ]
    assert pull_deletion_state(device) == {"is_deleted": False, "has_purchases": True}


def test_late_purchase_restores_a_deleted_supplier(device, other_device, product, supplier):
    receipt = build_receipt_record(other_device, [build_line(product)], supplier_id=supplier["id"])
    device.apply_records(build_supplier_record(device, supplier, is_deleted=True))
    other_device.apply_records(receipt)
    assert pull_deletion_state(device) == {"is_deleted": False, "has_purchases": True}


def test_supplier_replayed_after_its_purchase_has_purchases(shop, device, product):
    supplier = build_supplier()
    receive_lines(device, build_line(product), supplier_id=supplier["id"])
    device.apply_records(build_supplier_record(device, supplier))
    assert shop.list_rows(Supplier)[0].has_purchases


def test_draft_blocks_deletion_until_it_is_deleted(device, supplier, purchase_id):
    statuses = push_for_statuses(
        device,
        build_edit_record(device, purchase_id, details=build_details(supplier_id=supplier["id"])),
        build_supplier_record(device, supplier, is_deleted=True),
        build_deletion_record(device, purchase_id),
        build_supplier_record(device, supplier, is_deleted=True),
    )
    assert statuses == [200, 409, 200, 200]


def test_purchase_cannot_name_the_supplier_of_another_store(server, product, supplier):
    device = Shop.create(server).register_device()
    receipt = build_receipt_record(device, [build_line(product)], supplier_id=supplier["id"])
    assert push_for_statuses(device, receipt) == [403]
