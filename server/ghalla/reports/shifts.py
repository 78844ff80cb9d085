"""The daily summary: each shift with its sales and its cash drawer."""

from dataclasses import replace
from itertools import groupby
from typing import Any

from sqlalchemy import Label, select, true
from sqlalchemy.orm import Bundle

from ghalla.devices.models import Device
from ghalla.reports.models import SalesRollup
from ghalla.reports.periods import ONE_DAY
from ghalla.reports.queries import AnySelect, match_scope, sum_column
from ghalla.reports.sales import SALES_SUMS
from ghalla.reports.schemas import ReportShift, ShiftDay, ShiftsReport
from ghalla.reports.scope import ReportScope
from ghalla.sales.models import CashDirection, CashMovement, Shift
from ghalla.stores.models import Branch, Member

PAGE_DAY_COUNT = 14


def build_shifts_report(scope: ReportScope) -> ShiftsReport:
    """Return the latest PAGE_DAY_COUNT dates of scope on which a shift was opened."""
    next_end_date = scope.session.scalar(
        _filter_shifts(select(Shift.business_date).distinct(), scope)
        .offset(PAGE_DAY_COUNT)
        .limit(1),
        scope.build_parameters(),
    )
    page_scope = replace(scope, start_date=next_end_date + ONE_DAY) if next_end_date else scope
    rows = scope.session.execute(
        _filter_shifts(_select_shifts(), scope).order_by(Shift.opened_at.desc(), Shift.id),
        page_scope.build_parameters(),
    )
    days = [
        ShiftDay(business_date=day, shifts=[ReportShift.model_validate(row) for row in day_rows])
        for day, day_rows in groupby(rows, key=lambda row: row.business_date)
    ]
    return ShiftsReport(**scope.build_header(), days=days, next_end_date=next_end_date)


def _filter_shifts(statement: AnySelect, scope: ReportScope) -> AnySelect:
    return statement.where(
        Shift.store_id == scope.store.id, match_scope(Shift.branch_id, Shift.business_date)
    ).order_by(Shift.business_date.desc())


def _select_shifts() -> AnySelect:
    # A signed sale is stored whichever shift_id it names, even one of another store.
    sales = (
        select(*SALES_SUMS)
        .where(SalesRollup.shift_id == Shift.id, SalesRollup.branch_id == Shift.branch_id)
        .lateral()
    )
    paid_in = _sum_cash_movements(CashDirection.PAID_IN)
    paid_out = _sum_cash_movements(CashDirection.PAID_OUT)
    expected_cash = Shift.opening_cash + sales.c.cash + paid_in - paid_out
    return (
        select(
            Shift.id,
            Shift.business_date,
            Member.name.label("cashier_name"),
            Branch.name.label("branch_name"),
            Device.label.label("device_label"),
            Shift.opened_at,
            Shift.closed_at,
            Bundle("sales", *sales.c),
            Shift.opening_cash,
            paid_in,
            paid_out,
            expected_cash.label("expected_cash"),
            Shift.counted_cash,
            (Shift.counted_cash - expected_cash).label("cash_difference"),
        )
        .join_from(Shift, Member, Member.id == Shift.cashier_id)
        .join(Branch, Branch.id == Shift.branch_id)
        .join(Device, Device.id == Shift.device_id)
        .join(sales, true())
    )


def _sum_cash_movements(direction: CashDirection) -> Label[Any]:
    return (
        select(sum_column(CashMovement.amount))
        .where(CashMovement.shift_id == Shift.id, CashMovement.direction == direction)
        .label(direction.value)
    )
