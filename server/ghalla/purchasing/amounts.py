"""The line costs and totals of a purchase."""

from decimal import Decimal

from ghalla.money import ZERO, compute_vat, round_money
from ghalla.purchasing.models import Purchase, PurchaseLine, VatMode

VAT_RATE = Decimal("0.15")


def update_amounts(purchase: Purchase) -> None:
    """VAT is subtracted from the running total, so that the line costs sum to net_total."""
    quoted_total = net_total = ZERO
    for line in purchase.lines:
        quoted_total += _compute_quoted_amount(line)
        included_vat = compute_vat(quoted_total) if purchase.vat_mode is VatMode.INCLUSIVE else ZERO
        line.cost = quoted_total - included_vat - net_total
        net_total += line.cost
    purchase.net_total = net_total
    if purchase.vat_mode is VatMode.EXCLUSIVE:
        purchase.input_vat = round_money(net_total * VAT_RATE)
    else:
        purchase.input_vat = quoted_total - net_total


def _compute_quoted_amount(line: PurchaseLine) -> Decimal:
    return round_money((line.carton_count or line.quantity) * (line.price or ZERO))
