"""The declarative base, column types and the per-request session."""

from collections.abc import AsyncIterator, Callable, Iterable, Iterator
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Numeric,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, registry, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5
MAX_OPEN_SESSIONS = 32
"""Below the 40 threads that run endpoints. With more sessions than threads, requests that wait for
a connection can occupy every thread, while those that hold a connection wait for a thread."""

ResultT = TypeVar("ResultT")

IdColumn = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]
MoneyColumn = Annotated[Decimal, mapped_column(Numeric(10, 2))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(10, 3))]
# Sums and products of the two types above, wide enough that valid operands cannot overflow.
MoneySumColumn = Annotated[Decimal, mapped_column(Numeric(20, 2))]
QuantitySumColumn = Annotated[Decimal, mapped_column(Numeric(16, 3))]

SessionFactory = sessionmaker[Session]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def match_ids(id_column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like id_column.in_(ids), with one parameter, so the SQL is the same for any number of ids."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


async def run_in_session(request: Request, work: Callable[[Session], ResultT]) -> ResultT:
    """Run work in a transaction of its own, for an asynchronous endpoint."""

    def run_transaction() -> ResultT:
        with request.app.state.session_factory() as session:
            result = work(session)
            session.commit()
        return result

    async with request.app.state.session_semaphore:
        return await run_in_threadpool(run_transaction)


async def acquire_session_permit(request: Request) -> AsyncIterator[None]:
    async with request.app.state.session_semaphore:
        yield


def open_session(
    request: Request, _permit: Annotated[None, Depends(acquire_session_permit, scope="function")]
) -> Iterator[Session]:
    """Commit when the endpoint returns and roll back when it raises."""
    with request.app.state.session_factory() as session:
        yield session
        session.commit()


# scope="function" commits before the response is sent, so a 200 means that the data is durable.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
