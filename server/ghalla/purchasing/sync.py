"""The purchasing records that devices push and the rows that they pull."""

from typing import Any

from sqlalchemy import select

from ghalla.devices.models import Device
from ghalla.devices.records import ChangeQueries, RecordHandler
from ghalla.purchasing.models import Supplier
from ghalla.purchasing.schemas import SupplierResponse
from ghalla.schemas import Schema

RECORD_HANDLERS: list[RecordHandler[Any]] = []


class PurchasingChanges(Schema):
    suppliers: list[SupplierResponse]


def select_changes(device: Device) -> ChangeQueries:
    return {"suppliers": select(Supplier).filter_by(store_id=device.store_id)}
