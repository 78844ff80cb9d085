"""Reads one page of the rows that changed after a device's cursor."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, union_all, update
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.devices.schemas import DeviceResponse
from ghalla.stores.models import StoreVersion
from ghalla.sync.registry import CHANGE_SELECTORS, Changes
from ghalla.sync.schemas import PullResponse

CURSOR_PATTERN = r"^[0-9a-f-]{36}:[0-9]{1,18}$"
PAGE_SIZE = 1000
LAST_SYNC_RESOLUTION = timedelta(seconds=30)


def pull_changes(session: Session, device: Device, cursor: str | None) -> PullResponse:
    _update_last_sync_time(session, device)
    _begin_snapshot(session)
    store_version = session.get_one(StoreVersion, device.store_id)
    start_version = _parse_cursor(cursor, store_version)
    queries = {
        domain: select_changes(device) for domain, select_changes in CHANGE_SELECTORS.items()
    }
    end_version = store_version.version
    if start_version < end_version:
        all_queries = (query for fields in queries.values() for query in fields.values())
        end_version = _find_page_end(session, all_queries, start_version) or end_version
    changes = {
        domain: {
            field: _read_rows(session, query, start_version, end_version)
            for field, query in fields.items()
        }
        for domain, fields in queries.items()
    }
    return PullResponse(
        cursor=format_cursor(store_version.epoch, end_version),
        epoch=store_version.epoch,
        has_more=end_version < store_version.version,
        server_time=get_current_time(),
        last_sequence_number=device.last_sequence_number,
        device=DeviceResponse.model_validate(device),
        changes=Changes.model_validate(changes),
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


def _find_page_end(
    session: Session, queries: Iterable[Select[Any]], start_version: int
) -> int | None:
    """Return the version of row PAGE_SIZE, if there is one. A page never splits a transaction."""
    version_queries = []
    for query in queries:
        version = query.selected_columns.version
        version_queries.append(
            query.with_only_columns(version)
            .where(version > start_version)
            .order_by(version)
            .limit(PAGE_SIZE)
        )
    versions = union_all(*version_queries).subquery()
    page_end: int | None = session.scalar(
        select(versions.c.version).order_by(versions.c.version).offset(PAGE_SIZE - 1).limit(1)
    )
    return page_end


def _read_rows(
    session: Session, query: Select[Any], start_version: int, end_version: int
) -> list[Any]:
    if start_version >= end_version:
        return []
    version = query.selected_columns.version
    return list(session.scalars(query.where(version > start_version, version <= end_version)))
