"""The catalog records that devices push and the rows that they pull."""

from typing import Any

from sqlalchemy import select

from ghalla.catalog import service
from ghalla.catalog.models import Category, Product
from ghalla.catalog.schemas import (
    CategoryData,
    CategoryRecord,
    PriceChangeRecord,
    ProductRecord,
    ProductResponse,
)
from ghalla.devices.models import Device
from ghalla.devices.records import ChangeQueries, RecordHandler
from ghalla.schemas import Schema
from ghalla.stores.permissions import Permission

RECORD_HANDLERS: list[RecordHandler[Any]] = [
    RecordHandler(CategoryRecord, Permission.MANAGE_CATALOG, service.save_category),
    RecordHandler(ProductRecord, Permission.MANAGE_CATALOG, service.save_product),
    RecordHandler(PriceChangeRecord, Permission.MANAGE_CATALOG, service.change_price),
]


class CatalogChanges(Schema):
    categories: list[CategoryData]
    products: list[ProductResponse]


def select_changes(device: Device) -> ChangeQueries:
    return {
        "categories": select(Category).filter_by(store_id=device.store_id),
        "products": select(Product).filter_by(store_id=device.store_id),
    }
