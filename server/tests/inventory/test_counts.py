import pytest

from ghalla.inventory.models import StockMove
from tests.support.stock import (
    build_count_record,
    count_stock,
    get_instant,
    read_level,
    receive_stock,
    sum_moves,
)


def test_count_posts_counted_minus_system_quantity(shop, device, product):
    count_id = count_stock(device, product, "47.500", hour=11)
    assert read_level(shop, product) == ("47.500", "3.00")
    assert sum_moves(shop, reference_id=count_id) == ("-2.500", "-7.50")


def test_offline_sale_from_before_a_count_is_subtracted_once(shop, device, product):
    count_id = count_stock(device, product, "45.000", hour=11)
    shop.add_device().sell_product(product, "5.000", occurred_at=get_instant(10))
    assert read_level(shop, product) == ("45.000", "3.00")
    assert sum_moves(shop, reference_id=count_id) == ("0.000", "0.00")


def test_count_by_a_device_unaware_of_a_synced_sale_has_no_variance(shop, device, product):
    shop.add_device().sell_product(product, "5.000", occurred_at=get_instant(10))
    count_id = count_stock(device, product, "45.000", hour=11)
    assert read_level(shop, product) == ("45.000", "3.00")
    assert sum_moves(shop, reference_id=count_id) == ("0.000", "0.00")


def test_sale_between_counting_and_submitting_stays_subtracted(shop, device, product):
    device.sell_product(product, "2.000", occurred_at=get_instant(12))
    count_stock(device, product, "49.000", hour=11)
    assert read_level(shop, product) == ("47.000", "3.00")


def test_late_move_is_compensated_on_the_first_count_after_it(shop, device, product):
    first_count_id = count_stock(device, product, "45.000", hour=11)
    second_count_id = count_stock(device, product, "44.000", hour=13)
    device.sell_product(product, "5.000", occurred_at=get_instant(10))
    assert sum_moves(shop, reference_id=first_count_id) == ("0.000", "0.00")
    assert sum_moves(shop, reference_id=second_count_id) == ("-1.000", "-3.00")


def test_compensation_has_the_business_date_of_the_count(shop, device, product):
    count_id = count_stock(device, product, "45.000", hour=35)
    device.sell_product(product, "5.000", occurred_at=get_instant(10))
    moves = shop.list_rows(StockMove, reference_id=count_id)
    assert [move.business_date for move in moves] == [get_instant(35).date()] * 2


def test_late_count_takes_its_share_of_a_later_variance(shop, device, product):
    later_count_id = count_stock(device, product, "40.000", hour=13)
    count_stock(shop.register_device(), product, "46.000", hour=11)
    assert read_level(shop, product) == ("40.000", "3.00")
    assert sum_moves(shop, reference_id=later_count_id) == ("-6.000", "-18.00")


def test_late_sale_is_valued_at_the_cost_of_the_count(shop, device, product):
    count_id = count_stock(device, product, "45.000", hour=11)
    receive_stock(shop, product, "45", "225.00", hour=12)
    sale = device.sell_product(product, "5.000", occurred_at=get_instant(10))
    assert sum_moves(shop, reference_id=sale["payload"]["id"]) == ("-5.000", "-15.00")
    assert sum_moves(shop, reference_id=count_id) == ("0.000", "0.00")


def test_late_purchase_changes_the_average_but_not_the_counted_quantity(shop, device, product):
    count_stock(device, product, "100.000", hour=11)
    receive_stock(shop, product, "50", "250.00", hour=10)
    assert read_level(shop, product) == ("100.000", "4.00")


def test_late_sale_after_a_late_purchase_is_valued_at_the_new_average(shop, device, product):
    count_id = count_stock(device, product, "94.000", hour=11)
    receive_stock(shop, product, "50", "250.00", hour=9)
    sale = device.sell_product(product, "5.000", occurred_at=get_instant(10))
    assert sum_moves(shop, reference_id=sale["payload"]["id"]) == ("-5.000", "-20.00")
    assert sum_moves(shop, reference_id=count_id) == ("-1.000", "-4.00")


def test_move_costs_equal_the_stock_value_after_a_late_first_purchase(shop, device):
    product = device.add_product()
    count_stock(device, product, "44.000", hour=11)
    receive_stock(shop, product, "50", "250.00", hour=9)
    device.sell_product(product, "5.000", occurred_at=get_instant(10))
    assert sum_moves(shop) == ("44.000", "220.00")


def test_count_dated_in_the_future_does_not_absorb_later_sales(shop, device, product):
    count_stock(device, product, "45.000", hour=1000)
    device.sell_product(product, "5.000")
    assert read_level(shop, product) == ("40.000", "3.00")


def test_line_repeated_in_another_record_changes_nothing(shop, device, product):
    count_id = count_stock(device, product, "45.000", hour=11)
    count_stock(device, product, "30.000", hour=12, count_id=count_id)
    assert read_level(shop, product) == ("45.000", "3.00")


def test_count_of_another_branch_cannot_be_extended(shop, device, product):
    count_id = count_stock(device, product, "45.000", hour=11)
    other_device = shop.register_device(shop.add_branch())
    record = build_count_record(other_device, device.add_product(), "1.000", 12, count_id)
    assert other_device.push_records(record)[0]["status"] == 403


def test_product_listed_twice_is_refused(device, product):
    record = build_count_record(device, product, "45.000", hour=11)
    record["payload"]["lines"] *= 2
    assert "at most once" in device.push_records(record)[0]["error"]["message"]


@pytest.mark.parametrize("quantity", ["-1.000", "100000.000", "1.0001", 1.5])
def test_invalid_counted_quantity_is_refused(device, product, quantity):
    assert (
        device.push_records(build_count_record(device, product, quantity, 11))[0]["status"] == 422
    )
