"""Create the rate limit and service host tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("reset_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("usage_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", "reset_at", name=op.f("rate_limit_counters_pkey")),
    )
    op.create_table(
        "service_hosts",
        sa.Column("hostname", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("hostname", name=op.f("service_hosts_pkey")),
    )


def downgrade() -> None:
    op.drop_table("service_hosts")
    op.drop_table("rate_limit_counters")
