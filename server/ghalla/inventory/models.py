from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ghalla.database import (
    IdColumn,
    MoneyColumn,
    MoneySumColumn,
    QuantityColumn,
    QuantitySumColumn,
)
from ghalla.stores.models import StoreRow, Versioned


class MoveType(StrEnum):
    SALE = "sale"
    RETURN = "return"
    PURCHASE = "purchase"
    PURCHASE_REVERSAL = "purchase_reversal"
    WASTE = "waste"
    COUNT_ADJUST = "count_adjust"
    COST_ADJUST = "cost_adjust"
    TRANSFER_OUT = "transfer_out"
    TRANSFER_IN = "transfer_in"


class WasteReason(StrEnum):
    SPOILED = "spoiled"
    DAMAGED = "damaged"
    EXPIRED = "expired"


class StockLevel(Versioned, StoreRow):
    __tablename__ = "stock_levels"
    __table_args__ = (
        Index(None, "branch_id", "version"),
        Index(None, "branch_id", postgresql_where=text("quantity < 0")),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), primary_key=True)
    # No foreign key: a signed sale is stored even if its product has not arrived.
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    quantity: Mapped[QuantitySumColumn]
    average_cost: Mapped[MoneyColumn]
    """Per kg or per unit, without recoverable VAT."""
    recent_receipts: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    """The JSON form of ghalla.inventory.costing.Balance.recent_receipts."""
    moved_at: Mapped[datetime | None]
    """The latest instant of any move or count that quantity includes."""
    counted_at: Mapped[datetime | None]
    """The instant of the latest count. A later move needs no query for counts."""


class StockMove(StoreRow):
    """One entry of the stock ledger. Rows are only appended; a correction is another move."""

    __tablename__ = "stock_moves"
    __table_args__ = (
        Index(None, "branch_id", "product_id", "occurred_at", "id"),
        Index(None, "store_id", "posted_version"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    product_id: Mapped[UUID]
    type: Mapped[MoveType]
    quantity: Mapped[QuantitySumColumn]
    """Negative when stock leaves the branch."""
    cost: Mapped[MoneySumColumn]
    """The signed change in stock value, for the whole quantity."""
    reason: Mapped[WasteReason | None]
    reference_id: Mapped[UUID]
    """The sale, purchase, count, waste entry or transfer that caused the move."""
    occurred_at: Mapped[datetime]
    business_date: Mapped[date]
    posted_version: Mapped[int] = mapped_column(BigInteger)
    """The store version of the transaction that inserted the row."""


class StockCount(StoreRow):
    __tablename__ = "stock_counts"
    __table_args__ = (Index(None, "branch_id", "submitted_at"),)

    id: Mapped[IdColumn]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    category_id: Mapped[UUID | None]
    """None for a full count."""
    member_id: Mapped[UUID]
    submitted_at: Mapped[datetime]

    lines: Mapped[list["StockCountLine"]] = relationship(order_by="StockCountLine.counted_at")


class StockCountLine(StoreRow):
    __tablename__ = "stock_count_lines"
    __table_args__ = (Index(None, "branch_id", "product_id", "counted_at"),)

    count_id: Mapped[UUID] = mapped_column(ForeignKey("stock_counts.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    counted_at: Mapped[datetime]
    counted_quantity: Mapped[QuantityColumn]
    unit_cost: Mapped[MoneyColumn]
    """The average cost when the count, or a receipt that precedes it, was last posted."""
    variance: Mapped[QuantitySumColumn]
    """The sum of the line's count_adjust moves, so it changes when an earlier move arrives."""
    variance_cost: Mapped[MoneySumColumn]


class Transfer(StoreRow):
    """The two ends of a transfer. Its lines are the moves that refer to it."""

    __tablename__ = "transfers"

    id: Mapped[IdColumn]
    source_branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    destination_branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    member_id: Mapped[UUID]


class WasteEntry(StoreRow):
    __tablename__ = "waste_entries"

    id: Mapped[IdColumn]
    move_id: Mapped[int] = mapped_column(ForeignKey("stock_moves.id"))
    member_id: Mapped[UUID]
    is_reversed: Mapped[bool] = mapped_column(default=False)

    move: Mapped[StockMove] = relationship()
