"""Splitting of a sale's amounts among its lines."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import accumulate, pairwise

from ghalla.money import ZERO, round_money


def allocate_amount(amount: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Split amount in proportion to weights. Running totals are rounded, so the parts add up."""
    if not any(weights):
        weights = [Decimal(1)] * len(weights)
    total_weight = sum(weights)
    running_totals = [
        round_money(amount * weight / total_weight) for weight in accumulate(weights, initial=ZERO)
    ]
    return [current - previous for previous, current in pairwise(running_totals)]
