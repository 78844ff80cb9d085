"""Applies a batch of device records: each at most once, and each independently of the others."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from http import HTTPStatus
from itertools import groupby
from typing import Any
from uuid import UUID

import structlog
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.database import match_ids
from ghalla.devices.models import Device, Enrollment, FlagCode
from ghalla.devices.records import RecordContext, RecordHandler, RecordIdentity
from ghalla.errors import ConflictError, ForbiddenError, GhallaError, InvalidInputError
from ghalla.reports.rollups import update_rollups
from ghalla.stores.models import Member
from ghalla.stores.versioning import lock_store
from ghalla.sync.failures import build_failure, is_transient
from ghalla.sync.models import ProcessedRecord
from ghalla.sync.registry import HANDLERS_BY_TYPE
from ghalla.sync.schemas import PushRequest, PushResponse, RecordResult
from ghalla.zatca.prior_decisions import end_queue_hold

logger = structlog.get_logger()


def push_records(session: Session, device: Device, request: PushRequest) -> PushResponse:
    store_version = lock_store(session, device.store_id)
    if request.epoch not in (None, store_version.epoch):
        raise ConflictError("epoch_changed", f"epoch={request.epoch} precedes a restore")
    end_queue_hold(session, device)
    results = Batch(session, device).process_records(request.records)
    update_rollups(session, device.store_id)
    return PushResponse(results=results, server_time=get_current_time())


@dataclass(frozen=True)
class Entry:
    identity: RecordIdentity
    raw_record: dict[str, Any]

    @property
    def type(self) -> str:
        return str(self.raw_record.get("type"))


class Batch:
    def __init__(self, session: Session, device: Device) -> None:
        self._session = session
        self._device = device
        members = select(Member).join(Enrollment).where(Enrollment.device_id == device.id)
        self._enrolled_members = {member.id: member for member in session.scalars(members)}

    def process_records(self, raw_records: list[Any]) -> list[RecordResult]:
        """Return one result for each of raw_records."""
        items = [_identify_record(raw_record) for raw_record in raw_records]
        entries = {item.identity.id: item for item in items if isinstance(item, Entry)}
        results = self._process_entries(entries)
        return [results[item.identity.id] if isinstance(item, Entry) else item for item in items]

    def _process_entries(self, entries: dict[UUID, Entry]) -> dict[UUID, RecordResult]:
        statement = select(ProcessedRecord).where(
            ProcessedRecord.device_id == self._device.id,
            match_ids(ProcessedRecord.id, entries.keys()),
        )
        processed = {row.id: row for row in self._session.scalars(statement)}
        results = {
            row.id: RecordResult(status=row.status)
            for row in processed.values()
            if not row.error_code
        }
        new_entries = [entry for record_id, entry in entries.items() if record_id not in results]
        for _, run in groupby(new_entries, key=lambda entry: entry.type):
            for entry, result in self._apply_in_savepoints(list(run)):
                row = processed.get(entry.identity.id) or self._add_processed_record(entry.identity)
                _store_result(row, entry, result)
                results[entry.identity.id] = result
        return results

    def _apply_in_savepoints(self, run: list[Entry]) -> Iterator[tuple[Entry, RecordResult]]:
        """Apply run as a whole, which is faster. If that fails, apply its records one by one."""
        # This flushes earlier records, whose errors must not be attributed to run.
        savepoint = self._session.begin_nested()
        try:
            with savepoint:
                results = self._apply_run(run)
        except Exception as error:
            if is_transient(error):
                raise
            if len(run) > 1:
                for entry in run:
                    yield from self._apply_in_savepoints([entry])
                return
            if not isinstance(error, GhallaError | ValidationError):
                logger.exception(
                    "record_failed", device_id=self._device.id, record_id=str(run[0].identity.id)
                )
            results = [build_failure(error)]
        yield from zip(run, results, strict=True)

    def _apply_run(self, run: list[Entry]) -> list[RecordResult]:
        handler = HANDLERS_BY_TYPE.get(run[0].type)
        if handler is None:
            raise InvalidInputError("unknown_record_type", f"type={run[0].type!a:.60} is unknown")
        contexts = [self._authorize_record(handler, entry) for entry in run]
        handler.apply_run([(context, context.record) for context in contexts])
        return [
            RecordResult(status=HTTPStatus.CONFLICT if context.is_superseded else HTTPStatus.OK)
            for context in contexts
        ]

    def _authorize_record(self, handler: RecordHandler[Any], entry: Entry) -> RecordContext:
        record = handler.record_class.model_validate(entry.raw_record)
        record.occurred_at = min(record.occurred_at, get_current_time())
        context = RecordContext(self._session, self._device, self._enrolled_members, record)
        if not context.is_permitted(handler.permission):
            if handler.get_invoice_number is None:
                raise ForbiddenError(
                    "forbidden", f"actor_id={record.actor_id} lacks permission={handler.permission}"
                )
            context.add_flag(FlagCode.PERMISSION_DENIED, handler.get_invoice_number(record))
        return context

    def _add_processed_record(self, identity: RecordIdentity) -> ProcessedRecord:
        device = self._device
        device.last_sequence_number = max(device.last_sequence_number, identity.sequence_number)
        processed = ProcessedRecord(
            id=identity.id,
            sequence_number=identity.sequence_number,
            store_id=device.store_id,
            branch_id=device.branch_id,
            device_id=device.id,
        )
        self._session.add(processed)
        return processed


def _identify_record(raw_record: Any) -> Entry | RecordResult:
    """A record without a valid id and sequence number fails, and cannot be stored."""
    try:
        return Entry(RecordIdentity.model_validate(raw_record), raw_record)
    except ValidationError as error:
        return build_failure(error)


def _store_result(processed: ProcessedRecord, entry: Entry, result: RecordResult) -> None:
    processed.status = result.status
    processed.error_code = result.error.code if result.error else None
    processed.error_message = result.error.message if result.error else None
    processed.failed_json = json.dumps(entry.raw_record) if result.error else None
    processed.processed_at = get_current_time()
