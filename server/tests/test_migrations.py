from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from ghalla.database import Base
from ghalla.migrations.runner import create_alembic_config, migrate_database
from tests.support.servers import open_server
from tests.support.shop import Shop

FIRST_RELEASED_REVISION = "0003"


def read_all_tables(server):
    with server.session_factory() as session:
        return {
            name: session.scalars(text(f"SELECT item::text FROM {name} AS item ORDER BY 1")).all()
            for name in Base.metadata.tables
        }


def test_migrations_produce_the_schema_of_the_models(server):
    with server.session_factory() as session:
        context = MigrationContext.configure(session.connection())
        assert compare_metadata(context, Base.metadata) == []


def test_upgrade_keeps_every_row_of_the_first_release():
    with create_temporary_database() as url, open_server(create_dev_settings(url)) as server:
        device = Shop.create(server).add_device()
        device.sell_product(device.add_product())
        command.downgrade(create_alembic_config(url), FIRST_RELEASED_REVISION)
        expected_tables = read_all_tables(server)
        migrate_database(url)
        assert len(expected_tables["documents"]) == 1
        assert read_all_tables(server) == expected_tables
