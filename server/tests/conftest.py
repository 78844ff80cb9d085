"""Tests commit to a real PostgreSQL database. Each one works in a store of its own."""

import pytest

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from tests.support.servers import open_server
from tests.support.shop import Shop


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        yield create_dev_settings(database_url)


@pytest.fixture(scope="session")
def server(settings):
    with open_server(settings) as server:
        yield server


@pytest.fixture
def shop(server):
    return Shop.create(server)


@pytest.fixture
def device(shop):
    """A registered and onboarded device on which the owner is signed in."""
    return shop.add_device()
