"""The shift and sale records that devices push."""

from typing import Any

from ghalla.devices.records import RecordHandler
from ghalla.sales.credit_notes import ingest_credit_note
from ghalla.sales.ingestion import ingest_sale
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
    RecordHandler(ShiftOpenRecord, Permission.SELL, open_shift),
    RecordHandler(CashMovementRecord, Permission.SELL, add_cash_movement),
    RecordHandler(ShiftCloseRecord, Permission.SELL, close_shift),
    RecordHandler(
        SaleRecord,
        Permission.SELL,
        ingest_sale,
        get_invoice_number=lambda record: record.payload.invoice_number,
    ),
    RecordHandler(
        CreditNoteRecord,
        Permission.APPROVE,
        ingest_credit_note,
        get_invoice_number=lambda record: record.payload.invoice_number,
    ),
]
