"""Faults inside a record's handler, injected after the handler has written its rows."""

from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from structlog.testing import capture_logs

from ghalla.catalog.models import Product
from ghalla.sales.models import Shift
from ghalla.sync.models import ProcessedRecord
from ghalla.sync.registry import HANDLERS_BY_TYPE
from tests.support.device import build_product

RAISE_STATEMENT = "DO $$ BEGIN RAISE {}; END $$"


@pytest.fixture
def inject_fault(monkeypatch):
    def replace_handler(raise_fault):
        handler = HANDLERS_BY_TYPE["shift_open"]

        def apply_run(run):
            handler.apply_run(run)
            context, _record = run[0]
            context.session.flush()
            raise_fault(context.session)

        faulty_handler = replace(handler, apply_run=apply_run)
        monkeypatch.setitem(HANDLERS_BY_TYPE, "shift_open", faulty_handler)

    return replace_handler


@pytest.fixture
def records(device):
    return [
        device.build_record("product", build_product()),
        device.build_record("shift_open", {"id": str(uuid4()), "opening_cash": "0.00"}),
        device.build_record("product", build_product()),
    ]


def raise_key_error(_session):
    raise KeyError("missing")


def test_unexpected_exception_fails_only_its_record(shop, device, records, inject_fault):
    inject_fault(raise_key_error)
    assert [result["status"] for result in device.push_records(*records)] == [200, 500, 200]
    assert (len(shop.list_rows(Product)), len(shop.list_rows(Shift))) == (2, 0)


def test_unexpected_exception_is_logged(device, records, inject_fault):
    inject_fault(raise_key_error)
    with capture_logs() as entries:
        device.push_records(*records)
    [entry] = [entry for entry in entries if entry["event"] == "record_failed"]
    assert (entry["record_id"], entry["exc_info"]) == (records[1]["id"], True)


def test_record_succeeds_on_retry_once_the_defect_is_fixed(
    shop, device, records, inject_fault, monkeypatch
):
    inject_fault(raise_key_error)
    device.push_records(*records)
    monkeypatch.undo()
    device.apply_records(*records)
    assert len(shop.list_rows(Shift)) == 1


@pytest.mark.parametrize(
    ("condition", "expected_status"),
    [("unique_violation", 422), ("program_limit_exceeded", 500), ("undefined_column", 500)],
)
def test_permanent_database_error_fails_only_its_record(
    device, records, inject_fault, condition, expected_status
):
    inject_fault(lambda session: session.execute(text(RAISE_STATEMENT.format(condition))))
    statuses = [result["status"] for result in device.push_records(*records)]
    assert statuses == [200, expected_status, 200]


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT pg_terminate_backend(pg_backend_pid())",
        *map(
            RAISE_STATEMENT.format,
            ["deadlock_detected", "disk_full", "lock_not_available", "query_canceled"],
        ),
    ],
)
def test_transient_database_error_fails_the_request(shop, device, records, inject_fault, statement):
    inject_fault(lambda session: session.execute(text(statement)))
    with pytest.raises(DBAPIError):
        device.push_records(*records)
    assert shop.list_rows(ProcessedRecord) == []


def test_error_message_that_quotes_a_nul_does_not_block_the_next_record(device, records):
    records[1]["actor_id"] = "\x00" * 32
    assert [result["status"] for result in device.push_records(*records)] == [200, 422, 200]
