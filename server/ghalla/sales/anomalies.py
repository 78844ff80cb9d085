"""Checks that flag a signed sale for review. None refuses it: the customer holds the receipt."""

from sqlalchemy import select

from ghalla.catalog.models import Product
from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext
from ghalla.money import compute_vat, round_money
from ghalla.sales.models import Sale, Shift


def find_anomalies(context: RecordContext, sale: Sale) -> set[FlagCode]:
    codes = _check_shift(context, sale) | _check_products(context, sale)
    if not _has_consistent_totals(sale):
        codes.add(FlagCode.TOTALS_MISMATCH)
    return codes


def _has_consistent_totals(sale: Sale) -> bool:
    return (
        all(
            line.total == round_money(line.quantity * line.unit_price) - line.discount
            for line in sale.lines
        )
        and sale.total == sum(line.total for line in sale.lines) - sale.discount
        and sale.total == sum(payment.amount for payment in sale.payments)
        and sale.vat == compute_vat(sale.total)
    )


def _check_shift(context: RecordContext, sale: Sale) -> set[FlagCode]:
    shift = context.session.get(Shift, sale.shift_id)
    if shift is None or shift.device_id != sale.device_id:
        return {FlagCode.MISSING_REFERENCE}
    return {FlagCode.CLOSED_SHIFT} if shift.closed_at else set()


def _check_products(context: RecordContext, sale: Sale) -> set[FlagCode]:
    statement = select(Product).where(
        Product.store_id == sale.store_id, Product.id.in_({line.product_id for line in sale.lines})
    )
    products = {product.id: product for product in context.session.scalars(statement)}
    codes = set()
    for line in sale.lines:
        product = products.get(line.product_id)
        if product is None:
            codes.add(FlagCode.MISSING_REFERENCE)
            continue
        if product.is_archived:
            codes.add(FlagCode.ARCHIVED_PRODUCT)
        if line.unit_price != product.price and product.price_updated_at <= sale.occurred_at:
            codes.add(FlagCode.STALE_PRICE)
    return codes
