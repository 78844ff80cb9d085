"""Store prices and their branch overrides. Within a scope, the latest edit wins."""

from datetime import datetime

from ghalla.catalog.models import BranchPrice, PriceChange, PriceScope, Product
from ghalla.catalog.schemas import PriceChangeData, PriceChangeRecord
from ghalla.catalog.service import get_edit_time
from ghalla.devices.records import RecordContext, RecordRun
from ghalla.stores.audit import AuditAction


def change_prices(run: RecordRun[PriceChangeRecord]) -> None:
    first_context, _ = run[0]
    products = first_context.find_rows(Product, {record.payload.product_id for _, record in run})
    for context, record in run:
        _change_price(context, record, products.get(record.payload.product_id))


def _change_price(
    context: RecordContext, record: PriceChangeRecord, product: Product | None
) -> None:
    change, edited_at = record.payload, get_edit_time(record)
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
