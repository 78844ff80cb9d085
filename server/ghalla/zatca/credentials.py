"""Storage of ZATCA credentials. API secrets are encrypted at rest and never leave the server."""

from collections.abc import Sequence
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.config import Settings
from ghalla.devices.models import Device, EgsStatus
from ghalla.zatca.client import Credentials, ZatcaRefusedError
from ghalla.zatca.models import Csid, CsidType
from ghalla.zatca.verification import load_certificate

KEY_PURPOSE = b"zatca-secrets"


def find_latest_csid(session: Session, device_id: UUID, **filters: object) -> Csid | None:
    statement = select(Csid).filter_by(device_id=device_id, **filters)
    return session.scalar(statement.order_by(Csid.issue_index.desc()).limit(1))


def list_production_csids(session: Session, device_id: UUID) -> Sequence[Csid]:
    """Oldest first."""
    statement = select(Csid).filter_by(device_id=device_id, type=CsidType.PRODUCTION)
    return session.scalars(statement.order_by(Csid.issue_index)).all()


def mark_onboarded(device: Device, certificate: str) -> None:
    device.egs_status = EgsStatus.ONBOARDED
    device.certificate_expires_at = load_certificate(certificate).not_valid_after_utc


def encrypt_credentials(
    settings: Settings, device: Device, csid_type: CsidType, credentials: Credentials
) -> Csid:
    return Csid(
        store_id=device.store_id,
        device_id=device.id,
        type=csid_type,
        certificate=credentials.certificate,
        encrypted_secret=settings.create_cipher(KEY_PURPOSE).encrypt(credentials.secret.encode()),
        request_id=credentials.request_id,
    )


def decrypt_credentials(settings: Settings, csid: Csid) -> Credentials:
    """An unavailable secret is treated as revoked: the device has to obtain new credentials."""
    if csid.encrypted_secret is None:
        message = f"the secret of csid_id={csid.id} was lost in a restore"
        raise ZatcaRefusedError("invalid_credentials", message)
    try:
        secret = settings.create_cipher(KEY_PURPOSE).decrypt(csid.encrypted_secret).decode()
    except InvalidToken:
        message = f"csid_id={csid.id} was encrypted under another secret_key"
        raise ZatcaRefusedError("invalid_credentials", message) from None
    return Credentials(csid.certificate, secret, csid.request_id)
