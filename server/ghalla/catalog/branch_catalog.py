from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.catalog.models import BranchPrice, PriceScope, Product
from ghalla.database import match_ids


class ProductState(NamedTuple):
    id: UUID
    price: Decimal
    price_updated_at: datetime
    is_archived: bool


class BranchCatalog:
    """The products of product_ids, with the price overrides of one branch."""

    def __init__(
        self, session: Session, store_id: UUID, branch_id: UUID, product_ids: set[UUID]
    ) -> None:
        products = select(
            Product.id, Product.price, Product.price_updated_at, Product.is_archived
        ).where(Product.store_id == store_id, match_ids(Product.id, product_ids))
        overrides = select(BranchPrice).where(
            BranchPrice.branch_id == branch_id, match_ids(BranchPrice.product_id, product_ids)
        )
        self.products_by_id = {row.id: ProductState(*row) for row in session.execute(products)}
        self._overrides = {(row.product_id, row.scope): row for row in session.scalars(overrides)}

    def find_effective_price(self, product: ProductState, instant: datetime) -> Decimal | None:
        """Return None if the price was edited after instant, since only current rows are read."""
        price = product.price if product.price_updated_at <= instant else None
        for scope in PriceScope:
            override = self._overrides.get((product.id, scope))
            if override is None:
                continue
            is_expired = override.expires_at is not None and override.expires_at <= instant
            if override.updated_at > instant:
                price = None
            elif override.price is not None and not is_expired:
                price = override.price
        return price
