"""Transfer records from devices. Stock enters one branch at the cost at which it left the other."""

from dataclasses import replace

from ghalla.devices.records import RecordContext
from ghalla.errors import InvalidInputError
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType, Transfer
from ghalla.inventory.schemas import TransferRecord
from ghalla.stores.models import Branch


def post_transfer(context: RecordContext, record: TransferRecord) -> None:
    session, device, lines = context.session, context.device, record.payload.lines
    destination = context.get_row(Branch, record.payload.destination_branch_id)
    if destination.id == device.branch_id:
        raise InvalidInputError(
            "invalid_input", f"destination_branch_id={destination.id} is the device's own branch"
        )
    session.add(
        Transfer(
            id=record.id,
            store_id=device.store_id,
            source_branch_id=device.branch_id,
            destination_branch_id=destination.id,
            member_id=record.actor_id,
        )
    )
    source = MoveSource(device.store, device.branch_id, record.id, record.occurred_at)
    outgoing_costs = post_moves(
        session,
        source,
        [NewMove(line.product_id, MoveType.TRANSFER_OUT, -line.quantity) for line in lines],
    )
    incoming_moves = [
        # A cost of zero is an unknown cost, which must not dilute the destination's average.
        NewMove(line.product_id, MoveType.TRANSFER_IN, line.quantity, cost=-cost or None)
        for line, cost in zip(lines, outgoing_costs, strict=True)
    ]
    post_moves(session, replace(source, branch_id=destination.id), incoming_moves)
