"""Receipts and reversals from devices. Each changes the stock once per purchase id."""

from datetime import datetime

from ghalla.devices.records import RecordContext
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType
from ghalla.purchasing import purchases
from ghalla.purchasing.drafts import edit_lines
from ghalla.purchasing.models import Purchase, PurchaseStatus
from ghalla.purchasing.schemas import (
    PurchaseEditData,
    PurchaseLineData,
    PurchaseReceiptRecord,
    PurchaseReversalRecord,
    ReceivedPurchaseData,
)
from ghalla.stores.audit import AuditAction
from ghalla.stores.business_day import compute_business_date


def receive_purchase(context: RecordContext, record: PurchaseReceiptRecord) -> None:
    purchase = purchases.ensure_purchase(context, record.payload.id)
    if purchase.received_at:
        purchases.supersede_record(context, purchase)
    else:
        _apply_receipt(context, purchase, record.payload)


def reverse_purchase(context: RecordContext, record: PurchaseReversalRecord) -> None:
    purchase = purchases.ensure_purchase(context, record.payload.id)
    if purchase.reversed_at:
        purchases.supersede_record(context, purchase)
        return
    received_at = purchase.received_at or _apply_receipt(context, purchase, record.payload)
    purchase.reversed_at = record.occurred_at
    purchases.set_status(context, purchase, PurchaseStatus.REVERSED)
    moves = [
        NewMove(line.product_id, MoveType.PURCHASE_REVERSAL, -line.quantity, cost=-line.cost)
        for line in reversed(purchase.lines)
    ]
    # Dated at the receipt: a count taken since then has already corrected the quantity.
    _post_purchase_moves(context, purchase, received_at, moves)
    context.add_audit_entry(
        AuditAction.PURCHASE_REVERSED,
        purchases.describe_purchase(context, purchase),
        amount=f"{purchase.net_total + purchase.input_vat:.2f}",
    )


def _apply_receipt(
    context: RecordContext, purchase: Purchase, data: ReceivedPurchaseData
) -> datetime:
    """Receive exactly the lines that the device saw, and return received_at."""
    draft_lines = [PurchaseLineData.model_validate(line) for line in purchase.lines]
    received_at = min(data.received_at, context.record.occurred_at)
    purchase.received_at = received_at
    purchase.business_date = compute_business_date(context.device.store, received_at)
    purchases.set_details(context, purchase, data)
    purchases.set_status(context, purchase, PurchaseStatus.RECEIVED)
    lines = [purchases.build_line(context, line) for line in data.lines]
    purchases.set_lines(context, purchase, lines)
    moves = [
        NewMove(line.product_id, MoveType.PURCHASE, line.quantity, cost=line.cost) for line in lines
    ]
    _post_purchase_moves(context, purchase, received_at, moves)
    # Saved again, the draft's lines that the device had not pulled move to the remainder draft.
    edit = PurchaseEditData.model_construct(
        id=purchase.id,
        edited_at=context.record.occurred_at,
        details=None,
        saved_lines=draft_lines,
        removed_line_ids=[],
    )
    edit_lines(context, purchase, edit)
    return received_at


def _post_purchase_moves(
    context: RecordContext, purchase: Purchase, occurred_at: datetime, moves: list[NewMove]
) -> None:
    source = MoveSource(context.device.store, purchase.branch_id, purchase.id, occurred_at)
    post_moves(context.session, source, moves)
