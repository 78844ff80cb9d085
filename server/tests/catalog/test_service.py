from uuid import uuid4

import pytest

from ghalla.catalog.models import Category, Product
from ghalla.devices.models import FlagCode, RecordFlag
from tests.support.shop import Shop


def build_order_record(device, *products):
    product_ids = [product["id"] for product in products]
    return device.build_record("quick_key_order", {"product_ids": product_ids})


def test_older_product_edit_loses_with_409(shop, device):
    product = device.add_product()
    older = device.build_record("product", product | {"name_en": "Older"})
    newer = device.build_record("product", product | {"name_en": "Newer"})
    assert [result["status"] for result in device.push_records(newer, older)] == [200, 409]
    assert shop.list_rows(Product)[0].name_en == "Newer"


def test_older_category_edit_does_not_undo_a_deletion(shop, device):
    category = {"id": str(uuid4()), "name_ar": "خضار", "name_en": "", "sort_order": 0}
    creation = device.build_record("category", category | {"is_deleted": False})
    deletion = device.build_record("category", category | {"is_deleted": True})
    device.push_records(deletion, creation)
    assert shop.list_rows(Category)[0].is_deleted


def test_product_of_another_store_cannot_be_overwritten(server, device):
    foreign_product = Shop.create(server).register_device().add_product()
    [result] = device.push_records(device.build_record("product", foreign_product))
    assert result["status"] == 403


def test_product_of_another_store_cannot_be_reordered(server, device):
    other_shop = Shop.create(server)
    foreign_product = other_shop.register_device().add_product(sort_order=7)
    device.push_records(build_order_record(device, foreign_product))
    assert other_shop.list_rows(Product)[0].sort_order == 7


def test_reordering_and_a_concurrent_rename_both_apply(shop, device):
    first, second = device.add_product(sort_order=0), device.add_product(sort_order=1)
    rename = device.build_record("product", first | {"name_en": "Renamed"})
    device.apply_records(build_order_record(device, second, first), rename)
    assert [row.sort_order for row in shop.list_rows(Product, name_en="Renamed")] == [1]


@pytest.mark.parametrize(
    ("field", "first_code", "second_code", "expected_code"),
    [
        ("plu", "00123", "00123", FlagCode.DUPLICATE_PLU),
        ("barcode", "748485200019", "0748485200019", FlagCode.DUPLICATE_BARCODE),
    ],
)
def test_duplicate_code_is_stored_and_flagged(shop, field, first_code, second_code, expected_code):
    shop.register_device().add_product(name_ar="طماطم", **{field: first_code})
    shop.register_device().add_product(name_ar="خيار", **{field: second_code})
    flags = shop.list_rows(RecordFlag)
    assert len(shop.list_rows(Product)) == 2
    assert [(flag.code, flag.subject) for flag in flags] == [(expected_code, "خيار / طماطم")]


def test_duplicate_code_is_not_flagged_again_by_a_rename(shop, device):
    device.add_product(plu="00123")
    duplicate = device.add_product(plu="00123")
    device.apply_records(device.build_record("product", duplicate | {"name_en": "Renamed"}))
    assert len(shop.list_rows(RecordFlag)) == 1


def test_code_of_an_archived_product_is_not_a_duplicate(shop, device):
    device.add_product(plu="00123", is_archived=True)
    device.add_product(plu="00123")
    assert shop.list_rows(RecordFlag) == []


def test_code_of_another_store_is_not_a_duplicate(server, shop, device):
    Shop.create(server).register_device().add_product(plu="00123")
    device.add_product(plu="00123")
    assert shop.list_rows(RecordFlag) == []
