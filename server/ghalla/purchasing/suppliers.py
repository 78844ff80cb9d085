"""Supplier edits from devices. The latest edit wins, but a supplier with purchases is kept."""

from uuid import UUID

from sqlalchemy import exists, select

from ghalla.clock import get_current_time
from ghalla.devices.records import RecordContext
from ghalla.purchasing.models import Purchase, PurchaseStatus, Supplier
from ghalla.purchasing.schemas import SupplierRecord


def save_supplier(context: RecordContext, record: SupplierRecord) -> None:
    data = record.payload
    existing = context.find_row(Supplier, data.id)
    if existing and (
        existing.updated_at > data.updated_at or (data.is_deleted and existing.has_purchases)
    ):
        context.mark_superseded(existing)
        return
    data.updated_at = min(data.updated_at, get_current_time())
    context.session.merge(Supplier(store_id=context.device.store_id, **data.model_dump()))
    update_has_purchases(context, data.id)


def update_has_purchases(context: RecordContext, supplier_id: UUID | None) -> None:
    """Also restores a supplier that was deleted before its purchase arrived."""
    supplier = context.find_row(Supplier, supplier_id) if supplier_id else None
    if supplier is None:
        return
    has_purchases = exists().where(
        Purchase.store_id == supplier.store_id,
        Purchase.supplier_id == supplier.id,
        Purchase.status != PurchaseStatus.DELETED,
    )
    supplier.has_purchases = context.session.scalars(select(has_purchases)).one()
    if supplier.has_purchases:
        supplier.is_deleted = False
