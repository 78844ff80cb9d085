import pytest
from sqlalchemy import update

from ghalla.zatca.client import get_zatca_client
from ghalla.zatca.models import Csid
from ghalla.zatca.worker import ReportingWorker
from tests.zatca.fatoora_mock import serve_fatoora_mock
from tests.zatca.support import RecordingZatcaClient


@pytest.fixture
def zatca(server):
    return RecordingZatcaClient(server.client.app.state.zatca_client)


@pytest.fixture
def worker(server, settings, zatca):
    """A worker that sees only this test's documents: the queues of earlier tests are suspended."""
    with server.session_factory.begin() as session:
        session.execute(update(Csid).values(next_report_at=None))
    return ReportingWorker(server.session_factory, settings, zatca)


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
