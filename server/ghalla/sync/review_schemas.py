from datetime import datetime
from uuid import UUID

from pydantic import Field

from ghalla.devices.models import FlagCode
from ghalla.schemas import Instant, Schema

MAX_REVIEWED_FLAGS = 200


class ReviewCounts(Schema):
    """Each count stops at 1,000."""

    failed_record_count: int
    flag_count: int


class PageCursor(Schema):
    """The sort key of a page's first entry. The first page needs neither field."""

    start_time: Instant | None = None
    start_id: UUID | None = None


class ReviewEntry(Schema):
    id: UUID
    branch_id: UUID
    device_label: str
    subject: str
    """An invoice number or a name. It can be empty."""


class FailedRecordResponse(ReviewEntry):
    type: str
    """As the device sent it, so not necessarily a known record type."""
    error_code: str | None
    occurred_at: datetime
    failed_at: datetime


class FailedRecordPage(Schema):
    entries: list[FailedRecordResponse]
    next_cursor: PageCursor | None


class FlagResponse(ReviewEntry):
    code: FlagCode
    created_at: datetime


class FlagPage(Schema):
    entries: list[FlagResponse]
    next_cursor: PageCursor | None


class FlagReviewRequest(Schema):
    flag_ids: list[UUID] = Field(max_length=MAX_REVIEWED_FLAGS)
