from fastapi import APIRouter, Request

from ghalla.auth.codes import issue_code, redeem_code
from ghalla.auth.contacts import normalize_contact
from ghalla.auth.dependencies import CurrentCodeSender
from ghalla.auth.models import Login
from ghalla.auth.rate_limits import enforce_rate_limit
from ghalla.auth.schemas import (
    CodeRequest,
    CodeResponse,
    RefreshRequest,
    TokenResponse,
    VerifyRequest,
)
from ghalla.auth.tokens import authenticate_refresh_token, issue_tokens
from ghalla.auth.users import ensure_user
from ghalla.config import CurrentSettings
from ghalla.database import DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request")
def request_code(
    body: CodeRequest,
    request: Request,
    session: DatabaseSession,
    settings: CurrentSettings,
    code_sender: CurrentCodeSender,
) -> CodeResponse:
    contact = normalize_contact(body.contact)
    address = request.client.host if request.client else "unknown"
    enforce_rate_limit(session, f"address:{address}", settings.code_requests_per_address)
    enforce_rate_limit(session, f"contact:{contact}", settings.code_requests_per_contact)
    code = issue_code(session, settings, contact)
    session.commit()  # Release the rate limit rows before the network call.
    code_sender.send_code(contact, code)
    return CodeResponse(contact=contact)


@router.post("/verify")
def verify_code(
    body: VerifyRequest, session: DatabaseSession, settings: CurrentSettings
) -> TokenResponse:
    contact = normalize_contact(body.contact)
    redeem_code(session, settings, contact, body.code)
    return issue_tokens(session, settings, Login(user=ensure_user(session, contact)))


@router.post("/refresh")
def refresh_tokens(
    body: RefreshRequest, session: DatabaseSession, settings: CurrentSettings
) -> TokenResponse:
    """Issue a new token pair. The presented token stays valid until the new pair is used."""
    login = authenticate_refresh_token(session, settings, body.refresh_token)
    return issue_tokens(session, settings, login)


@router.post("/sign-out", status_code=204)
def revoke_login(body: RefreshRequest, session: DatabaseSession, settings: CurrentSettings) -> None:
    session.delete(authenticate_refresh_token(session, settings, body.refresh_token))
