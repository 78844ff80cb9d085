"""Sale records from devices."""

from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType
from ghalla.sales.anomalies import find_anomalies
from ghalla.sales.models import Sale
from ghalla.sales.schemas import SaleRecord
from ghalla.sales.storage import store_sale
from ghalla.stores.audit import AuditAction


def ingest_sale(context: RecordContext, record: SaleRecord) -> None:
    if context.find_row(Sale, record.payload.id):
        return
    sale = store_sale(context, record.payload)
    for code in find_anomalies(context, sale):
        context.add_flag(code, sale.invoice_number)
    _subtract_stock(context, sale)
    discount = sale.discount + sum(line.discount for line in sale.lines)
    if discount:
        context.add_audit_entry(
            AuditAction.DISCOUNT_GIVEN, sale.invoice_number, amount=f"{discount:.2f}"
        )


def _subtract_stock(context: RecordContext, sale: Sale) -> None:
    source = MoveSource(context.device.store, sale.branch_id, sale.id, sale.occurred_at)
    moves = [NewMove(line.product_id, MoveType.SALE, -line.quantity) for line in sale.lines]
    levels = post_moves(context.session, source, moves)
    for product_id, level in levels.items():
        lines = [line for line in sale.lines if line.product_id == product_id]
        previous_quantity = level.quantity + sum(line.quantity for line in lines)
        if level.quantity < 0 <= previous_quantity:
            context.add_flag(FlagCode.NEGATIVE_STOCK, lines[0].name_ar)
