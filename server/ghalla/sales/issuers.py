"""The devices of a store, as a receipt identifies them."""

import base64
from collections import defaultdict
from uuid import UUID

from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from ghalla.devices.models import Device
from ghalla.sales.schemas import IssuerResponse
from ghalla.zatca.models import Csid, CsidType
from ghalla.zatca.verification import load_public_key


def list_other_issuers(session: Session, device: Device) -> list[IssuerResponse]:
    """Every branch is included, since a customer can bring a receipt to any of them."""
    certificates = (
        select(Csid.device_id, Csid.certificate)
        .join(Device)
        .where(Device.store_id == device.store_id, Csid.type == CsidType.PRODUCTION)
    )
    public_keys: defaultdict[UUID, list[str]] = defaultdict(list)
    for device_id, certificate in session.execute(certificates):
        public_keys[device_id].append(_encode_public_key(certificate))
    issuers = select(Device).where(Device.id.in_(public_keys.keys() - {device.id}))
    return [
        IssuerResponse(
            invoice_prefix=issuer.invoice_prefix,
            label=issuer.label,
            branch_name=issuer.branch.name,
            public_keys=public_keys[issuer.id],
            is_retired=issuer.retired_at is not None,
        )
        for issuer in session.scalars(issuers.options(joinedload(Device.branch)))
    ]


def _encode_public_key(certificate: str) -> str:
    der = load_public_key(certificate).public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
    return base64.b64encode(der).decode()
