"""Matches column headers, in Arabic or English, to product fields."""

import re
import unicodedata
from collections.abc import Sequence

from ghalla.catalog.importing.schemas import ColumnMapping, ImportField

NAME_FIELDS = (ImportField.NAME, ImportField.SECOND_NAME, ImportField.NAME_AR, ImportField.NAME_EN)
LETTER_VARIANTS = str.maketrans("ةى", "هي", "ـ")
# Loyverse appends the store, as in "Price [Olaya]". People append the currency.
QUALIFIER_PATTERN = re.compile(r"\[.*\]|\((?:sar|sr|ر\.س|ريال)\)", re.IGNORECASE)

# In order of preference. These cover Ghalla's own export, Loyverse, Foodics and Rewaa.
HEADERS_BY_FIELD = {
    ImportField.NAME: "name, product name, item name, product, item, الاسم, اسم المنتج, اسم الصنف, "
    "المنتج, الصنف",
    ImportField.SECOND_NAME: "name localized",
    ImportField.NAME_AR: "name ar, arabic name, name in arabic, name arabic, الاسم بالعربية, "
    "الاسم بالعربي, الاسم العربي",
    ImportField.NAME_EN: "name en, english name, name in english, name english, الاسم بالإنجليزية, "
    "الاسم بالإنجليزي, الاسم الإنجليزي",
    ImportField.VARIANT: "option 1 value, variant",
    ImportField.PRICE: "default price, retail price, selling price, sale price, price, unit price, "
    "price including vat, سعر البيع, سعر التجزئة, السعر, السعر شامل الضريبة",
    ImportField.SELL_MODE: "sell mode, sold by weight, is sold by weight, weighted, unit, "
    "طريقة البيع, يباع بالوزن, موزون, الوحدة",
    ImportField.CATEGORY: "category, category name, category ar, التصنيف, الفئة, القسم",
    ImportField.BARCODE: "barcode, ean, upc, gtin, الباركود, باركود",
    ImportField.PLU: "plu, plu code, رمز الميزان",
    ImportField.ALIASES: "aliases, search aliases, أسماء أخرى",
    ImportField.IS_QUICK_KEY: "quick key, زر سريع",
    ImportField.REORDER_LEVEL: "reorder level, low stock, حد الطلب, حد إعادة الطلب",
    ImportField.IS_ACTIVE: "active, is active, sellable, available for sale, نشط, متاح للبيع",
    ImportField.PRODUCT_ID: "ghalla id",
}


def normalize_label(text: str) -> str:
    """Keep only letters and digits, without case, diacritics or Arabic spelling variants."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_VARIANTS)
    return "".join(character for character in decomposed if character.isalnum())


LABELS_BY_FIELD = {
    field: [normalize_label(header) for header in headers.split(",")]
    for field, headers in HEADERS_BY_FIELD.items()
}


def match_columns(headers: Sequence[str]) -> ColumnMapping:
    """Leave a field unmapped if two columns fit it equally well, such as two stores' prices."""
    labels = [normalize_label(QUALIFIER_PATTERN.sub("", header[:100])) for header in headers]
    mapping = {}
    for field, known_labels in LABELS_BY_FIELD.items():
        best_label = next((label for label in known_labels if label in labels), None)
        if best_label and labels.count(best_label) == 1:
            mapping[field] = labels.index(best_label)
    return mapping


def list_missing_fields(mapping: ColumnMapping) -> list[ImportField]:
    is_mapped = {
        ImportField.NAME: any(field in mapping for field in NAME_FIELDS),
        ImportField.PRICE: ImportField.PRICE in mapping,
    }
    return [field for field in is_mapped if not is_mapped[field]]
