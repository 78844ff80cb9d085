from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from ghalla.auth.models import SignInCode
from ghalla.clock import get_current_time
from tests.support.api import read_json
from tests.support.shop import generate_email_address


@pytest.fixture
def contact():
    return generate_email_address()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_two_spellings_of_a_phone_number_sign_in_as_one_user(server):
    clients = [server.sign_in("0512345678"), server.sign_in("٠٥١٢٣٤٥٦٧٨")]
    assert len({read_json(client.get("/account"))["user_id"] for client in clients}) == 1


def test_code_is_stored_hashed(server, contact):
    code = server.request_code(contact)
    with server.session_factory() as session:
        assert session.get_one(SignInCode, contact).code_hash != code


def test_wrong_code_is_rejected(server, contact):
    code = server.request_code(contact)
    assert server.verify_code(contact, get_wrong_code(code)).json()["code"] == "wrong_code"


def test_code_is_single_use(server, contact):
    code = server.request_code(contact)
    server.verify_code(contact, code)
    assert server.verify_code(contact, code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(server, contact, time_machine, minutes, expected_status):
    code = server.request_code(contact)
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))
    assert server.verify_code(contact, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(server, contact, failure_count, expected_status):
    code = server.request_code(contact)
    for _ in range(failure_count):
        server.verify_code(contact, get_wrong_code(code))
    assert server.verify_code(contact, code).status_code == expected_status


def test_attempt_limit_holds_under_concurrent_requests(server, contact):
    wrong_code = get_wrong_code(server.request_code(contact))
    with ThreadPoolExecutor(12) as pool:
        responses = pool.map(lambda _: server.verify_code(contact, wrong_code), range(12))
    assert [response.json()["code"] for response in responses].count("wrong_code") == 5


def test_sixth_code_request_is_rate_limited(server, contact):
    for _ in range(5):
        server.request_code(contact)
    response = server.client.post("/auth/request", json={"contact": contact})
    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_rate_limit_ends_with_its_window(server, contact, time_machine):
    for _ in range(5):
        server.request_code(contact)
    time_machine.move_to(get_current_time() + timedelta(minutes=15))
    assert server.client.post("/auth/request", json={"contact": contact}).status_code == 200
