"""Sale records from devices."""

from uuid import UUID

from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext, RecordRun
from ghalla.inventory.ledger import Ledger, MoveSource, NewMove, load_levels
from ghalla.inventory.models import MoveType, StockLevel
from ghalla.sales.anomalies import find_anomalies
from ghalla.sales.models import Sale
from ghalla.sales.references import load_references
from ghalla.sales.schemas import SaleRecord
from ghalla.sales.storage import store_sale
from ghalla.stores.audit import AuditAction


def ingest_sales(run: RecordRun[SaleRecord]) -> None:
    """Every query precedes the loop, so one flush writes the rows of all sales."""
    first_context, _ = run[0]
    session, device = first_context.session, first_context.device
    stored_sales = first_context.find_rows(Sale, {record.payload.id for _, record in run})
    entries = [
        (context, record.payload)
        for context, record in run
        if record.payload.id not in stored_sales
    ]
    references = load_references(first_context, [payload for _, payload in entries])
    product_ids = {line.product_id for _, payload in entries for line in payload.lines}
    levels = load_levels(session, device.store_id, device.branch_id, product_ids)
    for context, payload in entries:
        sale = store_sale(context, references, payload)
        for code in find_anomalies(context, references, sale):
            context.add_flag(code, sale.invoice_number)
        _subtract_stock(context, levels, sale)
        _audit_discount(context, sale)


def _subtract_stock(context: RecordContext, levels: dict[UUID, StockLevel], sale: Sale) -> None:
    names_in_stock = {
        line.product_id: line.name_ar
        for line in sale.lines
        if levels[line.product_id].quantity >= 0
    }
    source = MoveSource(context.device.store, sale.branch_id, sale.id, sale.occurred_at)
    moves = [NewMove(line.product_id, MoveType.SALE, -line.quantity) for line in sale.lines]
    Ledger(context.session, source, levels).post_moves(moves)
    for product_id, name in names_in_stock.items():
        if levels[product_id].quantity < 0:
            context.add_flag(FlagCode.NEGATIVE_STOCK, name)


def _audit_discount(context: RecordContext, sale: Sale) -> None:
    if discount := sale.discount + sum(line.discount for line in sale.lines):
        context.add_audit_entry(
            AuditAction.DISCOUNT_GIVEN, sale.invoice_number, amount=f"{discount:.2f}"
        )
