from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ghalla.inventory.history import read_count_page, read_move_page
from ghalla.inventory.models import StockCount
from ghalla.inventory.schemas import CountLineResponse, CountPage, StockMovePage
from ghalla.stores.access import StockManager
from ghalla.stores.models import Branch

router = APIRouter(prefix="/stock", tags=["inventory"])


@router.get("/moves")
def list_stock_moves(
    caller: StockManager,
    branch_id: UUID,
    product_id: UUID,
    before: Annotated[int | None, Query(ge=1, le=2**53 - 1)] = None,
) -> StockMovePage:
    return read_move_page(caller, caller.get_row(Branch, branch_id), product_id, before)


@router.get("/counts")
def list_stock_counts(
    caller: StockManager, branch_id: UUID, before: UUID | None = None
) -> CountPage:
    return read_count_page(caller, caller.get_row(Branch, branch_id), before)


@router.get("/counts/{count_id}/lines")
def list_stock_count_lines(caller: StockManager, count_id: UUID) -> list[CountLineResponse]:
    count = caller.get_row(StockCount, count_id)
    return [CountLineResponse.model_validate(line) for line in count.lines]
