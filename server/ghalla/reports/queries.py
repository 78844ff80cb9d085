"""SQL fragments that several reports share.

The statements of the overview are built once, with parameters, because building one takes longer
than executing it.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    Label,
    Select,
    Subquery,
    Uuid,
    any_,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import Bundle, InstrumentedAttribute

from ghalla.catalog.models import Product, SellMode

AnySelect = Select[*tuple[Any, ...]]


def match_branches(branch_column: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """Match the ids in the parameter branch_ids."""
    return branch_column == any_(bindparam("branch_ids", type_=ARRAY(Uuid)))


def match_scope(
    branch_column: InstrumentedAttribute[UUID], date_column: InstrumentedAttribute[Any]
) -> ColumnElement[bool]:
    """Match the branches and dates of ReportScope.build_parameters."""
    is_in_period = date_column.between(bindparam("start_date"), bindparam("end_date"))
    return match_branches(branch_column) & is_in_period


def sum_column(column: InstrumentedAttribute[Any]) -> Label[Any]:
    """Return the sum of column under its own name, as zero when no row matches."""
    return func.coalesce(func.sum(column), 0).label(column.key)


def select_with_product(rows: Subquery, store_id: UUID | BindParameter[UUID]) -> AnySelect:
    """Select rows with a ReportProduct for their product_id, which the store may lack."""
    product: Bundle[Any] = Bundle(
        "product",
        rows.c.product_id.label("id"),
        func.coalesce(Product.name_ar, "").label("name_ar"),
        func.coalesce(Product.name_en, "").label("name_en"),
        func.coalesce(Product.sell_mode, SellMode.WEIGHT.value).label("sell_mode"),
    )
    is_same_product = (Product.id == rows.c.product_id) & (Product.store_id == store_id)
    return select(rows, product).outerjoin_from(rows, Product, is_same_product)
