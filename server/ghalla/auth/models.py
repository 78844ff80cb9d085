from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ghalla.clock import get_current_time
from ghalla.database import Base, IdColumn


class User(Base):
    __tablename__ = "users"

    id: Mapped[IdColumn]
    contact: Mapped[str] = mapped_column(unique=True)
    """A lowercase e-mail address or an E.164 phone number."""


class SignInCode(Base):
    """The latest code sent to a contact."""

    __tablename__ = "sign_in_codes"

    contact: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(primary_key=True)
    ends_at: Mapped[datetime]
    request_count: Mapped[int]


class Login(Base):
    """One sign-in by code. Deleting the row revokes all of its tokens."""

    __tablename__ = "logins"

    id: Mapped[IdColumn]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"), index=True)
    """Set once the device secret has been presented."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship()


class TokenPair(Base):
    __tablename__ = "token_pairs"

    id: Mapped[IdColumn]
    login_id: Mapped[UUID] = mapped_column(ForeignKey("logins.id", ondelete="CASCADE"), index=True)
    session_token_hash: Mapped[str] = mapped_column(unique=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    issued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_used: Mapped[bool] = mapped_column(default=False)

    login: Mapped[Login] = relationship(lazy="joined", innerjoin=True)
