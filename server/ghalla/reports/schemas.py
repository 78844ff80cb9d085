from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from ghalla.catalog.models import SellMode
from ghalla.inventory.models import WasteReason
from ghalla.schemas import MoneySum, QuantitySum, Schema

MAX_DAY_COUNT = 366

ReportDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


class BranchFilter(Schema):
    branch_id: UUID | None = None
    """Omitted for all of the caller's branches."""


class ReportFilter(BranchFilter):
    start_date: ReportDate
    end_date: ReportDate
    """Inclusive."""

    @model_validator(mode="after")
    def check_day_count(self) -> Self:
        day_count = (self.end_date - self.start_date).days + 1
        if not 1 <= day_count <= MAX_DAY_COUNT:
            raise ValueError(
                f"expected 1 to {MAX_DAY_COUNT} days from start_date to end_date, found {day_count}"
            )
        return self


class StaleDevice(Schema):
    id: UUID
    label: str
    branch_name: str
    last_synced_at: datetime


class Report(Schema):
    generated_at: datetime
    stale_devices: list[StaleDevice]
    """The devices that may hold records which the report lacks."""


class PeriodReport(Report):
    start_date: date
    end_date: date


class ReportProduct(Schema):
    id: UUID
    name_ar: str
    """Empty for a product that was sold but has not reached the server."""
    name_en: str
    sell_mode: SellMode


class SalesTotals(Schema):
    """Amounts include VAT. net_sales, cash and card are net of returns and voids."""

    net_sales: MoneySum
    cash: MoneySum
    card: MoneySum
    invoice_count: int
    discounts: MoneySum
    return_count: int
    returns: MoneySum
    void_count: int
    voids: MoneySum


class ProfitTotals(Schema):
    """Amounts exclude VAT. profit = revenue - cost_of_goods - waste_cost + count_variance."""

    revenue: MoneySum
    cost_of_goods: MoneySum
    waste_cost: MoneySum
    count_variance: MoneySum
    """Negative for a shortage."""
    profit: MoneySum


class ChartInterval(StrEnum):
    HOUR = "hour"
    DAY = "day"
    MONTH = "month"


class ChartPoint(Schema):
    starts_at: datetime
    """The start of the hour, or Saudi midnight on the first date of the interval."""
    net_sales: MoneySum
    invoice_count: int


class SalesChart(Schema):
    interval: ChartInterval
    points: list[ChartPoint]


class ComparisonBasis(StrEnum):
    WEEK = "week"
    MONTH = "month"
    PERIOD = "period"


class SalesComparison(Schema):
    """While a period is in progress, both amounts stop at its last complete hour."""

    basis: ComparisonBasis
    start_date: date
    end_date: date
    previous_sales: MoneySum
    current_sales: MoneySum


class TopItem(Schema):
    product: ReportProduct
    quantity: QuantitySum
    net_sales: MoneySum


class OverviewReport(PeriodReport):
    sales: SalesTotals
    profit: ProfitTotals
    chart: SalesChart
    comparison: SalesComparison
    top_items: list[TopItem]
    negative_stock_count: int


class ProductProfit(TopItem, ProfitTotals):
    has_negative_stock: bool


class ProfitReport(PeriodReport):
    totals: ProfitTotals
    products: list[ProductProfit]


class ReasonCost(Schema):
    reason: WasteReason
    cost: MoneySum


class ReasonWaste(ReasonCost):
    quantity: QuantitySum


class ProductWaste(Schema):
    product: ReportProduct
    quantity: QuantitySum
    cost: MoneySum
    purchase_cost: MoneySum
    reasons: list[ReasonWaste]


class WasteReport(PeriodReport):
    cost: MoneySum
    purchase_cost: MoneySum
    """Of all products, without recoverable VAT."""
    reasons: list[ReasonCost]
    products: list[ProductWaste]


class BranchTotals(Schema):
    id: UUID
    name: str
    sales: SalesTotals
    profit: ProfitTotals


class BranchesReport(PeriodReport):
    branches: list[BranchTotals]


class ReportShift(Schema):
    id: UUID
    cashier_name: str
    branch_name: str
    device_label: str
    opened_at: datetime
    closed_at: datetime | None
    sales: SalesTotals
    opening_cash: MoneySum
    paid_in: MoneySum
    paid_out: MoneySum
    expected_cash: MoneySum
    counted_cash: MoneySum | None
    cash_difference: MoneySum | None
    """Negative for a shortage."""


class ShiftDay(Schema):
    """The shifts that were opened on one business date, latest first."""

    business_date: date
    shifts: list[ReportShift]


class ShiftsReport(PeriodReport):
    days: list[ShiftDay]
    next_end_date: date | None
    """The end_date of the next page."""


class VatTotals(Schema):
    document_count: int
    subtotal: MoneySum
    vat: MoneySum
    total: MoneySum


class VatReport(PeriodReport):
    invoices: VatTotals
    credit_notes: VatTotals
    """Amounts are negative."""
    output_vat: MoneySum
    taxed_purchases: VatTotals
    untaxed_purchases: VatTotals
    input_vat: MoneySum
    net_vat: MoneySum


class NegativeStockLevel(Schema):
    product: ReportProduct
    branch_id: UUID
    branch_name: str
    quantity: QuantitySum


class NegativeStockReport(Report):
    levels: list[NegativeStockLevel]
