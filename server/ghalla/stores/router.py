from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ghalla.auth.dependencies import CurrentLogin
from ghalla.database import DatabaseSession
from ghalla.stores import accounts, audit_pages, branches, members, settings
from ghalla.stores.access import InvoiceManager, StoreOwner
from ghalla.stores.schemas import (
    AccountResponse,
    ActivationRequest,
    AuditPage,
    AuditQuery,
    BranchDetails,
    BranchResponse,
    InvitationAnswer,
    InvitationRequest,
    MemberDetails,
    MemberResponse,
    MemberWithContact,
    NewBranch,
    StoreResponse,
    StoreSettingsUpdate,
    StoreSetupRequest,
)

router = APIRouter(tags=["stores"])


@router.get("/account")
def get_account(session: DatabaseSession, login: CurrentLogin) -> AccountResponse:
    return accounts.describe_account(session, login)


@router.post("/stores", status_code=201)
def create_store(
    body: StoreSetupRequest, session: DatabaseSession, login: CurrentLogin
) -> AccountResponse:
    accounts.create_store(session, login.user_id, body)
    return accounts.describe_account(session, login)


@router.post("/invitations/{invitation_id}/answer")
def answer_invitation(
    invitation_id: UUID, body: InvitationAnswer, session: DatabaseSession, login: CurrentLogin
) -> AccountResponse:
    accounts.answer_invitation(session, login.user_id, invitation_id, body.is_accepted)
    return accounts.describe_account(session, login)


@router.patch("/store/settings")
def update_store_settings(body: StoreSettingsUpdate, caller: StoreOwner) -> StoreResponse:
    return StoreResponse.model_validate(settings.update_store_settings(caller, body))


@router.post("/branches", status_code=201)
def create_branch(body: NewBranch, caller: StoreOwner) -> BranchResponse:
    return BranchResponse.model_validate(branches.create_branch(caller, body))


@router.put("/branches/{branch_id}")
def update_branch(branch_id: UUID, body: BranchDetails, caller: InvoiceManager) -> BranchResponse:
    """A manager may correct the address of their own branch. Only an owner may rename it."""
    return BranchResponse.model_validate(branches.update_branch(caller, branch_id, body))


@router.get("/members")
def list_members(caller: StoreOwner) -> list[MemberWithContact]:
    return [MemberWithContact.model_validate(member) for member in members.list_members(caller)]


@router.post("/members", status_code=201)
def invite_member(body: InvitationRequest, caller: StoreOwner) -> MemberResponse:
    """The user accepts or declines at their next sign-in."""
    return MemberResponse.model_validate(members.invite_member(caller, body))


@router.put("/members/{member_id}")
def update_member(member_id: UUID, body: MemberDetails, caller: StoreOwner) -> MemberResponse:
    return MemberResponse.model_validate(members.update_member(caller, member_id, body))


@router.put("/members/{member_id}/activation")
def set_member_activation(
    member_id: UUID, body: ActivationRequest, caller: StoreOwner
) -> MemberResponse:
    """Activating a former member invites them again. Deactivating withdraws an invitation too."""
    member = members.set_member_activation(caller, member_id, body.is_active)
    return MemberResponse.model_validate(member)


@router.get("/audit-entries")
def list_audit_entries(query: Annotated[AuditQuery, Query()], caller: StoreOwner) -> AuditPage:
    return audit_pages.read_audit_page(caller, query)
