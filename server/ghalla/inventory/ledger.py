"""The only code that writes stock moves and levels, so a level equals the sum of its moves."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.inventory.models import MoveType, StockLevel, StockMove, WasteReason
from ghalla.money import ZERO, round_money
from ghalla.stores.business_day import compute_business_date
from ghalla.stores.models import Store
from ghalla.stores.versioning import get_write_version


@dataclass(frozen=True)
class MoveSource:
    """The event that causes a set of moves."""

    store: Store
    branch_id: UUID
    reference_id: UUID
    occurred_at: datetime


@dataclass(frozen=True)
class NewMove:
    product_id: UUID
    type: MoveType
    quantity: Decimal
    """Negative when stock leaves the branch."""
    reason: WasteReason | None = None


def post_moves(
    session: Session, source: MoveSource, moves: Sequence[NewMove]
) -> dict[UUID, StockLevel]:
    """Append moves at the current average cost, and return the new levels by product id."""
    levels = _load_levels(session, source, {move.product_id for move in moves})
    business_date = compute_business_date(source.store, source.occurred_at)
    for move in moves:
        level = levels[move.product_id]
        level.quantity += move.quantity
        session.add(
            StockMove(
                store_id=source.store.id,
                branch_id=source.branch_id,
                product_id=move.product_id,
                type=move.type,
                quantity=move.quantity,
                cost=round_money(move.quantity * level.average_cost),
                reason=move.reason,
                reference_id=source.reference_id,
                occurred_at=source.occurred_at,
                business_date=business_date,
                posted_version=get_write_version(session),
            )
        )
    return levels


def _load_levels(
    session: Session, source: MoveSource, product_ids: set[UUID]
) -> dict[UUID, StockLevel]:
    statement = select(StockLevel).where(
        StockLevel.branch_id == source.branch_id, StockLevel.product_id.in_(product_ids)
    )
    levels = {level.product_id: level for level in session.scalars(statement)}
    for product_id in product_ids - levels.keys():
        levels[product_id] = StockLevel(
            store_id=source.store.id,
            branch_id=source.branch_id,
            product_id=product_id,
            quantity=ZERO,
            average_cost=ZERO,
        )
        session.add(levels[product_id])
    return levels
