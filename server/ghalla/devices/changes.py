"""The contract between ghalla.sync and the domains that publish changes."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, DateTime, Select, Uuid, bindparam

from ghalla.clock import get_current_time
from ghalla.devices.models import Device

ChangeQueries = dict[str, Select[Any]]
"""For each field of a domain's changes schema, the Versioned rows that a device may pull."""

STORE_ID: BindParameter[UUID] = bindparam("store_id", type_=Uuid)
BRANCH_ID: BindParameter[UUID] = bindparam("branch_id", type_=Uuid)
DEVICE_ID: BindParameter[UUID] = bindparam("device_id", type_=Uuid)
CURRENT_TIME: BindParameter[datetime] = bindparam("current_time", type_=DateTime(timezone=True))


def build_change_parameters(device: Device) -> dict[str, object]:
    return {
        STORE_ID.key: device.store_id,
        BRANCH_ID.key: device.branch_id,
        DEVICE_ID.key: device.id,
        CURRENT_TIME.key: get_current_time(),
    }
