"""Pages of a branch's moves and counts. A cursor is the id of the last row of the previous page."""

from uuid import UUID

from sqlalchemy import case, func, select, true, tuple_

from ghalla.errors import NotFoundError
from ghalla.inventory.models import StockCount, StockCountLine, StockMove, Transfer
from ghalla.inventory.schemas import (
    CountPage,
    CountSummaryResponse,
    StockMovePage,
    StockMoveResponse,
)
from ghalla.stores.access import Caller
from ghalla.stores.models import Branch

MOVE_PAGE_SIZE = 50
COUNT_PAGE_SIZE = 20


def read_move_page(
    caller: Caller, branch: Branch, product_id: UUID, cursor: int | None
) -> StockMovePage:
    other_branch_id = select(
        case(
            (Transfer.source_branch_id == branch.id, Transfer.destination_branch_id),
            else_=Transfer.source_branch_id,
        )
    ).where(Transfer.id == StockMove.reference_id, Transfer.store_id == branch.store_id)
    statement = (
        select(StockMove.__table__, other_branch_id.label("other_branch_id"))
        .where(StockMove.branch_id == branch.id, StockMove.product_id == product_id)
        .order_by(StockMove.occurred_at.desc(), StockMove.id.desc())
        .limit(MOVE_PAGE_SIZE + 1)
    )
    if cursor is not None:
        last_move = caller.session.scalar(caller.select_rows(StockMove).filter_by(id=cursor))
        if last_move is None:
            raise NotFoundError(StockMove.__name__, cursor)
        statement = statement.where(
            tuple_(StockMove.occurred_at, StockMove.id) < (last_move.occurred_at, last_move.id)
        )
    rows = caller.session.execute(statement).all()
    moves = [StockMoveResponse.model_validate(row) for row in rows[:MOVE_PAGE_SIZE]]
    return StockMovePage(moves=moves, next_cursor=moves[-1].id if len(rows) > len(moves) else None)


def read_count_page(caller: Caller, branch: Branch, cursor: UUID | None) -> CountPage:
    totals = (
        select(
            func.count().label("line_count"),
            func.sum(StockCountLine.variance_cost).label("variance_cost"),
        )
        .where(StockCountLine.count_id == StockCount.id)
        .lateral()
    )
    statement = (
        select(StockCount.__table__, totals)
        .join_from(StockCount, totals, true())
        .where(StockCount.branch_id == branch.id)
        .order_by(StockCount.submitted_at.desc(), StockCount.id.desc())
        .limit(COUNT_PAGE_SIZE + 1)
    )
    if cursor is not None:
        last_count = caller.get_row(StockCount, cursor)
        statement = statement.where(
            tuple_(StockCount.submitted_at, StockCount.id) < (last_count.submitted_at, cursor)
        )
    rows = caller.session.execute(statement).all()
    counts = [CountSummaryResponse.model_validate(row) for row in rows[:COUNT_PAGE_SIZE]]
    return CountPage(counts=counts, next_cursor=counts[-1].id if len(rows) > len(counts) else None)
