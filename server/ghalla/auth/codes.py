"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ghalla.auth.models import SignInCode
from ghalla.clock import get_current_time
from ghalla.config import Settings
from ghalla.errors import GhallaError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5


def hash_code(settings: Settings, contact: str, code: str) -> str:
    """Use a keyed hash: an unkeyed hash of six digits is reversed by enumeration."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{contact}:{code}".encode(), "sha256").hexdigest()


def issue_code(session: Session, settings: Settings, contact: str) -> str:
    """Replace the code of contact with a new one, and return it."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(settings, contact, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    session.execute(
        insert(SignInCode)
        .values(contact=contact, **values)
        .on_conflict_do_update(index_elements=[SignInCode.contact], set_=values)
    )
    return code


def redeem_code(session: Session, settings: Settings, contact: str, code: str) -> None:
    """Delete the code of contact if it equals code; otherwise count the attempt and raise."""
    stored_code = session.get(SignInCode, contact, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise GhallaError("code_expired", "contact has no unexpired code")
    if stored_code.attempt_count >= MAX_ATTEMPTS:
        raise GhallaError("too_many_attempts", f"the code allows {MAX_ATTEMPTS} attempts")
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, contact, code)):
        stored_code.attempt_count += 1
        session.commit()  # The error below would roll the attempt back.
        raise GhallaError("wrong_code", "code does not match the code sent to contact")
    session.delete(stored_code)
