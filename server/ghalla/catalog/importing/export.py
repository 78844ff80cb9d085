"""Writes the catalog as XLSX. Unlike CSV, its text cells keep a barcode intact in Excel."""

import io

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from ghalla.catalog.models import Category, Product
from ghalla.stores.access import Caller

HEADERS = [
    "Name in Arabic",
    "Name in English",
    "Category",
    "Sell mode",
    "Price including VAT",
    "Barcode",
    "PLU",
    "Aliases",
    "Quick key",
    "Reorder level",
    "Active",
    "Ghalla ID",
]
COLUMN_WIDTH = 20


def export_catalog(caller: Caller) -> bytes:
    session = caller.session
    categories = session.scalars(caller.select_rows(Category).filter_by(is_deleted=False))
    category_names = {category.id: _format_category(category) for category in categories}
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Products")
    for index in range(len(HEADERS)):
        sheet.column_dimensions[get_column_letter(index + 1)].width = COLUMN_WIDTH
    sheet.append(HEADERS)
    for product in session.scalars(caller.select_rows(Product).order_by(Product.sort_order)):
        values = [
            product.name_ar,
            product.name_en,
            product.category_id and category_names.get(product.category_id),
            product.sell_mode.value,
            product.price,
            product.barcode or "",
            product.plu or "",
            " | ".join(product.aliases),
            "yes" if product.is_quick_key else "no",
            product.reorder_level,
            "no" if product.is_archived else "yes",
            str(product.id),
        ]
        sheet.append([_create_text_cell(sheet, v) if isinstance(v, str) else v for v in values])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def _format_category(category: Category) -> str:
    return " | ".join(dict.fromkeys(filter(None, (category.name_ar, category.name_en))))


def _create_text_cell(sheet: Worksheet, text: str) -> Cell:
    cell = WriteOnlyCell(sheet, text)
    cell.data_type = "s"  # openpyxl would store a name such as "=1+1" as a formula.
    cell.number_format = "@"
    return cell
