"""Writes of many rows in one statement, several times faster than a flush of ORM objects."""

from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from ghalla.database import Base

Rows = Sequence[Mapping[str, object]]
"""Column values by name. Every row has the same keys."""


def insert_rows(session: Session, model: type[Base], rows: Rows) -> None:
    if rows:
        _execute_statement(session, _build_insert(model, tuple(rows[0])), rows)


def upsert_rows(session: Session, model: type[Base], rows: Rows) -> None:
    """Like insert_rows, but update a row whose primary key exists."""
    if rows:
        _execute_statement(session, _build_upsert(model, tuple(rows[0])), rows)


def _execute_statement(session: Session, statement: Insert, rows: Rows) -> None:
    session.flush()
    # One JSON parameter, because converting each value in Python takes longer than the INSERT.
    session.connection().execute(statement, {"rows": to_json(rows).decode()})


@cache
def _build_insert(model: type[Base], names: tuple[str, ...]) -> Insert:
    table = model.metadata.tables[model.__tablename__]
    columns = [column(name, table.c[name].type) for name in names]
    records = func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
    source = select(records.table_valued(*columns).render_derived(with_types=True))
    return insert(table).from_select(names, source)


@cache
def _build_upsert(model: type[Base], names: tuple[str, ...]) -> Insert:
    statement = _build_insert(model, names)
    key_names = [key.name for key in statement.table.primary_key]
    return statement.on_conflict_do_update(
        index_elements=key_names,
        set_={name: statement.excluded[name] for name in names if name not in key_names},
    )
