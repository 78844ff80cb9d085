from uuid import UUID

from fastapi import APIRouter

from ghalla.devices import administration, registration, store_edits
from ghalla.devices.schemas import (
    BindingRequest,
    DeviceResponse,
    DeviceUpdate,
    RegistrationRequest,
    RegistrationResponse,
)
from ghalla.stores.access import AnyMember, DeviceManager, StoreOwner
from ghalla.stores.schemas import ActivationRequest, BranchResponse, StoreDetails, StoreResponse

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=201)
def register_device(body: RegistrationRequest, caller: DeviceManager) -> RegistrationResponse:
    """Register this install as a new device, and bind the caller's token to it."""
    return registration.register_device(caller, body)


@router.post("/devices/bind")
def bind_login(body: BindingRequest, caller: AnyMember) -> DeviceResponse:
    """Bind the caller's token to a registered device. Sync requires a bound token."""
    return DeviceResponse.model_validate(registration.bind_login(caller, body))


@router.get("/devices")
def list_devices(caller: StoreOwner) -> list[DeviceResponse]:
    return [DeviceResponse.model_validate(device) for device in administration.list_devices(caller)]


@router.get("/device-labels")
def list_device_labels(caller: DeviceManager) -> list[str]:
    """The labels in use in the caller's branches, so that the app can suggest a distinct one."""
    return [device.label for device in administration.list_devices(caller) if not device.retired_at]


@router.put("/devices/{device_id}")
def rename_device(device_id: UUID, body: DeviceUpdate, caller: StoreOwner) -> DeviceResponse:
    device = administration.rename_device(caller, device_id, body.label)
    return DeviceResponse.model_validate(device)


@router.post("/devices/{device_id}/retire")
def retire_device(device_id: UUID, caller: StoreOwner) -> DeviceResponse:
    """Revoke the device's logins and stop it selling. This cannot be undone."""
    return DeviceResponse.model_validate(administration.retire_device(caller, device_id))


@router.put("/store/details")
def update_store_details(body: StoreDetails, caller: StoreOwner) -> StoreResponse:
    """Once a device is onboarded, vat_number cannot change and cr_number cannot be null."""
    return StoreResponse.model_validate(store_edits.update_store_details(caller, body))


@router.put("/branches/{branch_id}/activation")
def set_branch_activation(
    branch_id: UUID, body: ActivationRequest, caller: StoreOwner
) -> BranchResponse:
    branch = store_edits.set_branch_activation(caller, branch_id, body.is_active)
    return BranchResponse.model_validate(branch)
