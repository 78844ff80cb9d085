from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Base64Bytes, Field

from ghalla.schemas import MoneySum, Schema

MAX_COLUMNS = 200


class ImportField(StrEnum):
    NAME = "name"
    """In either language, or in both with | between them."""
    SECOND_NAME = "second_name"
    NAME_AR = "name_ar"
    NAME_EN = "name_en"
    VARIANT = "variant"
    PRICE = "price"
    SELL_MODE = "sell_mode"
    CATEGORY = "category"
    BARCODE = "barcode"
    PLU = "plu"
    ALIASES = "aliases"
    IS_QUICK_KEY = "is_quick_key"
    REORDER_LEVEL = "reorder_level"
    IS_ACTIVE = "is_active"
    PRODUCT_ID = "product_id"


ColumnMapping = dict[ImportField, Annotated[int, Field(ge=0, lt=MAX_COLUMNS)]]


class SkipCode(StrEnum):
    INSTRUCTION_ROW = "instruction_row"
    TOTAL_ROW = "total_row"
    EXTRA_CELLS = "extra_cells"
    MISSING_NAME = "missing_name"
    MISSING_PRICE = "missing_price"
    DAMAGED_TEXT = "damaged_text"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    UNKNOWN_OPTION = "unknown_option"
    SCIENTIFIC_NOTATION = "scientific_notation"
    INVALID_BARCODE = "invalid_barcode"
    INVALID_PLU = "invalid_plu"
    DUPLICATE_ROW = "duplicate_row"
    CODE_IN_USE = "code_in_use"
    AMBIGUOUS_PRODUCT = "ambiguous_product"


class SkipReason(Schema):
    code: SkipCode
    value: str
    """The cell, row number or product name that the reason is about."""
    message: str


class RowError(Exception):
    """A row cannot be imported. The other rows still are."""

    def __init__(self, code: SkipCode, value: str, message: str) -> None:
        super().__init__(message)
        self.reason = SkipReason(code=code, value=value[:60], message=message[:200])


class ImportRequest(Schema):
    content: Base64Bytes
    """A CSV or XLSX file."""
    mapping: ColumnMapping | None
    """Zero-based column indexes. Null matches the columns by their headers."""


class ImportedRow(Schema):
    row_number: int
    """As a spreadsheet shows it."""
    name: str
    action: Literal["create", "update", "unchanged", "skip"]
    price: MoneySum | None = None
    previous_price: MoneySum | None = None
    skip_reason: SkipReason | None = None


class ImportResult(Schema):
    headers: list[str]
    mapping: ColumnMapping
    missing_fields: list[ImportField]
    """Required fields that have no column. If there is any, `rows` is empty."""
    rows: list[ImportedRow]
