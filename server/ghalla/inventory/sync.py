"""The stock records that devices push and the rows that they pull."""

from typing import Any

from sqlalchemy import select

from ghalla.devices.models import Device
from ghalla.devices.records import ChangeQueries, RecordHandler
from ghalla.inventory.models import StockLevel
from ghalla.inventory.schemas import StockLevelResponse
from ghalla.schemas import Schema

RECORD_HANDLERS: list[RecordHandler[Any]] = []


class InventoryChanges(Schema):
    stock_levels: list[StockLevelResponse]


def select_changes(device: Device) -> ChangeQueries:
    return {"stock_levels": select(StockLevel).filter_by(branch_id=device.branch_id)}
