"""The conditions for renewing a certificate."""

from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.errors import ConflictError
from ghalla.zatca.credentials import find_latest_csid
from ghalla.zatca.models import Csid, CsidType, ReportingFault, Submission
from ghalla.zatca.reporting_queue import select_sendable_submissions
from ghalla.zatca.verification import load_certificate


def find_renewable_csid(session: Session, device: Device) -> Csid | None:
    """Return the device's certificate, or None if it has expired or ZATCA refuses it.

    Raise ConflictError while it has documents to report, because a renewal revokes it.
    """
    csid = find_latest_csid(session, device.id, type=CsidType.PRODUCTION)
    if csid is None or load_certificate(csid.certificate).not_valid_after_utc <= get_current_time():
        return None
    statement = select_sendable_submissions(csid).with_only_columns(Submission.fault).distinct()
    pending_faults = session.scalars(statement).all()
    if ReportingFault.INVALID_CREDENTIALS in pending_faults:
        return None
    if pending_faults:
        raise ConflictError("documents_pending", f"device_id={device.id} has pending documents")
    return csid
