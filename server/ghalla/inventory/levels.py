"""The stock levels that a ledger changes, each read and written in one statement."""

from collections.abc import Iterable
from dataclasses import dataclass, field, fields
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.bulk import upsert_rows
from ghalla.database import match_ids
from ghalla.inventory.models import StockLevel
from ghalla.money import ZERO
from ghalla.stores.versioning import get_write_version


@dataclass
class Level:
    """The values of a StockLevel, without the ORM's change tracking."""

    product_id: UUID
    quantity: Decimal = ZERO
    average_cost: Decimal = ZERO
    recent_receipts: list[dict[str, Any]] = field(default_factory=list)
    moved_at: datetime | None = None
    counted_at: datetime | None = None


SELECT_LEVELS = select(*(StockLevel.__table__.c[item.name] for item in fields(Level)))


def load_levels(session: Session, branch_id: UUID, product_ids: set[UUID]) -> dict[UUID, Level]:
    """Return the level of each of product_ids, which is empty if the product has never moved."""
    statement = SELECT_LEVELS.where(
        StockLevel.branch_id == branch_id, match_ids(StockLevel.product_id, product_ids)
    )
    levels = {row.product_id: Level(*row) for row in session.execute(statement)}
    return levels | {product_id: Level(product_id) for product_id in product_ids - levels.keys()}


def save_levels(session: Session, store_id: UUID, branch_id: UUID, levels: Iterable[Level]) -> None:
    origin = {"store_id": store_id, "branch_id": branch_id, "version": get_write_version(session)}
    upsert_rows(session, StockLevel, [vars(level) | origin for level in levels])
