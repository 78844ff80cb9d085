"""Sale records from devices."""

from uuid import UUID

from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext, RecordRun
from ghalla.inventory.ledger import Ledger, MoveSource, NewMove, open_ledger
from ghalla.inventory.models import MoveType
from ghalla.sales.anomalies import find_anomalies
from ghalla.sales.models import Sale
from ghalla.sales.references import SaleReferences, load_references
from ghalla.sales.schemas import SaleData, SaleRecord
from ghalla.sales.storage import insert_lines_and_payments, store_sale
from ghalla.stores.audit import AuditAction


def ingest_sales(run: RecordRun[SaleRecord]) -> None:
    """The number of SQL statements does not depend on the number of sales."""
    first_context, _ = run[0]
    session, device = first_context.session, first_context.device
    entries_by_id: dict[UUID, tuple[RecordContext, SaleData]] = {}
    for context, record in run:
        entries_by_id.setdefault(record.payload.id, (context, record.payload))
    stored_sales = first_context.find_rows(Sale, set(entries_by_id))
    entries = [entry for sale_id, entry in entries_by_id.items() if sale_id not in stored_sales]
    references = load_references(first_context, [data for _, data in entries])
    product_ids = {line.product_id for _, data in entries for line in data.lines}
    with open_ledger(session, device.store_id, device.branch_id, product_ids) as ledger:
        sales = [
            (_ingest_sale(context, references, ledger, data), data) for context, data in entries
        ]
    insert_lines_and_payments(session, sales)


def _ingest_sale(
    context: RecordContext, references: SaleReferences, ledger: Ledger, data: SaleData
) -> Sale:
    sale = store_sale(context, references, data)
    for code in find_anomalies(context, references, sale, data):
        context.add_flag(code, sale.invoice_number)
    _subtract_stock(context, ledger, data)
    if discount := data.discount + sum(line.discount for line in data.lines):
        context.add_audit_entry(
            AuditAction.DISCOUNT_GIVEN, sale.invoice_number, amount=f"{discount:.2f}"
        )
    return sale


def _subtract_stock(context: RecordContext, ledger: Ledger, data: SaleData) -> None:
    device, levels = context.device, ledger.levels
    names_in_stock = {
        line.product_id: line.name_ar
        for line in data.lines
        if levels[line.product_id].quantity >= 0
    }
    ledger.post_moves(
        MoveSource(device.store, device.branch_id, data.id, context.record.occurred_at),
        [NewMove(line.product_id, MoveType.SALE, -line.quantity) for line in data.lines],
    )
    for product_id, name in names_in_stock.items():
        if levels[product_id].quantity < 0:
            context.add_flag(FlagCode.NEGATIVE_STOCK, name)
