"""Archiving of the documents that devices push."""

from uuid import UUID

from sqlalchemy import select

from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext
from ghalla.errors import InvalidInputError
from ghalla.zatca.models import Csid, CsidType, Document, Submission
from ghalla.zatca.verification import VerifiedDocument, verify_document


def archive_document(context: RecordContext, sale_id: UUID, xml: str) -> VerifiedDocument:
    """Verify that the pushing device signed xml, store it, and queue it for reporting."""
    verified = verify_document(xml.encode())
    csid = _get_production_csid(context, verified.certificate)
    _advance_chain(context, csid, verified)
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
        xml=verified.xml,
        **origin,
    )
    context.session.add(Submission(document=document, **origin))
    return verified


def _get_production_csid(context: RecordContext, certificate: str) -> Csid:
    csid = context.session.scalar(
        select(Csid)
        .filter_by(device_id=context.device.id, type=CsidType.PRODUCTION, certificate=certificate)
        .order_by(Csid.created_at.desc())
    )
    if csid is None:
        raise InvalidInputError(
            "unknown_certificate",
            f"the certificate was not issued to device_id={context.device.id}",
        )
    return csid


def _advance_chain(context: RecordContext, csid: Csid, document: VerifiedDocument) -> None:
    if (document.icv, document.previous_hash) != (csid.last_icv + 1, csid.last_invoice_hash):
        context.add_flag(FlagCode.CHAIN_GAP, document.invoice_number)
    if document.icv > csid.last_icv:
        csid.last_icv = document.icv
        csid.last_invoice_hash = document.invoice_hash
