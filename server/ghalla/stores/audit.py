"""The append-only audit log."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ghalla.clock import get_current_time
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
    BRANCH_CHANGED = "branch_changed"
    DEVICE_REGISTERED = "device_registered"
    DEVICE_ONBOARDED = "device_onboarded"
    DEVICE_RETIRED = "device_retired"
    INVOICE_RESUBMITTED = "invoice_resubmitted"
    CLOCK_WARNING = "clock_warning"


class AuditEntry(StoreRow):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "store_id", "id"),)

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
    """Values under the keys amount, old_value, new_value and reason, where they apply."""
