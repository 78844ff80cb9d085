from datetime import timedelta

from sqlalchemy import delete

from ghalla.auth.models import TokenPair
from ghalla.auth.tokens import REFRESH_TOKEN_LIFETIME, hash_token
from ghalla.clock import get_current_time
from tests.support.api import read_json


def refresh_tokens(server, tokens):
    return server.client.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})


def issue_tokens_after_backup(server, tokens):
    """Return successors of tokens whose row is missing, as it is from an earlier backup."""
    successors = read_json(refresh_tokens(server, tokens))
    token_hash = hash_token(successors["refresh_token"])
    with server.session_factory.begin() as session:
        session.execute(delete(TokenPair).filter_by(refresh_token_hash=token_hash))
    return successors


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


def test_refresh_token_issued_after_a_backup_survives_its_restore(server):
    client = server.sign_in()
    lost_tokens = issue_tokens_after_backup(server, client.tokens)
    client.tokens = read_json(refresh_tokens(server, lost_tokens))
    assert client.get("/account").status_code == 200


def test_refresh_after_a_restore_can_be_repeated_after_a_lost_response(server):
    lost_tokens = issue_tokens_after_backup(server, server.sign_in().tokens)
    refresh_tokens(server, lost_tokens)
    assert refresh_tokens(server, lost_tokens).status_code == 200


def test_restored_refresh_token_is_revoked_once_its_successor_is_used(server):
    lost_tokens = issue_tokens_after_backup(server, server.sign_in().tokens)
    refresh_tokens(server, read_json(refresh_tokens(server, lost_tokens)))
    assert refresh_tokens(server, lost_tokens).status_code == 401


def test_restored_refresh_token_expires(server, time_machine):
    lost_tokens = issue_tokens_after_backup(server, server.sign_in().tokens)
    time_machine.move_to(get_current_time() + REFRESH_TOKEN_LIFETIME)
    assert refresh_tokens(server, lost_tokens).status_code == 401


def test_sign_out_revokes_the_refresh_token(server):
    tokens = server.sign_in().tokens
    server.client.post("/auth/sign-out", json={"refresh_token": tokens["refresh_token"]})
    assert refresh_tokens(server, tokens).status_code == 401


def test_altered_refresh_token_is_unauthorized(server):
    token = server.sign_in().tokens["refresh_token"]
    altered_token = token[:40] + token[40:70].swapcase() + token[70:]
    assert refresh_tokens(server, {"refresh_token": altered_token}).status_code == 401
