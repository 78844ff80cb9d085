"""Count records from devices. A device sends what it counted; the server derives the variance."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import DateTime, Uuid, column, func, select, values
from sqlalchemy.orm import Session

from ghalla.devices.records import RecordContext
from ghalla.errors import ForbiddenError
from ghalla.inventory.ledger import MoveSource, open_ledger
from ghalla.inventory.models import StockCount, StockCountLine, StockMove
from ghalla.inventory.schemas import CountLineData, CountRecord
from ghalla.money import ZERO


def post_count(context: RecordContext, record: CountRecord) -> None:
    session, device = context.session, context.device
    count = _find_or_add_count(context, record)
    posted_product_ids = {line.product_id for line in count.lines}
    entries = [
        entry.model_copy(update={"counted_at": min(entry.counted_at, record.occurred_at)})
        for entry in record.payload.lines
        if entry.product_id not in posted_product_ids
    ]
    if not entries:
        return
    later_quantities = _sum_later_moves(session, device.branch_id, entries)
    source = MoveSource(device.store, device.branch_id, count.id, record.occurred_at)
    product_ids = {entry.product_id for entry in entries}
    with open_ledger(session, device.store_id, device.branch_id, product_ids) as ledger:
        for entry in entries:
            level = ledger.levels[entry.product_id]
            line = StockCountLine(
                **entry.model_dump(),
                store_id=device.store_id,
                branch_id=device.branch_id,
                count_id=count.id,
                unit_cost=level.average_cost,
                variance=ZERO,
                variance_cost=ZERO,
            )
            expected_quantity = level.quantity - later_quantities[entry.product_id]
            ledger.post_variance(source, line, entry.counted_quantity - expected_quantity)
            count.lines.append(line)


def _find_or_add_count(context: RecordContext, record: CountRecord) -> StockCount:
    device = context.device
    count = context.find_row(StockCount, record.payload.id)
    if count is None:
        count = StockCount(
            id=record.payload.id,
            store_id=device.store_id,
            branch_id=device.branch_id,
            category_id=record.payload.category_id,
            member_id=record.actor_id,
            submitted_at=record.occurred_at,
            lines=[],
        )
        context.session.add(count)
    elif count.branch_id != device.branch_id:
        raise ForbiddenError("forbidden", f"StockCount id={count.id} is not in this branch")
    return count


def _sum_later_moves(
    session: Session, branch_id: UUID, entries: Sequence[CountLineData]
) -> dict[UUID, Decimal]:
    """Return, by product id, the net quantity that has moved since the product was counted."""
    counted = values(
        column("product_id", Uuid), column("counted_at", DateTime(timezone=True)), name="counted"
    ).data([(entry.product_id, entry.counted_at) for entry in entries])
    later_quantity = select(func.coalesce(func.sum(StockMove.quantity), ZERO)).where(
        StockMove.branch_id == branch_id,
        StockMove.product_id == counted.c.product_id,
        StockMove.occurred_at > counted.c.counted_at,
    )
    rows = session.execute(select(counted.c.product_id, later_quantity.label("quantity")))
    return {row.product_id: row.quantity for row in rows}
