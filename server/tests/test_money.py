from decimal import Decimal

import pytest
from pydantic import TypeAdapter, ValidationError

from ghalla.money import compute_vat, round_money
from ghalla.schemas import Money
from tests.support.vectors import load_vectors

VECTORS = load_vectors("amounts")


@pytest.mark.parametrize("vector", VECTORS["lineTotals"])
def test_line_total_rounds_half_up(vector):
    line_total = round_money(Decimal(vector["quantity"]) * Decimal(vector["price"]))
    assert str(line_total) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["vat"])
def test_vat_is_extracted_from_an_inclusive_total(vector):
    assert str(compute_vat(Decimal(vector["total"]))) == vector["expected"]


@pytest.mark.parametrize("value", [8.5, "8.505", "-1.00", "100000000.00", "NaN", "1e3", "٨"])
def test_money_field_rejects_invalid_value(value):
    with pytest.raises(ValidationError):
        TypeAdapter(Money).validate_python(value)
