"""Checks that flag a signed sale for review. None refuses it: the customer holds the receipt."""

from collections.abc import Sequence
from decimal import ROUND_CEILING, Decimal

from ghalla.catalog.branch_catalog import BranchCatalog
from ghalla.catalog.models import SellMode
from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext
from ghalla.money import HALALA, ZERO, compute_vat, round_money
from ghalla.sales.models import Sale, SaleType, Shift
from ghalla.sales.references import SaleReferences
from ghalla.sales.refunds import find_original_invoice, list_credit_notes, sum_returned_quantities
from ghalla.sales.schemas import CreditNoteData, SaleData, SaleLineData
from ghalla.stores.permissions import Permission


def find_anomalies(
    context: RecordContext, references: SaleReferences, sale: Sale, data: SaleData | CreditNoteData
) -> set[FlagCode]:
    codes = _check_shift(references.shifts_by_id.get(sale.shift_id))
    if sale.type is SaleType.INVOICE:
        codes |= _check_products(references.catalog, sale, data.lines)
    else:
        codes |= _check_refund(context, sale)
    if not _has_consistent_totals(sale, data):
        codes.add(FlagCode.TOTALS_MISMATCH)
    if sale.type is SaleType.INVOICE and _has_unapproved_discount(context, sale, data.lines):
        codes.add(FlagCode.PERMISSION_DENIED)
    return codes


def _has_unapproved_discount(
    context: RecordContext, sale: Sale, lines: Sequence[SaleLineData]
) -> bool:
    # An actor who may not sell at all has been flagged already.
    if context.is_permitted(Permission.APPROVE) or not context.is_permitted(Permission.SELL):
        return False
    rate = Decimal(context.device.store.cashier_discount_limit_percent) / 100
    gross_amounts = [line.total + line.discount for line in lines]
    limit = max(
        round_money(sum(gross_amounts) * rate),
        sum((round_money(amount * rate) for amount in gross_amounts), ZERO),
    )
    # Selling by amount books up to the price of one gram as a line discount.
    rounding_allowance = sum(
        (line.unit_price / 1000).quantize(HALALA, ROUND_CEILING)
        for line in lines
        if line.sell_mode is SellMode.WEIGHT
    )
    discount = sale.discount + sum(line.discount for line in lines)
    return discount > limit + rounding_allowance


def _has_consistent_totals(sale: Sale, data: SaleData | CreditNoteData) -> bool:
    lines = data.lines
    # The lines of a credit note are prorated, so they can differ from quantity x price.
    has_consistent_lines = sale.type is SaleType.CREDIT_NOTE or all(
        line.total == round_money(line.quantity * line.unit_price) - line.discount for line in lines
    )
    return (
        has_consistent_lines
        and sale.total == sum(line.total for line in lines) - sale.discount
        and sale.total == sum(payment.amount for payment in data.payments)
        and sale.vat == compute_vat(sale.total)
    )


def _check_refund(context: RecordContext, credit_note: Sale) -> set[FlagCode]:
    original = find_original_invoice(context.session, credit_note)
    if original is None:
        return {FlagCode.MISSING_REFERENCE}
    credit_notes = list_credit_notes(context.session, original)
    sold_quantities = {line.line_index: line.quantity for line in original.lines}
    is_excessive = sum(note.total for note in credit_notes) > original.total or any(
        quantity > sold_quantities.get(line_index, ZERO)
        for line_index, quantity in sum_returned_quantities(credit_notes).items()
    )
    return {FlagCode.EXCESS_REFUND} if is_excessive else set()


def _check_shift(shift: Shift | None) -> set[FlagCode]:
    if shift is None:
        return {FlagCode.MISSING_REFERENCE}
    return {FlagCode.CLOSED_SHIFT} if shift.closed_at else set()


def _check_products(
    catalog: BranchCatalog, sale: Sale, lines: Sequence[SaleLineData]
) -> set[FlagCode]:
    codes = set()
    for line in lines:
        product = catalog.products_by_id.get(line.product_id)
        if product is None:
            codes.add(FlagCode.MISSING_REFERENCE)
            continue
        if product.is_archived:
            codes.add(FlagCode.ARCHIVED_PRODUCT)
        if catalog.find_effective_price(product, sale.occurred_at) not in (None, line.unit_price):
            codes.add(FlagCode.STALE_PRICE)
    return codes
