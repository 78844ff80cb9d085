"""The stock levels that are below zero now, whatever the period of the report."""

from uuid import UUID

from sqlalchemy import func, literal_column, select
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.inventory.models import StockLevel
from ghalla.reports.queries import match_branches, select_with_product
from ghalla.reports.schemas import NegativeStockLevel, NegativeStockReport
from ghalla.reports.scope import list_stale_devices
from ghalla.stores.models import Branch

NEGATIVE_LEVELS = (
    select(StockLevel.product_id, StockLevel.branch_id, StockLevel.quantity)
    # A prepared plan can use the partial index only if the zero is not a parameter.
    .where(match_branches(StockLevel.branch_id), StockLevel.quantity < literal_column("0"))
    .subquery()
)
SELECT_PRODUCT_COUNT = select(func.count(NEGATIVE_LEVELS.c.product_id.distinct()))


def count_negative_products(session: Session, branch_ids: list[UUID]) -> int:
    return session.scalars(SELECT_PRODUCT_COUNT, {"branch_ids": branch_ids}).one()


def build_negative_stock_report(
    session: Session, store_id: UUID, branch_ids: list[UUID]
) -> NegativeStockReport:
    rows = session.execute(
        select_with_product(NEGATIVE_LEVELS, store_id)
        .add_columns(Branch.name.label("branch_name"))
        .join(Branch, Branch.id == NEGATIVE_LEVELS.c.branch_id)
        .order_by(NEGATIVE_LEVELS.c.quantity, NEGATIVE_LEVELS.c.product_id, Branch.id),
        {"branch_ids": branch_ids},
    )
    return NegativeStockReport(
        generated_at=get_current_time(),
        stale_devices=list_stale_devices(session, branch_ids),
        levels=[NegativeStockLevel.model_validate(row) for row in rows],
    )
