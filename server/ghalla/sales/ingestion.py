"""Sale records from devices."""

from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType
from ghalla.sales.anomalies import find_anomalies
from ghalla.sales.models import Payment, Sale, SaleLine, SaleType
from ghalla.sales.schemas import SaleData, SaleRecord
from ghalla.stores.audit import AuditAction
from ghalla.stores.business_day import compute_business_date
from ghalla.stores.versioning import get_write_version
from ghalla.zatca.archive import archive_document


def ingest_sale(context: RecordContext, record: SaleRecord) -> None:
    if context.find_row(Sale, record.payload.id):
        return
    sale = store_sale(context, SaleType.INVOICE, record.payload)
    for code in find_anomalies(context, sale):
        context.add_flag(code, sale.invoice_number)
    _subtract_stock(context, sale)
    discount = sale.discount + sum(line.discount for line in sale.lines)
    if discount:
        context.add_audit_entry(
            AuditAction.DISCOUNT_GIVEN, sale.invoice_number, amount=f"{discount:.2f}"
        )


def store_sale(context: RecordContext, sale_type: SaleType, data: SaleData) -> Sale:
    """Archive the signed document of data and add its sale, lines and payments."""
    document = archive_document(context, data.id, data.xml)
    device, record = context.device, context.record
    sale = Sale(
        id=data.id,
        type=sale_type,
        store_id=device.store_id,
        branch_id=device.branch_id,
        device_id=device.id,
        shift_id=data.shift_id,
        cashier_id=record.actor_id,
        approved_by=record.approved_by,
        invoice_number=document.invoice_number,
        issued_at=document.issued_at,
        occurred_at=record.occurred_at,
        business_date=compute_business_date(device.store, record.occurred_at),
        discount=data.discount,
        subtotal=document.total - document.vat,
        vat=document.vat,
        total=document.total,
        posted_version=get_write_version(context.session),
        lines=[
            SaleLine(line_index=index, **line.model_dump()) for index, line in enumerate(data.lines)
        ],
        payments=[
            Payment(payment_index=index, **payment.model_dump())
            for index, payment in enumerate(data.payments)
        ],
    )
    context.session.add(sale)
    return sale


def _subtract_stock(context: RecordContext, sale: Sale) -> None:
    source = MoveSource(context.device.store, sale.branch_id, sale.id, sale.occurred_at)
    moves = [NewMove(line.product_id, MoveType.SALE, -line.quantity) for line in sale.lines]
    levels = post_moves(context.session, source, moves)
    for product_id, level in levels.items():
        lines = [line for line in sale.lines if line.product_id == product_id]
        previous_quantity = level.quantity + sum(line.quantity for line in lines)
        if level.quantity < 0 <= previous_quantity:
            context.add_flag(FlagCode.NEGATIVE_STOCK, lines[0].name_ar)
