from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import text

from ghalla.sync import long_poll
from tests.support.api import read_json
from tests.support.shop import Shop


def poll_for_changes(device):
    return read_json(device.client.get("/sync/changes", since=device.cursor))["has_changes"]


@pytest.fixture
def start_poll(device, monkeypatch):
    """Return a function that starts a poll, and returns its future once it is waiting."""
    device.pull_page()
    has_read_cursor = Event()
    read_cursor = long_poll._read_cursor

    def read_cursor_and_signal(*arguments):
        cursor = read_cursor(*arguments)
        has_read_cursor.set()
        return cursor

    def start_waiting_poll():
        future = executor.submit(poll_for_changes, device)
        assert has_read_cursor.wait(timeout=30)
        return future

    monkeypatch.setattr(long_poll, "_read_cursor", read_cursor_and_signal)
    with ThreadPoolExecutor() as executor:
        yield start_waiting_poll


def test_outdated_cursor_has_changes(device):
    device.pull_page()
    device.add_product()
    assert poll_for_changes(device)


def test_commit_wakes_a_waiting_poll(device, start_poll):
    poll = start_poll()
    device.add_product()
    assert poll.result()


def test_commit_to_another_store_does_not_wake_a_poll(server, start_poll, monkeypatch):
    other_device = Shop.create(server).register_device()
    monkeypatch.setattr(long_poll, "LONG_POLL_TIMEOUT_SECONDS", 1)
    poll = start_poll()
    other_device.add_product()
    assert not poll.result()


def test_commit_while_the_listener_is_disconnected_wakes_a_poll(server, device, start_poll):
    poll = start_poll()
    with server.session_factory() as session:
        terminated = session.scalars(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )
        assert any(terminated)
    device.add_product()
    assert poll.result()
