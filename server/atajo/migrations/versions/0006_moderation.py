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
    op.create_table(
        "user_blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("user_blocks_blocked_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("user_blocks_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("user_blocks_pkey")),
    )
    op.create_index(
        op.f("user_blocks_blocked_user_id_idx"), "user_blocks", ["blocked_user_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.BigInteger(), nullable=True),
        sa.Column("long_url", sa.String(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "phishing",
                "spam",
                "offensive",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["link_id"], ["links.id"], name=op.f("reports_link_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"],
            ["users.id"],
            name=op.f("reports_reported_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("reports_reporter_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reports_pkey")),
    )
    op.create_index(op.f("reports_link_id_idx"), "reports", ["link_id"], unique=False)
    op.create_index(
        op.f("reports_reported_user_id_idx"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("reports_reporter_id_idx"), "reports", ["reporter_id"], unique=False)


def downgrade() -> None:
    op.drop_table("reports")
    op.drop_table("user_blocks")
    op.drop_table("blocked_hosts")
