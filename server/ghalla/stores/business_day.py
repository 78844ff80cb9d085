"""The business day, which reports group by. VAT periods use calendar dates instead."""

from datetime import date, datetime, timedelta

from ghalla.clock import SAUDI_TIME_ZONE
from ghalla.stores.models import Store


def compute_business_date(store: Store, instant: datetime) -> date:
    """Return the business day of instant, by the start hour that was in effect at instant."""
    start_hour = next(
        (former.start_hour for former in store.former_day_starts if instant < former.ended_at),
        store.business_day_start_hour,
    )
    return (instant.astimezone(SAUDI_TIME_ZONE) - timedelta(hours=start_hour)).date()
