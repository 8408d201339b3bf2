"""Create the preview and destination check tables."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "destination_checks",
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("link_id", sa.BigInteger(), nullable=False),
        sa.Column("checked_url", sa.String(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["links.id"],
            name=op.f("destination_checks_link_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("link_id", name=op.f("destination_checks_pkey")),
    )
    op.create_index(
        op.f("destination_checks_next_attempt_at_idx"),
        "destination_checks",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "preview_requests",
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("link_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["links.id"],
            name=op.f("preview_requests_link_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("link_id", name=op.f("preview_requests_pkey")),
    )
    op.create_index(
        op.f("preview_requests_next_attempt_at_idx"),
        "preview_requests",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "thumbnails",
        sa.Column("link_id", sa.BigInteger(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"], ["links.id"], name=op.f("thumbnails_link_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("link_id", name=op.f("thumbnails_pkey")),
        sa.UniqueConstraint("key", name=op.f("thumbnails_key_key")),
    )


def downgrade() -> None:
    op.drop_table("thumbnails")
    op.drop_table("preview_requests")
    op.drop_table("destination_checks")
