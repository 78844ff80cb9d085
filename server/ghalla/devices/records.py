"""The contract between ghalla.sync and the domains that receive records."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.database import match_ids
from ghalla.devices.models import Device, FlagCode, RecordFlag
from ghalla.errors import ForbiddenError, NotFoundError
from ghalla.schemas import Instant, Schema
from ghalla.stores.access import RowT
from ghalla.stores.audit import AuditAction, AuditEntry
from ghalla.stores.models import Member, MemberStatus, RoleAssignment, Versioned
from ghalla.stores.permissions import Permission, has_permission
from ghalla.stores.versioning import get_write_version


class RecordIdentity(Schema):
    id: UUID
    sequence_number: int = Field(ge=1, le=2**53 - 1)


class DeviceRecord(RecordIdentity):
    """One offline write. A subclass adds a literal `type` and its `payload`."""

    actor_id: UUID
    approved_by: UUID | None
    occurred_at: Instant
    """The device's clock, corrected by its last known offset. A future value is clamped."""


RecordT = TypeVar("RecordT", bound=DeviceRecord)


@dataclass
class RecordContext:
    """What a handler needs to apply one record. The store is locked and a savepoint is open."""

    session: Session
    device: Device
    enrolled_members: dict[UUID, Member]
    record: DeviceRecord
    is_superseded: bool = False

    def mark_superseded(self, winning_row: Versioned) -> None:
        """Answer 409, keep the handler's writes, and send winning_row again at the next pull."""
        self.is_superseded = True
        winning_row.version = get_write_version(self.session)

    def find_row(self, model: type[RowT], row_id: UUID) -> RowT | None:
        """Return None if row_id is unused, and raise if it belongs to another store."""
        row = self.session.get(model, row_id)
        if row is not None and row.store_id != self.device.store_id:
            raise ForbiddenError("forbidden", f"{model.__name__} id={row_id} is not in this store")
        return row

    def find_rows(self, model: type[RowT], row_ids: set[UUID]) -> dict[UUID, RowT]:
        """Like find_row, in one query. While the result is held, find_row needs no query for it."""
        id_column = model.__table__.c.id
        rows = self.session.execute(
            select(id_column, model).where(match_ids(id_column, row_ids))
        ).all()
        return {row_id: self.get_row(model, row_id) for row_id, _ in rows}

    def get_row(self, model: type[RowT], row_id: UUID) -> RowT:
        row = self.find_row(model, row_id)
        if row is None:
            raise NotFoundError(model.__name__, row_id)
        return row

    def is_permitted(self, permission: Permission) -> bool:
        """Whether the actor or the approver had permission, both having signed in on the device."""
        actor_id, approved_by = self.record.actor_id, self.record.approved_by
        if self._had_permission(actor_id, permission):
            return True
        return (
            approved_by is not None
            and self._had_permission(actor_id, Permission.SELL)
            and self._had_permission(approved_by, permission)
        )

    def add_flag(self, code: FlagCode, subject: str) -> None:
        self.session.add(
            RecordFlag(
                store_id=self.device.store_id,
                branch_id=self.device.branch_id,
                device_id=self.device.id,
                record_id=self.record.id,
                code=code,
                subject=subject,
            )
        )

    def add_audit_entry(self, action: AuditAction, subject: str, **details: str) -> None:
        self.session.add(
            AuditEntry(
                store_id=self.device.store_id,
                branch_id=self.device.branch_id,
                device_id=self.device.id,
                action=action,
                occurred_at=self.record.occurred_at,
                actor_id=self.record.actor_id,
                approved_by=self.record.approved_by,
                subject=subject,
                details=details,
            )
        )

    def _had_permission(self, member_id: UUID, permission: Permission) -> bool:
        member = self.enrolled_members.get(member_id)
        if member is None:
            return False
        if member.status is MemberStatus.ACTIVE and self._grants_permission(member, permission):
            return True
        return any(
            self._grants_permission(former_role, permission)
            for former_role in member.former_roles
            if self.record.occurred_at < former_role.ended_at
        )

    def _grants_permission(self, assignment: RoleAssignment, permission: Permission) -> bool:
        has_branch = assignment.has_branch(self.device.branch_id)
        return has_branch and has_permission(assignment.role, permission)


RecordRun = Sequence[tuple[RecordContext, RecordT]]
"""One or more consecutive records of one type, oldest first."""


def apply_each(
    apply_record: Callable[[RecordContext, RecordT], None],
) -> Callable[[RecordRun[RecordT]], None]:
    def apply_run(run: RecordRun[RecordT]) -> None:
        for context, record in run:
            apply_record(context, record)

    return apply_run


@dataclass(frozen=True)
class RecordHandler(Generic[RecordT]):
    record_class: type[RecordT]
    permission: Permission
    apply_run: Callable[[RecordRun[RecordT]], None]
    get_invoice_number: Callable[[RecordT], str] | None = None
    """Set for a record that carries a signed document. Such a record is already a tax invoice,
    so a failed permission check flags it under this number instead of refusing it."""
