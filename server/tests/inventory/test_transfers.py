import pytest

from tests.support.shop import Shop
from tests.support.stock import (
    build_transfer_record,
    count_stock,
    read_level,
    receive_stock,
    sum_moves,
)


@pytest.fixture
def branch_id(shop):
    return shop.add_branch()


def test_transfer_moves_stock_at_the_source_cost(shop, device, product, branch_id):
    device.apply_records(build_transfer_record(device, product, "20.000", branch_id))
    assert read_level(shop, product) == ("30.000", "3.00")
    assert sum_moves(shop, branch_id=branch_id) == ("20.000", "60.00")


def test_transfer_is_weighted_into_the_destination_average(shop, device, product, branch_id):
    receive_stock(shop, product, "20", "100.00", branch_id=branch_id)
    device.apply_records(build_transfer_record(device, product, "20.000", branch_id))
    assert read_level(shop, product, branch_id) == ("40.000", "4.00")


def test_stock_of_unknown_cost_keeps_the_destination_average(shop, device, branch_id):
    product = device.add_product()
    receive_stock(shop, product, "20", "100.00", branch_id=branch_id)
    device.apply_records(build_transfer_record(device, product, "20.000", branch_id))
    assert read_level(shop, product, branch_id) == ("40.000", "5.00")


def test_transfer_already_counted_at_the_destination_is_added_once(
    shop, device, product, branch_id
):
    count_stock(shop.register_device(branch_id), product, "20.000", hour=13)
    device.apply_records(build_transfer_record(device, product, "20.000", branch_id, hour=12))
    assert read_level(shop, product, branch_id) == ("20.000", "3.00")


def test_transfer_to_the_same_branch_is_refused(shop, device, product):
    record = build_transfer_record(device, product, "1.000", shop.branch_id)
    assert device.push_records(record)[0]["status"] == 422


def test_transfer_to_another_store_is_refused(server, device, product):
    record = build_transfer_record(device, product, "1.000", Shop.create(server).branch_id)
    assert device.push_records(record)[0]["status"] == 403
