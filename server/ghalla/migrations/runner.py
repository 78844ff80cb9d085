from functools import cache
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "ghalla:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def is_schema_current(connection: Connection) -> bool:
    return MigrationContext.configure(connection).get_current_revision() == _get_latest_revision()


@cache
def _get_latest_revision() -> str | None:
    return ScriptDirectory(Path(__file__).parent).get_current_head()
