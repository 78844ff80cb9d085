from contextlib import contextmanager

from fastapi.testclient import TestClient

from dev.fake_senders import FakeSender
from dev.fake_zatca import FakeZatcaClient
from ghalla.main import create_app
from tests.support.shop import Server


@contextmanager
def open_server(settings):
    sender = FakeSender()
    app = create_app(settings, sender, sender, FakeZatcaClient())
    with TestClient(app) as client:
        yield Server(client, sender, app.state.session_factory)
