import pytest

from ghalla.inventory.models import MoveType, WasteReason
from ghalla.stores.models import Role
from tests.support.stock import build_waste_record, read_level, receive_stock, sum_moves


@pytest.fixture
def reversal_payload(device, product):
    record = build_waste_record(device, product, "10.000")
    device.apply_records(record)
    return {"waste_id": record["payload"]["id"]}


def test_waste_is_posted_with_its_reason_at_the_average_cost(shop, device, product):
    device.apply_records(build_waste_record(device, product, "2.000", reason="damaged"))
    assert read_level(shop, product) == ("48.000", "3.00")
    assert sum_moves(shop, type=MoveType.WASTE, reason=WasteReason.DAMAGED) == ("-2.000", "-6.00")


def test_waste_repeated_in_another_record_is_posted_once(shop, device, product):
    record = build_waste_record(device, product, "2.000")
    device.apply_records(record, device.build_record("waste", record["payload"]))
    assert read_level(shop, product) == ("48.000", "3.00")


def test_zero_quantity_is_refused(device, product):
    assert device.push_records(build_waste_record(device, product, "0.000"))[0]["status"] == 422


def test_cashier_cannot_record_waste(shop, device, product):
    cashier = shop.add_member(Role.CASHIER)
    device.bind_client(cashier)
    record = build_waste_record(device, product, "2.000") | {"actor_id": cashier.get_member_id()}
    assert device.push_records(record)[0]["status"] == 403


def test_reversal_cancels_the_cost_after_the_average_has_changed(
    shop, device, product, reversal_payload
):
    receive_stock(shop, product, "50", "250.00", hour=13)
    device.apply_records(device.build_record("waste_reversal", reversal_payload))
    assert sum_moves(shop, type=MoveType.WASTE) == ("0.000", "0.00")
    assert read_level(shop, product) == ("100.000", "4.00")


def test_waste_is_reversed_at_most_once(shop, device, product, reversal_payload):
    for _ in range(2):
        device.apply_records(device.build_record("waste_reversal", reversal_payload))
    assert read_level(shop, product) == ("50.000", "3.00")


def test_waste_of_another_branch_cannot_be_reversed(shop, reversal_payload):
    other_device = shop.register_device(shop.add_branch())
    record = other_device.build_record("waste_reversal", reversal_payload)
    assert other_device.push_records(record)[0]["status"] == 404
