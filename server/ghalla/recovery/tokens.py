"""A recovery token is an encrypted snapshot, which a device keeps for the case of a restore."""

from typing import TypeVar

import structlog
from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy.orm import Session

from ghalla.config import Settings
from ghalla.devices.models import Device
from ghalla.devices.registration import is_device_secret
from ghalla.errors import ForbiddenError
from ghalla.recovery.lost_rows import restore_lost_rows
from ghalla.recovery.schemas import RecoveryRequest
from ghalla.recovery.snapshot import DeviceSnapshot, Snapshot, read_snapshot
from ghalla.stores.models import StoreVersion

KEY_PURPOSE = b"recovery-tokens"

DeviceT = TypeVar("DeviceT", Device, DeviceSnapshot)

logger = structlog.get_logger()


def exchange_token(session: Session, settings: Settings, request: RecoveryRequest) -> str:
    """Restore what request.token holds and the database has lost, and return a current token."""
    cipher = settings.create_cipher(KEY_PURPOSE)
    snapshot = _decrypt_snapshot(cipher, request)
    if snapshot and _precedes_restore(session, snapshot):
        _authenticate_device(snapshot.device, request)
        restore_lost_rows(session, snapshot)
    device = _authenticate_device(session.get(Device, request.device_id), request)
    return cipher.encrypt(read_snapshot(session, device).model_dump_json().encode()).decode()


def _decrypt_snapshot(cipher: Fernet, request: RecoveryRequest) -> Snapshot | None:
    if request.token is None:
        return None
    try:
        return Snapshot.model_validate_json(cipher.decrypt(request.token))
    except InvalidToken:
        # A change of secret_key must not stop the device from syncing.
        logger.warning("recovery_token_invalid", device_id=str(request.device_id))
        return None


def _precedes_restore(session: Session, snapshot: Snapshot) -> bool:
    store_version = session.get(StoreVersion, snapshot.store.id)
    return store_version is None or store_version.epoch != snapshot.epoch


def _authenticate_device(device: DeviceT | None, request: RecoveryRequest) -> DeviceT:
    if device is None or not is_device_secret(request.secret, device.secret_hash):
        raise ForbiddenError(
            "device_not_permitted", f"device_id={request.device_id} is unknown or secret is wrong"
        )
    return device
