"""The current instant and the Saudi time zone."""

from datetime import UTC, datetime, timedelta, timezone

SAUDI_TIME_ZONE = timezone(timedelta(hours=3))


def get_current_time() -> datetime:
    return datetime.now(UTC)
