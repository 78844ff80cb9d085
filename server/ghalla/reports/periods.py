"""Date arithmetic for report periods. Every end date is inclusive."""

from datetime import date, datetime, time, timedelta

from ghalla.clock import SAUDI_TIME_ZONE
from ghalla.reports.schemas import ComparisonBasis

ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


def get_saudi_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, SAUDI_TIME_ZONE)


def get_month_end(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1) - ONE_DAY


def list_dates(start_date: date, end_date: date) -> list[date]:
    return [start_date + index * ONE_DAY for index in range((end_date - start_date).days + 1)]


def get_previous_period(start_date: date, end_date: date) -> tuple[ComparisonBasis, date, date]:
    """Trade follows the weekday and the payday, so the periods are aligned on one of them."""
    duration = end_date - start_date + ONE_DAY
    if duration <= ONE_WEEK:
        return ComparisonBasis.WEEK, start_date - ONE_WEEK, end_date - ONE_WEEK
    previous_end = start_date - ONE_DAY
    if start_date != end_date.replace(day=1):
        return ComparisonBasis.PERIOD, start_date - duration, previous_end
    if end_date != get_month_end(end_date):
        previous_end = previous_end.replace(day=min(end_date.day, previous_end.day))
    return ComparisonBasis.MONTH, previous_end.replace(day=1), previous_end
