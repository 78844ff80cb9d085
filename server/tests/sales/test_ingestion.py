from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select

from ghalla.clock import get_current_time
from ghalla.devices.models import FlagCode, RecordFlag
from ghalla.inventory.models import StockLevel
from ghalla.sales.models import Sale
from ghalla.stores.models import Role
from ghalla.zatca.models import Document
from tests.sales.records import enroll_member, list_flag_codes
from tests.support.device import build_product, build_sale_line


def test_sale_is_stored_with_the_signed_totals(shop, device, product):
    device.sell_product(product, "1.250")
    [sale] = shop.list_rows(Sale)
    assert (str(sale.subtotal), str(sale.vat), str(sale.total)) == ("9.24", "1.39", "10.63")


def test_exact_xml_bytes_are_archived(server, shop, device, product):
    record = device.sell_product(product)
    with server.session_factory() as session:
        xml = session.scalar(select(Document.xml).filter_by(store_id=shop.store_id))
    assert xml == record["payload"]["xml"].encode()


def test_regular_sale_has_no_flags(shop, device, product):
    device.sell_product(product)
    assert list_flag_codes(shop) == set()


def test_negative_stock_is_accepted_and_flagged_once(shop, device, product):
    device.sell_product(product, "1.000")
    device.sell_product(product, "1.000")
    assert shop.list_rows(StockLevel)[0].quantity == Decimal("-2.000")
    assert len(shop.list_rows(RecordFlag, code=FlagCode.NEGATIVE_STOCK)) == 1


def test_sale_at_a_stale_price_keeps_its_amounts(shop, device, product):
    device.sell_product(product | {"price": "6.00"}, "1.000")
    [sale] = shop.list_rows(Sale)
    assert (str(sale.total), str(sale.vat)) == ("6.00", "0.78")
    assert list_flag_codes(shop) == {FlagCode.STALE_PRICE}


def test_unknown_product_is_flagged(shop, device, product):
    device.sell_product(build_product())
    assert list_flag_codes(shop) == {FlagCode.MISSING_REFERENCE}


def test_archived_product_is_flagged(shop, device, product):
    device.sell_product(device.add_product(is_archived=True))
    assert list_flag_codes(shop) == {FlagCode.ARCHIVED_PRODUCT}


def test_unknown_actor_is_flagged(shop, device, product):
    device.sell_product(product, actor_id=str(uuid4()))
    assert list_flag_codes(shop) == {FlagCode.PERMISSION_DENIED}


def test_chain_gap_is_flagged(shop, device, product):
    device.build_sale_record([build_sale_line(product)])
    device.sell_product(product)
    assert list_flag_codes(shop) == {FlagCode.CHAIN_GAP}


def test_payments_that_differ_from_the_total_are_flagged(shop, device, product):
    record = device.build_sale_record([build_sale_line(product)])
    record["payload"]["payments"][0]["amount"] = "1.00"
    device.apply_records(record)
    assert list_flag_codes(shop) == {FlagCode.TOTALS_MISMATCH}


def test_document_signed_by_another_device_is_refused(shop, device, product):
    device.signer = shop.add_device().signer
    [result] = device.push_records(device.build_sale_record([build_sale_line(product)]))
    assert result["error"]["code"] == "unknown_certificate"


def test_line_amounts_add_up_to_the_signed_totals(server, shop, device, product):
    lines = [build_sale_line(product, "0.393")] * 3
    device.apply_records(device.build_sale_record(lines, discount="0.02"))
    with server.session_factory() as session:
        sale = session.scalar(select(Sale).filter_by(store_id=shop.store_id))
        amounts = [(str(line.cart_discount_share), str(line.net_amount)) for line in sale.lines]
    assert amounts == [("0.01", "2.90"), ("0.00", "2.90"), ("0.01", "2.90")]


@pytest.mark.parametrize(
    ("discount", "is_approved", "expected_codes"),
    [("0.85", False, set()), ("3.00", True, set()), ("3.00", False, {FlagCode.PERMISSION_DENIED})],
)
def test_discount_above_the_cashier_limit_needs_approval(
    shop, device, product, discount, is_approved, expected_codes
):
    cashier_id = enroll_member(shop, device, Role.CASHIER).get_member_id()
    approved_by = device.member_id if is_approved else None
    device.sell_product(
        product, "1.000", discount=discount, actor_id=cashier_id, approved_by=approved_by
    )
    assert list_flag_codes(shop) == expected_codes


def test_sale_dated_in_the_future_belongs_to_the_current_vat_period(shop, device, product):
    device.sell_product(product, occurred_at=get_current_time() + timedelta(days=400))
    assert shop.list_rows(Sale)[0].issued_at <= get_current_time()
