from decimal import Decimal
from uuid import UUID

import pytest

from ghalla.inventory.costing import Balance, Move, apply_move
from ghalla.inventory.models import MoveType
from tests.support.vectors import load_vectors


def decode_move(move):
    return Move(
        MoveType(move["type"]),
        Decimal(move["quantity"]),
        move["cost"] and Decimal(move["cost"]),
        move["reference"] and UUID(int=move["reference"]),
    )


@pytest.mark.parametrize("vector", load_vectors("averageCost"), ids=lambda vector: vector["name"])
def test_average_cost_vector(vector):
    opening = vector["opening"]
    balance = Balance(Decimal(opening["quantity"]), Decimal(opening["averageCost"]))
    for move in vector["moves"]:
        valuation = apply_move(balance, decode_move(move))
        balance = valuation.balance
    assert vector["expected"] == {
        "quantity": f"{balance.quantity:z.3f}",
        "averageCost": f"{balance.average_cost:z.2f}",
        "lastCost": f"{valuation.cost:z.2f}",
        "lastAdjustment": f"{valuation.cost_adjustment:z.2f}",
    }
