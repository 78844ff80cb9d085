"""Waste records from devices."""

from ghalla.devices.records import RecordContext
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType
from ghalla.inventory.schemas import WasteRecord


def post_waste(context: RecordContext, record: WasteRecord) -> None:
    device, waste = context.device, record.payload
    source = MoveSource(device.store, device.branch_id, record.id, record.occurred_at)
    move = NewMove(waste.product_id, MoveType.WASTE, -waste.quantity, waste.reason)
    post_moves(context.session, source, [move])
