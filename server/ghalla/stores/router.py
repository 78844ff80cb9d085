from uuid import UUID

from fastapi import APIRouter

from ghalla.auth.dependencies import CurrentLogin
from ghalla.database import DatabaseSession
from ghalla.stores import accounts
from ghalla.stores.schemas import AccountResponse, InvitationAnswer, StoreSetupRequest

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
