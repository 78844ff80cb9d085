"""The purchasing records that devices push and the rows that they pull."""

from typing import Any

from ghalla.devices.models import Device
from ghalla.devices.records import ChangeQueries, RecordHandler
from ghalla.schemas import Schema

RECORD_HANDLERS: list[RecordHandler[Any]] = []


class PurchasingChanges(Schema):
    pass


def select_changes(device: Device) -> ChangeQueries:
    return {}
