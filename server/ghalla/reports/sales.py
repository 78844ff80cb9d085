"""Sales totals, their chart and their comparison with the previous period."""

from dataclasses import replace
from datetime import datetime, timedelta
from decimal import Decimal
from functools import cache
from typing import Any

from sqlalchemy import Date, Row, Select, SQLColumnExpression, bindparam, func, select

from ghalla.clock import get_current_time
from ghalla.money import ZERO
from ghalla.reports.models import SalesRollup
from ghalla.reports.periods import get_previous_period, get_saudi_midnight, list_dates
from ghalla.reports.queries import match_scope, sum_column
from ghalla.reports.schemas import (
    ChartInterval,
    ChartPoint,
    SalesChart,
    SalesComparison,
    SalesTotals,
)
from ghalla.reports.scope import ReportScope
from ghalla.stores.business_day import compute_business_date

ONE_HOUR = timedelta(hours=1)
DEFAULT_CHART_HOURS = (7, 22)
"""The hourly chart covers at least these hours, so its axis is stable during the day."""
MAX_DAILY_POINT_COUNT = 62

SALES_SUMS = [sum_column(getattr(SalesRollup, name)) for name in SalesTotals.model_fields]
IS_IN_SCOPE = match_scope(SalesRollup.branch_id, SalesRollup.business_date)
SELECT_TOTALS = select(*SALES_SUMS).where(IS_IN_SCOPE)
SELECT_NET_SALES = select(func.sum(SalesRollup.net_sales)).where(IS_IN_SCOPE)
SELECT_NET_SALES_BEFORE = SELECT_NET_SALES.where(SalesRollup.hour_start < bindparam("cutoff"))
CHART_KEYS: dict[ChartInterval, SQLColumnExpression[Any]] = {
    ChartInterval.HOUR: SalesRollup.hour_start,
    ChartInterval.DAY: SalesRollup.business_date,
    ChartInterval.MONTH: func.date_trunc("month", SalesRollup.business_date).cast(Date),
}


def sum_sales(scope: ReportScope) -> SalesTotals:
    row = scope.session.execute(SELECT_TOTALS, scope.build_parameters()).one()
    return SalesTotals.model_validate(row)


def build_sales_chart(scope: ReportScope) -> SalesChart:
    dates = list_dates(scope.start_date, scope.end_date)
    if len(dates) == 1:
        return _build_hourly_chart(scope)
    is_daily = len(dates) <= MAX_DAILY_POINT_COUNT
    interval = ChartInterval.DAY if is_daily else ChartInterval.MONTH
    start_dates = dates if is_daily else sorted({day.replace(day=1) for day in dates})
    rows = _group_sales(scope, interval)
    points = [_build_point(get_saudi_midnight(day), rows.get(day)) for day in start_dates]
    return SalesChart(interval=interval, points=points)


def compare_with_previous_period(scope: ReportScope) -> SalesComparison:
    basis, start_date, end_date = get_previous_period(scope.start_date, scope.end_date)
    previous_scope = replace(scope, start_date=start_date, end_date=end_date)
    now = get_current_time()
    is_in_progress = compute_business_date(scope.store, now) <= scope.end_date
    current_hour = now.replace(minute=0, second=0, microsecond=0)
    elapsed_time = current_hour - get_saudi_midnight(scope.start_date) if is_in_progress else None
    return SalesComparison(
        basis=basis,
        start_date=start_date,
        end_date=end_date,
        previous_sales=_sum_net_sales(previous_scope, elapsed_time),
        current_sales=_sum_net_sales(scope, elapsed_time),
    )


def _sum_net_sales(scope: ReportScope, elapsed_time: timedelta | None) -> Decimal:
    parameters = scope.build_parameters()
    if elapsed_time is None:
        return scope.session.scalar(SELECT_NET_SALES, parameters) or ZERO
    cutoff = get_saudi_midnight(scope.start_date) + elapsed_time
    return scope.session.scalar(SELECT_NET_SALES_BEFORE, parameters | {"cutoff": cutoff}) or ZERO


def _build_hourly_chart(scope: ReportScope) -> SalesChart:
    rows = _group_sales(scope, ChartInterval.HOUR)
    midnight = get_saudi_midnight(scope.start_date)
    hours = [*DEFAULT_CHART_HOURS, *((hour_start - midnight) // ONE_HOUR for hour_start in rows)]
    hour_starts = [midnight + hour * ONE_HOUR for hour in range(min(hours), max(hours) + 1)]
    points = [_build_point(hour_start, rows.get(hour_start)) for hour_start in hour_starts]
    return SalesChart(interval=ChartInterval.HOUR, points=points)


def _group_sales(scope: ReportScope, interval: ChartInterval) -> dict[Any, Row[Any, Any, Any]]:
    rows = scope.session.execute(_select_chart_rows(interval), scope.build_parameters())
    return {row.key: row for row in rows}


@cache
def _select_chart_rows(interval: ChartInterval) -> Select[Any, Any, Any]:
    sums = sum_column(SalesRollup.net_sales), sum_column(SalesRollup.invoice_count)
    return select(CHART_KEYS[interval].label("key"), *sums).where(IS_IN_SCOPE).group_by("key")


def _build_point(starts_at: datetime, row: Row[Any, Any, Any] | None) -> ChartPoint:
    return ChartPoint(
        starts_at=starts_at,
        net_sales=row.net_sales if row else ZERO,
        invoice_count=row.invoice_count if row else 0,
    )
