"""The stock levels that are below zero now, whatever the period of the report."""

from uuid import UUID

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.inventory.models import StockLevel
from ghalla.reports.queries import select_with_product
from ghalla.reports.schemas import NegativeStockLevel, NegativeStockReport
from ghalla.reports.scope import list_stale_devices
from ghalla.stores.models import Branch


def select_negative_levels(branch_ids: list[UUID]) -> Subquery:
    return (
        select(StockLevel.product_id, StockLevel.branch_id, StockLevel.quantity)
        .where(StockLevel.branch_id.in_(branch_ids), StockLevel.quantity < 0)
        .subquery()
    )


def count_negative_products(session: Session, branch_ids: list[UUID]) -> int:
    levels = select_negative_levels(branch_ids)
    return session.scalars(select(func.count(levels.c.product_id.distinct()))).one()


def build_negative_stock_report(
    session: Session, store_id: UUID, branch_ids: list[UUID]
) -> NegativeStockReport:
    levels = select_negative_levels(branch_ids)
    rows = session.execute(
        select_with_product(levels, store_id)
        .add_columns(Branch.name.label("branch_name"))
        .join(Branch, Branch.id == levels.c.branch_id)
        .order_by(levels.c.quantity, levels.c.product_id, Branch.id)
    )
    return NegativeStockReport(
        generated_at=get_current_time(),
        stale_devices=list_stale_devices(session, branch_ids),
        levels=[NegativeStockLevel.model_validate(row) for row in rows],
    )
