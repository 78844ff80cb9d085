"""Reads the audit log by keyset, so that a page costs the same at any depth."""

from sqlalchemy import tuple_

from ghalla.errors import NotFoundError
from ghalla.stores.access import Caller
from ghalla.stores.audit import AuditEntry
from ghalla.stores.schemas import AuditPage, AuditQuery

PAGE_SIZE = 50


def read_audit_page(caller: Caller, query: AuditQuery) -> AuditPage:
    store_entries = caller.select_rows(AuditEntry)
    statement = store_entries.filter_by(**query.model_dump(exclude={"cursor"}, exclude_none=True))
    if query.cursor is not None:
        last_entry = caller.session.scalar(store_entries.filter_by(id=query.cursor))
        if last_entry is None:
            raise NotFoundError("AuditEntry", query.cursor)
        sort_key = tuple_(AuditEntry.occurred_at, AuditEntry.id)
        statement = statement.where(sort_key < (last_entry.occurred_at, last_entry.id))
    entries = caller.session.scalars(
        statement.order_by(AuditEntry.occurred_at.desc(), AuditEntry.id.desc()).limit(PAGE_SIZE + 1)
    ).all()
    next_cursor = entries[PAGE_SIZE - 1].id if len(entries) > PAGE_SIZE else None
    return AuditPage.model_validate({"entries": entries[:PAGE_SIZE], "next_cursor": next_cursor})
