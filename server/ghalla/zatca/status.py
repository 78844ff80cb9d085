"""The reporting state of a caller's devices and documents."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func
from sqlalchemy.orm import joinedload

from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.errors import NotFoundError
from ghalla.stores.access import Caller
from ghalla.zatca.models import Csid, Document, Submission, ZatcaState
from ghalla.zatca.schemas import (
    DeviceTaxStatus,
    DocumentCategory,
    DocumentCounts,
    DocumentState,
    TaxDocument,
    TaxDocumentPage,
    TaxStatus,
)
from ghalla.zatca.verification import CREDIT_NOTE_TYPE_CODE

REPORTED_WINDOW = timedelta(days=7)
PAGE_SIZE = 50


def get_tax_status(caller: Caller) -> TaxStatus:
    counts = {
        category.value: caller.session.scalar(
            _select_category(caller, category).with_only_columns(func.count(Submission.state))
        )
        for category in DocumentCategory
    }
    return TaxStatus(counts=DocumentCounts.model_validate(counts), devices=_list_devices(caller))


def list_documents(
    caller: Caller, category: DocumentCategory, cursor: int | None
) -> TaxDocumentPage:
    statement = _select_category(caller, category)
    if cursor is not None:
        statement = statement.where(Submission.arrival_index < cursor)
    submissions = _read_newest(caller, statement, PAGE_SIZE + 1)
    page = submissions[:PAGE_SIZE]
    return TaxDocumentPage(
        documents=[_describe_document(submission) for submission in page],
        next_cursor=page[-1].arrival_index if len(submissions) > PAGE_SIZE else None,
    )


def get_latest_document(caller: Caller, sale_id: UUID) -> TaxDocument:
    statement = caller.select_rows(Submission).join(Document).where(Document.sale_id == sale_id)
    submissions = _read_newest(caller, statement, 1)
    if not submissions:
        raise NotFoundError("Sale", sale_id)
    return _describe_document(submissions[0])


def _select_category(caller: Caller, category: DocumentCategory) -> Select[Submission]:
    statement = caller.select_rows(Submission)
    if category is DocumentCategory.PENDING:
        return statement.filter_by(state=ZatcaState.PENDING)
    if category is DocumentCategory.REJECTED:
        return statement.filter_by(state=ZatcaState.REJECTED, is_replaced=False)
    statement = statement.filter_by(state=ZatcaState.REPORTED).where(
        Submission.effective_at >= get_current_time() - REPORTED_WINDOW
    )
    if category is DocumentCategory.WARNINGS:
        return statement.where(func.jsonb_array_length(Submission.messages) > 0)
    return statement


def _read_newest(caller: Caller, statement: Select[Submission], limit: int) -> list[Submission]:
    statement = statement.options(joinedload(Submission.document), joinedload(Submission.device))
    statement = statement.order_by(Submission.arrival_index.desc()).limit(limit)
    return list(caller.session.scalars(statement))


def _describe_document(submission: Submission) -> TaxDocument:
    document, device = submission.document, submission.device
    return TaxDocument(
        **DocumentState.model_validate(submission).model_dump(),
        sale_id=document.sale_id,
        invoice_number=document.invoice_number,
        is_credit_note=document.type_code == CREDIT_NOTE_TYPE_CODE,
        issued_at=document.issued_at,
        total=document.total,
        branch_id=device.branch_id,
        device_label=device.label,
        is_device_retired=device.retired_at is not None,
    )


def _list_devices(caller: Caller) -> list[DeviceTaxStatus]:
    """A retired device is listed only while it has pending documents or gaps."""
    devices = caller.session.scalars(caller.select_rows(Device).order_by(Device.created_at))
    statuses = {device.id: DeviceTaxStatus.model_validate(device) for device in devices}
    backlogs = (
        _select_category(caller, DocumentCategory.PENDING)
        .where(Submission.device_id.in_(statuses))
        .with_only_columns(
            Submission.device_id,
            func.count(),
            func.min(Submission.effective_at),
            func.array_agg(Submission.fault.distinct()),
        )
        .group_by(Submission.device_id)
    )
    for device_id, pending_count, oldest_pending_at, faults in caller.session.execute(backlogs):
        status = statuses[device_id]
        status.pending_count = pending_count
        status.oldest_pending_at = oldest_pending_at
        status.faults = [fault for fault in faults if fault]
    broken_chains = caller.select_rows(Csid).where(Csid.device_id.in_(statuses), Csid.gap_count > 0)
    for csid in caller.session.scalars(broken_chains.order_by(Csid.created_at)):
        statuses[csid.device_id].gap_count += csid.gap_count
        statuses[csid.device_id].last_gap_invoice_number = csid.last_gap_invoice_number
    return [
        status
        for status in statuses.values()
        if status.retired_at is None or status.pending_count or status.gap_count
    ]
