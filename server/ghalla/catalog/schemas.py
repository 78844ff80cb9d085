from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from ghalla.catalog.models import PriceScope, SellMode
from ghalla.devices.records import DeviceRecord
from ghalla.schemas import Instant, Money, Name, Quantity, Schema, ShortText

MAX_PHOTO_BYTES = 450_000
MAX_QUICK_KEY_COUNT = 20_000

Barcode = Annotated[str, StringConstraints(pattern=r"^[!-~]{1,48}$")]
Plu = Annotated[str, StringConstraints(pattern=r"^[0-9]{5}$")]
SortOrder = Annotated[int, Field(ge=0, le=1_000_000)]


class CatalogEdit(Schema):
    updated_at: Instant | None = None
    """Orders conflicting edits, and defaults to the record's occurred_at. A device keeps it later
    than the value that the edit replaces, even if its clock has stepped back."""


class CategoryData(CatalogEdit):
    id: UUID
    name_ar: Name
    name_en: ShortText
    sort_order: SortOrder
    is_deleted: bool


class CategoryResponse(CategoryData):
    updated_at: datetime


class ProductData(CatalogEdit):
    id: UUID
    category_id: UUID | None
    supplier_id: UUID | None
    name_ar: Name
    name_en: ShortText
    aliases: list[Name] = Field(max_length=20)
    sell_mode: SellMode
    price: Money
    """In a product record, read only for a new product. A price record changes it afterwards."""
    price_updated_at: Instant | None = None
    barcode: Barcode | None
    plu: Plu | None
    image_key: ShortText | None
    is_quick_key: bool
    sort_order: SortOrder
    """Likewise read only for a new product. A quick_key_order record changes it afterwards."""
    reorder_level: Quantity
    is_archived: bool


class ProductResponse(ProductData):
    updated_at: datetime
    price_updated_at: datetime


class PriceChangeData(CatalogEdit):
    id: UUID
    product_id: UUID
    old_price: Money
    new_price: Money
    scope: PriceScope = PriceScope.STORE
    """A branch scope refers to the branch of the device."""
    is_removal: bool = False
    """Removes the override of scope. new_price is then the price that applies without it."""
    expires_at: Instant | None = None

    @model_validator(mode="after")
    def check_scope(self) -> Self:
        if self.is_removal and self.scope is PriceScope.STORE:
            raise ValueError("is_removal requires a branch scope, found scope=store")
        must_expire = self.scope is PriceScope.BRANCH_TODAY and not self.is_removal
        if must_expire != (self.expires_at is not None):
            raise ValueError("expires_at must be set for a branch_today price, and only for one")
        return self


class PriceChangeResponse(Schema):
    id: UUID
    product_id: UUID
    scope: PriceScope
    is_removal: bool
    old_price: Money
    new_price: Money
    member_id: UUID
    changed_at: datetime


class BranchPriceResponse(Schema):
    product_id: UUID
    scope: PriceScope
    price: Money | None
    expires_at: datetime | None
    updated_at: datetime


class QuickKeyOrderData(Schema):
    product_ids: list[UUID] = Field(max_length=MAX_QUICK_KEY_COUNT)


class PhotoUploadRequest(Schema):
    jpeg_base64: str = Field(max_length=MAX_PHOTO_BYTES * 4 // 3)


class PhotoResponse(Schema):
    image_key: str
    jpeg_base64: str


class CategoryRecord(DeviceRecord):
    type: Literal["category"]
    payload: CategoryData


class ProductRecord(DeviceRecord):
    type: Literal["product"]
    payload: ProductData


class PriceChangeRecord(DeviceRecord):
    type: Literal["price_change"]
    payload: PriceChangeData


class QuickKeyOrderRecord(DeviceRecord):
    type: Literal["quick_key_order"]
    payload: QuickKeyOrderData
