from typing import Annotated

from fastapi import Depends

from ghalla.devices.models import Device
from ghalla.errors import ForbiddenError
from ghalla.stores.access import AnyMember


def get_bound_device(caller: AnyMember) -> Device:
    device = caller.session.scalar(caller.select_rows(Device).filter_by(id=caller.login.device_id))
    if device is None or not device.admits_role(caller.member.role):
        raise ForbiddenError(
            "device_not_permitted", "the token is not bound to a device of the member's branches"
        )
    return device


BoundDevice = Annotated[Device, Depends(get_bound_device)]
