from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from ghalla.database import MoneyColumn, MoneySumColumn, QuantitySumColumn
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
    __table_args__ = (Index(None, "branch_id", "version"),)

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), primary_key=True)
    # No foreign key: a signed sale is stored even if its product has not arrived.
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    quantity: Mapped[QuantitySumColumn]
    average_cost: Mapped[MoneyColumn]
    """Per kg or per unit, without recoverable VAT."""


class StockMove(StoreRow):
    """One entry of the stock ledger. Rows are only appended; a correction is another move."""

    __tablename__ = "stock_moves"
    __table_args__ = (
        Index(None, "branch_id", "product_id", "occurred_at"),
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
