"""Sales and profit by product."""

from datetime import date

from sqlalchemy import bindparam, func, or_, select

from ghalla.clock import SAUDI_TIME_ZONE, get_current_time
from ghalla.money import ZERO
from ghalla.reports.models import Granularity, ProductRollup
from ghalla.reports.negative_stock import NEGATIVE_LEVELS
from ghalla.reports.periods import get_month_end, list_dates
from ghalla.reports.queries import match_branches, select_with_product, sum_column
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
# _build_parameters has the values of the parameters.
IS_IN_SCOPE = match_branches(ProductRollup.branch_id) & or_(
    *(
        (ProductRollup.granularity == granularity)
        & ProductRollup.start_date.in_(bindparam(f"{granularity}_starts"))
        for granularity in Granularity
    )
)
ITEMS = (
    select(ProductRollup.product_id, *ITEM_SUMS, *PROFIT_SUMS)
    .where(IS_IN_SCOPE)
    .group_by(ProductRollup.product_id)
    .having(or_(*(column != 0 for column in (*ITEM_SUMS, *PROFIT_SUMS))))
    .subquery()
)
SELECT_ITEMS = (
    select_with_product(ITEMS, bindparam("store_id"))
    .add_columns(
        ITEMS.c.product_id.in_(select(NEGATIVE_LEVELS.c.product_id)).label("has_negative_stock")
    )
    .order_by(ITEMS.c.profit.desc(), ITEMS.c.product_id)
)
TOTALS = [
    func.sum(ITEMS.c[name]).over().label(f"total_{name}") for name in ProfitTotals.model_fields
]
TOP_ITEMS = (
    select(ITEMS, *TOTALS)
    .order_by(ITEMS.c.net_sales.desc(), ITEMS.c.product_id)
    .limit(TOP_ITEM_COUNT)
    .subquery()
)
SELECT_TOP_ITEMS = select_with_product(TOP_ITEMS, bindparam("store_id")).order_by(
    TOP_ITEMS.c.net_sales.desc(), TOP_ITEMS.c.product_id
)


def sum_profit(scope: ReportScope) -> ProfitTotals:
    rows = scope.session.execute(select(*PROFIT_SUMS).where(IS_IN_SCOPE), _build_parameters(scope))
    return ProfitTotals.model_validate(rows.one())


def summarize_products(scope: ReportScope) -> tuple[ProfitTotals, list[TopItem]]:
    """Return the totals of all products and the top items, from one scan of the rollups."""
    rows = scope.session.execute(SELECT_TOP_ITEMS, _build_parameters(scope)).all()
    totals = {
        name: getattr(rows[0], f"total_{name}") if rows else ZERO
        for name in ProfitTotals.model_fields
    }
    top_items = [TopItem.model_validate(row) for row in rows if row.net_sales > 0]
    return ProfitTotals.model_validate(totals), top_items


def build_profit_report(scope: ReportScope) -> ProfitReport:
    rows = scope.session.execute(SELECT_ITEMS, _build_parameters(scope))
    products = [ProductProfit.model_validate(row) for row in rows]
    return ProfitReport(**scope.build_header(), totals=_sum_products(products), products=products)


def _sum_products(products: list[ProductProfit]) -> ProfitTotals:
    return ProfitTotals.model_validate(
        {
            name: sum((getattr(product, name) for product in products), ZERO)
            for name in ProfitTotals.model_fields
        }
    )


def _build_parameters(scope: ReportScope) -> dict[str, object]:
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
    return {
        "store_id": scope.store.id,
        "branch_ids": scope.branch_ids,
        **{f"{granularity}_starts": list(dates) for granularity, dates in start_dates.items()},
    }
