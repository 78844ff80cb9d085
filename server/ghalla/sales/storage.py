"""The rows of a signed invoice or credit note."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from ghalla.bulk import insert_rows
from ghalla.devices.records import RecordContext
from ghalla.sales.allocation import allocate_amount
from ghalla.sales.models import Payment, Sale, SaleLine, SaleType
from ghalla.sales.references import SaleReferences
from ghalla.sales.schemas import CreditNoteData, SaleData
from ghalla.stores.business_day import compute_business_date
from ghalla.stores.versioning import get_write_version
from ghalla.zatca.archive import archive_document
from ghalla.zatca.issue_time import is_future_dated


def store_sale(
    context: RecordContext, references: SaleReferences, data: SaleData | CreditNoteData
) -> Sale:
    """Archive the signed document of data and add its sale, without lines and payments."""
    document = archive_document(context, references.csids_by_certificate, data.id, data.xml)
    device, record = context.device, context.record
    sale = Sale(
        id=data.id,
        type=SaleType.INVOICE if isinstance(data, SaleData) else SaleType.CREDIT_NOTE,
        store_id=device.store_id,
        branch_id=device.branch_id,
        device_id=device.id,
        shift_id=data.shift_id,
        cashier_id=record.actor_id,
        approved_by=record.approved_by,
        invoice_number=document.invoice_number,
        # A document dated in the future is replaced by one with a corrected date.
        issued_at=record.occurred_at if is_future_dated(document.issued_at) else document.issued_at,
        occurred_at=record.occurred_at,
        business_date=compute_business_date(device.store, record.occurred_at),
        discount=data.discount,
        subtotal=document.total - document.vat,
        vat=document.vat,
        total=document.total,
        posted_version=get_write_version(context.session),
        **data.model_dump(include={"original_sale_id", "reason", "is_void"}),
    )
    context.session.add(sale)
    return sale


def insert_lines_and_payments(
    session: Session, sales: Sequence[tuple[Sale, SaleData | CreditNoteData]]
) -> None:
    line_rows = [row for sale, data in sales for row in _build_line_rows(sale, data)]
    payment_rows = [
        {"sale_id": sale.id, "payment_index": index, **payment.model_dump()}
        for sale, data in sales
        for index, payment in enumerate(data.payments)
    ]
    insert_rows(session, SaleLine, line_rows)
    insert_rows(session, Payment, payment_rows)


def _build_line_rows(sale: Sale, data: SaleData | CreditNoteData) -> list[dict[str, object]]:
    """Allocate the signed amounts, so that the lines add up even if data disagrees with them."""
    paid_amounts = allocate_amount(sale.total, [line.total for line in data.lines])
    net_amounts = allocate_amount(sale.subtotal, paid_amounts)
    return [
        {
            "sale_id": sale.id,
            "line_index": index,
            "cart_discount_share": line.total - paid_amounts[index],
            "net_amount": net_amounts[index],
            **line.model_dump(),
        }
        for index, line in enumerate(data.lines)
    ]
