"""The demo store's shifts, each with its sales and cash movements."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from dev.demo.branch import DemoBranch
from dev.demo.sales import DemoSale, build_credit_note, generate_invoice, post_sale
from ghalla.catalog.models import Product
from ghalla.money import ZERO
from ghalla.sales.models import CashDirection, CashMovement, Shift

OPENING_HOUR = 7
SHIFT_HOUR_COUNT = 8
# From OPENING_HOUR on: a late-morning rise, and a peak after the sunset prayer.
HOUR_WEIGHTS = [2, 3, 5, 7, 6, 4, 4, 3, 5, 8, 11, 10, 12, 9, 6, 3]
# From Monday on: families shop for the weekend on Thursday and Friday.
WEEKDAY_FACTORS = [0.85, 0.85, 0.95, 1.25, 1.2, 1.05, 0.85]
OPENING_CASH = Decimal(200)
CASH_DIFFERENCES = [Decimal(text) for text in ("0", "0", "0", "0", "0", "-0.50", "-5", "2")]
EXPENSES = [("أكياس", Decimal(25)), ("ماء وثلج", Decimal(12)), ("أجرة توصيل", Decimal(30))]
EXPENSE_PROBABILITY = 0.25
REFUND_PROBABILITY = 0.015


def run_shifts(
    branch: DemoBranch, products: list[Product], midnight: datetime, now: datetime
) -> None:
    """Run the shifts of the day that starts at midnight. One in progress at now stays open."""
    for index, cashier in enumerate(branch.cashiers):
        opened_at = midnight + timedelta(hours=OPENING_HOUR + index * SHIFT_HOUR_COUNT)
        if opened_at > now:
            return
        shift = Shift(
            **branch.scope_columns,
            id=uuid4(),
            device_id=branch.device.id,
            cashier_id=cashier.id,
            opened_at=opened_at,
            business_date=midnight.date(),
            opening_cash=OPENING_CASH,
        )
        branch.session.add(shift)
        net_cash = _post_sales(branch, shift, products, now)
        closed_at = opened_at + timedelta(hours=SHIFT_HOUR_COUNT)
        if closed_at <= now:
            _close_shift(branch, shift, OPENING_CASH + net_cash, closed_at)


def _post_sales(
    branch: DemoBranch, shift: Shift, products: list[Product], now: datetime
) -> Decimal:
    """Return the net cash that the sales added to the drawer."""
    net_cash = ZERO
    refundable_sale: DemoSale | None = None
    for instant in _generate_sale_times(branch, shift.opened_at):
        if refundable_sale and branch.random.random() < REFUND_PROBABILITY:
            sale = build_credit_note(refundable_sale)
        else:
            sale = generate_invoice(branch, products)
        if sale.lines and instant <= now:
            post_sale(branch, shift, sale, instant)
            net_cash += sale.drawer_change
            refundable_sale = None if sale.original_sale_id else sale
    return net_cash


def _generate_sale_times(branch: DemoBranch, opened_at: datetime) -> list[datetime]:
    day_sale_count = branch.daily_sale_count * WEEKDAY_FACTORS[opened_at.weekday()]
    instants = []
    for hour in range(opened_at.hour, opened_at.hour + SHIFT_HOUR_COUNT):
        share = HOUR_WEIGHTS[hour - OPENING_HOUR] / sum(HOUR_WEIGHTS)
        sale_count = round(day_sale_count * share * branch.random.uniform(0.7, 1.3))
        for second in sorted(branch.random.sample(range(3600), sale_count)):
            instants.append(opened_at.replace(hour=hour) + timedelta(seconds=second))
    return instants


def _close_shift(
    branch: DemoBranch, shift: Shift, drawer_cash: Decimal, closed_at: datetime
) -> None:
    if branch.random.random() < EXPENSE_PROBABILITY:
        reason, amount = branch.random.choice(EXPENSES)
        drawer_cash -= amount
        branch.rows[CashMovement].append(
            branch.scope_columns
            | {
                "id": uuid4(),
                "shift_id": shift.id,
                "member_id": shift.cashier_id,
                "direction": CashDirection.PAID_OUT,
                "amount": amount,
                "reason": reason,
                "occurred_at": closed_at - timedelta(hours=1),
            }
        )
    shift.closed_at = closed_at
    shift.closed_by = shift.cashier_id
    shift.expected_cash = drawer_cash
    shift.counted_cash = drawer_cash + branch.random.choice(CASH_DIFFERENCES)
