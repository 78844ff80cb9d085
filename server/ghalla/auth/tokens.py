"""Opaque session and refresh tokens, stored hashed."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from ghalla.auth.models import Login, TokenPair
from ghalla.auth.schemas import TokenResponse
from ghalla.clock import get_current_time
from ghalla.errors import UnauthorizedError

SESSION_TOKEN_LIFETIME = timedelta(hours=1)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_tokens(session: Session, login: Login) -> TokenResponse:
    tokens = TokenResponse(session_token=generate_token(), refresh_token=generate_token())
    session.add(
        TokenPair(
            login=login,
            session_token_hash=hash_token(tokens.session_token),
            refresh_token_hash=hash_token(tokens.refresh_token),
        )
    )
    return tokens


def authenticate_session_token(session: Session, token: str) -> Login:
    condition = TokenPair.session_token_hash == hash_token(token)
    return _authenticate_pair(session, condition, SESSION_TOKEN_LIFETIME)


def authenticate_refresh_token(session: Session, token: str) -> Login:
    condition = TokenPair.refresh_token_hash == hash_token(token)
    return _authenticate_pair(session, condition, REFRESH_TOKEN_LIFETIME)


def _authenticate_pair(
    session: Session, condition: ColumnElement[bool], lifetime: timedelta
) -> Login:
    pair = session.scalar(select(TokenPair).where(condition))
    if pair is None or pair.issued_at + lifetime <= get_current_time():
        raise UnauthorizedError("invalid_token", "the token is unknown, expired or revoked")
    if not pair.is_used:
        _revoke_predecessors(session, pair)
    return pair.login


def _revoke_predecessors(session: Session, pair: TokenPair) -> None:
    """Run at the first use of pair, not at its issue, so that a lost response can be retried."""
    session.execute(
        delete(TokenPair).where(
            TokenPair.login_id == pair.login_id, TokenPair.issued_at < pair.issued_at
        )
    )
    session.execute(update(TokenPair).where(TokenPair.id == pair.id).values(is_used=True))
    session.commit()
