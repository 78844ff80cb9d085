from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from ghalla.database import Base


def test_migrations_produce_the_schema_of_the_models(server):
    with server.session_factory() as session:
        context = MigrationContext.configure(session.connection())
        assert compare_metadata(context, Base.metadata) == []
