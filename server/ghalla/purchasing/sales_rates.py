"""The recent average daily sales of a branch, from which devices draft a buying list."""

from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.inventory.models import MoveType, StockLevel, StockMove
from ghalla.purchasing.schemas import SalesRate

DAY = timedelta(days=1)
# A whole week counts each weekday once, whatever the time of the request.
SALES_WINDOW = 7 * DAY


def compute_sales_rates(session: Session, branch_id: UUID) -> list[SalesRate]:
    now = get_current_time()
    # One index range for each product, so older moves are never read.
    sales = (
        select(
            (-func.sum(StockMove.quantity)).label("quantity"),
            func.min(StockMove.occurred_at).label("first_sold_at"),
        )
        .where(
            StockMove.branch_id == StockLevel.branch_id,
            StockMove.product_id == StockLevel.product_id,
            StockMove.occurred_at > now - SALES_WINDOW,
            StockMove.type.in_([MoveType.SALE, MoveType.RETURN]),
        )
        .lateral()
    )
    rows = session.execute(
        select(StockLevel.product_id, sales.c.quantity, sales.c.first_sold_at)
        .join_from(StockLevel, sales, true())
        .where(StockLevel.branch_id == branch_id, sales.c.quantity > 0)
    ).all()
    first_sold_at = min((row.first_sold_at for row in rows), default=now)
    day_count = max(1, ceil((now - first_sold_at) / DAY))
    return [
        SalesRate(product_id=row.product_id, daily_quantity=row.quantity / day_count)
        for row in rows
    ]
