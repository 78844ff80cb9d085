"""Archiving of the documents that devices push."""

import re
from uuid import UUID

from sqlalchemy import select

from ghalla.clock import get_current_time
from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext
from ghalla.errors import InvalidInputError
from ghalla.zatca.credentials import list_production_csids
from ghalla.zatca.issue_time import compute_effective_time, is_future_dated
from ghalla.zatca.models import Csid, Document, Submission, ZatcaState
from ghalla.zatca.reporting_queue import activate_queue
from ghalla.zatca.verification import VerifiedDocument, verify_document


def load_production_csids(context: RecordContext) -> dict[str, Csid]:
    """Return those of the pushing device, by certificate."""
    csids = list_production_csids(context.session, context.device.id)
    return {csid.certificate: csid for csid in csids}


def archive_document(
    context: RecordContext, csids_by_certificate: dict[str, Csid], sale_id: UUID, xml: str
) -> VerifiedDocument:
    """Verify that the pushing device signed xml, store it, and queue it for reporting."""
    verified = verify_document(xml.encode())
    csid = csids_by_certificate.get(verified.certificate)
    if csid is None:
        raise InvalidInputError(
            "unknown_certificate",
            f"the certificate was not issued to device_id={context.device.id}",
        )
    awaited_invoice_number = _find_awaited_invoice_number(context, verified)
    _advance_chain(context, csid, verified)
    activate_queue(csid)
    device = context.device
    origin = {"store_id": device.store_id, "branch_id": device.branch_id, "device_id": device.id}
    document = Document(
        id=UUID(verified.uuid),
        csid=csid,
        sale_id=sale_id,
        type_code=verified.type_code,
        invoice_number=verified.invoice_number,
        icv=verified.icv,
        previous_hash=verified.previous_hash,
        invoice_hash=verified.invoice_hash,
        issued_at=verified.issued_at,
        total=verified.total,
        file_name=_build_file_name(verified),
        xml=verified.xml,
        **origin,
    )
    effective_at = compute_effective_time(context, verified.issued_at)
    submission = Submission(
        document=document,
        csid_id=csid.id,
        effective_at=effective_at,
        awaited_invoice_number=awaited_invoice_number,
        # Just before midnight, a clock within the tolerance can already show tomorrow's date.
        next_attempt_at=effective_at if is_future_dated(effective_at) else get_current_time(),
        **origin,
    )
    context.session.add(submission)
    return verified


def _find_awaited_invoice_number(context: RecordContext, note: VerifiedDocument) -> str | None:
    """Any device of the store may have issued the invoice. One that is absent is not awaited."""
    if note.original_invoice_number is None:
        return None
    states = context.session.scalars(
        select(Submission.state)
        .join(Document)
        .where(
            Document.store_id == context.device.store_id,
            Document.invoice_number == note.original_invoice_number,
        )
    ).all()
    return note.original_invoice_number if states and ZatcaState.REPORTED not in states else None


def _advance_chain(context: RecordContext, csid: Csid, document: VerifiedDocument) -> None:
    added_gap_count = _count_added_gaps(context, csid, document)
    csid.gap_count += added_gap_count
    if added_gap_count > 0:
        csid.last_gap_invoice_number = document.invoice_number
        context.add_flag(FlagCode.CHAIN_GAP, document.invoice_number)
    if document.icv > csid.last_icv:
        csid.last_icv = document.icv
        csid.last_invoice_hash = document.invoice_hash


def _count_added_gaps(context: RecordContext, csid: Csid, document: VerifiedDocument) -> int:
    """Return -1 for a late document that fills a gap."""
    skipped_count = document.icv - csid.last_icv - 1
    if skipped_count == 0:
        return int(document.previous_hash != csid.last_invoice_hash)
    if skipped_count > 0:
        return skipped_count
    same_icv = select(Document.id).filter_by(csid_id=csid.id, icv=document.icv).limit(1)
    return 1 if document.icv < 1 or context.session.scalar(same_icv) else -1


def _build_file_name(document: VerifiedDocument) -> str:
    parts = (document.vat_number, f"{document.issued_at:%Y%m%dT%H%M%S}", document.invoice_number)
    return "_".join(re.sub("[^A-Za-z0-9]", "-", part) for part in parts) + ".xml"
