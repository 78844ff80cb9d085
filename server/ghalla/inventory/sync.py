"""The stock records that devices push and the rows that they pull."""

from typing import Any

from sqlalchemy import select

from ghalla.devices.changes import BRANCH_ID, ChangeQueries
from ghalla.devices.records import RecordHandler, apply_each
from ghalla.inventory.counts import post_count
from ghalla.inventory.models import StockLevel
from ghalla.inventory.schemas import (
    CountRecord,
    StockLevelResponse,
    TransferRecord,
    WasteRecord,
    WasteReversalRecord,
)
from ghalla.inventory.transfers import post_transfer
from ghalla.inventory.waste import post_waste, reverse_waste
from ghalla.schemas import Schema
from ghalla.stores.permissions import Permission

RECORD_HANDLERS: list[RecordHandler[Any]] = [
    RecordHandler(CountRecord, Permission.MANAGE_STOCK, apply_each(post_count)),
    RecordHandler(TransferRecord, Permission.MANAGE_STOCK, apply_each(post_transfer)),
    RecordHandler(WasteRecord, Permission.MANAGE_STOCK, apply_each(post_waste)),
    RecordHandler(WasteReversalRecord, Permission.MANAGE_STOCK, apply_each(reverse_waste)),
]


class InventoryChanges(Schema):
    stock_levels: list[StockLevelResponse]


CHANGE_QUERIES: ChangeQueries = {"stock_levels": select(StockLevel).filter_by(branch_id=BRANCH_ID)}
