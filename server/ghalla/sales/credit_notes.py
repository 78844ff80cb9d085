"""Credit note records from devices: voids and returns."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ghalla.devices.records import RecordContext
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType, StockMove, WasteReason
from ghalla.money import ZERO
from ghalla.sales.allocation import allocate_amount
from ghalla.sales.anomalies import find_anomalies
from ghalla.sales.models import Sale
from ghalla.sales.references import load_references
from ghalla.sales.refunds import find_original_invoice, list_credit_notes
from ghalla.sales.schemas import CreditNoteRecord
from ghalla.sales.storage import insert_lines_and_payments, store_sale
from ghalla.stores.audit import AuditAction


def ingest_credit_note(context: RecordContext, record: CreditNoteRecord) -> None:
    data = record.payload
    if context.find_row(Sale, data.id):
        return
    references = load_references(context, [data])
    credit_note = store_sale(context, references, data)
    insert_lines_and_payments(context.session, [(credit_note, data)])
    for code in find_anomalies(context, references, credit_note, data):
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
    """Wasted goods return and leave again at the average cost, which they must not change."""
    costs = {} if waste_reason else _compute_return_costs(context.session, credit_note)
    moves = []
    for line in credit_note.lines:
        cost = costs.get(line.line_index)
        moves.append(NewMove(line.product_id, MoveType.RETURN, line.quantity, cost=cost))
        if waste_reason:
            moves.append(NewMove(line.product_id, MoveType.WASTE, -line.quantity, waste_reason))
    source = MoveSource(
        context.device.store, credit_note.branch_id, credit_note.id, credit_note.occurred_at
    )
    post_moves(context.session, source, moves)


def _compute_return_costs(session: Session, credit_note: Sale) -> dict[int, Decimal]:
    """Prorate the cost with which the goods left, by line index. An unknown cost is omitted."""
    invoice = find_original_invoice(session, credit_note)
    if invoice is None:
        return {}
    sold_totals = _sum_sale_moves(session, invoice)
    returned_quantities: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for earlier_note in set(list_credit_notes(session, invoice)) - {credit_note}:
        for line in earlier_note.lines:
            returned_quantities[line.product_id] += line.quantity
    costs = {}
    for line in credit_note.lines:
        sold_quantity, sold_cost = sold_totals.get(line.product_id, (ZERO, ZERO))
        earlier_quantity = returned_quantities[line.product_id]
        remaining_quantity = sold_quantity - earlier_quantity - line.quantity
        if sold_cost and remaining_quantity >= 0:
            weights = [earlier_quantity, line.quantity, remaining_quantity]
            _, costs[line.line_index], _ = allocate_amount(sold_cost, weights)
        returned_quantities[line.product_id] += line.quantity
    return costs


def _sum_sale_moves(session: Session, invoice: Sale) -> dict[UUID, tuple[Decimal, Decimal]]:
    """Return the sold quantity and its cost by product id."""
    statement = (
        select(StockMove.product_id, func.sum(StockMove.quantity), func.sum(StockMove.cost))
        .filter_by(reference_id=invoice.id, type=MoveType.SALE)
        # These conditions are implied, and select the index.
        .filter_by(branch_id=invoice.branch_id, occurred_at=invoice.occurred_at)
        .where(StockMove.product_id.in_({line.product_id for line in invoice.lines}))
        .group_by(StockMove.product_id)
    )
    return {
        product_id: (-quantity, -cost) for product_id, quantity, cost in session.execute(statement)
    }
