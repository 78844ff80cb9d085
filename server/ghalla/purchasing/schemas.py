from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from ghalla.devices.records import DeviceRecord
from ghalla.purchasing.models import PurchaseStatus, VatMode
from ghalla.schemas import Instant, LongText, Money, Name, Quantity, QuantitySum, Schema, ShortText

MAX_LINE_COUNT = 200


class SupplierData(Schema):
    id: UUID
    name: Name
    phone: ShortText | None
    notes: LongText | None
    is_deleted: bool
    updated_at: Instant


class SupplierResponse(SupplierData):
    has_purchases: bool


class PurchaseDetails(Schema):
    supplier_id: UUID | None
    invoice_number: ShortText
    vat_mode: VatMode
    original_received_at: Instant | None


class PurchaseLineData(Schema):
    id: UUID
    product_id: UUID
    quantity: Quantity
    carton_count: Annotated[int, Field(ge=1, le=9999)] | None
    price: Money | None
    previous_average_cost: Money | None
    previous_selling_price: Money | None


def check_unique_line_ids(lines: list[PurchaseLineData]) -> list[PurchaseLineData]:
    if len({line.id for line in lines}) < len(lines):
        raise ValueError("expected a distinct id on each line")
    return lines


def check_complete_lines(lines: list[PurchaseLineData]) -> list[PurchaseLineData]:
    if not lines or any(line.price is None or line.quantity == 0 for line in lines):
        raise ValueError("expected at least one line, each with a price and a positive quantity")
    return lines


PurchaseLines = Annotated[
    list[PurchaseLineData], Field(max_length=MAX_LINE_COUNT), AfterValidator(check_unique_line_ids)
]


class PurchaseEditData(Schema):
    """A change to a draft. The first one creates the draft."""

    id: UUID
    edited_at: Instant
    """Later than every edit that the device has seen, even if its clock stepped back."""
    details: PurchaseDetails | None
    """Null if unchanged."""
    saved_lines: PurchaseLines
    removed_line_ids: list[UUID] = Field(max_length=MAX_LINE_COUNT)


class PurchaseDeletionData(Schema):
    id: UUID
    edited_at: Instant


class ReceivedPurchaseData(PurchaseDetails):
    id: UUID
    received_at: Instant
    lines: Annotated[PurchaseLines, AfterValidator(check_complete_lines)]


class PurchaseResponse(PurchaseDetails):
    id: UUID
    status: PurchaseStatus
    last_edited_at: datetime
    received_at: datetime | None
    reversed_at: datetime | None
    lines: list[PurchaseLineData]


class PurchasePageQuery(Schema):
    branch_id: UUID
    supplier_id: UUID | None = None
    received_before: Instant
    last_id: UUID = UUID(int=0)
    """For the next page, pass the last purchase's id here and its received_at above."""


class PurchasePage(Schema):
    purchases: list[PurchaseResponse]
    has_more: bool


class SalesRate(Schema):
    product_id: UUID
    daily_quantity: QuantitySum


class SupplierRecord(DeviceRecord):
    type: Literal["supplier"]
    payload: SupplierData


class PurchaseEditRecord(DeviceRecord):
    type: Literal["purchase_edit"]
    payload: PurchaseEditData


class PurchaseDeletionRecord(DeviceRecord):
    type: Literal["purchase_deletion"]
    payload: PurchaseDeletionData


class PurchaseReceiptRecord(DeviceRecord):
    type: Literal["purchase_receipt"]
    payload: ReceivedPurchaseData


class PurchaseReversalRecord(DeviceRecord):
    type: Literal["purchase_reversal"]
    payload: ReceivedPurchaseData
    """The whole purchase: after a restore, a reversal can be replayed before the receipt."""
