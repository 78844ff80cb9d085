"""Alembic's entry point. The database comes from the caller or from DATABASE_URL."""

import os

from alembic import context

import ghalla.main  # noqa: F401 (registers every model on Base.metadata)
from ghalla.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
