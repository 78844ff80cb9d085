from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select

from ghalla.devices.models import FlagCode, RecordFlag
from ghalla.inventory.models import StockLevel
from ghalla.sales.models import Sale
from ghalla.zatca.models import Document
from tests.support.device import build_product, build_sale_line


@pytest.fixture
def product(device):
    device.open_shift()
    return device.add_product()


def list_flag_codes(shop):
    """Every test here sells from a stock of zero, so that flag is left out."""
    return {flag.code for flag in shop.list_rows(RecordFlag)} - {FlagCode.NEGATIVE_STOCK}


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
