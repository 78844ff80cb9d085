from datetime import timedelta
from decimal import Decimal

import pytest

from ghalla.clock import get_current_time
from ghalla.inventory.models import StockLevel
from ghalla.purchasing.models import Purchase
from ghalla.stores.audit import AuditAction, AuditEntry
from ghalla.stores.models import Role
from tests.purchasing.records import (
    build_line,
    build_receipt_record,
    push_for_statuses,
    receive_lines,
)
from tests.support.stock import count_stock, get_instant


def get_stock(shop):
    """Return the quantity and the average cost of the shop's only product."""
    [level] = shop.list_rows(StockLevel)
    return f"{level.quantity:.3f}", f"{level.average_cost:.2f}"


def test_receipt_into_empty_stock_sets_the_cost(shop, device, product):
    receive_lines(device, build_line(product, "10.000", "2.00"))
    assert get_stock(shop) == ("10.000", "2.00")


def test_receipt_that_cancels_negative_stock_sets_the_cost(shop, device, product):
    receive_lines(device, build_line(product, "1.000", "3.00"))
    device.sell_product(product, "11.000")
    receive_lines(device, build_line(product, "10.000", "4.00"))
    assert get_stock(shop) == ("0.000", "4.00")


def test_receipt_into_negative_stock_without_a_cost_sets_the_cost(shop, device, product):
    device.sell_product(product, "2.000")
    receive_lines(device, build_line(product, "20.000", "3.30"))
    assert get_stock(shop) == ("18.000", "3.30")


def test_cartons_are_stocked_by_net_weight_and_keep_their_total(shop, device, product):
    receive_lines(device, build_line(product, "68.400", "18.00", carton_count=10))
    device.sell_product(product, "1.250")
    assert get_stock(shop) == ("67.150", "2.63")
    assert shop.list_rows(Purchase)[0].net_total == Decimal("180.00")


def test_recoverable_vat_is_not_part_of_the_cost(shop, device, product):
    receive_lines(device, build_line(product, "10.000", "2.30"), vat_mode="inclusive")
    assert get_stock(shop) == ("10.000", "2.00")


def test_two_lines_of_one_product_are_averaged(shop, device, product):
    receive_lines(device, build_line(product, price="2.00"), build_line(product, price="4.00"))
    assert get_stock(shop) == ("20.000", "3.00")


def test_second_receipt_of_a_purchase_adds_no_stock(shop, device, other_device, product):
    purchase = receive_lines(device, build_line(product))
    second_receipt = other_device.build_record("purchase_receipt", purchase)
    assert push_for_statuses(other_device, second_receipt) == [409]
    assert get_stock(shop) == ("10.000", "2.00")


def test_future_received_at_is_clamped(shop, device, product):
    tomorrow = get_current_time() + timedelta(days=1)
    receive_lines(device, build_line(product), received_at=tomorrow.isoformat())
    assert shop.list_rows(Purchase)[0].received_at <= get_current_time()


@pytest.mark.parametrize("overrides", [{"price": None}, {"quantity": "0.000"}, {"carton_count": 0}])
def test_incomplete_line_is_refused(device, product, overrides):
    receipt = build_receipt_record(device, [build_line(product) | overrides])
    assert push_for_statuses(device, receipt) == [422]


@pytest.mark.parametrize("line_count", [0, 201])
def test_line_count_out_of_range_is_refused(device, product, line_count):
    receipt = build_receipt_record(device, [build_line(product) for _ in range(line_count)])
    assert push_for_statuses(device, receipt) == [422]


def test_duplicate_line_id_is_refused(device, product):
    receipt = build_receipt_record(device, [build_line(product)] * 2)
    assert push_for_statuses(device, receipt) == [422]


def test_cashier_cannot_receive(shop, device, product):
    cashier = shop.add_member(Role.CASHIER)
    device.bind_client(cashier)
    receipt = build_receipt_record(device, [build_line(product)])
    assert push_for_statuses(device, receipt | {"actor_id": cashier.get_member_id()}) == [403]


def test_reversal_restores_the_average_cost(shop, device, product):
    receive_lines(device, build_line(product, "10.000", "2.00"))
    mistyped = receive_lines(device, build_line(product, "10.000", "40.00"))
    device.apply_records(device.build_record("purchase_reversal", mistyped))
    assert get_stock(shop) == ("10.000", "2.00")


def test_reversal_of_a_large_quantity_leaves_no_rounding_error(shop, device, product):
    receive_lines(device, build_line(product, "2.000", "3.00"))
    mistyped = receive_lines(device, build_line(product, "6840.000", "18.00", carton_count=10))
    device.apply_records(device.build_record("purchase_reversal", mistyped))
    assert get_stock(shop) == ("2.000", "3.00")


def test_correction_after_a_count_keeps_the_counted_quantity(shop, device, product):
    mistyped = receive_lines(device, build_line(product, "100.000"), occurred_at=get_instant(6))
    count_stock(device, product, "10.000", hour=11)
    device.apply_records(device.build_record("purchase_reversal", mistyped))
    receive_lines(device, build_line(product, "10.000"), received_at=mistyped["received_at"])
    assert get_stock(shop) == ("10.000", "2.00")


def test_second_reversal_subtracts_no_stock(shop, device, product):
    purchase = receive_lines(device, build_line(product))
    reversals = [device.build_record("purchase_reversal", purchase) for _ in range(2)]
    assert push_for_statuses(device, *reversals) == [200, 409]
    assert get_stock(shop)[0] == "0.000"


def test_reversal_replayed_before_its_receipt_leaves_no_stock(shop, device, other_device, product):
    receipt = build_receipt_record(device, [build_line(product)])
    other_device.apply_records(other_device.build_record("purchase_reversal", receipt["payload"]))
    device.push_records(receipt)
    assert get_stock(shop)[0] == "0.000"


def test_reversal_is_audited(shop, device, product):
    purchase = receive_lines(device, build_line(product), invoice_number="A-17")
    device.apply_records(device.build_record("purchase_reversal", purchase))
    [entry] = shop.list_rows(AuditEntry, action=AuditAction.PURCHASE_REVERSED)
    assert (entry.subject, entry.details) == ("A-17", {"amount": "20.00"})
