"""Pages of received purchases, for those that devices no longer keep."""

from sqlalchemy import tuple_

from ghalla.purchasing.models import Purchase
from ghalla.purchasing.schemas import PurchasePage, PurchasePageQuery, PurchaseResponse
from ghalla.stores.access import Caller
from ghalla.stores.models import Branch

PAGE_SIZE = 30


def list_purchases(caller: Caller, query: PurchasePageQuery) -> PurchasePage:
    statement = (
        caller.select_rows(Purchase)
        .filter_by(branch_id=caller.get_row(Branch, query.branch_id).id)
        .where(tuple_(Purchase.received_at, Purchase.id) < (query.received_before, query.last_id))
        .order_by(Purchase.received_at.desc(), Purchase.id.desc())
    )
    if query.supplier_id:
        statement = statement.filter_by(supplier_id=query.supplier_id)
    rows = caller.session.scalars(statement.limit(PAGE_SIZE + 1)).all()
    return PurchasePage(
        purchases=[PurchaseResponse.model_validate(row) for row in rows[:PAGE_SIZE]],
        has_more=len(rows) > PAGE_SIZE,
    )
