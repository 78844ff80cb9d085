"""The demo store's waste, counts and transfers."""

from datetime import datetime
from uuid import uuid4

from dev.demo.branch import DemoBranch
from dev.demo.demand import round_quantity
from ghalla.catalog.models import Product
from ghalla.inventory.costing import Move
from ghalla.inventory.models import MoveType, StockCount, StockCountLine, Transfer, WasteReason

WASTE_REASON_WEIGHTS = {WasteReason.SPOILED: 7, WasteReason.DAMAGED: 2, WasteReason.EXPIRED: 1}


def record_waste(branch: DemoBranch, products: list[Product], instant: datetime) -> None:
    random = branch.random
    for product in random.sample(products, 5):
        available_quantity = float(branch.balances[product.id].quantity)
        quantity = round_quantity(product, available_quantity * random.uniform(0.03, 0.12))
        (reason,) = random.choices(list(WASTE_REASON_WEIGHTS), list(WASTE_REASON_WEIGHTS.values()))
        if quantity > 0:
            move = Move(MoveType.WASTE, -quantity, reference_id=uuid4())
            branch.post_move(product.id, move, instant, reason)


def count_stock(branch: DemoBranch, products: list[Product], instant: datetime) -> None:
    count = StockCount(
        **branch.scope_columns, id=uuid4(), member_id=branch.manager.id, submitted_at=instant
    )
    for product in products:
        balance = branch.balances[product.id]
        variance_ratio = branch.random.uniform(-0.04, 0.01)
        variance = round_quantity(product, float(balance.quantity) * variance_ratio)
        move = Move(MoveType.COUNT_ADJUST, variance, reference_id=count.id)
        branch.count_times[product.id] = instant
        count.lines.append(
            StockCountLine(
                **branch.scope_columns,
                product_id=product.id,
                counted_at=instant,
                counted_quantity=balance.quantity + variance,
                unit_cost=balance.average_cost,
                variance=variance,
                variance_cost=branch.post_move(product.id, move, instant),
            )
        )
    branch.session.add(count)


def transfer_stock(
    source: DemoBranch, destination: DemoBranch, products: list[Product], instant: datetime
) -> None:
    transfer = Transfer(
        id=uuid4(),
        store_id=source.device.store_id,
        source_branch_id=source.device.branch_id,
        destination_branch_id=destination.device.branch_id,
        member_id=source.manager.id,
    )
    source.session.add(transfer)
    for product in products:
        quantity = source.balances[product.id].quantity // 8
        outgoing = Move(MoveType.TRANSFER_OUT, -quantity, reference_id=transfer.id)
        cost = source.post_move(product.id, outgoing, instant)
        incoming = Move(MoveType.TRANSFER_IN, quantity, -cost, transfer.id)
        destination.post_move(product.id, incoming, instant)
