from fastapi import APIRouter

from ghalla.devices import registration
from ghalla.devices.schemas import (
    BindingRequest,
    DeviceResponse,
    RegistrationRequest,
    RegistrationResponse,
)
from ghalla.stores.access import AnyMember, DeviceManager

router = APIRouter(prefix="/devices", tags=["devices"])


@router.post("", status_code=201)
def register_device(body: RegistrationRequest, caller: DeviceManager) -> RegistrationResponse:
    """Register this install as a new device, and bind the caller's token to it."""
    return registration.register_device(caller, body)


@router.post("/bind")
def bind_login(body: BindingRequest, caller: AnyMember) -> DeviceResponse:
    """Bind the caller's token to a registered device. Sync requires a bound token."""
    return DeviceResponse.model_validate(registration.bind_login(caller, body))
