"""Keeps the rollups equal to the sums of the raw rows. Both functions need the store lock.

Sales and stock moves are immutable, so adding the rows of each write transaction once is enough.
"""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from ghalla.inventory.models import StockMove
from ghalla.reports.models import ProductRollup, Rollup, SalesRollup, WasteRollup
from ghalla.reports.queries import AnySelect
from ghalla.reports.rollup_sources import (
    select_product_measures,
    select_sale_measures,
    select_waste_measures,
)
from ghalla.sales.models import Sale
from ghalla.stores.models import Branch
from ghalla.stores.versioning import get_write_version


def update_rollups(session: Session, store_id: UUID) -> None:
    """Add the sales and moves of this transaction. Call it once, after the last of them."""
    session.flush()
    parameters = {"store_id": store_id, "version": get_write_version(session)}
    for statement in _build_upserts(is_incremental=True).values():
        session.connection().execute(statement, parameters)


def rebuild_rollups(session: Session, store_id: UUID) -> None:
    """Replace the rollups of store_id with the sums of all its sales and moves."""
    session.flush()
    branch_ids = select(Branch.id).filter_by(store_id=store_id)
    for model, statement in _build_upserts(is_incremental=False).items():
        session.connection().execute(delete(model).where(model.branch_id.in_(branch_ids)))
        session.connection().execute(statement, {"store_id": store_id})


@cache
def _build_upserts(*, is_incremental: bool) -> dict[type[Rollup], Insert]:
    sale_condition = Sale.store_id == bindparam("store_id")
    move_condition = StockMove.store_id == bindparam("store_id")
    if is_incremental:
        sale_condition &= Sale.posted_version == bindparam("version")
        move_condition &= StockMove.posted_version == bindparam("version")
    sources: dict[type[Rollup], AnySelect] = {
        SalesRollup: select_sale_measures(sale_condition),
        ProductRollup: select_product_measures(sale_condition, move_condition),
        WasteRollup: select_waste_measures(move_condition),
    }
    return {model: _build_upsert(model, source) for model, source in sources.items()}


def _build_upsert(model: type[Rollup], source: AnySelect) -> Insert:
    """Group source by the primary key of model, and add the sums to the stored ones."""
    rows = source.subquery()
    keys = [rows.c[column.name] for column in model.__table__.c if column.primary_key]
    measures = [column for column in model.__table__.c if not column.primary_key]
    sums = [func.coalesce(func.sum(rows.c[column.name]), 0) for column in measures]
    statement = insert(model).from_select(
        [column.name for column in (*keys, *measures)], select(*keys, *sums).group_by(*keys)
    )
    return statement.on_conflict_do_update(
        index_elements=[key.name for key in keys],
        set_={column.name: column + statement.excluded[column.name] for column in measures},
    )
