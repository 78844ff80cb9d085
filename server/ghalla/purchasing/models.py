from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ghalla.clock import get_current_time
from ghalla.database import Base, IdColumn, MoneyColumn, MoneySumColumn, QuantityColumn
from ghalla.stores.models import StoreRow, Versioned


class PurchaseStatus(StrEnum):
    DRAFT = "draft"
    DELETED = "deleted"
    RECEIVED = "received"
    REVERSED = "reversed"


class VatMode(StrEnum):
    """Whether the supplier charged VAT, and whether the line prices contain it."""

    NONE = "none"
    INCLUSIVE = "inclusive"
    EXCLUSIVE = "exclusive"


class Supplier(Versioned, StoreRow):
    __tablename__ = "suppliers"
    __table_args__ = (Index(None, "store_id", "version"),)

    id: Mapped[IdColumn]
    name: Mapped[str]
    phone: Mapped[str | None]
    notes: Mapped[str | None]
    has_purchases: Mapped[bool] = mapped_column(default=False)
    """Whether a purchase or draft of any branch names it. Devices need this offline."""
    is_deleted: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]


class Purchase(Versioned, StoreRow):
    __tablename__ = "purchases"
    __table_args__ = (
        Index(None, "branch_id", "version"),
        Index(None, "branch_id", "status"),
        Index(None, "branch_id", "updated_at"),
        Index(None, "branch_id", "received_at"),
        Index(None, "store_id", "received_at"),
        Index(None, "store_id", "reversed_at"),
        Index(None, "store_id", "business_date"),
        Index(None, "supplier_id", "received_at"),
    )

    id: Mapped[IdColumn]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    # No foreign key: after a restore, a purchase can be replayed before its supplier.
    supplier_id: Mapped[UUID | None]
    status: Mapped[PurchaseStatus]
    invoice_number: Mapped[str] = mapped_column(default="")
    """The number on the supplier's invoice."""
    vat_mode: Mapped[VatMode]
    net_total: Mapped[MoneySumColumn]
    """The sum of the line costs. The supplier is paid net_total plus input_vat."""
    input_vat: Mapped[MoneySumColumn]
    updated_at: Mapped[datetime]
    """The last change of the details or the status. Each line has its own timestamp."""
    original_received_at: Mapped[datetime | None]
    """Set on the correction of a reversed purchase, which is received as of that instant."""
    received_at: Mapped[datetime | None]
    """Decides the VAT period. A reversed purchase keeps it."""
    business_date: Mapped[date | None]
    reversed_at: Mapped[datetime | None]

    lines: Mapped[list["PurchaseLine"]] = relationship(
        order_by="PurchaseLine.line_index", cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def last_edited_at(self) -> datetime:
        return max([self.updated_at, *(line.updated_at for line in self.lines)])


class PurchaseLine(Base):
    __tablename__ = "purchase_lines"

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("purchases.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    line_index: Mapped[int]
    product_id: Mapped[UUID]
    quantity: Mapped[QuantityColumn]
    """In kg or units. For cartons, the net content of all of them."""
    carton_count: Mapped[int | None]
    price: Mapped[MoneyColumn | None]
    """Per carton if carton_count is set, else per kg or unit. Only a draft's line can lack it."""
    cost: Mapped[MoneySumColumn]
    """For the whole quantity, without recoverable VAT."""
    previous_average_cost: Mapped[MoneyColumn | None]
    previous_selling_price: Mapped[MoneyColumn | None]
    """With previous_average_cost, gives the product's margin before the purchase was received."""
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
