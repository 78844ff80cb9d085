"""Allow a certificate that was restored without its API secret"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.alter_column("csids", "encrypted_secret", nullable=True)


def downgrade() -> None:
    op.alter_column("csids", "encrypted_secret", nullable=False)
