import base64
import io

from openpyxl import load_workbook

from ghalla.catalog.models import Category, PriceChange, Product
from tests.support.api import read_json
from tests.support.shop import Shop

TWO_PRODUCTS = "Name,Price,Category\nطماطم,8.50,خضار\nخيار,5.00,خضار\n"


def import_file(shop, content, path="/catalog/import", mapping=None):
    data = content.encode() if isinstance(content, str) else content
    body = {"content": base64.b64encode(data).decode(), "mapping": mapping}
    return read_json(shop.owner.post(path, body))


def list_outcomes(result):
    return [
        row["skip_reason"]["code"] if row["skip_reason"] else row["action"]
        for row in result["rows"]
    ]


def test_preview_changes_nothing(shop):
    result = import_file(shop, TWO_PRODUCTS, "/catalog/import/preview")
    assert list_outcomes(result) == ["create", "create"]
    assert shop.list_rows(Product) == []


def test_imported_products_reach_a_device(shop, device):
    import_file(shop, TWO_PRODUCTS)
    assert len(device.pull_page()["changes"]["catalog"]["products"]) == 2


def test_rows_of_one_category_share_it(shop):
    import_file(shop, TWO_PRODUCTS)
    [category] = shop.list_rows(Category)
    assert {product.category_id for product in shop.list_rows(Product)} == {category.id}


def test_second_import_changes_nothing(shop):
    import_file(shop, TWO_PRODUCTS)
    assert list_outcomes(import_file(shop, TWO_PRODUCTS)) == ["unchanged", "unchanged"]


def test_new_price_is_stored_in_the_history(shop, device):
    device.add_product(price="6.00")
    import_file(shop, "Name,Price\nTomatoes,7.50")
    [change] = shop.list_rows(PriceChange)
    assert (str(change.old_price), str(change.new_price)) == ("6.00", "7.50")


def test_absent_columns_leave_their_attributes_alone(shop, device):
    device.add_product(plu="00123")
    import_file(shop, "Name,Price\nTomatoes,7.50")
    [product] = shop.list_rows(Product)
    assert (product.name_ar, product.sell_mode, product.plu) == ("طماطم", "weight", "00123")


def test_barcode_matches_without_its_leading_zero(shop, device):
    device.add_product(barcode="0748485200019")
    assert list_outcomes(import_file(shop, "Name,Price,Barcode\nDates,5,748485200019")) == [
        "update"
    ]


def test_repeated_product_is_skipped(shop):
    result = import_file(shop, "Name,Price\nMint,1\nMINT,2")
    assert list_outcomes(result) == ["create", "duplicate_row"]


def test_code_of_another_product_is_not_taken(shop, device):
    device.add_product(plu="00123")
    product = device.add_product(name_ar="خيار")
    result = import_file(shop, f"Name,Price,PLU,Ghalla ID\nخيار,5,123,{product['id']}")
    assert list_outcomes(result) == ["code_in_use"]


def test_id_of_another_store_does_not_match(server, device):
    product = device.add_product()
    result = import_file(Shop.create(server), f"Name,Price,Ghalla ID\nMint,1,{product['id']}")
    assert list_outcomes(result) == ["create"]


def test_unknown_headers_ask_for_a_mapping(shop):
    assert import_file(shop, "Nom,Prix\nMint,1")["missing_fields"] == ["name", "price"]


def test_columns_can_be_mapped_by_hand(shop):
    result = import_file(shop, "Nom,Prix\nMint,1", mapping={"name": 0, "price": 1})
    assert list_outcomes(result) == ["create"]


def test_own_export_imports_as_unchanged(shop, device):
    device.add_product(name_ar="=1+1", barcode="0748485200019", plu="00123", aliases=["a", "b"])
    import_file(shop, "Name,Price,Category\nMint,1,Herbs")
    result = import_file(shop, shop.owner.get("/catalog/export").content)
    assert list_outcomes(result) == ["unchanged", "unchanged"]


def test_exported_name_is_never_a_formula(shop, device):
    device.add_product(name_ar="=1+1")
    cell = load_workbook(io.BytesIO(shop.owner.get("/catalog/export").content)).active["A2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")
