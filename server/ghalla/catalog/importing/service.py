"""Compares a parsed file with the store's catalog, and applies the differences."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from ghalla.catalog.importing.cells import BilingualName
from ghalla.catalog.importing.columns import list_missing_fields
from ghalla.catalog.importing.matching import ProductMatcher
from ghalla.catalog.importing.parsing import ParsedFile, ProductRow, build_skipped_row
from ghalla.catalog.importing.schemas import ImportedRow, ImportResult, RowError
from ghalla.catalog.models import Category, PriceChange, Product
from ghalla.clock import get_current_time
from ghalla.stores.access import Caller
from ghalla.stores.audit import AuditAction, AuditEntry


@dataclass(frozen=True)
class PlannedChange:
    row: ProductRow
    product: Product | None
    values: dict[str, Any]
    """The attributes that differ from product, or all of them for a new product."""

    def describe_row(self) -> ImportedRow:
        product = self.product
        return ImportedRow(
            row_number=self.row.number,
            name=self.row.name,
            action="create" if product is None else "update" if self.values else "unchanged",
            price=self.row.values["price"],
            previous_price=product.price if product and "price" in self.values else None,
        )


class ImportPlan:
    """Nothing is written until apply_changes, so a preview and an import share one code path."""

    def __init__(self, caller: Caller, parsed: ParsedFile) -> None:
        self._caller = caller
        self._parsed = parsed
        self._products = caller.session.scalars(caller.select_rows(Product)).all()
        categories = caller.session.scalars(
            caller.select_rows(Category).filter_by(is_deleted=False)
        ).all()
        self._category_ids_by_name = {
            name.casefold(): category.id
            for category in categories
            for name in (category.name_en, category.name_ar)
        }
        self._category_count = len(categories)
        self._new_categories: dict[UUID, BilingualName] = {}
        self._changes: list[PlannedChange] = []
        self._skipped_rows = list(parsed.skipped_rows)
        self._plan_changes()

    def describe_result(self) -> ImportResult:
        rows = [*self._skipped_rows, *(change.describe_row() for change in self._changes)]
        return ImportResult(
            headers=self._parsed.headers,
            mapping=self._parsed.mapping,
            missing_fields=list_missing_fields(self._parsed.mapping),
            rows=sorted(rows, key=lambda row: row.row_number),
        )

    def apply_changes(self) -> None:
        """The store must have been locked before the plan was made."""
        now = get_current_time()
        self._add_categories(now)
        changes = [change for change in self._changes if change.values]
        sort_order = max((product.sort_order for product in self._products), default=0)
        for change in changes:
            product = change.product
            if product is None:
                sort_order += 1
                product = Product(store_id=self._caller.store_id, sort_order=sort_order)
                self._caller.session.add(product)
            elif "price" in change.values:
                self._add_price_change(product, change, now)
            timestamps = ["updated_at", *(["price_updated_at"] if "price" in change.values else [])]
            for attribute, value in (change.values | dict.fromkeys(timestamps, now)).items():
                setattr(product, attribute, value)
        if changes:
            self._add_audit_entry(AuditAction.PRODUCTS_IMPORTED, str(len(changes)))

    def _plan_changes(self) -> None:
        matcher = ProductMatcher(self._products)
        for row in self._parsed.products:
            try:
                product = matcher.match_row(row)
            except RowError as error:
                self._skipped_rows.append(build_skipped_row(row.number, row.name, error))
                continue
            values = dict(row.values) if product else row.build_initial_values()
            if row.category:
                values["category_id"] = self._resolve_category(row.category)
            if product:
                values = {
                    name: new for name, new in values.items() if getattr(product, name) != new
                }
            self._changes.append(PlannedChange(row, product, values))

    def _resolve_category(self, name: BilingualName) -> UUID:
        key = (name.arabic or name.english).casefold()
        if key not in self._category_ids_by_name:
            self._category_ids_by_name[key] = category_id = uuid4()
            self._new_categories[category_id] = name
        return self._category_ids_by_name[key]

    def _add_categories(self, now: datetime) -> None:
        self._caller.session.add_all(
            Category(
                id=category_id,
                store_id=self._caller.store_id,
                name_ar=name.arabic or name.english,
                name_en=name.english,
                sort_order=self._category_count + index,
                updated_at=now,
            )
            for index, (category_id, name) in enumerate(self._new_categories.items())
        )

    def _add_price_change(self, product: Product, change: PlannedChange, now: datetime) -> None:
        new_price = change.values["price"]
        self._caller.session.add(
            PriceChange(
                store_id=product.store_id,
                product_id=product.id,
                old_price=product.price,
                new_price=new_price,
                member_id=self._caller.member.id,
                changed_at=now,
            )
        )
        prices = {"old_value": f"{product.price:.2f}", "new_value": f"{new_price:.2f}"}
        self._add_audit_entry(AuditAction.PRICE_CHANGED, product.name_ar, **prices)

    def _add_audit_entry(self, action: AuditAction, subject: str, **details: str) -> None:
        caller = self._caller
        caller.session.add(
            AuditEntry(
                store_id=caller.store_id,
                actor_id=caller.member.id,
                action=action,
                subject=subject,
                details=details,
            )
        )
