"""The tax records that devices push and the document states that they pull."""

from typing import Any

from sqlalchemy import select

from ghalla.devices.changes import DEVICE_ID, ChangeQueries
from ghalla.devices.records import RecordContext, RecordHandler, apply_each
from ghalla.schemas import Schema
from ghalla.stores.audit import AuditAction
from ghalla.stores.permissions import Permission
from ghalla.zatca.models import Submission
from ghalla.zatca.resubmission import ingest_replacement
from ghalla.zatca.schemas import ClockWarningRecord, DocumentState, ReplacementRecord


def log_clock_warning(context: RecordContext, record: ClockWarningRecord) -> None:
    warning = record.payload
    context.add_audit_entry(
        AuditAction.CLOCK_CONFIRMED if warning.is_confirmed else AuditAction.CLOCK_WARNING,
        context.device.label,
        old_value=warning.reference_time,
        new_value=warning.device_time,
        cause=warning.reason,
    )


RECORD_HANDLERS: list[RecordHandler[Any]] = [
    RecordHandler(
        ReplacementRecord,
        Permission.SELL,
        apply_each(ingest_replacement),
        get_invoice_number=lambda record: record.payload.invoice_number,
    ),
    RecordHandler(ClockWarningRecord, Permission.SELL, apply_each(log_clock_warning)),
]


class ZatcaChanges(Schema):
    document_states: list[DocumentState]


CHANGE_QUERIES: ChangeQueries = {
    "document_states": select(Submission).filter_by(device_id=DEVICE_ID)
}
