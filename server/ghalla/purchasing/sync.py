"""The purchasing records that devices push and the rows that they pull."""

from datetime import timedelta
from typing import Any

from sqlalchemy import select

from ghalla.devices.changes import BRANCH_ID, CURRENT_TIME, STORE_ID, ChangeQueries
from ghalla.devices.records import RecordHandler, apply_each
from ghalla.purchasing import drafts, receiving, suppliers
from ghalla.purchasing.models import Purchase, PurchaseStatus, Supplier
from ghalla.purchasing.schemas import (
    PurchaseDeletionRecord,
    PurchaseEditRecord,
    PurchaseReceiptRecord,
    PurchaseResponse,
    PurchaseReversalRecord,
    SupplierRecord,
    SupplierResponse,
)
from ghalla.schemas import Schema
from ghalla.stores.permissions import Permission

DEVICE_RETENTION = timedelta(days=90)

RECORD_HANDLERS: list[RecordHandler[Any]] = [
    RecordHandler(SupplierRecord, Permission.MANAGE_STOCK, apply_each(suppliers.save_supplier)),
    RecordHandler(PurchaseEditRecord, Permission.MANAGE_STOCK, apply_each(drafts.edit_draft)),
    RecordHandler(PurchaseDeletionRecord, Permission.MANAGE_STOCK, apply_each(drafts.delete_draft)),
    RecordHandler(
        PurchaseReceiptRecord, Permission.MANAGE_STOCK, apply_each(receiving.receive_purchase)
    ),
    RecordHandler(
        PurchaseReversalRecord, Permission.MANAGE_STOCK, apply_each(receiving.reverse_purchase)
    ),
]


class PurchasingChanges(Schema):
    suppliers: list[SupplierResponse]
    purchases: list[PurchaseResponse]


IS_RECENT = Purchase.updated_at >= CURRENT_TIME - DEVICE_RETENTION
IS_DRAFT = Purchase.status == PurchaseStatus.DRAFT
CHANGE_QUERIES: ChangeQueries = {
    "suppliers": select(Supplier).filter_by(store_id=STORE_ID),
    "purchases": select(Purchase).filter_by(branch_id=BRANCH_ID).where(IS_RECENT | IS_DRAFT),
}
