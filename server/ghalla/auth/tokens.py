"""Opaque session and refresh tokens, stored hashed."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from ghalla.auth.models import Login, TokenPair
from ghalla.auth.refresh_tokens import RefreshClaims, decrypt_claims, encrypt_claims
from ghalla.auth.schemas import TokenResponse
from ghalla.clock import get_current_time
from ghalla.config import Settings
from ghalla.errors import UnauthorizedError

SESSION_TOKEN_LIFETIME = timedelta(hours=1)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
SELECT_SESSION_PAIR = select(TokenPair).filter_by(session_token_hash=bindparam("token_hash"))


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_tokens(session: Session, settings: Settings, login: Login) -> TokenResponse:
    session.add(login)
    session.flush()  # Assigns the id of a new login.
    claims = RefreshClaims(login.id, get_current_time())
    tokens = TokenResponse(
        session_token=generate_token(), refresh_token=encrypt_claims(settings, claims)
    )
    session.add(
        TokenPair(
            login=login,
            session_token_hash=hash_token(tokens.session_token),
            refresh_token_hash=hash_token(tokens.refresh_token),
            issued_at=claims.issued_at,
        )
    )
    return tokens


def authenticate_session_token(session: Session, token: str) -> Login:
    pair = session.scalar(SELECT_SESSION_PAIR, {"token_hash": hash_token(token)})
    return _authenticate_pair(session, pair, SESSION_TOKEN_LIFETIME)


def authenticate_refresh_token(session: Session, settings: Settings, token: str) -> Login:
    pair = session.scalar(select(TokenPair).filter_by(refresh_token_hash=hash_token(token)))
    if pair is None and (login := _find_restored_login(session, settings, token)):
        return login
    return _authenticate_pair(session, pair, REFRESH_TOKEN_LIFETIME)


def _authenticate_pair(session: Session, pair: TokenPair | None, lifetime: timedelta) -> Login:
    if pair is None or pair.issued_at + lifetime <= get_current_time():
        raise UnauthorizedError("invalid_token", "the token is unknown, expired or revoked")
    if not pair.is_used:
        _revoke_predecessors(session, pair)
    return pair.login


def _find_restored_login(session: Session, settings: Settings, refresh_token: str) -> Login | None:
    """Return the login of a token whose pair was lost in a restore from backup.

    The only other causes of a missing pair are a deleted login and the use of a later pair.
    """
    claims = decrypt_claims(settings, refresh_token)
    if claims is None or claims.issued_at + REFRESH_TOKEN_LIFETIME <= get_current_time():
        return None
    used_successors = select(TokenPair).where(
        TokenPair.login_id == Login.id, TokenPair.is_used, TokenPair.issued_at >= claims.issued_at
    )
    return session.scalar(
        select(Login).where(Login.id == claims.login_id, ~used_successors.exists())
    )


def _revoke_predecessors(session: Session, pair: TokenPair) -> None:
    """Run at the first use of pair, not at its issue, so that a lost response can be retried."""
    session.execute(
        delete(TokenPair).where(
            TokenPair.login_id == pair.login_id, TokenPair.issued_at < pair.issued_at
        )
    )
    session.execute(update(TokenPair).where(TokenPair.id == pair.id).values(is_used=True))
    session.commit()
