from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient

from dev.fake_zatca import FakeZatcaClient
from ghalla.main import MAX_BODY_BYTES, create_app
from ghalla.sync.schemas import MAX_BATCH_SIZE
from tests.support.shop import generate_email_address


def send_concurrently(send_request, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(send_request, arguments))


def post_to_two_workers(server, settings, path, body):
    """Send 20 concurrent requests, half of them to a second application on the same database."""
    with TestClient(create_app(settings, server.sender, None, FakeZatcaClient())) as other_client:
        clients = [server.client, other_client] * 10
        return send_concurrently(lambda client: client.post(path, json=body), clients)


def test_body_over_the_limit_is_refused(server):
    response = server.client.post("/auth/request", content=b" " * (MAX_BODY_BYTES + 1))
    assert response.status_code == 413


def test_chunked_body_over_the_limit_is_refused(server):
    response = server.client.post("/auth/request", content=iter([b" " * MAX_BODY_BYTES, b" "]))
    assert response.status_code == 413


def test_batch_over_the_limit_is_refused(device):
    body = {"epoch": None, "records": [{}] * (MAX_BATCH_SIZE + 1)}
    assert "at most 200 items" in device.client.post("/sync/push", body).json()["message"]


def test_more_requests_than_threads_do_not_deadlock(device):
    responses = send_concurrently(device.client.get, ["/sync/pull"] * 150)
    assert {response.status_code for response in responses} == {200}


def test_code_request_limit_holds_across_workers(server, settings):
    body = {"contact": generate_email_address()}
    responses = post_to_two_workers(server, settings, "/auth/request", body)
    assert sorted(response.status_code for response in responses) == [200] * 5 + [429] * 15


def test_attempt_limit_holds_across_workers(server, settings):
    contact = generate_email_address()
    wrong_code = f"{(int(server.request_code(contact)) + 1) % 1_000_000:06d}"
    body = {"contact": contact, "code": wrong_code}
    responses = post_to_two_workers(server, settings, "/auth/verify", body)
    codes = sorted(response.json()["code"] for response in responses)
    assert codes == ["too_many_attempts"] * 15 + ["wrong_code"] * 5
