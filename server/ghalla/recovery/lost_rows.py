"""Inserts the rows of a snapshot that a restored backup lacks.

A snapshot can be older than a revocation, so it changes no stored member and restores a lost one
as deactivated. The exception is the owners of a lost store, whom nobody could activate.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.auth.users import ensure_user
from ghalla.clock import get_current_time
from ghalla.database import Base
from ghalla.devices.models import Device, Enrollment
from ghalla.recovery.snapshot import MemberSnapshot, RowSnapshot, Snapshot
from ghalla.stores.access import find_active_member
from ghalla.stores.models import (
    Branch,
    FormerRole,
    Member,
    MemberStatus,
    Role,
    RoleAssignment,
    Store,
)
from ghalla.stores.versioning import lock_store
from ghalla.zatca.credentials import mark_onboarded
from ghalla.zatca.models import Csid, CsidType


def restore_lost_rows(session: Session, snapshot: Snapshot) -> None:
    store_id = snapshot.store.id
    lock_store(session, store_id)
    is_store_lost = _insert_if_missing(session, Store, snapshot.store)
    for branch in snapshot.branches:
        _insert_if_missing(session, Branch, branch, store_id=store_id)
    _insert_if_missing(session, Device, snapshot.device, store_id=store_id)
    device = session.get_one(Device, snapshot.device.id)
    for csid in snapshot.csids:
        if _insert_if_missing(
            session, Csid, csid, store_id=store_id, device_id=device.id, type=CsidType.PRODUCTION
        ):
            mark_onboarded(device, csid.certificate)
    for saved_member in snapshot.members:
        member = session.get(Member, saved_member.id) or _insert_member(
            session, store_id, saved_member, is_store_lost
        )
        if member and member.id in snapshot.enrolled_member_ids:
            session.merge(Enrollment(device_id=device.id, member_id=member.id))
            _restore_former_roles(session, member, saved_member)


def _insert_if_missing(
    session: Session, model: type[Base], row: RowSnapshot, **other_values: object
) -> bool:
    """Return whether row was missing."""
    if session.get(model, row.id):
        return False
    session.add(model(**row.model_dump(), **other_values))
    session.flush()
    return True


def _insert_member(
    session: Session, store_id: UUID, saved_member: MemberSnapshot, is_store_lost: bool
) -> Member | None:
    """Return None if the owner has already invited the same user again, under another id."""
    user = ensure_user(session, saved_member.contact)
    if session.scalar(select(Member).filter_by(store_id=store_id, user_id=user.id)):
        return None
    was_owner = saved_member.role is Role.OWNER and saved_member.status is MemberStatus.ACTIVE
    is_active = is_store_lost and was_owner and find_active_member(session, user.id) is None
    member = Member(
        **saved_member.model_dump(include={"id", "name", "role", "branch_ids"}),
        store_id=store_id,
        user_id=user.id,
        status=MemberStatus.ACTIVE if is_active else MemberStatus.DEACTIVATED,
    )
    session.add(member)
    session.flush()
    return member


def _restore_former_roles(session: Session, member: Member, saved_member: MemberSnapshot) -> None:
    """A role that the restore has ended still authorizes the records that were made under it."""
    for former_role in saved_member.former_roles:
        _insert_if_missing(session, FormerRole, former_role, member_id=member.id)
    assignments: list[RoleAssignment] = [*member.former_roles]
    if member.status is MemberStatus.ACTIVE:
        assignments.append(member)
    role, branch_ids = saved_member.role, saved_member.branch_ids
    is_recorded = any(item.role is role and item.branch_ids == branch_ids for item in assignments)
    if saved_member.status is MemberStatus.ACTIVE and not is_recorded:
        member.former_roles.append(
            FormerRole(role=role, branch_ids=branch_ids, ended_at=get_current_time())
        )
