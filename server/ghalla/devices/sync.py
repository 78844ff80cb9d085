"""The store data that a device pulls."""

from sqlalchemy import select

from ghalla.devices.changes import STORE_ID, ChangeQueries
from ghalla.schemas import Schema
from ghalla.stores.models import Branch, Member, Store
from ghalla.stores.schemas import BranchResponse, MemberResponse, StoreResponse


class StoreChanges(Schema):
    stores: list[StoreResponse]
    """The device's store, if it changed."""
    branches: list[BranchResponse]
    members: list[MemberResponse]


CHANGE_QUERIES: ChangeQueries = {
    "stores": select(Store).filter_by(id=STORE_ID),
    "branches": select(Branch).filter_by(store_id=STORE_ID),
    "members": select(Member).filter_by(store_id=STORE_ID),
}
