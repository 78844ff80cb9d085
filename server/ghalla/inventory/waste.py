"""Waste records from devices, and their reversals."""

from sqlalchemy import select

from ghalla.devices.records import RecordContext
from ghalla.errors import NotFoundError
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType, StockMove, WasteEntry
from ghalla.inventory.schemas import WasteRecord, WasteReversalRecord


def post_waste(context: RecordContext, record: WasteRecord) -> None:
    device, waste = context.device, record.payload
    if context.find_row(WasteEntry, waste.id):
        return
    source = MoveSource(device.store, device.branch_id, waste.id, record.occurred_at)
    post_moves(
        context.session,
        source,
        [NewMove(waste.product_id, MoveType.WASTE, -waste.quantity, waste.reason)],
    )
    move = context.session.scalars(
        select(StockMove)
        .filter_by(reference_id=waste.id, type=MoveType.WASTE)
        # These conditions are implied, and select the index.
        .filter_by(
            branch_id=device.branch_id, product_id=waste.product_id, occurred_at=record.occurred_at
        )
    ).one()
    context.session.add(
        WasteEntry(id=waste.id, store_id=device.store_id, move=move, member_id=record.actor_id)
    )


def reverse_waste(context: RecordContext, record: WasteReversalRecord) -> None:
    """Post the opposite move at the instant of the waste, so that its business day nets to zero."""
    device = context.device
    entry = context.get_row(WasteEntry, record.payload.waste_id)
    move = entry.move
    if move.branch_id != device.branch_id:
        raise NotFoundError(WasteEntry.__name__, entry.id)
    if entry.is_reversed:
        return
    entry.is_reversed = True
    post_moves(
        context.session,
        MoveSource(device.store, move.branch_id, entry.id, move.occurred_at),
        [NewMove(move.product_id, MoveType.WASTE, -move.quantity, move.reason, -move.cost)],
    )
