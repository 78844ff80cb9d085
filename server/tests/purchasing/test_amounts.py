from decimal import Decimal

import pytest

from ghalla.purchasing.amounts import update_amounts
from ghalla.purchasing.models import Purchase, PurchaseLine, VatMode
from tests.support.vectors import load_vectors


@pytest.mark.parametrize(
    "vector", load_vectors("purchaseAmounts"), ids=lambda vector: vector["name"]
)
def test_amounts_match_the_shared_vectors(vector):
    lines = [
        PurchaseLine(
            quantity=Decimal(line["quantity"]),
            carton_count=line["cartonCount"],
            price=line["price"] and Decimal(line["price"]),
        )
        for line in vector["lines"]
    ]
    purchase = Purchase(vat_mode=VatMode(vector["vatMode"]), lines=lines)
    update_amounts(purchase)
    assert [str(line.cost) for line in lines] == vector["costs"]
    assert (str(purchase.net_total), str(purchase.input_vat)) == (vector["netTotal"], vector["vat"])
