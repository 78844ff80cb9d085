"""Sums of sales and stock moves, which ghalla.reports.rollups maintains. They are derived data."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ghalla.database import Base, MoneySumColumn, QuantitySumColumn
from ghalla.inventory.models import WasteReason


class Granularity(StrEnum):
    DAY = "day"
    MONTH = "month"


class Rollup(Base):
    """Every column outside the primary key is an additive measure."""

    __abstract__ = True

    branch_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class SalesRollup(Rollup):
    """The invoices and credit notes of one shift in one hour. Amounts include VAT."""

    __tablename__ = "sales_rollups"
    __table_args__ = (Index(None, "branch_id", "issue_date"),)

    business_date: Mapped[date] = mapped_column(primary_key=True)
    hour_start: Mapped[datetime] = mapped_column(primary_key=True)
    shift_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    issue_date: Mapped[date] = mapped_column(primary_key=True)
    """The calendar date in the signed XML, which decides the VAT period."""
    net_sales: Mapped[MoneySumColumn]
    cash: Mapped[MoneySumColumn]
    card: Mapped[MoneySumColumn]
    invoice_count: Mapped[int]
    discounts: Mapped[MoneySumColumn]
    return_count: Mapped[int]
    returns: Mapped[MoneySumColumn]
    void_count: Mapped[int]
    voids: Mapped[MoneySumColumn]
    invoice_vat: Mapped[MoneySumColumn]
    credit_note_vat: Mapped[MoneySumColumn]


class ProductRollup(Rollup):
    """One product in one business day, and again in its month so that a year reads few rows."""

    __tablename__ = "product_rollups"

    granularity: Mapped[Granularity] = mapped_column(primary_key=True)
    start_date: Mapped[date] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    quantity: Mapped[QuantitySumColumn]
    net_sales: Mapped[MoneySumColumn]
    revenue: Mapped[MoneySumColumn]
    """net_sales without VAT."""
    cost_of_goods: Mapped[MoneySumColumn]
    waste_cost: Mapped[MoneySumColumn]
    count_variance: Mapped[MoneySumColumn]


class WasteRollup(Rollup):
    __tablename__ = "waste_rollups"

    business_date: Mapped[date] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    reason: Mapped[WasteReason] = mapped_column(primary_key=True)
    quantity: Mapped[QuantitySumColumn]
    cost: Mapped[MoneySumColumn]
