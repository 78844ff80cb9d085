"""The authenticated member of a request, and the scoping of queries to their store and branches."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends
from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from ghalla.auth.dependencies import BearerCredentials, authenticate_request
from ghalla.auth.models import Login
from ghalla.database import DatabaseSession
from ghalla.errors import ForbiddenError, NotFoundError
from ghalla.stores.models import Branch, Member, MemberStatus, Role, StoreRow
from ghalla.stores.permissions import Permission, has_permission
from ghalla.stores.versioning import lock_store

RowT = TypeVar("RowT", bound=StoreRow)

SELECT_ACTIVE_MEMBER = select(Member).filter_by(
    user_id=bindparam("user_id"), status=MemberStatus.ACTIVE
)


@dataclass(frozen=True)
class Caller:
    session: Session
    login: Login
    member: Member

    @property
    def store_id(self) -> UUID:
        return self.member.store_id

    def select_rows(self, model: type[RowT]) -> Select[RowT]:
        """Select the rows of the caller's store and, if model has a branch, of their branches."""
        statement = select(model).where(model.store_id == self.store_id)
        branch_column = Branch.id if model is Branch else getattr(model, "branch_id", None)
        if branch_column is None or self.member.role is Role.OWNER:
            return statement
        return statement.where(branch_column.in_(self.member.branch_ids))

    def get_row(self, model: type[RowT], row_id: UUID) -> RowT:
        """Raise NotFoundError for a row outside the caller's scope, as for a missing one."""
        row = self.session.scalar(self.select_rows(model).filter_by(id=row_id))
        if row is None:
            raise NotFoundError(model.__name__, row_id)
        return row


def find_active_member(session: Session, user_id: UUID) -> Member | None:
    return session.scalar(SELECT_ACTIVE_MEMBER, {"user_id": user_id})


def require_permission(permission: Permission) -> Callable[..., Caller]:
    def authorize_caller(session: DatabaseSession, bearer: BearerCredentials) -> Caller:
        # Not a dependency of its own, which would cost every request another thread switch.
        login = authenticate_request(session, bearer)
        return Caller(session, login, _get_permitted_member(session, login.user_id, permission))

    return authorize_caller


def lock_store_as_owner(caller: Caller) -> None:
    """Lock the store and check the role again, which the lock's previous holder may have ended."""
    lock_store(caller.session, caller.store_id)
    _get_permitted_member(caller.session, caller.member.user_id, Permission.MANAGE_STORE)


def _get_permitted_member(session: Session, user_id: UUID, permission: Permission) -> Member:
    member = find_active_member(session, user_id)
    if member is None:
        raise ForbiddenError("not_a_member", "the user is not an active member of a store")
    if not has_permission(member.role, permission):
        raise ForbiddenError("forbidden", f"role={member.role} lacks permission={permission}")
    return member


AnyMember = Annotated[Caller, Depends(require_permission(Permission.SELL))]
Approver = Annotated[Caller, Depends(require_permission(Permission.APPROVE))]
CatalogManager = Annotated[Caller, Depends(require_permission(Permission.MANAGE_CATALOG))]
StockManager = Annotated[Caller, Depends(require_permission(Permission.MANAGE_STOCK))]
DeviceManager = Annotated[Caller, Depends(require_permission(Permission.MANAGE_DEVICES))]
InvoiceManager = Annotated[Caller, Depends(require_permission(Permission.MANAGE_INVOICES))]
ReportViewer = Annotated[Caller, Depends(require_permission(Permission.VIEW_REPORTS))]
StoreOwner = Annotated[Caller, Depends(require_permission(Permission.MANAGE_STORE))]
