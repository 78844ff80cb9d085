from decimal import Decimal
from uuid import UUID, uuid4

import pytest

from ghalla.clock import get_current_time
from ghalla.devices.models import FlagCode
from ghalla.inventory.ledger import MoveSource, NewMove, post_moves
from ghalla.inventory.models import MoveType, StockLevel, StockMove
from ghalla.sales.models import Sale, SaleType
from ghalla.stores.audit import AuditAction, AuditEntry
from ghalla.stores.models import Role, Store
from ghalla.stores.versioning import lock_store
from tests.sales.records import build_credit_note, enroll_member, list_flag_codes


def receive_stock(shop, product, quantity, cost):
    with shop.server.session_factory.begin() as session:
        lock_store(session, shop.store_id)
        store = session.get_one(Store, shop.store_id)
        move = NewMove(
            UUID(product["id"]), MoveType.PURCHASE, Decimal(quantity), cost=Decimal(cost)
        )
        post_moves(session, MoveSource(store, shop.branch_id, uuid4(), get_current_time()), [move])


def list_move_costs(shop, move_type):
    return sorted(str(move.cost) for move in shop.list_rows(StockMove, type=move_type))


def test_credit_note_is_stored_with_its_invoice_and_no_flags(shop, device, sale):
    device.apply_records(build_credit_note(device, sale, "0.500"))
    [note] = shop.list_rows(Sale, type=SaleType.CREDIT_NOTE)
    assert (str(note.original_sale_id), str(note.total), note.is_void) == (
        sale["id"],
        "4.25",
        False,
    )
    assert list_flag_codes(shop) == set()


def test_replayed_credit_note_restocks_once(shop, device, sale):
    record = build_credit_note(device, sale, "0.500")
    device.apply_records(record, record | {"id": str(uuid4())})
    assert shop.list_rows(StockLevel)[0].quantity == Decimal("-1.500")


@pytest.mark.parametrize(
    ("is_void", "action"), [(True, AuditAction.SALE_VOIDED), (False, AuditAction.SALE_RETURNED)]
)
def test_refund_is_audited(shop, device, sale, is_void, action):
    device.apply_records(build_credit_note(device, sale, "2.000", is_void=is_void))
    [entry] = shop.list_rows(AuditEntry, action=action)
    assert entry.details == {"amount": "17.00", "reason": "Poor quality"}


def test_goods_return_at_the_cost_with_which_they_left(shop, device, product):
    receive_stock(shop, product, "2", "6.00")
    sale = device.sell_product(product, "2.000")["payload"]
    receive_stock(shop, product, "10", "50.00")
    device.apply_records(build_credit_note(device, sale, "1.000"))
    assert list_move_costs(shop, MoveType.RETURN) == ["3.00"]


def test_costs_of_partial_returns_add_up_to_the_cost_of_the_sale(shop, device, product):
    receive_stock(shop, product, "10", "30.10")
    sale = device.sell_product(product, "1.000")["payload"]
    device.apply_records(
        build_credit_note(device, sale, "0.500"), build_credit_note(device, sale, "0.500")
    )
    assert list_move_costs(shop, MoveType.RETURN) == ["1.50", "1.51"]


def test_wasted_return_books_the_average_cost_and_leaves_the_level_unchanged(shop, device, product):
    receive_stock(shop, product, "2", "6.00")
    sale = device.sell_product(product, "2.000")["payload"]
    receive_stock(shop, product, "10", "50.00")
    device.apply_records(build_credit_note(device, sale, "2.000", waste_reason="spoiled"))
    [level] = shop.list_rows(StockLevel)
    assert (str(level.quantity), str(level.average_cost)) == ("10.000", "5.00")
    assert list_move_costs(shop, MoveType.WASTE) == ["-10.00"]


def test_refund_beyond_the_sold_quantity_is_flagged(shop, device, sale):
    device.apply_records(
        build_credit_note(device, sale, "1.500"), build_credit_note(device, sale, "0.501")
    )
    assert list_flag_codes(shop) == {FlagCode.EXCESS_REFUND}


def test_credit_note_of_an_unknown_invoice_is_stored_and_flagged(shop, device, sale):
    device.apply_records(build_credit_note(device, sale | {"id": str(uuid4())}, "1.000"))
    assert list_flag_codes(shop) == {FlagCode.MISSING_REFERENCE}


@pytest.mark.parametrize(
    ("is_approved", "expected_codes"), [(True, set()), (False, {FlagCode.PERMISSION_DENIED})]
)
def test_refund_by_a_cashier_needs_approval(shop, device, sale, is_approved, expected_codes):
    options = {
        "actor_id": enroll_member(shop, device, Role.CASHIER).get_member_id(),
        "approved_by": device.member_id if is_approved else None,
    }
    device.apply_records(build_credit_note(device, sale, "1.000", options))
    assert list_flag_codes(shop) == expected_codes
