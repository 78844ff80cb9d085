from datetime import timedelta
from decimal import Decimal
from itertools import permutations
from uuid import UUID, uuid4

import pytest

from ghalla.catalog.branch_catalog import BranchCatalog
from ghalla.catalog.models import PriceChange, Product
from ghalla.clock import get_current_time
from tests.support.device import build_product

HOUR = timedelta(hours=1)


def build_price_record(device, product, new_price, occurred_at=None, **fields):
    payload = {
        "id": str(uuid4()),
        "product_id": product["id"],
        "old_price": product["price"],
        "new_price": new_price,
    }
    return device.build_record("price_change", payload | fields, occurred_at)


def find_price(shop, product, branch_id=None, instant=None):
    [row] = shop.list_rows(Product, id=UUID(product["id"]))
    with shop.server.session_factory() as session:
        catalog = BranchCatalog(session, shop.store_id, branch_id or shop.branch_id, {row.id})
    return catalog.find_effective_price(row, instant or get_current_time())


@pytest.fixture
def product(device):
    return device.add_product(price="6.00")


@pytest.mark.parametrize("scope", ["store", "branch"])
def test_older_price_edit_loses_with_409(shop, device, product, scope):
    older = build_price_record(device, product, "7.00", scope=scope)
    newer = build_price_record(device, product, "9.00", scope=scope)
    assert [result["status"] for result in device.push_records(newer, older)] == [200, 409]
    assert find_price(shop, product) == Decimal("9.00")


def test_losing_price_edit_stays_in_the_history(shop, device, product):
    older, newer = (build_price_record(device, product, price) for price in ("7.00", "9.00"))
    device.push_records(newer, older)
    assert len(shop.list_rows(PriceChange)) == 2


def test_rename_does_not_revert_a_price(shop, device, product):
    device.apply_records(build_price_record(device, product, "7.50"))
    device.apply_records(device.build_record("product", product | {"name_en": "Tomato"}))
    assert find_price(shop, product) == Decimal("7.50")


def test_future_timestamp_cannot_block_later_edits(shop, device, product):
    next_year = get_current_time() + timedelta(days=365)
    device.apply_records(
        build_price_record(device, product, "1.00", next_year, updated_at=next_year.isoformat())
    )
    device.push_records(build_price_record(device, product, "7.50"))
    assert find_price(shop, product) == Decimal("7.50")


def test_branch_price_overrides_a_later_store_price_at_its_branch_only(shop, device, product):
    device.apply_records(
        build_price_record(device, product, "5.00", scope="branch"),
        build_price_record(device, product, "7.50"),
    )
    assert find_price(shop, product) == Decimal("5.00")
    assert find_price(shop, product, shop.add_branch()) == Decimal("7.50")


def test_expired_price_falls_back_to_the_branch_price(shop, device, product):
    expires_at = get_current_time() + HOUR
    device.apply_records(
        build_price_record(
            device, product, "3.00", scope="branch_today", expires_at=expires_at.isoformat()
        ),
        build_price_record(device, product, "5.00", scope="branch"),
    )
    assert find_price(shop, product) == Decimal("3.00")
    assert find_price(shop, product, instant=expires_at) == Decimal("5.00")


def test_removed_override_falls_back_to_the_store_price(shop, device, product):
    device.apply_records(
        build_price_record(device, product, "5.00", scope="branch"),
        build_price_record(device, product, "6.00", scope="branch", is_removal=True),
        build_price_record(device, product, "7.50"),
    )
    assert find_price(shop, product) == Decimal("7.50")


@pytest.mark.parametrize("scope", ["store", "branch"])
def test_price_edited_after_the_instant_is_omitted(shop, device, product, scope):
    instant = get_current_time()
    device.apply_records(build_price_record(device, product, "7.50", scope=scope))
    assert find_price(shop, product, instant=instant) is None


@pytest.mark.parametrize(
    "fields",
    [
        {"scope": "store", "is_removal": True},
        {"scope": "branch_today"},
        {"scope": "branch", "expires_at": "2030-01-01T00:00:00Z"},
    ],
)
def test_inconsistent_scope_is_refused(device, product, fields):
    [result] = device.push_records(build_price_record(device, product, "5.00", **fields))
    assert result["status"] == 422


def test_other_branch_pulls_neither_the_override_nor_its_history(shop, device, product):
    device.apply_records(
        build_price_record(device, product, "5.00", scope="branch"),
        build_price_record(device, product, "7.50"),
    )
    changes = shop.register_device(shop.add_branch()).pull_page()["changes"]["catalog"]
    assert changes["branch_prices"] == []
    assert [change["new_price"] for change in changes["price_changes"]] == ["7.50"]


def test_pull_omits_history_older_than_90_days(device, product):
    now = get_current_time()
    device.push_records(
        build_price_record(device, product, "1.00", now - timedelta(days=91)),
        build_price_record(device, product, "2.00", now - timedelta(days=89)),
    )
    changes = device.pull_page()["changes"]["catalog"]["price_changes"]
    assert [change["new_price"] for change in changes] == ["2.00"]


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_price_does_not_depend_on_the_replay_order(shop, device, order):
    product = build_product(price="6.00", price_updated_at=get_current_time().isoformat())
    records = [
        device.build_record("product", product),
        build_price_record(device, product, "7.50"),
        device.build_record("product", product | {"name_en": "Renamed"}),
    ]
    device.push_records(*(records[index] for index in order))
    assert find_price(shop, product) == Decimal("7.50")
