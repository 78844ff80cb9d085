from datetime import timedelta

from ghalla.clock import get_current_time
from tests.support.api import read_json


def refresh_tokens(server, tokens):
    return server.client.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})


def test_request_without_a_token_is_unauthorized(server):
    assert server.client.get("/account").status_code == 401


def test_session_token_expires_after_an_hour(server, time_machine):
    client = server.sign_in()
    time_machine.move_to(get_current_time() + timedelta(hours=1))
    assert client.get("/account").status_code == 401


def test_refresh_replaces_an_expired_session_token(server, time_machine):
    client = server.sign_in()
    time_machine.move_to(get_current_time() + timedelta(days=30))
    client.tokens = read_json(refresh_tokens(server, client.tokens))
    assert client.get("/account").status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(server):
    client = server.sign_in()
    refresh_tokens(server, client.tokens)
    assert refresh_tokens(server, client.tokens).status_code == 200


def test_refresh_token_is_revoked_once_its_successor_is_used(server):
    client = server.sign_in()
    old_tokens = client.tokens
    client.tokens = read_json(refresh_tokens(server, old_tokens))
    client.get("/account")
    assert refresh_tokens(server, old_tokens).status_code == 401


def test_sign_out_revokes_the_session_token(server):
    client = server.sign_in()
    server.client.post("/auth/sign-out", json={"refresh_token": client.tokens["refresh_token"]})
    assert client.get("/account").status_code == 401
