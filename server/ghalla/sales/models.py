"""Shifts and sales.

A signed sale is always stored, so its shift, cashier and products are not foreign keys.
"""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ghalla.catalog.models import SellMode
from ghalla.database import Base, IdColumn, MoneyColumn, MoneySumColumn, QuantityColumn
from ghalla.stores.models import StoreRow


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"


class SaleType(StrEnum):
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"


class CashDirection(StrEnum):
    PAID_IN = "paid_in"
    PAID_OUT = "paid_out"


class Shift(StoreRow):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "store_id", "business_date"),
        Index(None, "store_id", postgresql_where=text("closed_at IS NULL")),
    )

    id: Mapped[IdColumn]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    cashier_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    opened_at: Mapped[datetime]
    business_date: Mapped[date]
    opening_cash: Mapped[MoneyColumn]
    closed_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    counted_cash: Mapped[MoneyColumn | None]
    expected_cash: Mapped[MoneySumColumn | None]
    """Opening cash + cash sales - cash refunds + paid in - paid out, at the time of closing."""


class CashMovement(StoreRow):
    """Cash put into or taken from the drawer outside a sale."""

    __tablename__ = "cash_movements"

    id: Mapped[IdColumn]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    direction: Mapped[CashDirection]
    amount: Mapped[MoneyColumn]
    reason: Mapped[str]
    occurred_at: Mapped[datetime]


class Sale(StoreRow):
    """An invoice or a credit note. Amounts and quantities are non-negative in both.

    Rows are never updated: a void or a return is another row.
    """

    __tablename__ = "sales"
    __table_args__ = (
        Index(None, "store_id", "invoice_number"),
        Index(None, "store_id", "posted_version"),
    )

    id: Mapped[IdColumn]
    type: Mapped[SaleType]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    shift_id: Mapped[UUID] = mapped_column(index=True)
    cashier_id: Mapped[UUID]
    approved_by: Mapped[UUID | None]
    invoice_number: Mapped[str]
    issued_at: Mapped[datetime]
    """Decides the VAT period: the time in the signed XML, unless that is in the future."""
    occurred_at: Mapped[datetime]
    """The time of sale on the server's clock, which decides business_date."""
    business_date: Mapped[date]
    discount: Mapped[MoneyColumn]
    """The cart discount, including VAT. total is the sum of the line totals minus it."""
    subtotal: Mapped[MoneyColumn]
    vat: Mapped[MoneyColumn]
    total: Mapped[MoneyColumn]
    original_sale_id: Mapped[UUID | None] = mapped_column(index=True)
    """The invoice that a credit note refunds."""
    reason: Mapped[str | None]
    is_void: Mapped[bool] = mapped_column(default=False)
    """True for a credit note that cancels its whole invoice, false for a return or an invoice."""
    posted_version: Mapped[int] = mapped_column(BigInteger)
    """The store version of the transaction that inserted the row."""

    lines: Mapped[list["SaleLine"]] = relationship(order_by="SaleLine.line_index")
    payments: Mapped[list["Payment"]] = relationship(order_by="Payment.payment_index")


class SaleLine(Base):
    __tablename__ = "sale_lines"

    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"), primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    product_id: Mapped[UUID]
    name_ar: Mapped[str]
    name_en: Mapped[str]
    sell_mode: Mapped[SellMode]
    quantity: Mapped[QuantityColumn]
    unit_price: Mapped[MoneyColumn]
    discount: Mapped[MoneyColumn]
    total: Mapped[MoneyColumn]
    """Including VAT, after the line discount and before the cart discount."""
    cart_discount_share: Mapped[MoneyColumn]
    """The sum of total - cart_discount_share over the lines equals Sale.total."""
    net_amount: Mapped[MoneyColumn]
    """Without VAT, after both discounts. The sum over the lines equals Sale.subtotal."""
    original_line_index: Mapped[int | None]
    """The invoice line that a credit note line refunds."""


class Payment(Base):
    __tablename__ = "payments"

    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"), primary_key=True)
    payment_index: Mapped[int] = mapped_column(primary_key=True)
    method: Mapped[PaymentMethod]
    amount: Mapped[MoneyColumn]
    tendered: Mapped[MoneyColumn | None]
    card_reference: Mapped[str | None]


class RefundClaim(StoreRow):
    """The one device that may refund a sale after its issuing device was retired."""

    __tablename__ = "refund_claims"

    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
