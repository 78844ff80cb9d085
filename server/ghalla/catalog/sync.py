"""The catalog records that devices push and the rows that they pull."""

from datetime import timedelta
from typing import Any

from sqlalchemy import or_, select

from ghalla.catalog import prices, service
from ghalla.catalog.models import BranchPrice, Category, PriceChange, Product
from ghalla.catalog.schemas import (
    BranchPriceResponse,
    CategoryRecord,
    CategoryResponse,
    PriceChangeRecord,
    PriceChangeResponse,
    ProductRecord,
    ProductResponse,
    QuickKeyOrderRecord,
)
from ghalla.devices.changes import BRANCH_ID, CURRENT_TIME, STORE_ID, ChangeQueries
from ghalla.devices.records import RecordHandler, apply_each
from ghalla.schemas import Schema
from ghalla.stores.permissions import Permission

PULLED_HISTORY_AGE = timedelta(days=90)

RECORD_HANDLERS: list[RecordHandler[Any]] = [
    RecordHandler(CategoryRecord, Permission.MANAGE_CATALOG, apply_each(service.save_category)),
    RecordHandler(ProductRecord, Permission.MANAGE_CATALOG, apply_each(service.save_product)),
    RecordHandler(PriceChangeRecord, Permission.MANAGE_CATALOG, prices.change_prices),
    RecordHandler(
        QuickKeyOrderRecord, Permission.MANAGE_CATALOG, apply_each(service.save_quick_key_order)
    ),
]


class CatalogChanges(Schema):
    categories: list[CategoryResponse]
    products: list[ProductResponse]
    branch_prices: list[BranchPriceResponse]
    price_changes: list[PriceChangeResponse]


CHANGE_QUERIES: ChangeQueries = {
    "categories": select(Category).filter_by(store_id=STORE_ID),
    "products": select(Product).filter_by(store_id=STORE_ID),
    "branch_prices": select(BranchPrice).filter_by(branch_id=BRANCH_ID),
    "price_changes": select(PriceChange).where(
        PriceChange.store_id == STORE_ID,
        or_(PriceChange.branch_id.is_(None), PriceChange.branch_id == BRANCH_ID),
        PriceChange.changed_at > CURRENT_TIME - PULLED_HISTORY_AGE,
    ),
}
