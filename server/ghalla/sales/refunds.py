"""What has been refunded of an invoice."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from ghalla.sales.models import Sale, SaleType


def find_original_invoice(session: Session, credit_note: Sale) -> Sale | None:
    return session.scalar(
        select(Sale).filter_by(
            id=credit_note.original_sale_id, store_id=credit_note.store_id, type=SaleType.INVOICE
        )
    )


def list_credit_notes(session: Session, invoice: Sale) -> Sequence[Sale]:
    statement = select(Sale).filter_by(store_id=invoice.store_id, original_sale_id=invoice.id)
    return session.scalars(statement.options(selectinload(Sale.lines))).all()


def sum_returned_quantities(credit_notes: Iterable[Sale]) -> defaultdict[int, Decimal]:
    """Return the quantities by the line index of the invoice."""
    quantities: defaultdict[int, Decimal] = defaultdict(Decimal)
    for credit_note in credit_notes:
        for line in credit_note.lines:
            if line.original_line_index is not None:
                quantities[line.original_line_index] += line.quantity
    return quantities
