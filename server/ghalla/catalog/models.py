from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Numeric, Text
from sqlalchemy.orm import Mapped, mapped_column

from ghalla.database import IdColumn, MoneyColumn, QuantityColumn
from ghalla.stores.models import StoreRow, Versioned


class SellMode(StrEnum):
    WEIGHT = "weight"
    UNIT = "unit"


class PriceScope(StrEnum):
    """Where and for how long a price applies. Each scope overrides those listed before it."""

    STORE = "store"
    BRANCH = "branch"
    BRANCH_TODAY = "branch_today"


class Category(Versioned, StoreRow):
    __tablename__ = "categories"
    __table_args__ = (Index(None, "store_id", "version"),)

    id: Mapped[IdColumn]
    name_ar: Mapped[str]
    name_en: Mapped[str]
    sort_order: Mapped[int]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]


class Product(Versioned, StoreRow):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "store_id", "version"),
        Index(None, "store_id", "barcode"),
        Index(None, "store_id", "plu"),
    )

    id: Mapped[IdColumn]
    # No foreign keys: after a restore, a product can be replayed before what it refers to.
    category_id: Mapped[UUID | None]
    supplier_id: Mapped[UUID | None]
    name_ar: Mapped[str]
    name_en: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    sell_mode: Mapped[SellMode]
    price: Mapped[MoneyColumn]
    """Per kg or per unit, including VAT."""
    price_updated_at: Mapped[datetime]
    """Separate from updated_at, so that a later rename cannot revert a price."""
    barcode: Mapped[str | None]
    plu: Mapped[str | None]
    image_key: Mapped[str | None]
    """The key of an illustration bundled with the app, or of a ProductPhoto."""
    is_quick_key: Mapped[bool] = mapped_column(default=False)
    sort_order: Mapped[int] = mapped_column(default=0)
    reorder_level: Mapped[QuantityColumn] = mapped_column(default=0)
    is_archived: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]


class BranchPrice(Versioned, StoreRow):
    """A branch's override of a product's store price."""

    __tablename__ = "branch_prices"
    __table_args__ = (Index(None, "branch_id", "version"),)

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), primary_key=True)
    # No foreign key: after a restore, a price can be replayed before its product.
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    scope: Mapped[PriceScope] = mapped_column(primary_key=True)
    price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    """None once the override is removed."""
    expires_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class PriceChange(Versioned, StoreRow):
    __tablename__ = "price_changes"
    __table_args__ = (
        Index(None, "store_id", "version"),
        Index(None, "store_id", "changed_at"),
        Index(None, "product_id", "changed_at"),
    )

    id: Mapped[IdColumn]
    product_id: Mapped[UUID]
    scope: Mapped[PriceScope] = mapped_column(default=PriceScope.STORE)
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"))
    """None for a change of the store price."""
    is_removal: Mapped[bool] = mapped_column(default=False)
    old_price: Mapped[MoneyColumn]
    new_price: Mapped[MoneyColumn]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    changed_at: Mapped[datetime]


class ProductPhoto(StoreRow):
    __tablename__ = "product_photos"
    __table_args__ = (Index(None, "store_id", "created_at"),)

    image_key: Mapped[str] = mapped_column(primary_key=True)
    jpeg: Mapped[bytes]
    created_at: Mapped[datetime]
