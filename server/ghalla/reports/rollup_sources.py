"""What each raw row adds to a rollup. The labels are the column names of that rollup."""

from typing import Any

from sqlalchemy import ColumnElement, Date, case, func, literal, select, true, union_all

from ghalla.clock import SAUDI_TIME_ZONE
from ghalla.inventory.models import MoveType, StockMove
from ghalla.reports.models import Granularity
from ghalla.reports.queries import AnySelect
from ghalla.sales.models import Payment, PaymentMethod, Sale, SaleLine, SaleType

Condition = ColumnElement[bool]

IS_INVOICE = Sale.type == SaleType.INVOICE
IS_RETURN = ~IS_INVOICE & ~Sale.is_void
SALE_SIGN = case((IS_INVOICE, 1), else_=-1)


def select_sale_measures(sale_condition: Condition) -> AnySelect:
    line_discounts = select(func.sum(SaleLine.discount)).where(SaleLine.sale_id == Sale.id)
    discounts = Sale.discount + line_discounts.scalar_subquery()
    saudi_issue_time = func.timezone(SAUDI_TIME_ZONE.utcoffset(None), Sale.issued_at)
    return select(
        Sale.branch_id,
        Sale.business_date,
        func.date_trunc("hour", Sale.occurred_at).label("hour_start"),
        Sale.shift_id,
        saudi_issue_time.cast(Date).label("issue_date"),
        (SALE_SIGN * Sale.total).label("net_sales"),
        _sum_payments(PaymentMethod.CASH).label("cash"),
        _sum_payments(PaymentMethod.CARD).label("card"),
        case((IS_INVOICE, 1)).label("invoice_count"),
        case((IS_INVOICE, discounts)).label("discounts"),
        case((IS_RETURN, 1)).label("return_count"),
        case((IS_RETURN, Sale.total)).label("returns"),
        case((Sale.is_void, 1)).label("void_count"),
        case((Sale.is_void, Sale.total)).label("voids"),
        case((IS_INVOICE, Sale.vat)).label("invoice_vat"),
        case((~IS_INVOICE, Sale.vat)).label("credit_note_vat"),
    ).where(sale_condition)


def select_product_measures(sale_condition: Condition, move_condition: Condition) -> AnySelect:
    """Return each sale line and stock move twice: under its day and under its month."""
    rows = union_all(_select_lines(sale_condition), _select_moves(move_condition)).subquery()
    granularities = union_all(
        *(select(literal(granularity.value).label("granularity")) for granularity in Granularity)
    ).subquery()
    start_date = func.date_trunc(granularities.c.granularity, rows.c.business_date).cast(Date)
    return select(rows, granularities, start_date.label("start_date")).join_from(
        rows, granularities, true()
    )


def select_waste_measures(move_condition: Condition) -> AnySelect:
    return select(
        StockMove.branch_id,
        StockMove.business_date,
        StockMove.product_id,
        StockMove.reason,
        (-StockMove.quantity).label("quantity"),
        (-StockMove.cost).label("cost"),
    ).where(move_condition, StockMove.type == MoveType.WASTE)


def _sum_payments(method: PaymentMethod) -> ColumnElement[Any]:
    amount = select(func.sum(Payment.amount)).filter_by(sale_id=Sale.id, method=method)
    return SALE_SIGN * amount.scalar_subquery()


def _select_lines(sale_condition: Condition) -> AnySelect:
    return (
        select(
            Sale.branch_id,
            Sale.business_date,
            SaleLine.product_id,
            (SALE_SIGN * SaleLine.quantity).label("quantity"),
            (SALE_SIGN * (SaleLine.total - SaleLine.cart_discount_share)).label("net_sales"),
            (SALE_SIGN * SaleLine.net_amount).label("revenue"),
            literal(0).label("cost_of_goods"),
            literal(0).label("waste_cost"),
            literal(0).label("count_variance"),
        )
        .join(Sale.lines)
        .where(sale_condition)
    )


def _select_moves(move_condition: Condition) -> AnySelect:
    is_cost_of_goods = StockMove.type.in_([MoveType.SALE, MoveType.RETURN, MoveType.COST_ADJUST])
    is_waste = StockMove.type == MoveType.WASTE
    is_variance = StockMove.type == MoveType.COUNT_ADJUST
    return select(
        StockMove.branch_id,
        StockMove.business_date,
        StockMove.product_id,
        literal(0).label("quantity"),
        literal(0).label("net_sales"),
        literal(0).label("revenue"),
        case((is_cost_of_goods, -StockMove.cost)).label("cost_of_goods"),
        case((is_waste, -StockMove.cost)).label("waste_cost"),
        case((is_variance, StockMove.cost)).label("count_variance"),
    ).where(move_condition, is_cost_of_goods | is_waste | is_variance)
