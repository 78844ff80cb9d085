"""Stock records, and reads of the ledger."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from ghalla.clock import get_current_time
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType, StockLevel, StockMove
from ghalla.stores.models import Store
from ghalla.stores.versioning import lock_store

DAY_START = (get_current_time() - timedelta(days=3)).replace(hour=0, minute=0)


def get_instant(hour):
    return DAY_START + timedelta(hours=hour)


def receive_stock(shop, product, quantity, cost, hour=0, branch_id=None):
    move = NewMove(UUID(product["id"]), MoveType.PURCHASE, Decimal(quantity), cost=Decimal(cost))
    with shop.server.session_factory.begin() as session:
        lock_store(session, shop.store_id)
        store = session.get_one(Store, shop.store_id)
        source = MoveSource(store, branch_id or shop.branch_id, uuid4(), get_instant(hour))
        post_moves(session, source, [move])


def build_count_record(device, product, quantity, hour, count_id=None):
    line = {
        "product_id": product["id"],
        "counted_quantity": quantity,
        "counted_at": get_instant(hour).isoformat(),
    }
    payload = {"id": count_id or str(uuid4()), "category_id": None, "lines": [line]}
    return device.build_record("stock_count", payload)


def count_stock(device, product, quantity, hour, count_id=None):
    """Push a count of one product, and return the count's id."""
    record = build_count_record(device, product, quantity, hour, count_id)
    device.apply_records(record)
    return record["payload"]["id"]


def build_waste_record(device, product, quantity, hour=12, reason="spoiled"):
    payload = {
        "id": str(uuid4()),
        "product_id": product["id"],
        "quantity": quantity,
        "reason": reason,
    }
    return device.build_record("waste", payload, get_instant(hour))


def build_transfer_record(device, product, quantity, branch_id, hour=12):
    line = {"product_id": product["id"], "quantity": quantity}
    payload = {"destination_branch_id": str(branch_id), "lines": [line]}
    return device.build_record("transfer", payload, get_instant(hour))


def read_level(shop, product, branch_id=None):
    """Return the quantity and the average cost."""
    [level] = shop.list_rows(
        StockLevel, product_id=product["id"], branch_id=branch_id or shop.branch_id
    )
    return str(level.quantity), str(level.average_cost)


def sum_moves(shop, **filters):
    """Return the total quantity and the total cost."""
    moves = shop.list_rows(StockMove, **filters)
    return f"{sum(move.quantity for move in moves):.3f}", f"{sum(move.cost for move in moves):.2f}"
