import pytest

from ghalla.zatca.client import get_zatca_client
from tests.zatca.fatoora_mock import serve_fatoora_mock
from tests.zatca.support import RecordingZatcaClient, create_isolated_worker


@pytest.fixture
def zatca(server):
    return RecordingZatcaClient(server.client.app.state.zatca_client)


@pytest.fixture
def worker(server, settings, zatca):
    return create_isolated_worker(server, settings, zatca)


@pytest.fixture
def fatoora(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with serve_fatoora_mock() as mock:
        yield mock


@pytest.fixture
def served_fatoora(server, fatoora, monkeypatch):
    """The mock, as the ZATCA of the server's routes. List it after fixtures that onboard."""
    overrides = server.client.app.dependency_overrides
    monkeypatch.setitem(overrides, get_zatca_client, lambda: fatoora.create_client())
    return fatoora
