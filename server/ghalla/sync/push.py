"""Applies a batch of device records: each at most once, and each independently of the others."""

import json
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from uuid import UUID

import structlog
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import DataError, DBAPIError, IntegrityError
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.devices.models import Device, Enrollment, FlagCode
from ghalla.devices.records import RecordContext, RecordIdentity
from ghalla.errors import (
    ConflictError,
    ErrorResponse,
    ForbiddenError,
    GhallaError,
    InvalidInputError,
    describe_validation_error,
)
from ghalla.reports.rollups import update_rollups
from ghalla.schemas import clean_text
from ghalla.stores.models import Member
from ghalla.stores.versioning import lock_store
from ghalla.sync.models import ProcessedRecord
from ghalla.sync.registry import HANDLERS_BY_TYPE
from ghalla.sync.schemas import PushRequest, PushResponse, RecordResult

logger = structlog.get_logger()

TRANSIENT_SQLSTATE_CLASSES = (
    "08",  # Connection exception.
    "25",  # Invalid transaction state, such as a read-only standby.
    "40",  # Deadlock or serialization failure.
    "53",  # Insufficient resources, such as a full disk.
    "55",  # Lock timeout.
    "57",  # Statement timeout or shutdown.
    "58",  # I/O error.
)


class HandlerError(GhallaError):
    """A defect of the server, for which the record can be retried once it is fixed."""

    status_code = 500


def push_records(session: Session, device: Device, request: PushRequest) -> PushResponse:
    store_version = lock_store(session, device.store_id)
    if request.epoch not in (None, store_version.epoch):
        raise ConflictError("epoch_changed", f"epoch={request.epoch} precedes a restore")
    enrolled_members = session.scalars(
        select(Member).join(Enrollment).where(Enrollment.device_id == device.id)
    )
    batch = Batch(session, device, {member.id: member for member in enrolled_members})
    results = [batch.process_record(record) for record in request.records]
    update_rollups(session, device.store_id)
    return PushResponse(results=results, server_time=get_current_time())


@dataclass(frozen=True)
class Batch:
    session: Session
    device: Device
    enrolled_members: dict[UUID, Member]

    def process_record(self, raw_record: Any) -> RecordResult:
        try:
            identity = RecordIdentity.model_validate(raw_record)
        except ValidationError as error:
            return _build_failure(_convert_validation_error(error))
        processed = self.session.get(ProcessedRecord, (self.device.id, identity.id))
        if processed and processed.error_code is None:
            return RecordResult(status=processed.status)
        result = self._apply_in_savepoint(raw_record)
        self._store_result(processed or self._add_processed_record(identity), raw_record, result)
        return result

    def _apply_in_savepoint(self, raw_record: dict[str, Any]) -> RecordResult:
        # This flushes earlier records, whose errors must not be attributed to raw_record.
        savepoint = self.session.begin_nested()
        try:
            with savepoint:
                return self._apply_record(raw_record)
        except GhallaError as error:
            return _build_failure(error)
        except ValidationError as error:
            return _build_failure(_convert_validation_error(error))
        except Exception as error:
            if _is_transient(error):
                raise
            logger.exception("record_failed", device_id=self.device.id, record_id=raw_record["id"])
            return _build_failure(_convert_unexpected_error(error))

    def _apply_record(self, raw_record: dict[str, Any]) -> RecordResult:
        record_type = str(raw_record.get("type"))
        handler = HANDLERS_BY_TYPE.get(record_type)
        if handler is None:
            raise InvalidInputError("unknown_record_type", f"type={record_type!a:.60} is unknown")
        record = handler.record_class.model_validate(raw_record)
        record.occurred_at = min(record.occurred_at, get_current_time())
        context = RecordContext(self.session, self.device, self.enrolled_members, record)
        if not context.is_permitted(handler.permission):
            if handler.get_invoice_number is None:
                raise ForbiddenError(
                    "forbidden", f"actor_id={record.actor_id} lacks permission={handler.permission}"
                )
            context.add_flag(FlagCode.PERMISSION_DENIED, handler.get_invoice_number(record))
        handler.apply_record(context, record)
        return RecordResult(status=HTTPStatus.CONFLICT if context.is_superseded else HTTPStatus.OK)

    def _add_processed_record(self, identity: RecordIdentity) -> ProcessedRecord:
        device = self.device
        device.last_sequence_number = max(device.last_sequence_number, identity.sequence_number)
        processed = ProcessedRecord(
            id=identity.id,
            sequence_number=identity.sequence_number,
            store_id=device.store_id,
            branch_id=device.branch_id,
            device_id=device.id,
        )
        self.session.add(processed)
        return processed

    def _store_result(
        self, processed: ProcessedRecord, raw_record: dict[str, Any], result: RecordResult
    ) -> None:
        processed.status = result.status
        processed.error_code = result.error.code if result.error else None
        processed.error_message = result.error.message if result.error else None
        processed.failed_json = json.dumps(raw_record) if result.error else None
        processed.processed_at = get_current_time()


def _is_transient(error: Exception) -> bool:
    """Whether a retry can succeed. The whole request then fails, and the device sends it again."""
    if not isinstance(error, DBAPIError):
        return isinstance(error, MemoryError | OSError)
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)


def _convert_unexpected_error(error: Exception) -> GhallaError:
    if isinstance(error, DataError | IntegrityError):
        message = f"the database refused the record: {type(error.orig).__name__}"
        return InvalidInputError("invalid_input", message)
    return HandlerError("internal_error", f"the record's handler raised {type(error).__name__}")


def _convert_validation_error(error: ValidationError) -> InvalidInputError:
    return InvalidInputError("invalid_input", describe_validation_error(error))


def _build_failure(error: GhallaError) -> RecordResult:
    # In a record result, 409 is reserved for an edit that lost to a later one.
    is_conflict = error.status_code == HTTPStatus.CONFLICT
    return RecordResult(
        status=InvalidInputError.status_code if is_conflict else error.status_code,
        # The message can quote input that PostgreSQL cannot store.
        error=ErrorResponse(code=error.code, message=clean_text(error.message)),
    )
