"""Make issued XML documents append-only"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute(
        """
        CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON documents
        FOR EACH STATEMENT EXECUTE FUNCTION reject_modification()
        """
    )


def downgrade() -> None:
    op.execute("DROP TRIGGER append_only ON documents")
