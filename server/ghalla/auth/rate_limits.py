"""Fixed-window rate limits, kept in PostgreSQL so that they hold across workers."""

import math
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ghalla.auth.models import RateLimitWindow
from ghalla.clock import get_current_time
from ghalla.errors import RateLimitError

WINDOW_DURATION = timedelta(minutes=15)


def enforce_rate_limit(session: Session, key: str, limit: int) -> None:
    """Count one request against key, and raise RateLimitError if that exceeds limit."""
    now = get_current_time()
    next_end = now + WINDOW_DURATION
    has_ended = RateLimitWindow.ends_at <= now
    request_count, ends_at = session.execute(
        insert(RateLimitWindow)
        .values(key=key, ends_at=next_end, request_count=1)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "ends_at": case((has_ended, next_end), else_=RateLimitWindow.ends_at),
                "request_count": case((has_ended, 1), else_=RateLimitWindow.request_count + 1),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.ends_at)
    ).one()
    if request_count > limit:
        raise RateLimitError(math.ceil((ends_at - now).total_seconds()))
