"""Credit note records from devices: voids and returns."""

from ghalla.devices.records import RecordContext
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType, WasteReason
from ghalla.sales.anomalies import find_anomalies
from ghalla.sales.models import Sale
from ghalla.sales.schemas import CreditNoteRecord
from ghalla.sales.storage import store_sale
from ghalla.stores.audit import AuditAction


def ingest_credit_note(context: RecordContext, record: CreditNoteRecord) -> None:
    data = record.payload
    if context.find_row(Sale, data.id):
        return
    credit_note = store_sale(context, data)
    for code in find_anomalies(context, credit_note):
        context.add_flag(code, credit_note.invoice_number)
    _return_stock(context, credit_note, data.waste_reason)
    context.add_audit_entry(
        AuditAction.SALE_VOIDED if data.is_void else AuditAction.SALE_RETURNED,
        credit_note.invoice_number,
        amount=f"{credit_note.total:.2f}",
        reason=data.reason,
    )


def _return_stock(
    context: RecordContext, credit_note: Sale, waste_reason: WasteReason | None
) -> None:
    moves = []
    for line in credit_note.lines:
        moves.append(NewMove(line.product_id, MoveType.RETURN, line.quantity))
        if waste_reason:
            moves.append(
                NewMove(line.product_id, MoveType.WASTE, -line.quantity, reason=waste_reason)
            )
    source = MoveSource(
        context.device.store, credit_note.branch_id, credit_note.id, credit_note.occurred_at
    )
    post_moves(context.session, source, moves)
