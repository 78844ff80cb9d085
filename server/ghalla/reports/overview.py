"""The reports that combine sales and profit."""

from dataclasses import replace

from sqlalchemy import select

from ghalla.reports.negative_stock import count_negative_products
from ghalla.reports.profit import sum_profit, summarize_products
from ghalla.reports.sales import build_sales_chart, compare_with_previous_period, sum_sales
from ghalla.reports.schemas import BranchesReport, BranchTotals, OverviewReport
from ghalla.reports.scope import ReportScope
from ghalla.stores.models import Branch


def build_overview(scope: ReportScope) -> OverviewReport:
    profit, top_items = summarize_products(scope)
    return OverviewReport(
        **scope.build_header(),
        sales=sum_sales(scope),
        profit=profit,
        chart=build_sales_chart(scope),
        comparison=compare_with_previous_period(scope),
        top_items=top_items,
        negative_stock_count=count_negative_products(scope.session, scope.branch_ids),
    )


def build_branches_report(scope: ReportScope) -> BranchesReport:
    """A deactivated branch is listed only for a period in which it has a figure."""
    statement = (
        select(Branch).where(Branch.id.in_(scope.branch_ids)).order_by(Branch.name, Branch.id)
    )
    branches = []
    for branch in scope.session.scalars(statement):
        branch_scope = replace(scope, branch_ids=[branch.id])
        sales, profit = sum_sales(branch_scope), sum_profit(branch_scope)
        if branch.is_active or any(value for _name, value in (*sales, *profit)):
            branches.append(
                BranchTotals(id=branch.id, name=branch.name, sales=sales, profit=profit)
            )
    return BranchesReport(**scope.build_header(), branches=branches)
