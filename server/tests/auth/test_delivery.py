import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from dev.fake_zatca import FakeZatcaClient
from ghalla.auth.senders import SmtpEmailSender, SmtpSettings
from ghalla.main import create_app
from tests.support.shop import generate_email_address


class Mailbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def mailbox(smtp_port):
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=smtp_port, ready_timeout=30)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def client(settings, smtp_port):
    smtp_settings = SmtpSettings(
        host="127.0.0.1", port=smtp_port, from_address="Ghalla <a@example.com>", security="none"
    )
    app = create_app(settings, SmtpEmailSender(smtp_settings), None, FakeZatcaClient())
    with TestClient(app) as test_client:
        yield test_client


def test_code_received_over_smtp_signs_the_user_in(client, mailbox):
    contact = generate_email_address()
    client.post("/auth/request", json={"contact": contact})
    [message] = mailbox.messages
    code = message.get_content().partition("رمز الدخول إلى غلّة: ")[2][:6]
    response = client.post("/auth/verify", json={"contact": message["To"], "code": code})
    assert response.status_code == 200


def test_unreachable_smtp_server_is_reported(client):
    response = client.post("/auth/request", json={"contact": generate_email_address()})
    assert (response.status_code, response.json()["code"]) == (503, "delivery_failed")


def test_phone_sign_in_is_refused_without_an_sms_sender(client):
    response = client.post("/auth/request", json={"contact": "0555555501"})
    assert response.json()["code"] == "sms_unavailable"
