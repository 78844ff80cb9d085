"""Waste by product and reason, beside the purchases of the same period."""

from decimal import Decimal
from itertools import groupby
from uuid import UUID

from sqlalchemy import func, select

from ghalla.inventory.models import WasteReason
from ghalla.money import ZERO
from ghalla.purchasing.models import Purchase, PurchaseLine, PurchaseStatus
from ghalla.reports.models import WasteRollup
from ghalla.reports.queries import match_scope, select_with_product, sum_column
from ghalla.reports.schemas import ProductWaste, ReasonCost, ReasonWaste, ReportProduct, WasteReport
from ghalla.reports.scope import ReportScope


def build_waste_report(scope: ReportScope) -> WasteReport:
    purchase_costs = _sum_purchase_costs(scope)
    products = _list_product_waste(scope, purchase_costs)
    costs_by_reason = dict.fromkeys(WasteReason, ZERO)
    for product in products:
        for entry in product.reasons:
            costs_by_reason[entry.reason] += entry.cost
    return WasteReport(
        **scope.build_header(),
        cost=sum(costs_by_reason.values(), ZERO),
        purchase_cost=sum(purchase_costs.values(), ZERO),
        reasons=[ReasonCost(reason=reason, cost=cost) for reason, cost in costs_by_reason.items()],
        products=sorted(products, key=lambda product: -product.cost),
    )


def _list_product_waste(
    scope: ReportScope, purchase_costs: dict[UUID, Decimal]
) -> list[ProductWaste]:
    keys = (WasteRollup.product_id, WasteRollup.reason)
    entries = (
        select(*keys, sum_column(WasteRollup.quantity), sum_column(WasteRollup.cost))
        .where(match_scope(WasteRollup.branch_id, WasteRollup.business_date))
        .group_by(*keys)
        # An undone entry sums to zero.
        .having(func.sum(WasteRollup.quantity) != 0)
        .subquery()
    )
    rows = scope.session.execute(
        select_with_product(entries, scope.store.id).order_by(
            entries.c.product_id, entries.c.reason
        ),
        scope.build_parameters(),
    )
    products = []
    for product, product_rows in groupby(rows, key=lambda row: row.product):
        reasons = [ReasonWaste.model_validate(row) for row in product_rows]
        products.append(
            ProductWaste(
                product=ReportProduct.model_validate(product),
                quantity=sum((entry.quantity for entry in reasons), ZERO),
                cost=sum((entry.cost for entry in reasons), ZERO),
                purchase_cost=purchase_costs.get(product.id, ZERO),
                reasons=reasons,
            )
        )
    return products


def _sum_purchase_costs(scope: ReportScope) -> dict[UUID, Decimal]:
    rows = scope.session.execute(
        select(PurchaseLine.product_id, func.sum(PurchaseLine.cost).label("cost"))
        .join_from(Purchase, PurchaseLine)
        .where(
            Purchase.store_id == scope.store.id,
            Purchase.status == PurchaseStatus.RECEIVED,
            match_scope(Purchase.branch_id, Purchase.business_date),
        )
        .group_by(PurchaseLine.product_id),
        scope.build_parameters(),
    )
    return {row.product_id: row.cost for row in rows}
