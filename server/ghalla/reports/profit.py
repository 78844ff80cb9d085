"""Sales and profit by product."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Subquery, func, or_, select
from sqlalchemy.orm import Bundle

from ghalla.clock import SAUDI_TIME_ZONE, get_current_time
from ghalla.money import ZERO
from ghalla.reports.models import Granularity, ProductRollup
from ghalla.reports.negative_stock import select_negative_levels
from ghalla.reports.periods import get_month_end, list_dates
from ghalla.reports.queries import select_with_product, sum_column
from ghalla.reports.schemas import ProductProfit, ProfitReport, ProfitTotals, TopItem
from ghalla.reports.scope import ReportScope

TOP_ITEM_COUNT = 5

ITEM_SUMS = [sum_column(ProductRollup.quantity), sum_column(ProductRollup.net_sales)]
REVENUE = sum_column(ProductRollup.revenue)
COST_OF_GOODS = sum_column(ProductRollup.cost_of_goods)
WASTE_COST = sum_column(ProductRollup.waste_cost)
COUNT_VARIANCE = sum_column(ProductRollup.count_variance)
PROFIT = (REVENUE - COST_OF_GOODS - WASTE_COST + COUNT_VARIANCE).label("profit")
PROFIT_SUMS = [REVENUE, COST_OF_GOODS, WASTE_COST, COUNT_VARIANCE, PROFIT]
SUMS_BY_PRODUCT = (
    select(ProductRollup.product_id, *ITEM_SUMS, *PROFIT_SUMS)
    .group_by(ProductRollup.product_id)
    .having(or_(*(column != 0 for column in (*ITEM_SUMS, *PROFIT_SUMS))))
)


def sum_profit(scope: ReportScope) -> ProfitTotals:
    row = scope.session.execute(select(*PROFIT_SUMS).where(_match_rollups(scope))).one()
    return ProfitTotals.model_validate(row)


def summarize_products(scope: ReportScope) -> tuple[ProfitTotals, list[TopItem]]:
    """Return the totals of all products and the top items, from one scan of the rollups."""
    items = _group_by_product(scope)
    totals: Bundle[Any] = Bundle(
        "totals",
        *(func.sum(items.c[name]).over().label(name) for name in ProfitTotals.model_fields),
    )
    rows = scope.session.execute(
        select_with_product(items, scope.store.id)
        .add_columns(totals)
        .order_by(items.c.net_sales.desc(), items.c.product_id)
        .limit(TOP_ITEM_COUNT)
    ).all()
    return (
        ProfitTotals.model_validate(rows[0].totals) if rows else _sum_products([]),
        [TopItem.model_validate(row) for row in rows if row.net_sales > 0],
    )


def build_profit_report(scope: ReportScope) -> ProfitReport:
    items = _group_by_product(scope)
    negative_ids = select(select_negative_levels(scope.branch_ids).c.product_id)
    rows = scope.session.execute(
        select_with_product(items, scope.store.id)
        .add_columns(items.c.product_id.in_(negative_ids).label("has_negative_stock"))
        .order_by(items.c.profit.desc(), items.c.product_id)
    )
    products = [ProductProfit.model_validate(row) for row in rows]
    return ProfitReport(**scope.build_header(), totals=_sum_products(products), products=products)


def _sum_products(products: list[ProductProfit]) -> ProfitTotals:
    return ProfitTotals.model_validate(
        {
            name: sum((getattr(product, name) for product in products), ZERO)
            for name in ProfitTotals.model_fields
        }
    )


def _group_by_product(scope: ReportScope) -> Subquery:
    return SUMS_BY_PRODUCT.where(_match_rollups(scope)).subquery()


def _match_rollups(scope: ReportScope) -> ColumnElement[bool]:
    """Match the monthly rows of each month that scope covers, and the daily rows of other dates."""
    today = get_current_time().astimezone(SAUDI_TIME_ZONE).date()
    start_dates: dict[Granularity, set[date]] = {Granularity.DAY: set(), Granularity.MONTH: set()}
    for day in list_dates(scope.start_date, min(scope.end_date, today)):
        month_start = day.replace(day=1)
        # No row is dated after today, so the current month is covered once today is.
        if scope.start_date <= month_start and min(get_month_end(day), today) <= scope.end_date:
            start_dates[Granularity.MONTH].add(month_start)
        else:
            start_dates[Granularity.DAY].add(day)
    return ProductRollup.branch_id.in_(scope.branch_ids) & or_(
        *(
            (ProductRollup.granularity == granularity) & ProductRollup.start_date.in_(dates)
            for granularity, dates in start_dates.items()
        )
    )
