"""The tax records that devices push and the document states that they pull."""

from typing import Any

from sqlalchemy import select

from ghalla.devices.models import Device
from ghalla.devices.records import ChangeQueries, RecordHandler
from ghalla.schemas import Schema
from ghalla.zatca.models import Submission
from ghalla.zatca.schemas import DocumentState

RECORD_HANDLERS: list[RecordHandler[Any]] = []


class ZatcaChanges(Schema):
    document_states: list[DocumentState]


def select_changes(device: Device) -> ChangeQueries:
    return {"document_states": select(Submission).filter_by(device_id=device.id)}
