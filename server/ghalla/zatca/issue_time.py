"""Judging the issue time of a document, which comes from a device clock that can be wrong."""

from datetime import datetime, timedelta

from ghalla.clock import SAUDI_TIME_ZONE, get_current_time
from ghalla.devices.records import RecordContext

CLOCK_TOLERANCE = timedelta(minutes=5)


def is_future_dated(issued_at: datetime) -> bool:
    """Whether ZATCA would reject issued_at under BR-KSA-04, which compares dates, not times."""
    today = get_current_time().astimezone(SAUDI_TIME_ZONE).date()
    return issued_at.astimezone(SAUDI_TIME_ZONE).date() > today


def compute_effective_time(context: RecordContext, issued_at: datetime) -> datetime:
    """Return issued_at, or the best estimate if it lies outside the device's lifetime so far."""
    now = get_current_time()
    earliest, latest = context.device.created_at - CLOCK_TOLERANCE, now + CLOCK_TOLERANCE
    candidates = (issued_at, context.record.occurred_at)
    return next((instant for instant in candidates if earliest <= instant <= latest), now)
