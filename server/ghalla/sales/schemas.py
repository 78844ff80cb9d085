from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ghalla.catalog.models import SellMode
from ghalla.devices.records import DeviceRecord
from ghalla.inventory.models import WasteReason
from ghalla.sales.models import CashDirection, PaymentMethod
from ghalla.schemas import Instant, Money, MoneySum, Name, Quantity, QuantitySum, Schema, ShortText
from ghalla.zatca.schemas import DocumentXml

MAX_SALE_LINES = 300
MAX_SALE_PAYMENTS = 20


class ShiftOpenData(Schema):
    id: UUID
    opening_cash: Money


class ShiftCloseData(Schema):
    id: UUID
    counted_cash: Money
    expected_cash: MoneySum


class CashMovementData(Schema):
    id: UUID
    shift_id: UUID
    direction: CashDirection
    amount: Money
    reason: Name


class SaleLineData(Schema):
    product_id: UUID
    name_ar: ShortText
    name_en: ShortText
    sell_mode: SellMode
    quantity: Quantity
    unit_price: Money
    discount: Money
    total: Money


class PaymentData(Schema):
    method: PaymentMethod
    amount: Money
    tendered: Money | None
    card_reference: ShortText | None


class SaleFields(Schema):
    id: UUID
    shift_id: UUID
    invoice_number: ShortText
    discount: Money
    payments: list[PaymentData] = Field(max_length=MAX_SALE_PAYMENTS)
    xml: DocumentXml
    """The signed document. The stored number, issue time, total and VAT are read from it."""


class SaleData(SaleFields):
    lines: list[SaleLineData] = Field(min_length=1, max_length=MAX_SALE_LINES)


class CreditNoteLineData(SaleLineData):
    original_line_index: int = Field(ge=0, lt=MAX_SALE_LINES)


class CreditNoteData(SaleFields):
    lines: list[CreditNoteLineData] = Field(min_length=1, max_length=MAX_SALE_LINES)
    original_sale_id: UUID
    is_void: bool
    reason: Name
    waste_reason: WasteReason | None
    """Null if the goods go back into stock."""


class ShiftOpenRecord(DeviceRecord):
    type: Literal["shift_open"]
    payload: ShiftOpenData


class SaleRecord(DeviceRecord):
    type: Literal["sale"]
    payload: SaleData


class CreditNoteRecord(DeviceRecord):
    type: Literal["credit_note"]
    payload: CreditNoteData


class CashMovementRecord(DeviceRecord):
    type: Literal["cash_movement"]
    payload: CashMovementData


class ShiftCloseRecord(DeviceRecord):
    type: Literal["shift_close"]
    payload: ShiftCloseData


class IssuerResponse(Schema):
    invoice_prefix: str
    label: str
    branch_name: str
    public_keys: list[str]
    """Base64 of the DER public key of each production certificate, as in QR tag 8."""
    is_retired: bool


class NumberLookup(Schema):
    invoice_number: Name


class QrLookup(Schema):
    invoice_hash: Name
    issued_at: Instant


class RefundableLineResponse(SaleLineData):
    returned_quantity: QuantitySum
    """On the credit notes of other devices. The calling device adds its own, synced or not."""


class RefundableSaleResponse(Schema):
    id: UUID
    invoice_number: str
    discount: Money
    lines: list[RefundableLineResponse]
    payments: list[PaymentData]
    refunding_device_label: str | None
    """The other device on which the sale must be refunded, or null if the caller's can claim it."""


class OrphanedShiftResponse(Schema):
    id: UUID
    device_label: str
    cashier_name: str
    opened_at: datetime


class ShiftCloseRequest(Schema):
    counted_cash: Money


class CashCountResponse(Schema):
    counted_cash: Money
    expected_cash: MoneySum
