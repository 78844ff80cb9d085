from uuid import uuid4

import pytest


@pytest.fixture
def product(device):
    return device.add_product()


@pytest.fixture
def other_device(shop):
    """A second device of the same branch."""
    return shop.register_device()


@pytest.fixture
def purchase_id():
    return str(uuid4())
