"""The demo store's trade, from the first of last month until now, so that months compare."""

from calendar import SATURDAY, TUESDAY
from datetime import datetime, timedelta
from decimal import Decimal
from typing import cast

from psycopg import Cursor, sql
from sqlalchemy.orm import Session

from dev.demo.branch import BulkRows, DemoBranch
from dev.demo.purchases import DemoSupplier, add_suppliers, receive_delivery
from dev.demo.shifts import run_shifts
from dev.demo.stock import count_stock, record_waste, transfer_stock
from ghalla.catalog.models import PriceChange, Product
from ghalla.clock import SAUDI_TIME_ZONE, get_current_time
from ghalla.reports.periods import ONE_DAY, get_saudi_midnight, list_dates
from ghalla.reports.rollups import rebuild_rollups
from ghalla.stores.audit import AuditAction, AuditEntry

REPRICED_PRODUCT_COUNT = 6
PRICE_INCREASE = Decimal("0.50")
OVERSOLD_NAME = "Parsley (bunch)"
# The deliveries of these products stop for the last days, which leaves them low on stock.
UNDELIVERED_NAMES = ("Okra", "Strawberries (punnet)", OVERSOLD_NAME)
UNDELIVERED_DURATION = timedelta(days=7)


def get_history_start() -> datetime:
    today = get_current_time().astimezone(SAUDI_TIME_ZONE).date()
    return get_saudi_midnight((today.replace(day=1) - ONE_DAY).replace(day=1))


def add_history(branches: list[DemoBranch], products: list[Product]) -> None:
    session, rows = branches[0].session, branches[0].rows
    now = get_current_time().astimezone(SAUDI_TIME_ZONE)
    suppliers = add_suppliers(session, products)
    dates = list_dates(get_history_start().date(), now.date())
    repriced_products = dict(zip(dates[-2::-3], products[:REPRICED_PRODUCT_COUNT], strict=False))
    for product in repriced_products.values():
        product.price -= PRICE_INCREASE
    for day in dates:
        midnight = get_saudi_midnight(day)
        if day in repriced_products:
            _raise_price(branches[0], repriced_products[day], midnight.replace(hour=5))
        if midnight.replace(hour=7) <= now:
            _prepare_stock(branches, suppliers, products, midnight)
        for branch in branches:
            run_shifts(branch, products, midnight, now)
    for branch in branches:
        branch.add_stock_levels()
    session.flush()
    # The audit log is read in id order.
    rows[AuditEntry].sort(key=lambda entry: entry["occurred_at"])
    _copy_rows(session, rows)
    rebuild_rollups(session, products[0].store_id)


def _prepare_stock(
    branches: list[DemoBranch],
    suppliers: list[DemoSupplier],
    products: list[Product],
    midnight: datetime,
) -> None:
    """Record the stock tasks that precede the opening of the day that starts at midnight."""
    if get_current_time() - midnight < UNDELIVERED_DURATION:
        branches[1].oversold_product = next(row for row in products if row.name_en == OVERSOLD_NAME)
        products = [product for product in products if product.name_en not in UNDELIVERED_NAMES]
    for branch in branches:
        record_waste(branch, products, midnight.replace(hour=5, minute=30))
        if midnight.weekday() == SATURDAY:
            count_stock(branch, products, midnight.replace(hour=6))
        for index, supplier in enumerate(suppliers):
            instant = midnight.replace(hour=6, minute=10 + 10 * index)
            receive_delivery(branch, supplier, products, instant)
    if midnight.weekday() == TUESDAY:
        transfer_stock(branches[0], branches[1], products[:3], midnight.replace(hour=6, minute=55))


def _raise_price(branch: DemoBranch, product: Product, instant: datetime) -> None:
    old_price = product.price
    product.price += PRICE_INCREASE
    branch.session.add(
        PriceChange(
            store_id=product.store_id,
            product_id=product.id,
            old_price=old_price,
            new_price=product.price,
            member_id=branch.manager.id,
            changed_at=instant,
        )
    )
    details = {"old_value": str(old_price), "new_value": str(product.price)}
    branch.add_audit_entry(
        AuditAction.PRICE_CHANGED, instant, branch.manager.id, product.name_ar, **details
    )


def _copy_rows(session: Session, rows_by_model: BulkRows) -> None:
    """Tables are filled in the order of their first rows, so a sale precedes its lines."""
    cursor = cast(Cursor, session.connection().connection.cursor())
    for model, rows in rows_by_model.items():
        columns = sql.SQL(", ").join(map(sql.Identifier, rows[0]))
        statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
            sql.Identifier(model.__tablename__), columns
        )
        with cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row(tuple(row.values()))
