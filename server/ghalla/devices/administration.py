"""The owner's view of the devices."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from ghalla.auth.models import Login
from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.devices.registration import audit_device_action
from ghalla.stores.access import Caller, lock_store_as_owner
from ghalla.stores.audit import AuditAction, add_audit_entry, assign_fields


def list_devices(caller: Caller) -> Sequence[Device]:
    order = (Device.retired_at.desc().nulls_first(), Device.created_at)
    return caller.session.scalars(caller.select_rows(Device).order_by(*order)).all()


def rename_device(caller: Caller, device_id: UUID, label: str) -> Device:
    lock_store_as_owner(caller)
    device = caller.get_row(Device, device_id)
    for change in assign_fields(device, {"label": label}):
        add_audit_entry(caller, AuditAction.DEVICE_RENAMED, label, change, device.branch_id)
    return device


def retire_device(caller: Caller, device_id: UUID) -> Device:
    lock_store_as_owner(caller)
    device = caller.get_row(Device, device_id)
    if device.retired_at is None:
        device.retired_at = get_current_time()
        # An owner who retires the device in their hand keeps the login that uploads its records.
        caller.session.execute(
            delete(Login).where(Login.device_id == device.id, Login.id != caller.login.id)
        )
        audit_device_action(caller, device, AuditAction.DEVICE_RETIRED)
    return device
