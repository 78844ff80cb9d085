from decimal import Decimal
from uuid import UUID, uuid4

from hypothesis import HealthCheck, given, settings, strategies
from sqlalchemy import event

from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType
from ghalla.stores.models import Store
from ghalla.stores.versioning import lock_store
from tests.support.device import build_product
from tests.support.stock import (
    build_waste_record,
    count_stock,
    get_instant,
    read_level,
    receive_stock,
    sum_moves,
)

# Few distinct hours, so that moves and counts often share an instant.
STOCK_EVENTS = strategies.lists(
    strategies.fixed_dictionaries(
        {
            "kind": strategies.sampled_from(["purchase", "waste", "count"]),
            "hour": strategies.integers(1, 5),
            "quantity": strategies.decimals("0.001", "99", places=3),
            "id": strategies.uuids(),
        }
    ),
    min_size=2,
    max_size=8,
)


def test_receipt_into_negative_stock_posts_a_cost_adjustment(shop, device, product):
    device.sell_product(product, "60.000")
    receive_stock(shop, product, "10", "40.00")
    assert read_level(shop, product) == ("0.000", "4.00")
    assert sum_moves(shop, type=MoveType.COST_ADJUST) == ("0.000", "-10.00")


def test_sale_from_cartons_leaves_the_purchase_total_unchanged(shop, device):
    product = device.add_product()
    receive_stock(shop, product, "68.400", "180.00")
    device.sell_product(product, "1.250")
    assert read_level(shop, product) == ("67.150", "2.63")
    assert sum_moves(shop, type=MoveType.PURCHASE) == ("68.400", "180.00")


def test_eight_line_sale_of_counted_products_takes_three_statements(server, shop, device):
    products = [build_product() for _ in range(8)]
    for product in products:
        count_stock(device, product, "5.000", hour=1)
    moves = [NewMove(UUID(product["id"]), MoveType.SALE, Decimal(-1)) for product in products]
    commands = []
    with server.session_factory.begin() as session:
        lock_store(session, shop.store_id)
        store = session.get_one(Store, shop.store_id)
        session.refresh(store, ["former_day_starts"])

        @event.listens_for(session.connection(), "before_cursor_execute", named=True)
        def record_command(statement, **_arguments):
            commands.append(statement.split()[0])

        post_moves(session, MoveSource(store, shop.branch_id, uuid4(), get_instant(2)), moves)
    assert sorted(commands) == ["INSERT", "INSERT", "SELECT"]


def post_event(shop, device, product, stock_event):
    quantity, hour = str(stock_event["quantity"]), stock_event["hour"]
    match stock_event["kind"]:
        case "purchase":
            receive_stock(shop, product, quantity, "10.00", hour)
        case "waste":
            device.apply_records(build_waste_record(device, product, quantity, hour))
        case "count":
            count_stock(device, product, quantity, hour, str(stock_event["id"]))


def compute_chronological_quantity(stock_events):
    quantity = Decimal(0)
    for stock_event in sorted(
        stock_events, key=lambda item: (item["hour"], item["kind"] == "count", item["id"])
    ):
        match stock_event["kind"]:
            case "purchase":
                quantity += stock_event["quantity"]
            case "waste":
                quantity -= stock_event["quantity"]
            case "count":
                quantity = stock_event["quantity"]
    return f"{quantity:.3f}"


# The examples share a store, and each has a product of its own.
@settings(
    max_examples=60, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(stock_events=STOCK_EVENTS)
def test_any_arrival_order_gives_the_chronological_quantity(shop, device, stock_events):
    product = build_product()
    for stock_event in stock_events:
        post_event(shop, device, product, stock_event)
    level_quantity, _ = read_level(shop, product)
    moved_quantity, _ = sum_moves(shop, product_id=product["id"])
    assert level_quantity == moved_quantity == compute_chronological_quantity(stock_events)
