"""Finds the existing product that an imported row describes."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from typing import Any

from ghalla.catalog.importing.parsing import ProductRow
from ghalla.catalog.importing.schemas import RowError, SkipCode
from ghalla.catalog.models import Product

Key = tuple[str, str]

CODE_ATTRIBUTES = ("barcode", "plu")
NAME_ATTRIBUTES = ("name_ar", "name_en")


class ProductMatcher:
    """Matches by id, then by barcode or PLU, then by name."""

    def __init__(self, products: Iterable[Product]) -> None:
        self._products_by_key: dict[Key, set[Product]] = defaultdict(set)
        self._row_numbers_by_key: dict[Key, int] = {}
        for product in products:
            values = {name: getattr(product, name) for name in CODE_ATTRIBUTES + NAME_ATTRIBUTES}
            for key in [
                ("id", str(product.id)),
                *_list_code_keys(values),
                *_list_name_keys(values),
            ]:
                self._products_by_key[key].add(product)

    def match_row(self, row: ProductRow) -> Product | None:
        """Return None for a new product. Raise RowError if row conflicts with a product or row."""
        code_keys = _list_code_keys(row.values)
        name_key = _list_name_keys(row.values)[0]
        product = self._find_product(row, code_keys, name_key)
        for holder in self._list_products(code_keys):
            if holder is not product and not holder.is_archived:
                message = f"the barcode or PLU belongs to {holder.name_ar!r}"
                raise RowError(SkipCode.CODE_IN_USE, holder.name_ar, message)
        self._claim_keys(row, [("id", str(product.id)) if product else name_key, *code_keys])
        return product

    def _find_product(self, row: ProductRow, code_keys: list[Key], name_key: Key) -> Product | None:
        matches = (
            self._list_products([("id", (row.product_id or "").lower())])
            or self._list_products(code_keys)
            or self._list_products([name_key])
        )
        candidates = {product for product in matches if not product.is_archived} or matches
        if len(candidates) > 1:
            message = f"{len(candidates)} existing products match name={row.name!r} or its codes"
            raise RowError(SkipCode.AMBIGUOUS_PRODUCT, row.name, message)
        return next(iter(candidates), None)

    def _list_products(self, keys: list[Key]) -> set[Product]:
        return {product for key in keys for product in self._products_by_key.get(key, ())}

    def _claim_keys(self, row: ProductRow, keys: list[Key]) -> None:
        for key in keys:
            if number := self._row_numbers_by_key.get(key):
                raise RowError(
                    SkipCode.DUPLICATE_ROW, str(number), f"{key[0]} repeats row {number}"
                )
        self._row_numbers_by_key.update(dict.fromkeys(keys, row.number))


def _list_code_keys(values: Mapping[str, Any]) -> list[Key]:
    """Leading zeros do not distinguish codes: spreadsheets and scanners drop them."""
    return [(name, values[name].lstrip("0")) for name in CODE_ATTRIBUTES if values.get(name)]


def _list_name_keys(values: Mapping[str, Any]) -> list[Key]:
    return [("name", values[name].casefold()) for name in NAME_ATTRIBUTES if values.get(name)]
