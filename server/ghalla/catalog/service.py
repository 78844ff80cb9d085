"""Category and product edits from devices. The edit with the latest timestamp wins."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import select

from ghalla.catalog.codes import flag_duplicate_codes
from ghalla.catalog.models import Category, PriceChange, PriceScope, Product
from ghalla.catalog.schemas import (
    CategoryRecord,
    PriceChangeRecord,
    ProductRecord,
    QuickKeyOrderRecord,
)
from ghalla.clock import get_current_time
from ghalla.devices.records import RecordContext


def get_edit_time(record: CategoryRecord | ProductRecord | PriceChangeRecord) -> datetime:
    """Clamp a future timestamp, which would otherwise block every later edit."""
    return min(record.payload.updated_at or record.occurred_at, get_current_time())


def save_category(context: RecordContext, record: CategoryRecord) -> None:
    edited_at = get_edit_time(record)
    existing = context.find_row(Category, record.payload.id)
    if existing and existing.updated_at > edited_at:
        context.mark_superseded(existing)
        return
    context.session.merge(
        Category(
            store_id=context.device.store_id,
            updated_at=edited_at,
            **record.payload.model_dump(exclude={"updated_at"}),
        )
    )


def save_product(context: RecordContext, record: ProductRecord) -> None:
    edited_at = get_edit_time(record)
    existing = context.find_row(Product, record.payload.id)
    if existing and existing.updated_at > edited_at:
        context.mark_superseded(existing)
        return
    flag_duplicate_codes(context, record.payload, existing)
    price, price_updated_at = (
        (existing.price, existing.price_updated_at)
        if existing
        else _get_first_price(context, record)
    )
    context.session.merge(
        Product(
            store_id=context.device.store_id,
            updated_at=edited_at,
            price=price,
            price_updated_at=price_updated_at,
            sort_order=existing.sort_order if existing else record.payload.sort_order,
            **record.payload.model_dump(
                exclude={"price", "price_updated_at", "sort_order", "updated_at"}
            ),
        )
    )


def save_quick_key_order(context: RecordContext, record: QuickKeyOrderRecord) -> None:
    """The last order to arrive wins. updated_at is kept, so that no product edit loses to it."""
    indexes = {product_id: index for index, product_id in enumerate(record.payload.product_ids)}
    statement = select(Product).where(
        Product.store_id == context.device.store_id, Product.id.in_(indexes)
    )
    for product in context.session.scalars(statement):
        product.sort_order = indexes[product.id]


def _get_first_price(context: RecordContext, record: ProductRecord) -> tuple[Decimal, datetime]:
    """After a restore, another device can replay a later price before the product arrives."""
    edited_at = get_edit_time(record)
    priced_at = min(record.payload.price_updated_at or edited_at, edited_at)
    change = context.session.scalar(
        select(PriceChange)
        .filter_by(store_id=context.device.store_id, product_id=record.payload.id)
        .where(PriceChange.scope == PriceScope.STORE, PriceChange.changed_at >= priced_at)
        .order_by(PriceChange.changed_at.desc())
        .limit(1)
    )
    return (change.new_price, change.changed_at) if change else (record.payload.price, priced_at)
