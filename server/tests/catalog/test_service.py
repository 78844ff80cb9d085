from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from ghalla.catalog.models import PriceChange, Product
from ghalla.clock import get_current_time
from tests.support.shop import Shop


def build_price_record(device, product, new_price, **record_options):
    payload = {
        "id": str(uuid4()),
        "product_id": product["id"],
        "old_price": product["price"],
        "new_price": new_price,
    }
    return device.build_record("price_change", payload, **record_options)


def test_older_price_edit_loses_with_409(shop, device):
    product = device.add_product()
    older, newer = (build_price_record(device, product, price) for price in ("7.00", "9.00"))
    assert [result["status"] for result in device.push_records(newer, older)] == [200, 409]
    assert shop.list_rows(Product)[0].price == Decimal("9.00")


def test_losing_price_edit_stays_in_the_history(shop, device):
    product = device.add_product()
    older, newer = (build_price_record(device, product, price) for price in ("7.00", "9.00"))
    device.push_records(newer, older)
    assert len(shop.list_rows(PriceChange)) == 2


def test_rename_does_not_revert_a_price(shop, device):
    product = device.add_product(price="6.00")
    device.apply_records(build_price_record(device, product, "7.50"))
    device.apply_records(device.build_record("product", product | {"name_en": "Tomato"}))
    assert shop.list_rows(Product)[0].price == Decimal("7.50")


def test_future_timestamp_cannot_block_later_edits(shop, device):
    product = device.add_product()
    next_year = get_current_time() + timedelta(days=365)
    device.apply_records(build_price_record(device, product, "1.00", occurred_at=next_year))
    device.push_records(build_price_record(device, product, "7.50"))
    assert shop.list_rows(Product)[0].price == Decimal("7.50")


def test_product_of_another_store_cannot_be_overwritten(server, device):
    foreign_product = Shop.create(server).add_device().add_product()
    [result] = device.push_records(device.build_record("product", foreign_product))
    assert result["status"] == 403
