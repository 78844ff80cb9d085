"""The rows without which the server cannot accept a device's records.

Devices keep a snapshot across releases, so a new field needs a default.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload

from ghalla.devices.models import Device, Enrollment
from ghalla.schemas import Schema
from ghalla.stores.models import Branch, Member, MemberStatus, Role, StoreVersion
from ghalla.zatca.credentials import list_production_csids


class RowSnapshot(Schema):
    id: UUID


class StoreSnapshot(RowSnapshot):
    legal_name_ar: str
    legal_name_en: str
    vat_number: str
    cr_number: str | None
    created_at: datetime
    business_day_start_hour: int
    cashier_discount_limit_percent: int
    label_layouts: list[dict[str, Any]]
    receipt_footer: str


class BranchSnapshot(RowSnapshot):
    name: str
    street: str
    building_number: str
    district: str
    city: str
    postal_code: str
    is_active: bool


class DeviceSnapshot(RowSnapshot):
    branch_id: UUID
    label: str
    invoice_prefix: str
    secret_hash: str
    created_at: datetime
    retired_at: datetime | None


class FormerRoleSnapshot(RowSnapshot):
    role: Role
    branch_ids: list[UUID]
    ended_at: datetime


class MemberSnapshot(RowSnapshot):
    contact: str
    name: str
    role: Role
    branch_ids: list[UUID]
    status: MemberStatus
    former_roles: list[FormerRoleSnapshot]


class CsidSnapshot(RowSnapshot):
    """Without the API secret, which never reaches a device."""

    certificate: str
    request_id: str
    created_at: datetime


class Snapshot(Schema):
    epoch: UUID
    store: StoreSnapshot
    branches: list[BranchSnapshot]
    device: DeviceSnapshot
    members: list[MemberSnapshot]
    """The owners, and those who have signed in on the device."""
    enrolled_member_ids: list[UUID]
    csids: list[CsidSnapshot]
    """The production certificates, oldest first."""


def read_snapshot(session: Session, device: Device) -> Snapshot:
    enrollments = select(Enrollment.member_id).filter_by(device_id=device.id)
    enrolled_member_ids = session.scalars(enrollments).all()
    members = (
        select(Member)
        .filter_by(store_id=device.store_id)
        .where(Member.id.in_(enrolled_member_ids) | (Member.role == Role.OWNER))
        .options(joinedload(Member.user), selectinload(Member.former_roles))
    )
    return Snapshot.model_validate(
        {
            "epoch": session.get_one(StoreVersion, device.store_id).epoch,
            "store": device.store,
            "branches": session.scalars(select(Branch).filter_by(store_id=device.store_id)).all(),
            "device": device,
            "members": session.scalars(members).all(),
            "enrolled_member_ids": enrolled_member_ids,
            "csids": list_production_csids(session, device.id),
        }
    )
