from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ghalla.auth.models import User


def ensure_user(session: Session, contact: str) -> User:
    """Return the user of a normalized contact, creating it on first use."""
    session.execute(insert(User).values(contact=contact).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.contact == contact)).one()
