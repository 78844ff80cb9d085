from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ghalla.clock import get_current_time
from ghalla.database import Base, IdColumn
from ghalla.stores.models import Branch, Role, Store, StoreRow


class EgsStatus(StrEnum):
    """The state of a device as a ZATCA e-invoice generation solution (EGS) unit."""

    PENDING = "pending"
    ONBOARDED = "onboarded"
    FAILED = "failed"


class FlagCode(StrEnum):
    PERMISSION_DENIED = "permission_denied"
    MISSING_REFERENCE = "missing_reference"
    STALE_PRICE = "stale_price"
    ARCHIVED_PRODUCT = "archived_product"
    CLOSED_SHIFT = "closed_shift"
    NEGATIVE_STOCK = "negative_stock"
    CHAIN_GAP = "chain_gap"
    TOTALS_MISMATCH = "totals_mismatch"
    EXCESS_REFUND = "excess_refund"
    DUPLICATE_BARCODE = "duplicate_barcode"
    DUPLICATE_PLU = "duplicate_plu"
    PURCHASE_CONFLICT = "purchase_conflict"


class Device(StoreRow):
    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("store_id", "invoice_prefix"),)

    id: Mapped[IdColumn]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    label: Mapped[str]
    invoice_prefix: Mapped[str]
    secret_hash: Mapped[str]
    egs_status: Mapped[EgsStatus] = mapped_column(default=EgsStatus.PENDING)
    certificate_expires_at: Mapped[datetime | None]
    last_sequence_number: Mapped[int] = mapped_column(BigInteger, default=0)
    """The highest outbox sequence number that the server has processed."""
    last_synced_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    retired_at: Mapped[datetime | None]

    store: Mapped[Store] = relationship()
    branch: Mapped[Branch] = relationship()

    def admits_role(self, role: Role) -> bool:
        """An owner may still upload the unsynced records of a retired device."""
        return self.retired_at is None or role is Role.OWNER


class Enrollment(Base):
    """Proof that a member has signed in by code on a device."""

    __tablename__ = "enrollments"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)


class RecordFlag(StoreRow):
    """An anomaly in a record that the server accepted, for a manager to review."""

    __tablename__ = "record_flags"
    __table_args__ = (
        Index(None, "store_id", "created_at", postgresql_where=text("reviewed_at IS NULL")),
    )

    id: Mapped[IdColumn]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    record_id: Mapped[UUID]
    code: Mapped[FlagCode]
    subject: Mapped[str]
    """What the flag is about, as users know it: an invoice number or a product name."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    reviewed_at: Mapped[datetime | None]
    reviewed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
