"""Compress new XML documents with LZ4, which is faster than the default"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # LZ4 is an option of the PostgreSQL build.
    statement = "SELECT enumvals FROM pg_settings WHERE name = 'default_toast_compression'"
    if "lz4" in (op.get_bind().scalar(sa.text(statement)) or []):
        op.execute("ALTER TABLE documents ALTER COLUMN xml SET COMPRESSION lz4")


def downgrade() -> None:
    op.execute("ALTER TABLE documents ALTER COLUMN xml SET COMPRESSION default")
