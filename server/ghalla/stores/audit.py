"""The append-only audit log."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ghalla.clock import get_current_time
from ghalla.stores.access import Caller
from ghalla.stores.models import StoreRow


class AuditAction(StrEnum):
    SIGNED_IN = "signed_in"
    SALE_VOIDED = "sale_voided"
    SALE_RETURNED = "sale_returned"
    DISCOUNT_GIVEN = "discount_given"
    PRICE_CHANGED = "price_changed"
    PRODUCTS_IMPORTED = "products_imported"
    PURCHASE_REVERSED = "purchase_reversed"
    MEMBER_INVITED = "member_invited"
    MEMBER_CHANGED = "member_changed"
    STORE_CHANGED = "store_changed"
    BRANCH_ADDED = "branch_added"
    BRANCH_CHANGED = "branch_changed"
    DEVICE_REGISTERED = "device_registered"
    DEVICE_ONBOARDED = "device_onboarded"
    DEVICE_RENAMED = "device_renamed"
    DEVICE_RETIRED = "device_retired"
    INVOICE_RESUBMITTED = "invoice_resubmitted"
    CLOCK_WARNING = "clock_warning"
    CLOCK_CONFIRMED = "clock_confirmed"


class AuditEntry(StoreRow):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "store_id", "occurred_at", "id"),
        Index(None, "store_id", "action", "occurred_at", "id"),
        Index(None, "actor_id", "occurred_at", "id"),
        Index(None, "branch_id", "occurred_at", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    action: Mapped[AuditAction]
    occurred_at: Mapped[datetime] = mapped_column(default=get_current_time)
    actor_id: Mapped[UUID]
    approved_by: Mapped[UUID | None]
    branch_id: Mapped[UUID | None]
    device_id: Mapped[UUID | None]
    subject: Mapped[str] = mapped_column(default="")
    """What the action applied to, as users know it: an invoice number or a name."""
    details: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    """Values under the keys amount, field, old_value, new_value and reason, where they apply."""


def add_audit_entry(
    caller: Caller,
    action: AuditAction,
    subject: str,
    details: Mapping[str, str] | None = None,
    branch_id: UUID | None = None,
) -> None:
    caller.session.add(
        AuditEntry(
            store_id=caller.store_id,
            action=action,
            actor_id=caller.member.id,
            branch_id=branch_id,
            subject=subject,
            details=dict(details or {}),
        )
    )


def list_field_changes(
    old_values: Mapping[str, object], new_values: Mapping[str, object]
) -> list[dict[str, str]]:
    """Return the details of one audit entry for each field whose value differs."""
    return [
        {
            "field": field,
            "old_value": _format_value(old_values[field]),
            "new_value": _format_value(new_value),
        }
        for field, new_value in new_values.items()
        if new_value != old_values[field]
    ]


def assign_fields(row: object, values: Mapping[str, object]) -> list[dict[str, str]]:
    """Set values on row, and return the changes as list_field_changes does."""
    changes = list_field_changes({field: getattr(row, field) for field in values}, values)
    for field, value in values.items():
        setattr(row, field, value)
    return changes


def _format_value(value: object) -> str:
    """A missing or structured value, such as label_layouts, is logged as empty."""
    if isinstance(value, bool):
        return str(value).lower()
    return str(value) if isinstance(value, str | int) else ""
