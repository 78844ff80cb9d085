import io
import json
from decimal import Decimal

import pytest
from openpyxl import Workbook

from dev.demo.catalog import STARTER_CATALOG_PATH
from ghalla.catalog.importing.parsing import parse_file
from ghalla.catalog.importing.schemas import ImportField
from ghalla.errors import InvalidInputError

CLEAN_TEXT = "Name,Price,Sold by weight\nطماطم,8.50,yes\n"
TOMATOES = {"name_ar": "طماطم", "price": Decimal("8.50"), "sell_mode": "weight"}


def parse_values(content):
    parsed = parse_file(content.encode() if isinstance(content, str) else content)
    return [row.values for row in parsed.products]


def list_skips(text):
    return [
        (row.row_number, row.skip_reason.code) for row in parse_file(text.encode()).skipped_rows
    ]


def build_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1256"])
def test_every_starter_name_survives_the_encoding(encoding):
    names = [item["nameAr"] for item in json.loads(STARTER_CATALOG_PATH.read_bytes())["products"]]
    files = [f"Name,Price\n{name},8.50\n".encode(encoding) for name in names]
    assert [parse_values(content)[0]["name_ar"] for content in files] == names


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT,
        CLEAN_TEXT.upper(),
        CLEAN_TEXT.replace(",", "\t"),
        CLEAN_TEXT.replace(",", " , "),
        CLEAN_TEXT.replace("\n", "\r"),
        CLEAN_TEXT.replace("\n", ",,\r\n,,\r\n\r\n"),
        "sep=;\nName;Price;Sold by weight\nطماطم;8,50;yes",
        "Price list, January\nProducts\n\n" + CLEAN_TEXT,
        CLEAN_TEXT + "Total,8.50\n",
        "إسم الصنف,السعر (ر.س),الوحده\nطماطم,٨٫٥٠,كيلو\n",
        "Name,Price,Unit\nطماطم,SAR 8.5/kg,kg\n",
    ],
)
def test_file_as_people_save_it_gives_the_same_product(text):
    assert parse_values(text) == [TOMATOES]


def test_products_are_found_on_a_later_sheet():
    rows = [["Name", "Price", "Sold by weight"], ["طماطم", 8.5, True]]
    assert parse_values(build_workbook([["Notes"], ["January"]], rows)) == [TOMATOES]


def test_numeric_workbook_cells_keep_their_digits():
    rows = [["Name", "Price", "Barcode", "PLU"], ["Dates", 1.1 + 2.2, 6281007031234.0, 123]]
    assert parse_values(build_workbook(rows)) == [
        {"name_en": "Dates", "price": Decimal("3.30"), "barcode": "6281007031234", "plu": "00123"}
    ]


def test_loyverse_variants_become_products():
    text = "Handle,Name,Option 1 value,Cost,Price [Olaya]\nd,Dates,Small,4,10.00\nd,,Large,8,18.00"
    assert parse_values(text) == [
        {"name_en": "Dates Small", "price": 10},
        {"name_en": "Dates Large", "price": 18},
    ]


def test_prices_of_two_stores_are_not_guessed_between():
    assert ImportField.PRICE not in parse_file(b"Name,Price [A],Price [B]\nDates,1,2").mapping


def test_foodics_localized_name_is_assigned_by_script():
    text = "id,name,is_sold_by_weight,price,name_localized\n1,Tomatoes,Yes,8.5,طماطم"
    assert parse_values(text) == [TOMATOES | {"name_en": "Tomatoes"}]


def test_rewaa_name_in_both_languages_is_split():
    text = (
        "Product Name,Weighted,Retail Price\nText | required,list,Number\nطماطم | Tomatoes,yes,8.5"
    )
    assert parse_values(text) == [TOMATOES | {"name_en": "Tomatoes"}]


@pytest.mark.parametrize(("other_price", "expected"), [("8.50", "1250"), ("8,50", "1.25")])
def test_other_prices_decide_the_decimal_separator(other_price, expected):
    values = parse_values(f"Name;Price\nTruffles;1,250\nTomatoes;{other_price}")
    assert values[0]["price"] == Decimal(expected)


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Dates,6.28E+12,5", "scientific_notation"),
        ('Dates,,"1,250"', "ambiguous_number"),
        ("Dates,,8,50", "extra_cells"),
        ("Dates,,-5", "invalid_number"),
        ("Dates,,$5", "invalid_number"),
        ("Dates,," + "9" * 40, "invalid_number"),
        ("Dates,,0", "missing_price"),
        (",,5", "missing_name"),
        ("?????,,5", "damaged_text"),
        ("طماطم".encode().decode("cp1252") + ",,5", "damaged_text"),
        ("a" * 128 + ",,5", "text_too_long"),
    ],
)
def test_bad_row_is_skipped_with_its_cause(row, expected_code):
    assert list_skips(f"Name,Barcode,Price\n\n{row}\n") == [(3, expected_code)]


@pytest.mark.parametrize(
    ("expected_code", "content"),
    [
        ("import_empty", b""),
        ("import_empty", b"Name,Price\n"),
        ("import_unclosed_quote", b'Name,Price\n"Dates,5\nMint,1\n'),
        ("import_unreadable", b"PK\x03\x04truncated"),
        ("import_old_excel", b"\xd0\xcf\x11\xe0"),
        ("import_too_many_rows", b"Name,Price\n" + b"Mint,1\n" * 10_001),
        ("import_too_large", b"a" * (5 * 2**20 + 1)),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_bad_file_is_refused_with_its_cause(expected_code, content):
    with pytest.raises(InvalidInputError) as raised:
        parse_file(content)
    assert raised.value.code == expected_code
