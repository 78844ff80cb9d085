"""Index the negative stock levels, which every overview report counts"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        op.f("ix_stock_levels_branch_id"),
        "stock_levels",
        ["branch_id"],
        postgresql_where=sa.text("quantity < 0"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_stock_levels_branch_id"), table_name="stock_levels")
