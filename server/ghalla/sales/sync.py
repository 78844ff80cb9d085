"""The shift and sale records that devices push."""

from typing import Any

from ghalla.devices.records import RecordHandler, apply_each
from ghalla.sales.credit_notes import ingest_credit_note
from ghalla.sales.ingestion import ingest_sales
from ghalla.sales.schemas import (
    CashMovementRecord,
    CreditNoteRecord,
    SaleRecord,
    ShiftCloseRecord,
    ShiftOpenRecord,
)
from ghalla.sales.shifts import add_cash_movement, close_shift, open_shift
from ghalla.stores.permissions import Permission

RECORD_HANDLERS: list[RecordHandler[Any]] = [
    RecordHandler(ShiftOpenRecord, Permission.SELL, apply_each(open_shift)),
    RecordHandler(CashMovementRecord, Permission.SELL, apply_each(add_cash_movement)),
    RecordHandler(ShiftCloseRecord, Permission.SELL, apply_each(close_shift)),
    RecordHandler(
        SaleRecord,
        Permission.SELL,
        ingest_sales,
        get_invoice_number=lambda record: record.payload.invoice_number,
    ),
    RecordHandler(
        CreditNoteRecord,
        Permission.APPROVE,
        apply_each(ingest_credit_note),
        get_invoice_number=lambda record: record.payload.invoice_number,
    ),
]
