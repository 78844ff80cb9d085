import pytest


@pytest.fixture
def product(device):
    """Tomatoes at 8.50 per kg, on a device with an open shift."""
    device.open_shift()
    return device.add_product()


@pytest.fixture
def sale(device, product):
    """The payload of a synced cash sale of 2.000 kg for 17.00."""
    return device.sell_product(product, "2.000")["payload"]
