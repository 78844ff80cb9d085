"""The domains that take part in sync."""

from collections.abc import Callable
from typing import Any, get_args

from ghalla.catalog import sync as catalog
from ghalla.devices import sync as devices
from ghalla.devices.models import Device
from ghalla.devices.records import ChangeQueries, RecordHandler
from ghalla.inventory import sync as inventory
from ghalla.purchasing import sync as purchasing
from ghalla.sales import sync as sales
from ghalla.schemas import Schema
from ghalla.zatca import sync as zatca

HANDLERS_BY_TYPE: dict[str, RecordHandler[Any]] = {
    get_args(handler.record_class.model_fields["type"].annotation)[0]: handler
    for handler in (
        *zatca.RECORD_HANDLERS,
        *catalog.RECORD_HANDLERS,
        *inventory.RECORD_HANDLERS,
        *sales.RECORD_HANDLERS,
        *purchasing.RECORD_HANDLERS,
    )
}

CHANGE_SELECTORS: dict[str, Callable[[Device], ChangeQueries]] = {
    "stores": devices.select_changes,
    "zatca": zatca.select_changes,
    "catalog": catalog.select_changes,
    "inventory": inventory.select_changes,
    "purchasing": purchasing.select_changes,
}


class Changes(Schema):
    stores: devices.StoreChanges
    zatca: zatca.ZatcaChanges
    catalog: catalog.CatalogChanges
    inventory: inventory.InventoryChanges
    purchasing: purchasing.PurchasingChanges
