from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from ghalla.catalog.models import SellMode
from ghalla.devices.records import DeviceRecord
from ghalla.schemas import Money, Name, Quantity, Schema, ShortText

Barcode = Annotated[str, StringConstraints(pattern=r"^[!-~]{1,48}$")]
Plu = Annotated[str, StringConstraints(pattern=r"^[0-9]{5}$")]
SortOrder = Annotated[int, Field(ge=0, le=1_000_000)]


class CategoryData(Schema):
    id: UUID
    name_ar: Name
    name_en: ShortText
    sort_order: SortOrder
    is_deleted: bool


class ProductData(Schema):
    id: UUID
    category_id: UUID | None
    supplier_id: UUID | None
    name_ar: Name
    name_en: ShortText
    aliases: list[Name] = Field(max_length=20)
    sell_mode: SellMode
    price: Money
    """In a product record, read only for a new product. A price record changes it afterwards."""
    barcode: Barcode | None
    plu: Plu | None
    image_key: ShortText | None
    is_quick_key: bool
    sort_order: SortOrder
    reorder_level: Quantity
    is_archived: bool


class ProductResponse(ProductData):
    price_updated_at: datetime


class PriceChangeData(Schema):
    id: UUID
    product_id: UUID
    old_price: Money
    new_price: Money


class CategoryRecord(DeviceRecord):
    type: Literal["category"]
    payload: CategoryData


class ProductRecord(DeviceRecord):
    type: Literal["product"]
    payload: ProductData


class PriceChangeRecord(DeviceRecord):
    type: Literal["price_change"]
    payload: PriceChangeData
