"""Arithmetic on SAR amounts. Prices include 15% VAT."""

from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal(0)
HALALA = Decimal("0.01")


def round_money(amount: Decimal) -> Decimal:
    """Round half up to two decimals. Decimal's default, half even, gives 10.62 for 10.625."""
    return amount.quantize(HALALA, rounding=ROUND_HALF_UP)


def compute_vat(total: Decimal) -> Decimal:
    """Return the VAT contained in total."""
    return round_money(total * 15 / 115)
