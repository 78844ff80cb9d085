import json
import logging

import pytest
import structlog
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from ghalla.operations.application import create_production_app
from ghalla.operations.cli import cli


@pytest.fixture(autouse=True)
def environment(monkeypatch, settings):
    variables = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": "k" * 32,
        "ZATCA_ENVIRONMENT": "simulation",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_FROM_ADDRESS": "ghalla@example.com",
        "SMS_SENDER": "dev.fake_senders:FakeSender",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    yield
    structlog.reset_defaults()
    logging.getLogger().handlers.clear()


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "ZATCA_ENVIRONMENT", "SMTP_HOST"])
def test_serve_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)
    result = CliRunner().invoke(cli, ["serve"])
    assert (result.exit_code, result.output) == (1, f"{name}: Field required\n")


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "changeme")
    output = CliRunner().invoke(cli, ["worker"]).output
    assert output.startswith("SECRET_KEY:")
    assert "changeme" not in output


def test_finish_restore_changes_the_epoch(device):
    epoch = device.pull_page()["epoch"]
    CliRunner().invoke(cli, ["finish-restore"])
    assert device.pull_page()["epoch"] != epoch


def test_migrated_database_is_ready(server):
    assert server.client.get("/ready").status_code == 200


def test_missing_database_is_not_ready(monkeypatch, settings):
    monkeypatch.setenv("DATABASE_URL", settings.database_url.replace("ghalla_test", "missing"))
    with TestClient(create_production_app()) as client:
        assert client.get("/ready").json()["code"] == "database_unavailable"


def test_sign_in_is_logged_without_its_code_or_tokens(capsys):
    app = create_production_app()
    # The other tests have used up the production limit of the default client address.
    with TestClient(app, client=("production-test", 0)) as client:
        contact = client.post("/auth/request", json={"contact": "0555555502"}).json()["contact"]
        code = app.state.code_sender.sms_sender.codes_by_contact[contact]
        tokens = client.post("/auth/verify", json={"contact": contact, "code": code}).json()
    log_text = capsys.readouterr().err
    paths = [json.loads(line)["path"] for line in log_text.splitlines()]
    assert paths == ["/auth/request", "/auth/verify"]
    assert not [secret for secret in (code, *tokens.values()) if secret in log_text]
