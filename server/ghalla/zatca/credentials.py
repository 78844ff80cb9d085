"""Storage of ZATCA credentials. API secrets are encrypted at rest and never leave the server."""

from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.config import Settings
from ghalla.devices.models import Device
from ghalla.zatca.client import Credentials, ZatcaRefusedError
from ghalla.zatca.models import Csid, CsidType

KEY_PURPOSE = b"zatca-secrets"


def find_latest_csid(session: Session, device_id: UUID, **filters: object) -> Csid | None:
    statement = select(Csid).filter_by(device_id=device_id, **filters)
    return session.scalar(statement.order_by(Csid.issue_index.desc()).limit(1))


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
    try:
        secret = settings.create_cipher(KEY_PURPOSE).decrypt(csid.encrypted_secret).decode()
    except InvalidToken:
        # The remedy is that of revoked credentials: the device obtains new ones.
        message = f"csid_id={csid.id} was encrypted under another secret_key"
        raise ZatcaRefusedError("invalid_credentials", message) from None
    return Credentials(csid.certificate, secret, csid.request_id)
