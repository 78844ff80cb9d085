"""The only code that writes stock moves and levels, so a level equals the sum of its moves."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from ghalla.bulk import insert_rows
from ghalla.inventory.costing import Balance, Move, StockReceipt, apply_move
from ghalla.inventory.levels import Level, load_levels, save_levels
from ghalla.inventory.models import MoveType, StockCountLine, StockMove, WasteReason
from ghalla.money import ZERO, round_money
from ghalla.stores.business_day import compute_business_date
from ghalla.stores.models import Store
from ghalla.stores.versioning import get_write_version

RECEIPTS_ADAPTER = TypeAdapter(tuple[StockReceipt, ...])


@dataclass(frozen=True)
class MoveSource:
    """The event that causes a set of moves."""

    store: Store
    branch_id: UUID
    reference_id: UUID
    """A reversal has the reference_id of the purchase that it reverses."""
    occurred_at: datetime


@dataclass(frozen=True)
class NewMove:
    product_id: UUID
    type: MoveType
    quantity: Decimal
    """Negative when stock leaves the branch."""
    reason: WasteReason | None = None
    cost: Decimal | None = None
    """The total for quantity, with its sign. None values the move at the average cost."""


def post_moves(session: Session, source: MoveSource, moves: Sequence[NewMove]) -> list[Decimal]:
    """Return the cost of each of moves."""
    product_ids = {move.product_id for move in moves}
    with open_ledger(session, source.store.id, source.branch_id, product_ids) as ledger:
        return ledger.post_moves(source, moves)


@contextmanager
def open_ledger(
    session: Session, store_id: UUID, branch_id: UUID, product_ids: set[UUID]
) -> Iterator["Ledger"]:
    """Load the levels of product_ids, and write them and every move at the end."""
    ledger = Ledger(session, load_levels(session, branch_id, product_ids))
    yield ledger
    save_levels(session, store_id, branch_id, ledger.levels.values())
    insert_rows(session, StockMove, ledger.move_rows)


class Ledger:
    def __init__(self, session: Session, levels: dict[UUID, Level]) -> None:
        self._session = session
        self.levels = levels
        self.move_rows: list[dict[str, object]] = []

    def post_moves(self, source: MoveSource, moves: Sequence[NewMove]) -> list[Decimal]:
        """Return the cost of each of moves, without the adjustments that they cause."""
        product_ids = [move.product_id for move in moves]
        next_counts = self._find_next_counts(source.branch_id, product_ids, source.occurred_at)
        return [
            self._post_late_move(source, move, next_counts[move.product_id])
            if move.product_id in next_counts
            else self._post_move(source, move, self.levels[move.product_id].average_cost)
            for move in moves
        ]

    def post_variance(self, source: MoveSource, line: StockCountLine, variance: Decimal) -> None:
        """Post a new count line. A later count of the product keeps its counted quantity."""
        # Counts at the same instant are ordered by id, so that arrival order has no effect.
        is_after_line = (StockCountLine.counted_at > line.counted_at) | (
            StockCountLine.count_id > line.count_id
        )
        next_counts = self._find_next_counts(
            source.branch_id, [line.product_id], line.counted_at, is_after_line
        )
        self._add_variance(source, line, variance)
        if not next_counts:
            self.levels[line.product_id].counted_at = line.counted_at
        elif variance:
            self._add_variance(source, next_counts[line.product_id], -variance)

    def _find_next_counts(
        self,
        branch_id: UUID,
        product_ids: list[UUID],
        instant: datetime,
        *conditions: ColumnElement[bool],
    ) -> dict[UUID, StockCountLine]:
        """Return each product's first count at or after instant."""
        counted_ids = [
            product_id
            for product_id in product_ids
            if (counted_at := self.levels[product_id].counted_at) and counted_at >= instant
        ]
        if not counted_ids:
            return {}
        lines = self._session.scalars(
            select(StockCountLine)
            .ext(distinct_on(StockCountLine.product_id))
            .where(
                StockCountLine.branch_id == branch_id,
                StockCountLine.product_id.in_(counted_ids),
                StockCountLine.counted_at >= instant,
                *conditions,
            )
            .order_by(StockCountLine.product_id, StockCountLine.counted_at, StockCountLine.count_id)
        )
        return {line.product_id: line for line in lines}

    def _add_variance(self, source: MoveSource, line: StockCountLine, quantity: Decimal) -> None:
        # The total is rounded, not each part, so that a variance of zero costs exactly zero.
        line.variance += quantity
        cost = round_money(line.variance * line.unit_cost) - line.variance_cost
        line.variance_cost += cost
        source = replace(source, reference_id=line.count_id, occurred_at=line.counted_at)
        self._append_move(source, NewMove(line.product_id, MoveType.COUNT_ADJUST, quantity), cost)

    def _post_late_move(
        self, source: MoveSource, move: NewMove, next_count: StockCountLine
    ) -> Decimal:
        """The counted quantity already reflects move, which was booked as variance."""
        if move.cost is None:
            self._add_variance(source, next_count, -move.quantity)
            return self._post_move(source, move, next_count.unit_cost)
        # The count follows the receipt, so its variance is withdrawn while the average is
        # computed, and the remainder is posted at the new average.
        level = self.levels[move.product_id]
        previous_average_cost = level.average_cost
        remaining_variance = next_count.variance - move.quantity
        self._add_variance(source, next_count, -next_count.variance)
        cost = self._post_move(source, move, next_count.unit_cost)
        if level.average_cost != previous_average_cost:
            next_count.unit_cost = level.average_cost
        if remaining_variance:
            self._add_variance(source, next_count, remaining_variance)
        return cost

    def _post_move(self, source: MoveSource, move: NewMove, default_unit_cost: Decimal) -> Decimal:
        level = self.levels[move.product_id]
        if move.cost is None:
            cost = round_money(move.quantity * default_unit_cost)
            self._append_move(source, move, cost)
            return cost
        receipts = RECEIPTS_ADAPTER.validate_python(level.recent_receipts)
        valuation = apply_move(
            Balance(level.quantity, level.average_cost, receipts),
            Move(move.type, move.quantity, move.cost, source.reference_id),
        )
        level.average_cost = valuation.balance.average_cost
        level.recent_receipts = RECEIPTS_ADAPTER.dump_python(
            valuation.balance.recent_receipts, mode="json"
        )
        self._append_move(source, move, valuation.cost)
        if valuation.cost_adjustment:
            adjustment = NewMove(move.product_id, MoveType.COST_ADJUST, ZERO)
            self._append_move(source, adjustment, valuation.cost_adjustment)
        return valuation.cost

    def _append_move(self, source: MoveSource, move: NewMove, cost: Decimal) -> None:
        level = self.levels[move.product_id]
        level.quantity += move.quantity
        level.moved_at = max(level.moved_at or source.occurred_at, source.occurred_at)
        self.move_rows.append(
            {
                "store_id": source.store.id,
                "branch_id": source.branch_id,
                "product_id": move.product_id,
                "type": move.type,
                "quantity": move.quantity,
                "cost": cost,
                "reason": move.reason,
                "reference_id": source.reference_id,
                "occurred_at": source.occurred_at,
                "business_date": compute_business_date(source.store, source.occurred_at),
                "posted_version": get_write_version(self._session),
            }
        )
