"""Store prices and their branch overrides. Within a scope, the latest edit wins."""

from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ghalla.catalog.models import BranchPrice, PriceChange, PriceScope, Product
from ghalla.catalog.schemas import PriceChangeData, PriceChangeRecord
from ghalla.catalog.service import get_edit_time
from ghalla.devices.records import RecordContext
from ghalla.stores.audit import AuditAction


def find_effective_prices(
    session: Session, branch_id: UUID, products: Collection[Product], instant: datetime
) -> dict[UUID, Decimal]:
    """Return the price in effect at branch_id at instant, by product id, in one query.

    A product is omitted if its price was edited after instant, since only current rows are read.
    """
    prices = {row.id: row.price for row in products if row.price_updated_at <= instant}
    overrides = session.scalars(
        select(BranchPrice).where(
            BranchPrice.branch_id == branch_id,
            BranchPrice.product_id.in_([product.id for product in products]),
        )
    )
    for override in sorted(overrides, key=lambda row: list(PriceScope).index(row.scope)):
        is_expired = override.expires_at is not None and override.expires_at <= instant
        if override.updated_at > instant:
            prices.pop(override.product_id, None)
        elif override.price is not None and not is_expired:
            prices[override.product_id] = override.price
    return prices


def change_price(context: RecordContext, record: PriceChangeRecord) -> None:
    change, edited_at = record.payload, get_edit_time(record)
    product = context.find_row(Product, change.product_id)
    _add_history_entry(context, product.name_ar if product else "", change, edited_at)
    if change.scope is not PriceScope.STORE:
        _save_branch_price(context, change, edited_at)
    elif product and product.price_updated_at > edited_at:
        context.mark_superseded(product)
    elif product:
        product.price = change.new_price
        product.price_updated_at = edited_at


def _save_branch_price(
    context: RecordContext, change: PriceChangeData, edited_at: datetime
) -> None:
    key = {
        "branch_id": context.device.branch_id,
        "product_id": change.product_id,
        "scope": change.scope,
    }
    existing = context.session.get(BranchPrice, key)
    if existing and existing.updated_at > edited_at:
        context.mark_superseded(existing)
        return
    context.session.merge(
        BranchPrice(
            store_id=context.device.store_id,
            price=None if change.is_removal else change.new_price,
            expires_at=change.expires_at,
            updated_at=edited_at,
            **key,
        )
    )


def _add_history_entry(
    context: RecordContext, product_name: str, change: PriceChangeData, edited_at: datetime
) -> None:
    context.session.add(
        PriceChange(
            store_id=context.device.store_id,
            branch_id=None if change.scope is PriceScope.STORE else context.device.branch_id,
            member_id=context.record.actor_id,
            changed_at=edited_at,
            **change.model_dump(exclude={"expires_at", "updated_at"}),
        )
    )
    context.add_audit_entry(
        AuditAction.PRICE_CHANGED,
        product_name,
        old_value=f"{change.old_price:.2f}",
        new_value=f"{change.new_price:.2f}",
    )
