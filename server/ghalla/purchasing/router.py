from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ghalla.purchasing import history
from ghalla.purchasing.sales_rates import compute_sales_rates
from ghalla.purchasing.schemas import PurchasePage, PurchasePageQuery, SalesRate
from ghalla.stores.access import StockManager
from ghalla.stores.models import Branch

router = APIRouter(prefix="/purchases", tags=["purchasing"])


@router.get("")
def list_purchases(
    query: Annotated[PurchasePageQuery, Query()], caller: StockManager
) -> PurchasePage:
    return history.list_purchases(caller, query)


@router.get("/sales-rates")
def list_sales_rates(branch_id: UUID, caller: StockManager) -> list[SalesRate]:
    return compute_sales_rates(caller.session, caller.get_row(Branch, branch_id).id)
