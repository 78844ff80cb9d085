"""Replacement of rejected documents. Only the device that issued one can sign its replacement."""

from uuid import UUID

from sqlalchemy.orm import joinedload

from ghalla.devices.models import Device, FlagCode
from ghalla.devices.records import RecordContext
from ghalla.errors import ConflictError, NotFoundError
from ghalla.stores.access import Caller
from ghalla.stores.audit import AuditAction, AuditEntry
from ghalla.stores.permissions import Permission
from ghalla.stores.versioning import lock_store
from ghalla.zatca.archive import archive_document, load_production_csids
from ghalla.zatca.models import Submission, ZatcaState
from ghalla.zatca.schemas import ReplacementRecord

MAX_BULK_RESUBMISSIONS = 1000


def request_resubmission(caller: Caller, document_id: UUID) -> None:
    """Ask the issuing device for a replacement. A repeated request changes nothing."""
    lock_store(caller.session, caller.store_id)
    statement = caller.select_rows(Submission).filter_by(document_id=document_id)
    submission = caller.session.scalar(statement)
    if submission is None:
        raise NotFoundError("Document", document_id)
    if submission.state is not ZatcaState.REJECTED:
        raise ConflictError("not_rejected", f"document_id={document_id} is {submission.state}")
    if submission.device.retired_at:
        raise ConflictError("issuer_retired", f"device_id={submission.device_id} is retired")
    if not submission.is_replaced and not submission.is_resubmission_requested:
        _mark_requested(caller, submission)


def request_all_resubmissions(caller: Caller) -> int:
    """Request replacements of the oldest rejected documents, and return their number."""
    lock_store(caller.session, caller.store_id)
    submissions = caller.session.scalars(
        caller.select_rows(Submission)
        .filter_by(state=ZatcaState.REJECTED, is_replaced=False, is_resubmission_requested=False)
        .where(Submission.device.has(Device.retired_at.is_(None)))
        .options(joinedload(Submission.document))
        .order_by(Submission.arrival_index)
        .limit(MAX_BULK_RESUBMISSIONS)
    ).all()
    for submission in submissions:
        _mark_requested(caller, submission)
    return len(submissions)


def ingest_replacement(context: RecordContext, record: ReplacementRecord) -> None:
    """Archive a replacement. The sale, its payments and its stock moves do not change."""
    payload = record.payload
    replacement = archive_document(
        context, load_production_csids(context), payload.sale_id, payload.xml
    )
    invoice_number = replacement.invoice_number
    rejected = context.session.get(Submission, payload.rejected_document_id)
    if rejected is None or rejected.device_id != context.device.id:
        context.add_flag(FlagCode.MISSING_REFERENCE, invoice_number)
        return
    original = rejected.document
    if (original.invoice_number, original.total) != (invoice_number, replacement.total):
        context.add_flag(FlagCode.TOTALS_MISMATCH, invoice_number)
    # A request was authorized and audited when it was made, and any member's sync may answer it.
    if not rejected.is_resubmission_requested:
        context.add_audit_entry(AuditAction.INVOICE_RESUBMITTED, invoice_number)
        if not context.is_permitted(Permission.MANAGE_INVOICES):
            context.add_flag(FlagCode.PERMISSION_DENIED, invoice_number)
    rejected.is_replaced = True
    # After a restore the rejected document is pending again, and must not be sent a second time.
    if rejected.state is ZatcaState.PENDING:
        rejected.state = ZatcaState.REJECTED


def _mark_requested(caller: Caller, submission: Submission) -> None:
    submission.is_resubmission_requested = True
    caller.session.add(
        AuditEntry(
            store_id=submission.store_id,
            action=AuditAction.INVOICE_RESUBMITTED,
            actor_id=caller.member.id,
            branch_id=submission.branch_id,
            device_id=submission.device_id,
            subject=submission.document.invoice_number,
        )
    )
