"""Barcodes and PLUs that two active products share. Only offline devices can create them."""

import re

from sqlalchemy import ColumnElement, select

from ghalla.catalog.models import Product
from ghalla.catalog.schemas import ProductData
from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext

GTIN_PATTERN = re.compile(r"[0-9]{12,14}")
GTIN_LENGTHS = (12, 13, 14)


def list_equivalent_barcodes(barcode: str) -> list[str]:
    """UPC-A, EAN-13 and GTIN-14 write the same number with different counts of leading zeros."""
    if not GTIN_PATTERN.fullmatch(barcode):
        return [barcode]
    return [barcode.lstrip("0").zfill(length) for length in GTIN_LENGTHS]


def flag_duplicate_codes(
    context: RecordContext, edit: ProductData, previous: Product | None
) -> None:
    """Flag the duplicates that edit introduces. It is not refused: its product may have sales."""
    if edit.is_archived:
        return
    active = previous if previous and not previous.is_archived else None
    if edit.barcode and (active is None or active.barcode != edit.barcode):
        has_barcode = Product.barcode.in_(list_equivalent_barcodes(edit.barcode))
        _flag_match(context, edit, FlagCode.DUPLICATE_BARCODE, has_barcode)
    if edit.plu and (active is None or active.plu != edit.plu):
        _flag_match(context, edit, FlagCode.DUPLICATE_PLU, Product.plu == edit.plu)


def _flag_match(
    context: RecordContext, edit: ProductData, code: FlagCode, condition: ColumnElement[bool]
) -> None:
    other_name = context.session.scalar(
        select(Product.name_ar)
        .filter_by(store_id=context.device.store_id, is_archived=False)
        .where(Product.id != edit.id, condition)
        .limit(1)
    )
    if other_name is not None:
        context.add_flag(code, f"{edit.name_ar} / {other_name}")
