"""Create the moderation tables."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "blocked_hosts",
        sa.Column("hostname", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("hostname", name=op.f("blocked_hosts_pkey")),
    )


def downgrade() -> None:
    op.drop_table("blocked_hosts")
