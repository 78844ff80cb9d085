"""Wakes the long polls of a store when any process commits a write to it."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import make_url

from ghalla.database import CONNECT_TIMEOUT_SECONDS
from ghalla.stores.versioning import CHANGE_CHANNEL

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class ChangeListener:
    """Holds one PostgreSQL connection, however many devices wait."""

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._database_url = url.render_as_string(hide_password=False)
        self._events_by_store_id: dict[str, asyncio.Event] = {}

    def get_next_change(self, store_id: UUID) -> asyncio.Event:
        """Return an event that the next commit to store_id sets."""
        return self._events_by_store_id.setdefault(str(store_id), asyncio.Event())

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_retries())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.OperationalError as error:
                logger.warning("change_listener_disconnected", error=type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # PostgreSQL does not keep the notifications that were sent while disconnected.
            for store_id in list(self._events_by_store_id):
                self._signal_change(store_id)
            async for notification in connection.notifies():
                self._signal_change(notification.payload)

    def _signal_change(self, store_id: str) -> None:
        if event := self._events_by_store_id.pop(store_id, None):
            event.set()
