from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ghalla.clock import get_current_time
from ghalla.database import IdColumn, MoneySumColumn
from ghalla.devices.models import Device
from ghalla.stores.models import StoreRow, Versioned

INITIAL_PREVIOUS_HASH = (
    "NWZlY2ViNjZmZmM4NmYzOGQ5NTI3ODZjNmQ2OTZjNzljMmRiYzIzOWRkNGU5MWI0NjcyOWQ3M2EyN2ZiNTdlOQ=="
)


class CsidType(StrEnum):
    COMPLIANCE = "compliance"
    PRODUCTION = "production"


class ZatcaState(StrEnum):
    PENDING = "pending"
    REPORTED = "reported"
    REJECTED = "rejected"


class ReportingFault(StrEnum):
    ZATCA_UNAVAILABLE = "zatca_unavailable"
    INVALID_CREDENTIALS = "invalid_credentials"
    DOCUMENT_TOO_LARGE = "document_too_large"
    CONFIGURATION = "configuration"


class Csid(StoreRow):
    """A certificate that ZATCA issued to a device, with its chain and its reporting queue."""

    __tablename__ = "csids"

    id: Mapped[IdColumn]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), index=True)
    issue_index: Mapped[int] = mapped_column(BigInteger, Identity())
    """Orders the certificates of a device, whatever the clocks of the servers."""
    type: Mapped[CsidType]
    certificate: Mapped[str]
    encrypted_secret: Mapped[bytes | None]
    """None if the row was restored from a device's recovery token."""
    request_id: Mapped[str]
    is_renewal: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_icv: Mapped[int] = mapped_column(BigInteger, default=0)
    last_invoice_hash: Mapped[str] = mapped_column(default=INITIAL_PREVIOUS_HASH)
    gap_count: Mapped[int] = mapped_column(BigInteger, default=0)
    """Missing counter values, plus documents that do not continue their predecessor."""
    last_gap_invoice_number: Mapped[str | None]
    next_report_at: Mapped[datetime | None] = mapped_column(index=True)
    """When a worker may claim the queue. None while it holds nothing to send."""
    held_until: Mapped[datetime | None]
    """Set by a restore, and cleared by the device's next push."""
    failure_count: Mapped[int] = mapped_column(default=0)
    """Consecutive attempts that ended without a decision."""


class Document(StoreRow):
    """The exact bytes of an issued XML document. Rows are never updated or deleted."""

    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "csid_id", "icv"),
        Index(None, "store_id", "invoice_number"),
        Index(None, "store_id", "issued_at"),
    )

    id: Mapped[IdColumn]
    """The cbc:UUID of the XML."""
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    csid_id: Mapped[UUID] = mapped_column(ForeignKey("csids.id"))
    sale_id: Mapped[UUID] = mapped_column(index=True)
    type_code: Mapped[str]
    invoice_number: Mapped[str]
    icv: Mapped[int] = mapped_column(BigInteger)
    previous_hash: Mapped[str]
    invoice_hash: Mapped[str]
    issued_at: Mapped[datetime]
    total: Mapped[MoneySumColumn]
    file_name: Mapped[str]
    xml: Mapped[bytes] = mapped_column(deferred=True)

    csid: Mapped[Csid] = relationship()


class Submission(Versioned, StoreRow):
    """The reporting state of a document."""

    __tablename__ = "submissions"
    __table_args__ = (
        Index(None, "device_id", "version"),
        Index(None, "store_id", "state", "effective_at"),
        Index(None, "csid_id", "arrival_index", postgresql_where=text("state = 'pending'")),
        Index(
            None,
            "awaited_invoice_number",
            postgresql_where=text("awaited_invoice_number IS NOT NULL"),
        ),
    )

    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), primary_key=True)
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    csid_id: Mapped[UUID] = mapped_column(ForeignKey("csids.id"))
    arrival_index: Mapped[int] = mapped_column(BigInteger, Identity())
    effective_at: Mapped[datetime]
    """The issue time, corrected if the device's clock gave an impossible one."""
    state: Mapped[ZatcaState] = mapped_column(default=ZatcaState.PENDING)
    messages: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    awaited_invoice_number: Mapped[str | None]
    """Set on a note until the invoice that it corrects is reported."""
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    fault: Mapped[ReportingFault | None]
    """Why the last attempt ended without a decision."""
    is_resubmission_requested: Mapped[bool] = mapped_column(default=False)
    is_replaced: Mapped[bool] = mapped_column(default=False)

    document: Mapped[Document] = relationship()
    device: Mapped[Device] = relationship()


class PriorDecision(StoreRow):
    """A decision of ZATCA that a restore from backup erased, and that a device still holds."""

    __tablename__ = "prior_decisions"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    document_id: Mapped[UUID] = mapped_column(primary_key=True)
    """Not a foreign key: the decision arrives before the replay of its document."""
    is_accepted: Mapped[bool]
    messages: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
