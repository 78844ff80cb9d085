"""A user's path into a store: creating one, or answering an invitation."""

from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from ghalla.auth.models import Login, User
from ghalla.errors import ConflictError, NotFoundError
from ghalla.stores.access import Caller, find_active_member
from ghalla.stores.models import Branch, Member, MemberStatus, Role, Store
from ghalla.stores.schemas import AccountResponse, Invitation, Membership, StoreSetupRequest
from ghalla.stores.versioning import lock_store


def describe_account(session: Session, login: Login) -> AccountResponse:
    member = find_active_member(session, login.user_id)
    return AccountResponse(
        user_id=login.user_id,
        contact=login.user.contact,
        membership=_describe_membership(Caller(session, login, member)) if member else None,
        invitations=[
            Invitation(
                id=invited.id,
                store_id=invited.store_id,
                role=invited.role,
                store_name_ar=invited.store.legal_name_ar,
                store_name_en=invited.store.legal_name_en,
            )
            for invited in session.scalars(_select_invitations(login.user_id))
        ],
    )


def create_store(session: Session, user_id: UUID, setup: StoreSetupRequest) -> Member:
    """Create a store with its first branch, and return user_id's membership as its owner."""
    _require_no_membership(session, user_id)
    store_id = uuid4()
    lock_store(session, store_id)
    session.add(Store(id=store_id, **setup.store.model_dump()))
    session.flush()
    owner = Member(
        store_id=store_id,
        user_id=user_id,
        name=setup.owner_name,
        role=Role.OWNER,
        status=MemberStatus.ACTIVE,
    )
    session.add_all([owner, Branch(store_id=store_id, **setup.branch.model_dump())])
    session.flush()
    return owner


def answer_invitation(session: Session, user_id: UUID, member_id: UUID, is_accepted: bool) -> None:
    if is_accepted:
        _require_no_membership(session, user_id)
    member = session.scalar(_select_invitations(user_id).where(Member.id == member_id))
    if member is not None:
        lock_store(session, member.store_id)
    # The status is read again under the lock: the owner may have withdrawn the invitation.
    if member is None or member.status is not MemberStatus.INVITED:
        raise NotFoundError("Invitation", member_id)
    member.status = MemberStatus.ACTIVE if is_accepted else MemberStatus.DECLINED


def _describe_membership(caller: Caller) -> Membership:
    branches = caller.session.scalars(
        caller.select_rows(Branch).where(Branch.is_active).order_by(Branch.name)
    ).all()
    return Membership.model_validate(
        {"member": caller.member, "store": caller.member.store, "branches": branches}
    )


def _select_invitations(user_id: UUID) -> Select[Member]:
    return select(Member).where(Member.user_id == user_id, Member.status == MemberStatus.INVITED)


def _require_no_membership(session: Session, user_id: UUID) -> None:
    # The row lock serializes concurrent requests of one user, such as a double tap.
    session.get(User, user_id, with_for_update={"key_share": True})
    if find_active_member(session, user_id):
        raise ConflictError("already_a_member", f"user_id={user_id} is active in a store")
