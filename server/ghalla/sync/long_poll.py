"""Tells a device when to pull. A waiting request holds no thread and no database connection."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import Request
from sqlalchemy.orm import Session

from ghalla.auth.dependencies import BearerCredentials
from ghalla.database import run_in_session
from ghalla.devices.dependencies import get_bound_device
from ghalla.stores.access import require_permission
from ghalla.stores.models import StoreVersion
from ghalla.stores.permissions import Permission
from ghalla.sync.notifications import ChangeListener
from ghalla.sync.pull import format_cursor

LONG_POLL_TIMEOUT_SECONDS = 20


async def wait_for_changes(request: Request, bearer: BearerCredentials, cursor: str) -> bool:
    store_id = await run_in_session(request, lambda session: _authorize_device(session, bearer))
    listener: ChangeListener = request.app.state.change_listener
    # Before the cursor is read, so that a commit between the two is not missed.
    next_change = listener.get_next_change(store_id)
    if cursor != await run_in_session(request, lambda session: _read_cursor(session, store_id)):
        return True
    waits = [
        asyncio.create_task(next_change.wait()),
        asyncio.create_task(_wait_for_disconnect(request)),
    ]
    # The server cancels a request when it shuts down, which is an early timeout for the device.
    with suppress(asyncio.CancelledError):
        await asyncio.wait(
            waits, timeout=LONG_POLL_TIMEOUT_SECONDS, return_when=asyncio.FIRST_COMPLETED
        )
    for wait in waits:
        wait.cancel()
    return next_change.is_set()


async def _wait_for_disconnect(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass


def _authorize_device(session: Session, bearer: BearerCredentials) -> UUID:
    """Make the checks of BoundDevice, whose session would stay open, and return the store id."""
    caller = require_permission(Permission.SELL)(session, bearer)
    return get_bound_device(caller).store_id


def _read_cursor(session: Session, store_id: UUID) -> str:
    store_version = session.get_one(StoreVersion, store_id)
    return format_cursor(store_version.epoch, store_version.version)
