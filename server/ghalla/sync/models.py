from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ghalla.stores.models import StoreRow


class ProcessedRecord(StoreRow):
    """The outcome of a pushed record. Its existence makes a replay change nothing."""

    __tablename__ = "processed_records"
    __table_args__ = (
        Index(None, "store_id", "processed_at", postgresql_where=text("error_code IS NOT NULL")),
    )

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[int]
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
    failed_json: Mapped[str | None]
    """The whole record, if it failed. Text, because JSONB cannot hold an escaped NUL."""
    processed_at: Mapped[datetime]
