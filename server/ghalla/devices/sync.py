"""The store data that a device pulls."""

from sqlalchemy import select

from ghalla.devices.models import Device
from ghalla.devices.records import ChangeQueries
from ghalla.schemas import Schema
from ghalla.stores.models import Branch, Member, Store
from ghalla.stores.schemas import BranchResponse, MemberResponse, StoreResponse


class StoreChanges(Schema):
    stores: list[StoreResponse]
    """The device's store, if it changed."""
    branches: list[BranchResponse]
    members: list[MemberResponse]


def select_changes(device: Device) -> ChangeQueries:
    return {
        "stores": select(Store).filter_by(id=device.store_id),
        "branches": select(Branch).filter_by(store_id=device.store_id),
        "members": select(Member).filter_by(store_id=device.store_id),
    }
