from decimal import Decimal

import pytest

from ghalla.sales.allocation import allocate_amount
from tests.support.vectors import load_vectors


@pytest.mark.parametrize("vector", load_vectors("allocation")["allocations"])
def test_amount_is_split_in_proportion_to_weights(vector):
    parts = allocate_amount(
        Decimal(vector["amount"]), [Decimal(weight) for weight in vector["weights"]]
    )
    assert [str(part) for part in parts] == vector["parts"]
