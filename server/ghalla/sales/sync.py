"""The shift and sale records that devices push."""

from typing import Any

from ghalla.devices.records import RecordHandler
from ghalla.sales.ingestion import ingest_sale
from ghalla.sales.schemas import SaleRecord, ShiftOpenRecord
from ghalla.sales.shifts import open_shift
from ghalla.stores.permissions import Permission

RECORD_HANDLERS: list[RecordHandler[Any]] = [
    RecordHandler(ShiftOpenRecord, Permission.SELL, open_shift),
    RecordHandler(
        SaleRecord,
        Permission.SELL,
        ingest_sale,
        get_invoice_number=lambda record: record.payload.invoice_number,
    ),
]
