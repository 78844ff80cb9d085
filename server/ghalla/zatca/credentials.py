"""Storage of ZATCA credentials. API secrets are encrypted at rest and never leave the server."""

import base64
import hmac

from cryptography.fernet import Fernet

from ghalla.config import Settings
from ghalla.devices.models import Device
from ghalla.zatca.client import Credentials
from ghalla.zatca.models import Csid, CsidType


def encrypt_credentials(
    settings: Settings, device: Device, csid_type: CsidType, credentials: Credentials
) -> Csid:
    return Csid(
        store_id=device.store_id,
        device_id=device.id,
        type=csid_type,
        certificate=credentials.certificate,
        encrypted_secret=_create_cipher(settings).encrypt(credentials.secret.encode()),
        request_id=credentials.request_id,
    )


def decrypt_credentials(settings: Settings, csid: Csid) -> Credentials:
    secret = _create_cipher(settings).decrypt(csid.encrypted_secret).decode()
    return Credentials(csid.certificate, secret, csid.request_id)


def _create_cipher(settings: Settings) -> Fernet:
    key = hmac.digest(settings.secret_key.get_secret_value().encode(), b"zatca-secrets", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))
