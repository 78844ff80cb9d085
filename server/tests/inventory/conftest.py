import pytest

from tests.support.stock import receive_stock


@pytest.fixture
def product(shop, device):
    """50 kg in stock at 3.00."""
    product = device.add_product()
    receive_stock(shop, product, "50", "150.00")
    return product
