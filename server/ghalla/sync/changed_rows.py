"""The queries of a pull. They are built once, because that takes longer than executing them."""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import Select, bindparam, literal, select, union_all
from sqlalchemy.orm import Session

from ghalla.devices.changes import build_change_parameters
from ghalla.devices.models import Device
from ghalla.sync.registry import QUERIES_BY_DOMAIN, Changes

PAGE_SIZE = 1000

QUERIES_BY_FIELD = {
    f"{domain}.{field}": query.where(
        query.selected_columns.version > bindparam("start_version"),
        query.selected_columns.version <= bindparam("end_version"),
    )
    for domain, queries in QUERIES_BY_DOMAIN.items()
    for field, query in queries.items()
}


@dataclass(frozen=True)
class Page:
    changes: Changes
    end_version: int


def read_page(session: Session, device: Device, start_version: int, latest_version: int) -> Page:
    """Return about PAGE_SIZE rows after start_version. A page never splits a transaction."""
    parameters = build_change_parameters(device) | {
        "start_version": start_version,
        "end_version": latest_version,
    }
    has_changed = start_version < latest_version
    changed_fields = (
        session.execute(_select_changed_fields(PAGE_SIZE), parameters).all() if has_changed else []
    )
    end_version = next((row.page_end for row in changed_fields), None) or latest_version
    parameters["end_version"] = end_version
    rows_by_field = {
        row.field: session.scalars(QUERIES_BY_FIELD[row.field], parameters).all()
        for row in changed_fields
    }
    changes = {
        domain: {field: rows_by_field.get(f"{domain}.{field}", []) for field in queries}
        for domain, queries in QUERIES_BY_DOMAIN.items()
    }
    return Page(Changes.model_validate(changes), end_version)


@cache
def _select_changed_fields(page_size: int) -> Select[str, int | None]:
    """Select each field that has changed, with the version of row page_size if there is one."""
    versions = union_all(
        *(
            query.with_only_columns(literal(field).label("field"), query.selected_columns.version)
            .order_by(query.selected_columns.version)
            .limit(page_size)
            for field, query in QUERIES_BY_FIELD.items()
        )
    ).cte()
    page_end = select(versions.c.version).order_by(versions.c.version).offset(page_size - 1)
    return select(
        versions.c.field, page_end.limit(1).scalar_subquery().label("page_end")
    ).distinct()
