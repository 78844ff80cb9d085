from datetime import datetime
from uuid import UUID

from ghalla.devices.models import EgsStatus
from ghalla.schemas import Name, Schema, Token


class DeviceResponse(Schema):
    id: UUID
    branch_id: UUID
    label: str
    invoice_prefix: str
    egs_status: EgsStatus
    certificate_expires_at: datetime | None
    last_synced_at: datetime | None
    retired_at: datetime | None


class RegistrationRequest(Schema):
    branch_id: UUID
    label: Name


class RegistrationResponse(Schema):
    device: DeviceResponse
    secret: str
    """Returned once. The device keeps it in secure storage."""


class BindingRequest(Schema):
    device_id: UUID
    secret: Token | None
    """An owner needs none for a retired device, whose secure storage may have been lost."""


class DeviceUpdate(Schema):
    label: Name
