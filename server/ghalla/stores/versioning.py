"""The per-store write lock and the version stamps that the pull cursor reads.

A cursor on timestamps or on a sequence skips rows whose transactions commit out of order. Here a
writer holds the lock from the increment until its commit, so versions commit in order.
"""

from uuid import UUID

from sqlalchemy import event, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, SessionTransaction

from ghalla.stores.models import StoreVersion, Versioned

WRITE_VERSION_KEY = "write_version"
CHANGE_CHANNEL = "store_changes"
"""Receives the store id when a write commits."""


def lock_store(session: Session, store_id: UUID) -> StoreVersion:
    """Begin a write to store_id. Call it first, and commit before any network call."""
    # Rows loaded before the lock was granted may have been changed by its previous holder.
    session.flush()
    session.expire_all()
    store_version: StoreVersion = session.scalars(
        insert(StoreVersion)
        .values(store_id=store_id, version=1)
        .on_conflict_do_update(
            index_elements=[StoreVersion.store_id], set_={"version": StoreVersion.version + 1}
        )
        .returning(StoreVersion, func.pg_notify(CHANGE_CHANNEL, str(store_id))),
        execution_options={"populate_existing": True},
    ).one()
    session.info[WRITE_VERSION_KEY] = store_version.version
    return store_version


def get_write_version(session: Session) -> int:
    """Return the version of this transaction, for statements that bypass the ORM flush."""
    if WRITE_VERSION_KEY not in session.info:
        raise RuntimeError("lock_store was not called in this transaction")
    return int(session.info[WRITE_VERSION_KEY])


@event.listens_for(Session, "before_flush")
def stamp_changed_rows(session: Session, *_arguments: object) -> None:
    modified_rows = (row for row in session.dirty if session.is_modified(row))
    for row in (*session.new, *modified_rows):
        if isinstance(row, Versioned):
            row.version = get_write_version(session)


@event.listens_for(Session, "after_transaction_end")
def clear_write_version(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(WRITE_VERSION_KEY, None)
