from typing import Literal
from uuid import UUID

from pydantic import Field

from ghalla.catalog.models import SellMode
from ghalla.devices.records import DeviceRecord
from ghalla.sales.models import PaymentMethod
from ghalla.schemas import Money, Quantity, Schema, ShortText
from ghalla.zatca.schemas import DocumentXml

MAX_SALE_LINES = 300
MAX_SALE_PAYMENTS = 20


class ShiftOpenData(Schema):
    id: UUID
    opening_cash: Money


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


class SaleData(Schema):
    id: UUID
    shift_id: UUID
    invoice_number: ShortText
    discount: Money
    lines: list[SaleLineData] = Field(min_length=1, max_length=MAX_SALE_LINES)
    payments: list[PaymentData] = Field(max_length=MAX_SALE_PAYMENTS)
    xml: DocumentXml
    """The signed document. The stored number, issue time, total and VAT are read from it."""


class ShiftOpenRecord(DeviceRecord):
    type: Literal["shift_open"]
    payload: ShiftOpenData


class SaleRecord(DeviceRecord):
    type: Literal["sale"]
    payload: SaleData
