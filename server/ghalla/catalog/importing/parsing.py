"""Turns a file into product rows, without looking at the store's catalog."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any

from ghalla.catalog.importing import cells
from ghalla.catalog.importing.cells import BilingualName
from ghalla.catalog.importing.columns import (
    NAME_FIELDS,
    list_missing_fields,
    match_columns,
    normalize_label,
)
from ghalla.catalog.importing.numbers import find_decimal_separator, parse_number
from ghalla.catalog.importing.schemas import (
    ColumnMapping,
    ImportedRow,
    ImportField,
    RowError,
    SkipCode,
)
from ghalla.catalog.importing.tables import Row, read_table
from ghalla.catalog.models import SellMode

RowTexts = dict[ImportField, str]
"""The non-empty mapped cells of a row."""

EMPTY_MARKERS = {"", "-", "—", "n/a", "null"}
# Rewaa's template describes each column in the row under the header.
INSTRUCTION_PREFIX = "text | required"
TOTAL_LABELS = {"total", "subtotal", "grandtotal", "المجموع", "الاجمالي"}


@dataclass(frozen=True)
class ProductRow:
    number: int
    product_id: str | None
    category: BilingualName | None
    values: dict[str, Any]
    """Product attributes. An empty cell is left out, so that it changes nothing."""

    @property
    def name(self) -> str:
        return str(self.values.get("name_ar") or self.values["name_en"])

    def build_initial_values(self) -> dict[str, Any]:
        """Return values, completed with the defaults of a new product."""
        sell_mode = self.values.get("sell_mode", SellMode.UNIT)
        defaults = {
            "name_ar": self.name,
            "name_en": "",
            "sell_mode": sell_mode,
            "barcode": None,
            "plu": None,
            "is_quick_key": sell_mode is SellMode.WEIGHT or "barcode" not in self.values,
        }
        return defaults | self.values


@dataclass(frozen=True)
class ParsedFile:
    headers: list[str]
    mapping: ColumnMapping
    products: list[ProductRow]
    skipped_rows: list[ImportedRow]


def parse_file(content: bytes, mapping: ColumnMapping | None = None) -> ParsedFile:
    table = read_table(content)
    mapping = match_columns(table.headers) if mapping is None else mapping
    parsed = ParsedFile(table.headers, mapping, [], [])
    if list_missing_fields(mapping):
        return parsed
    all_texts = [_extract_texts(row, mapping) for row in table.rows]
    _append_variant_names(all_texts)
    separator = find_decimal_separator(texts.get(ImportField.PRICE, "") for texts in all_texts)
    for row, texts in zip(table.rows, all_texts, strict=True):
        name = next((texts[field] for field in NAME_FIELDS if field in texts), "")
        try:
            _check_row_shape(row, name, len(table.headers))
            parsed.products.append(_parse_product(row.number, texts, separator))
        except RowError as error:
            parsed.skipped_rows.append(build_skipped_row(row.number, name, error))
    return parsed


def build_skipped_row(row_number: int, name: str, error: RowError) -> ImportedRow:
    short_name = name[: cells.MAX_NAME_LENGTH]
    return ImportedRow(
        row_number=row_number, name=short_name, action="skip", skip_reason=error.reason
    )


def _extract_texts(row: Row, mapping: ColumnMapping) -> RowTexts:
    return {
        field: row.cells[index]
        for field, index in mapping.items()
        if index < len(row.cells) and row.cells[index].lower() not in EMPTY_MARKERS
    }


def _append_variant_names(all_texts: list[RowTexts]) -> None:
    """Loyverse names only the first variant of an item. Each variant becomes a product."""
    item_name = ""
    for texts in all_texts:
        item_name = texts.get(ImportField.NAME, item_name)
        if item_name and ImportField.VARIANT in texts:
            texts[ImportField.NAME] = f"{item_name} {texts[ImportField.VARIANT]}"


def _check_row_shape(row: Row, name: str, column_count: int) -> None:
    if name.lower().startswith(INSTRUCTION_PREFIX):
        raise RowError(SkipCode.INSTRUCTION_ROW, "", "the row holds a template's instructions")
    if normalize_label(name) in TOTAL_LABELS:
        raise RowError(SkipCode.TOTAL_ROW, name, "the row holds totals")
    # An unquoted "8,50" in a comma-separated file would otherwise be read as a price of 8.
    if len(row.cells) > column_count:
        message = f"the row has {len(row.cells)} cells and the header has {column_count}"
        raise RowError(SkipCode.EXTRA_CELLS, row.cells[-1], message)


def _parse_product(row_number: int, texts: RowTexts, separator: str | None) -> ProductRow:
    parsers: dict[ImportField, Callable[[str], object]] = {
        ImportField.PRICE: partial(parse_number, decimal_places=2, separator=separator),
        # Quantities are normally written with three decimals, so 5.000 is five.
        ImportField.REORDER_LEVEL: partial(
            parse_number, decimal_places=3, separator=separator or "."
        ),
        ImportField.SELL_MODE: cells.parse_sell_mode,
        ImportField.BARCODE: cells.parse_barcode,
        ImportField.PLU: cells.parse_plu,
        ImportField.ALIASES: cells.parse_aliases,
        ImportField.IS_QUICK_KEY: cells.parse_boolean,
    }
    values: dict[str, Any] = _parse_names(texts)
    values |= {
        field.value: parse(texts[field]) for field, parse in parsers.items() if field in texts
    }
    if not values.get("price"):
        raise RowError(SkipCode.MISSING_PRICE, "", "price is empty or zero")
    if ImportField.IS_ACTIVE in texts:
        values["is_archived"] = not cells.parse_boolean(texts[ImportField.IS_ACTIVE])
    category = cells.split_name(texts.get(ImportField.CATEGORY, ""))
    product_id = texts.get(ImportField.PRODUCT_ID)
    return ProductRow(row_number, product_id, category if any(category) else None, values)


def _parse_names(texts: RowTexts) -> dict[str, str]:
    first = cells.split_name(texts.get(ImportField.NAME, ""))
    second = cells.split_name(texts.get(ImportField.SECOND_NAME, ""))
    names = {
        "name_ar": texts.get(ImportField.NAME_AR) or first.arabic or second.arabic,
        "name_en": texts.get(ImportField.NAME_EN) or first.english or second.english,
    }
    if not any(names.values()):
        raise RowError(SkipCode.MISSING_NAME, "", "name is empty")
    return {attribute: cells.parse_text(name) for attribute, name in names.items() if name}
