"""Category and product edits from devices. The edit with the latest timestamp wins."""

from datetime import datetime

from ghalla.catalog.models import Category, Product
from ghalla.catalog.schemas import CategoryRecord, PriceChangeRecord, ProductRecord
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
    context.session.merge(
        Product(
            store_id=context.device.store_id,
            updated_at=edited_at,
            price=existing.price if existing else record.payload.price,
            price_updated_at=existing.price_updated_at if existing else edited_at,
            **record.payload.model_dump(exclude={"price", "updated_at"}),
        )
    )
