"""Reads one page of the rows that changed after a device's cursor."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.devices.schemas import DeviceResponse
from ghalla.stores.models import StoreVersion
from ghalla.sync.changed_rows import read_page
from ghalla.sync.schemas import PullResponse

CURSOR_PATTERN = r"^[0-9a-f-]{36}:[0-9]{1,18}$"
LAST_SYNC_RESOLUTION = timedelta(seconds=30)


def pull_changes(session: Session, device: Device, cursor: str | None) -> PullResponse:
    _update_last_sync_time(session, device)
    _begin_snapshot(session)
    store_version = session.get_one(StoreVersion, device.store_id)
    page = read_page(session, device, _parse_cursor(cursor, store_version), store_version.version)
    return PullResponse(
        cursor=format_cursor(store_version.epoch, page.end_version),
        epoch=store_version.epoch,
        has_more=page.end_version < store_version.version,
        server_time=get_current_time(),
        last_sequence_number=device.last_sequence_number,
        device=DeviceResponse.model_validate(device),
        changes=page.changes,
    )


def format_cursor(epoch: UUID, version: int) -> str:
    return f"{epoch}:{version}"


def _update_last_sync_time(session: Session, device: Device) -> None:
    now = get_current_time()
    if device.last_synced_at is None or now - device.last_synced_at > LAST_SYNC_RESOLUTION:
        session.execute(update(Device).filter_by(id=device.id).values(last_synced_at=now))


def _begin_snapshot(session: Session) -> None:
    """Stock levels and last_sequence_number must come from the same database state."""
    session.commit()
    session.expire_all()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def _parse_cursor(cursor: str | None, store_version: StoreVersion) -> int:
    """Return the version in cursor, or 0 for no cursor or a cursor of another epoch."""
    epoch, _, version = (cursor or "").partition(":")
    return int(version) if epoch == str(store_version.epoch) else 0
