"""The owner's changes to the staff."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import joinedload

from ghalla.auth.contacts import normalize_contact
from ghalla.auth.models import Login
from ghalla.auth.users import ensure_user
from ghalla.clock import get_current_time
from ghalla.errors import ConflictError
from ghalla.stores.access import Caller, lock_store_as_owner
from ghalla.stores.audit import AuditAction, add_audit_entry, assign_fields, list_field_changes
from ghalla.stores.models import Branch, FormerRole, Member, MemberStatus, Role
from ghalla.stores.schemas import InvitationRequest, MemberDetails


def list_members(caller: Caller) -> Sequence[Member]:
    statement = caller.select_rows(Member).options(joinedload(Member.user))
    return caller.session.scalars(statement.order_by(Member.name, Member.id)).all()


def invite_member(caller: Caller, request: InvitationRequest) -> Member:
    """Invite request.contact. A former member keeps their id, and with it their history."""
    contact = normalize_contact(request.contact)
    lock_store_as_owner(caller)
    user = ensure_user(caller.session, contact)
    member = caller.session.scalar(caller.select_rows(Member).filter_by(user_id=user.id))
    if member is None:
        member = Member(store_id=caller.store_id, user_id=user.id)
    elif member.status is MemberStatus.ACTIVE:
        raise ConflictError("member_exists", f"contact={contact} is an active member")
    _assign_details(caller, member, request)
    member.status = MemberStatus.INVITED
    caller.session.add(member)
    details = {"field": "role", "new_value": member.role}
    add_audit_entry(caller, AuditAction.MEMBER_INVITED, member.name, details)
    caller.session.flush()
    return member


def update_member(caller: Caller, member_id: UUID, details: MemberDetails) -> Member:
    lock_store_as_owner(caller)
    member = caller.get_row(Member, member_id)
    is_branch_removed = not set(member.branch_ids).issubset(details.branch_ids)
    is_role_changed = details.role is not member.role
    if member.status is MemberStatus.ACTIVE and (is_role_changed or is_branch_removed):
        _end_current_role(caller, member)
    old_values = _describe_member(caller, member)
    _assign_details(caller, member, details)
    for change in list_field_changes(old_values, _describe_member(caller, member)):
        add_audit_entry(caller, AuditAction.MEMBER_CHANGED, member.name, change)
    return member


def set_member_activation(caller: Caller, member_id: UUID, is_active: bool) -> Member:
    lock_store_as_owner(caller)
    member = caller.get_row(Member, member_id)
    # The logins of a user who is not active here can belong to another store.
    if member.status is MemberStatus.ACTIVE:
        if is_active:
            return member
        _end_current_role(caller, member)
        caller.session.execute(delete(Login).filter_by(user_id=member.user_id))
    status = MemberStatus.INVITED if is_active else MemberStatus.DEACTIVATED
    for change in assign_fields(member, {"status": status}):
        add_audit_entry(caller, AuditAction.MEMBER_CHANGED, member.name, change)
    return member


def _assign_details(caller: Caller, member: Member, details: MemberDetails) -> None:
    branch_ids = [] if details.role is Role.OWNER else sorted(set(details.branch_ids))
    member.branch_ids = [caller.get_row(Branch, branch_id).id for branch_id in branch_ids]
    member.name = details.name
    member.role = details.role


def _end_current_role(caller: Caller, member: Member) -> None:
    owners = caller.select_rows(Member).filter_by(role=Role.OWNER, status=MemberStatus.ACTIVE)
    if caller.session.scalar(owners.where(Member.id != member.id).limit(1)) is None:
        raise ConflictError("last_owner", f"member_id={member.id} is the only active owner")
    member.former_roles.append(
        FormerRole(role=member.role, branch_ids=member.branch_ids, ended_at=get_current_time())
    )


def _describe_member(caller: Caller, member: Member) -> dict[str, str]:
    branches = (caller.session.get_one(Branch, branch_id) for branch_id in member.branch_ids)
    branch_names = " / ".join(sorted(branch.name for branch in branches))
    return {"name": member.name, "role": member.role, "branches": branch_names}
