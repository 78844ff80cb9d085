"""Sales and profit by product."""

from datetime import date

from sqlalchemy import ColumnElement, func, or_, select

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


def sum_profit(scope: ReportScope) -> ProfitTotals:
    row = scope.session.execute(select(*PROFIT_SUMS).where(_match_rollups(scope))).one()
    return ProfitTotals.model_validate(row)


def list_top_items(scope: ReportScope) -> list[TopItem]:
    net_sales = func.sum(ProductRollup.net_sales)
    items = (
        select(ProductRollup.product_id, *ITEM_SUMS)
        .where(_match_rollups(scope))
        .group_by(ProductRollup.product_id)
        .having(net_sales > 0)
        .order_by(net_sales.desc(), ProductRollup.product_id)
        .limit(TOP_ITEM_COUNT)
        .subquery()
    )
    rows = scope.session.execute(
        select_with_product(items, scope.store.id).order_by(
            items.c.net_sales.desc(), items.c.product_id
        )
    )
    return [TopItem.model_validate(row) for row in rows]


def build_profit_report(scope: ReportScope) -> ProfitReport:
    sums = [*ITEM_SUMS, *PROFIT_SUMS]
    items = (
        select(ProductRollup.product_id, *sums)
        .where(_match_rollups(scope))
        .group_by(ProductRollup.product_id)
        .having(or_(*(column != 0 for column in sums)))
        .subquery()
    )
    negative_ids = select(select_negative_levels(scope.branch_ids).c.product_id)
    rows = scope.session.execute(
        select_with_product(items, scope.store.id)
        .add_columns(items.c.product_id.in_(negative_ids).label("has_negative_stock"))
        .order_by(items.c.profit.desc(), items.c.product_id)
    )
    products = [ProductProfit.model_validate(row) for row in rows]
    # Summed here rather than by a second query, which could see a later push.
    totals = {
        name: sum((getattr(product, name) for product in products), ZERO)
        for name in ProfitTotals.model_fields
    }
    return ProfitReport(**scope.build_header(), totals=ProfitTotals(**totals), products=products)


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
