"""Catalog edits from devices. The edit with the latest timestamp wins."""

from ghalla.catalog.models import Category, PriceChange, Product
from ghalla.catalog.schemas import CategoryRecord, PriceChangeRecord, ProductRecord
from ghalla.devices.records import RecordContext
from ghalla.stores.audit import AuditAction


def save_category(context: RecordContext, record: CategoryRecord) -> None:
    existing = context.find_row(Category, record.payload.id)
    if existing and existing.updated_at > record.occurred_at:
        context.mark_superseded(existing)
        return
    context.session.merge(
        Category(
            store_id=context.device.store_id,
            updated_at=record.occurred_at,
            **record.payload.model_dump(),
        )
    )


def save_product(context: RecordContext, record: ProductRecord) -> None:
    existing = context.find_row(Product, record.payload.id)
    if existing and existing.updated_at > record.occurred_at:
        context.mark_superseded(existing)
        return
    context.session.merge(
        Product(
            store_id=context.device.store_id,
            updated_at=record.occurred_at,
            price=existing.price if existing else record.payload.price,
            price_updated_at=existing.price_updated_at if existing else record.occurred_at,
            **record.payload.model_dump(exclude={"price"}),
        )
    )


def change_price(context: RecordContext, record: PriceChangeRecord) -> None:
    change = record.payload
    product = context.get_row(Product, change.product_id)
    context.session.add(
        PriceChange(
            store_id=product.store_id,
            member_id=record.actor_id,
            changed_at=record.occurred_at,
            **change.model_dump(),
        )
    )
    context.add_audit_entry(
        AuditAction.PRICE_CHANGED,
        product.name_ar,
        old_value=f"{change.old_price:.2f}",
        new_value=f"{change.new_price:.2f}",
    )
    if product.price_updated_at > record.occurred_at:
        context.mark_superseded(product)
        return
    product.price = change.new_price
    product.price_updated_at = record.occurred_at
