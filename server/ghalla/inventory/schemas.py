from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from ghalla.devices.records import DeviceRecord
from ghalla.inventory.models import MoveType, WasteReason
from ghalla.schemas import Instant, Money, MoneySum, Quantity, QuantitySum, Schema

MAX_RECORD_LINES = 500

# At the largest average cost, the value of such a quantity is still a safe integer in the app.
EnteredQuantity = Annotated[Quantity, Field(lt=100_000)]
MovedQuantity = Annotated[EnteredQuantity, Field(gt=0)]


class WasteData(Schema):
    id: UUID
    product_id: UUID
    quantity: MovedQuantity
    reason: WasteReason


class WasteReversalData(Schema):
    waste_id: UUID


class TransferLineData(Schema):
    product_id: UUID
    quantity: MovedQuantity


class TransferData(Schema):
    destination_branch_id: UUID
    lines: list[TransferLineData] = Field(min_length=1, max_length=MAX_RECORD_LINES)


class CountLineData(Schema):
    product_id: UUID
    counted_quantity: EnteredQuantity
    counted_at: Instant


class CountData(Schema):
    id: UUID
    """A count with more lines than a record holds arrives as several records with one id."""
    category_id: UUID | None
    lines: list[CountLineData] = Field(min_length=1, max_length=MAX_RECORD_LINES)

    @field_validator("lines")
    @classmethod
    def check_unique_products(cls, lines: list[CountLineData]) -> list[CountLineData]:
        if len({line.product_id for line in lines}) < len(lines):
            raise ValueError("expected each product_id at most once")
        return lines


class WasteRecord(DeviceRecord):
    type: Literal["waste"]
    payload: WasteData


class WasteReversalRecord(DeviceRecord):
    type: Literal["waste_reversal"]
    payload: WasteReversalData


class TransferRecord(DeviceRecord):
    type: Literal["transfer"]
    payload: TransferData


class CountRecord(DeviceRecord):
    type: Literal["stock_count"]
    payload: CountData


class StockReceiptResponse(Schema):
    reference_id: UUID
    quantity: QuantitySum
    cost: MoneySum
    previous_quantity: QuantitySum
    previous_average_cost: Money


class StockLevelResponse(Schema):
    product_id: UUID
    quantity: QuantitySum
    average_cost: Money
    recent_receipts: list[StockReceiptResponse]
    """Oldest first. A device needs them to reverse a purchase offline."""
    moved_at: datetime | None
    """The latest instant of any move or count that quantity includes."""
    counted_at: datetime | None


class StockMoveResponse(Schema):
    id: int
    type: MoveType
    quantity: QuantitySum
    cost: MoneySum
    reason: WasteReason | None
    occurred_at: datetime
    other_branch_id: UUID | None
    """For a transfer, the branch at its other end."""


class StockMovePage(Schema):
    moves: list[StockMoveResponse]
    """Newest first."""
    next_cursor: int | None
    """The `before` parameter of the next page, or null on the last page."""


class CountSummaryResponse(Schema):
    id: UUID
    category_id: UUID | None
    member_id: UUID
    submitted_at: datetime
    line_count: int
    variance_cost: MoneySum


class CountPage(Schema):
    counts: list[CountSummaryResponse]
    """Newest first."""
    next_cursor: UUID | None
    """The `before` parameter of the next page, or null on the last page."""


class CountLineResponse(Schema):
    product_id: UUID
    counted_quantity: Quantity
    variance: QuantitySum
    variance_cost: MoneySum
