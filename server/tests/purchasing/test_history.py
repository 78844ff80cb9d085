from datetime import timedelta

from ghalla.clock import get_current_time
from ghalla.purchasing.history import PAGE_SIZE
from tests.purchasing.records import (
    build_details,
    build_edit_record,
    build_line,
    build_receipt_record,
    build_supplier,
    pull_rows,
    receive_lines,
)
from tests.support.api import read_json


def subtract_days(day_count):
    return get_current_time() - timedelta(days=day_count)


def fetch_page(client, branch_id, **params):
    defaults = {"branch_id": str(branch_id), "received_before": get_current_time().isoformat()}
    return read_json(client.get("/purchases", **defaults | params))


def list_ids(purchases):
    return [purchase["id"] for purchase in purchases]


def test_pull_omits_purchases_older_than_90_days(device, product):
    receive_lines(device, build_line(product), occurred_at=subtract_days(91))
    recent = receive_lines(device, build_line(product), occurred_at=subtract_days(89))
    assert list_ids(pull_rows(device, "purchases")) == [recent["id"]]


def test_pull_includes_a_draft_of_any_age(device, purchase_id):
    edit = build_edit_record(device, purchase_id, details=build_details())
    device.apply_records(edit | {"occurred_at": subtract_days(200).isoformat()})
    assert list_ids(pull_rows(device, "purchases")) == [purchase_id]


def test_pull_omits_purchases_of_other_branches(shop, device, product):
    receive_lines(device, build_line(product))
    assert pull_rows(shop.register_device(shop.add_branch()), "purchases") == []


def test_pages_list_each_purchase_of_one_instant_once(shop, device, product):
    received_at = subtract_days(100)
    receipts = [
        build_receipt_record(device, [build_line(product)], received_at)
        for _ in range(PAGE_SIZE + 1)
    ]
    device.apply_records(*receipts)
    first_page = fetch_page(shop.owner, shop.branch_id)
    last = first_page["purchases"][-1]
    second_page = fetch_page(
        shop.owner, shop.branch_id, received_before=last["received_at"], last_id=last["id"]
    )
    listed_ids = list_ids(first_page["purchases"] + second_page["purchases"])
    assert sorted(listed_ids) == sorted(receipt["payload"]["id"] for receipt in receipts)
    assert (first_page["has_more"], second_page["has_more"]) == (True, False)


def test_page_is_filtered_by_supplier(shop, device, product):
    supplier_id = build_supplier()["id"]
    receive_lines(device, build_line(product))
    expected = receive_lines(device, build_line(product), supplier_id=supplier_id)
    page = fetch_page(shop.owner, shop.branch_id, supplier_id=supplier_id)
    assert list_ids(page["purchases"]) == [expected["id"]]
