"""The weighted average cost rule. The app has the same rule, tested from the same vectors."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from ghalla.inventory.models import MoveType
from ghalla.money import ZERO, round_money

RECEIPT_TYPES = (MoveType.PURCHASE, MoveType.TRANSFER_IN)
RECENT_RECEIPT_LIMIT = 5
MAX_AVERAGE_COST = Decimal("99999999.99")


@dataclass(frozen=True)
class StockReceipt:
    """A purchase or an incoming transfer, with the balance that preceded it."""

    reference_id: UUID | None
    quantity: Decimal
    cost: Decimal
    previous_quantity: Decimal
    previous_average_cost: Decimal


@dataclass(frozen=True)
class Balance:
    quantity: Decimal
    average_cost: Decimal
    recent_receipts: tuple[StockReceipt, ...] = ()
    """Oldest first. They let a reversal recompute the average without the move history."""


@dataclass(frozen=True)
class Move:
    type: MoveType
    quantity: Decimal
    cost: Decimal | None = None
    reference_id: UUID | None = None


@dataclass(frozen=True)
class Valuation:
    balance: Balance
    cost: Decimal
    cost_adjustment: Decimal = ZERO
    """The correction to the cost of earlier moves. Negative if they were valued too low."""


def apply_move(balance: Balance, move: Move) -> Valuation:
    moved_balance = replace(balance, quantity=balance.quantity + move.quantity)
    cost_at_average = round_money(move.quantity * balance.average_cost)
    if move.cost is None:
        return Valuation(moved_balance, cost_at_average)
    if move.type is MoveType.PURCHASE_REVERSAL:
        receipt_index = _find_receipt_index(balance, move)
        if receipt_index is not None:
            return _reverse_receipt(balance, receipt_index)
    if move.quantity > 0 and move.type in RECEIPT_TYPES:
        return _add_receipt(balance, move, move.cost)
    if move.quantity > 0 and balance.quantity > 0 and move.cost != cost_at_average:
        average_cost = _compute_average_cost(balance, move.quantity, move.cost)
        return Valuation(replace(moved_balance, average_cost=average_cost), move.cost)
    return Valuation(moved_balance, move.cost, cost_at_average - move.cost)


def _compute_average_cost(balance: Balance, quantity: Decimal, cost: Decimal) -> Decimal:
    # An average of zero means that the cost is unknown, as after an opening count.
    weight = max(balance.quantity, ZERO) if balance.average_cost else ZERO
    average_cost = (weight * balance.average_cost + cost) / (weight + quantity)
    return round_money(min(average_cost, MAX_AVERAGE_COST))


def _add_receipt(balance: Balance, move: Move, cost: Decimal) -> Valuation:
    average_cost = _compute_average_cost(balance, move.quantity, cost)
    receipt = StockReceipt(
        move.reference_id, move.quantity, cost, balance.quantity, balance.average_cost
    )
    receipts = (*balance.recent_receipts, receipt)[-RECENT_RECEIPT_LIMIT:]
    oversold_quantity = min(balance.quantity, ZERO)
    return Valuation(
        Balance(balance.quantity + move.quantity, average_cost, receipts),
        cost,
        round_money(oversold_quantity * (average_cost - balance.average_cost)),
    )


def _find_receipt_index(balance: Balance, reversal: Move) -> int | None:
    reversal_key = (reversal.reference_id, reversal.quantity, reversal.cost)
    for index, receipt in enumerate(balance.recent_receipts):
        if (receipt.reference_id, -receipt.quantity, -receipt.cost) == reversal_key:
            return index
    return None


def _reverse_receipt(balance: Balance, receipt_index: int) -> Valuation:
    """Replay the moves since the receipt with and without it, and book the difference."""
    receipt = balance.recent_receipts[receipt_index]
    opening_balance = Balance(
        receipt.previous_quantity,
        receipt.previous_average_cost,
        balance.recent_receipts[:receipt_index],
    )
    moves = _rebuild_moves(balance.recent_receipts[receipt_index:], balance.quantity)
    booked = _replay_moves(opening_balance, moves)
    corrected = _replay_moves(opening_balance, moves[1:])
    return Valuation(corrected.balance, -receipt.cost, corrected.cost - booked.cost + receipt.cost)


def _rebuild_moves(receipts: Sequence[StockReceipt], final_quantity: Decimal) -> list[Move]:
    """Return each receipt, followed by the net of the other moves before the next receipt."""
    end_quantities = [*(receipt.previous_quantity for receipt in receipts[1:]), final_quantity]
    moves = []
    for receipt, end_quantity in zip(receipts, end_quantities, strict=True):
        moves += [
            Move(MoveType.PURCHASE, receipt.quantity, receipt.cost, receipt.reference_id),
            Move(MoveType.SALE, end_quantity - receipt.previous_quantity - receipt.quantity),
        ]
    return moves


def _replay_moves(balance: Balance, moves: Sequence[Move]) -> Valuation:
    total_cost = ZERO
    for move in moves:
        valuation = apply_move(balance, move)
        balance = valuation.balance
        total_cost += valuation.cost + valuation.cost_adjustment
    return Valuation(balance, total_cost)
