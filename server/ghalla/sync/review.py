"""The failed and flagged records that a manager reviews, newest first."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AliasChoices, AliasPath, Field, ValidationError
from sqlalchemy import Select, case, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, defer

from ghalla.clock import get_current_time
from ghalla.devices.models import Device, RecordFlag
from ghalla.schemas import Instant, Schema, ShortText
from ghalla.stores.access import Caller
from ghalla.sync.models import ProcessedRecord
from ghalla.sync.review_schemas import (
    FailedRecordPage,
    FailedRecordResponse,
    FlagPage,
    FlagResponse,
    PageCursor,
    ReviewCounts,
)

PAGE_SIZE = 50
MAX_COUNT = 1000
MAX_PARSED_RECORD_BYTES = 1_000_000
SUBJECT_PATHS = AliasChoices(
    *(AliasPath("payload", field) for field in ("invoice_number", "name_ar", "name"))
)


class RecordSummary(Schema):
    """What can be read from a failed record, which may be malformed in any way."""

    type: ShortText = ""
    occurred_at: Instant | None = None
    subject: ShortText = Field(default="", validation_alias=SUBJECT_PATHS)


def count_review_entries(caller: Caller) -> ReviewCounts:
    return ReviewCounts(
        failed_record_count=_count_rows(caller, _select_failed_records(caller)),
        flag_count=_count_rows(caller, _select_unreviewed_flags(caller)),
    )


def read_failed_record_page(caller: Caller, cursor: PageCursor) -> FailedRecordPage:
    is_parsable = func.octet_length(ProcessedRecord.failed_json) <= MAX_PARSED_RECORD_BYTES
    statement = (
        _select_failed_records(caller)
        .options(defer(ProcessedRecord.failed_json))
        .join(Device)
        .add_columns(Device.label, case((is_parsable, ProcessedRecord.failed_json), else_="{}"))
    )
    rows = caller.session.execute(
        _limit_to_page(statement, ProcessedRecord.processed_at, ProcessedRecord.id, cursor)
    )
    entries = [_describe_failed_record(*row) for row in rows]
    next_cursor = None
    if len(entries) > PAGE_SIZE:
        next_entry = entries.pop()
        next_cursor = PageCursor(start_time=next_entry.failed_at, start_id=next_entry.id)
    return FailedRecordPage(entries=entries, next_cursor=next_cursor)


def read_flag_page(caller: Caller, cursor: PageCursor) -> FlagPage:
    statement = (
        _select_unreviewed_flags(caller)
        .join(Device)
        .with_only_columns(*RecordFlag.__table__.columns, Device.label.label("device_label"))
    )
    rows = caller.session.execute(
        _limit_to_page(statement, RecordFlag.created_at, RecordFlag.id, cursor)
    )
    entries = [FlagResponse.model_validate(row) for row in rows]
    next_cursor = None
    if len(entries) > PAGE_SIZE:
        next_entry = entries.pop()
        next_cursor = PageCursor(start_time=next_entry.created_at, start_id=next_entry.id)
    return FlagPage(entries=entries, next_cursor=next_cursor)


def mark_flags_reviewed(caller: Caller, flag_ids: list[UUID]) -> None:
    statement = _select_unreviewed_flags(caller).where(RecordFlag.id.in_(flag_ids))
    for flag in caller.session.scalars(statement):
        flag.reviewed_at = get_current_time()
        flag.reviewed_by = caller.member.id


def _select_failed_records(caller: Caller) -> Select[ProcessedRecord]:
    """The caller's own device lists its failed records from its outbox."""
    return caller.select_rows(ProcessedRecord).where(
        ProcessedRecord.error_code.is_not(None),
        ProcessedRecord.device_id.is_distinct_from(caller.login.device_id),
    )


def _select_unreviewed_flags(caller: Caller) -> Select[RecordFlag]:
    return caller.select_rows(RecordFlag).where(RecordFlag.reviewed_at.is_(None))


def _count_rows(caller: Caller, statement: Select[Any]) -> int:
    rows = statement.limit(MAX_COUNT).subquery()
    return caller.session.scalars(select(func.count()).select_from(rows)).one()


def _limit_to_page(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: PageCursor,
) -> Select[*tuple[Any, ...]]:
    """Select one row more than PAGE_SIZE. That row starts the next page."""
    if cursor.start_time and cursor.start_id:
        sort_key = tuple_(time_column, id_column)
        statement = statement.where(sort_key <= (cursor.start_time, cursor.start_id))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)


def _describe_failed_record(
    record: ProcessedRecord, device_label: str, record_json: str
) -> FailedRecordResponse:
    try:
        summary = RecordSummary.model_validate_json(record_json)
    except ValidationError:
        summary = RecordSummary()
    return FailedRecordResponse(
        id=record.id,
        branch_id=record.branch_id,
        device_label=device_label,
        type=summary.type,
        subject=summary.subject,
        error_code=record.error_code,
        occurred_at=summary.occurred_at or record.processed_at,
        failed_at=record.processed_at,
    )
