import operator
from datetime import datetime
from functools import reduce
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, PlainValidator

from ghalla.devices.schemas import DeviceResponse
from ghalla.errors import ErrorResponse
from ghalla.schemas import Schema
from ghalla.sync.registry import HANDLERS_BY_TYPE, Changes

MAX_BATCH_SIZE = 200

RECORD_UNION = reduce(operator.or_, (handler.record_class for handler in HANDLERS_BY_TYPE.values()))
UnvalidatedRecord = Annotated[
    Any, PlainValidator(lambda record: record, json_schema_input_type=RECORD_UNION)
]
"""Documented as the union of all records, but validated one by one so that none blocks a batch."""


class PushRequest(Schema):
    epoch: UUID | None
    """The epoch of the device's last pull, or null before the first."""
    records: list[UnvalidatedRecord] = Field(max_length=MAX_BATCH_SIZE)
    """Oldest first."""


class RecordResult(Schema):
    status: int
    """200: applied. 409: a later edit won. Any other value: the record failed."""
    error: ErrorResponse | None = None


class PushResponse(Schema):
    results: list[RecordResult]
    """One result for each record, in request order."""
    server_time: datetime


class ChangeNotice(Schema):
    has_changes: bool


class PullResponse(Schema):
    cursor: str
    """The `since` parameter of the next pull."""
    epoch: UUID
    has_more: bool
    server_time: datetime
    last_sequence_number: int
    """The stock levels in this response include the device's records up to this number."""
    device: DeviceResponse
    changes: Changes
