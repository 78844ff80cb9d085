from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ghalla.clock import get_current_time
from ghalla.database import IdColumn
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


class Csid(StoreRow):
    """A certificate that ZATCA issued to a device, with the end of the chain signed under it."""

    __tablename__ = "csids"

    id: Mapped[IdColumn]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), index=True)
    type: Mapped[CsidType]
    certificate: Mapped[str]
    encrypted_secret: Mapped[bytes]
    request_id: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_icv: Mapped[int] = mapped_column(BigInteger, default=0)
    last_invoice_hash: Mapped[str] = mapped_column(default=INITIAL_PREVIOUS_HASH)


class Document(StoreRow):
    """The exact bytes of an issued XML document. Rows are never updated or deleted."""

    __tablename__ = "documents"
    __table_args__ = (Index(None, "csid_id", "icv"), Index(None, "store_id", "issued_at"))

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
    xml: Mapped[bytes] = mapped_column(deferred=True)

    csid: Mapped[Csid] = relationship()


class Submission(Versioned, StoreRow):
    """The reporting state of a document."""

    __tablename__ = "submissions"
    __table_args__ = (
        Index(None, "device_id", "version"),
        Index(None, "next_attempt_at", postgresql_where=text("state = 'pending'")),
    )

    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), primary_key=True)
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    state: Mapped[ZatcaState] = mapped_column(default=ZatcaState.PENDING)
    messages: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)

    document: Mapped[Document] = relationship()
