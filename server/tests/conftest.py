"""Tests commit to a real PostgreSQL database. Each one works in a store of its own."""

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.fake_senders import FakeSender
from dev.fake_zatca import FakeZatcaClient
from dev.settings import create_dev_settings
from ghalla.main import create_app
from tests.support.shop import Server, Shop


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        yield create_dev_settings(database_url)


@pytest.fixture(scope="session")
def server(settings):
    sender = FakeSender()
    app = create_app(settings, sender, sender, FakeZatcaClient())
    with TestClient(app) as client:
        yield Server(client, sender, app.state.session_factory)


@pytest.fixture
def shop(server):
    return Shop.create(server)


@pytest.fixture
def device(shop):
    """A registered and onboarded device on which the owner is signed in."""
    return shop.add_device()
