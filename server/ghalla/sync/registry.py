"""The domains that take part in sync."""

from typing import Any, get_args

from ghalla.catalog import sync as catalog
from ghalla.devices import sync as devices
from ghalla.devices.changes import ChangeQueries
from ghalla.devices.records import RecordHandler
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

QUERIES_BY_DOMAIN: dict[str, ChangeQueries] = {
    "stores": devices.CHANGE_QUERIES,
    "zatca": zatca.CHANGE_QUERIES,
    "catalog": catalog.CHANGE_QUERIES,
    "inventory": inventory.CHANGE_QUERIES,
    "purchasing": purchasing.CHANGE_QUERIES,
}


class Changes(Schema):
    stores: devices.StoreChanges
    zatca: zatca.ZatcaChanges
    catalog: catalog.CatalogChanges
    inventory: inventory.InventoryChanges
    purchasing: purchasing.PurchasingChanges
