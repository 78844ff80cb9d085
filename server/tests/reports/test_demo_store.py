from collections import Counter

import pytest
import time_machine
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from dev.demo.catalog import PRICES_BY_NAME
from dev.demo.store import DEMO_SETUP, load_demo_store
from ghalla.catalog.models import Product
from ghalla.database import create_database_engine
from ghalla.inventory.models import MoveType, StockLevel, StockMove
from ghalla.reports.models import SalesRollup
from ghalla.sales.models import Sale, SaleType, Shift
from ghalla.stores.models import Branch
from tests.reports.support import parse_saudi_time

LOAD_TIME = parse_saudi_time("2026-05-01 18:30")


@pytest.fixture(scope="module")
def session():
    with create_temporary_database() as database_url:
        with time_machine.travel(LOAD_TIME.timestamp(), tick=False):
            load_demo_store(database_url)
        load_demo_store(database_url)
        engine = create_database_engine(database_url)
        with Session(engine) as session:
            yield session
        engine.dispose()


def test_loading_twice_gives_two_branches_with_the_original_first_by_name(session):
    names = session.scalars(select(Branch.name).order_by(Branch.name)).all()
    assert (len(names), names[0]) == (2, DEMO_SETUP.branch.name)


def test_each_level_equals_the_sum_of_its_moves(session):
    def sum_quantities(model):
        keys = (model.branch_id, model.product_id)
        return set(session.execute(select(*keys, func.sum(model.quantity)).group_by(*keys)))

    assert sum_quantities(StockLevel) == sum_quantities(StockMove)


def test_the_history_has_every_routine_type_of_move(session):
    expected = set(MoveType) - {MoveType.PURCHASE_REVERSAL, MoveType.COST_ADJUST}
    assert set(session.scalars(select(StockMove.type).distinct())) == expected


def test_sales_run_up_to_the_current_hour(session):
    assert (
        LOAD_TIME.replace(minute=0) < session.scalar(select(func.max(Sale.issued_at))) <= LOAD_TIME
    )


def test_each_branch_has_one_open_shift(session):
    branch_ids = session.scalars(select(Shift.branch_id).filter_by(closed_at=None))
    assert list(Counter(branch_ids).values()) == [1, 1]


def test_the_rollups_include_every_invoice(session):
    invoice_count = session.scalar(select(func.count()).where(Sale.type == SaleType.INVOICE))
    assert session.scalar(select(func.sum(SalesRollup.invoice_count))) == invoice_count


def test_price_changes_end_at_the_catalog_prices(session):
    rows = session.execute(select(Product.name_en, Product.price))
    assert {name: str(price) for name, price in rows} == PRICES_BY_NAME
