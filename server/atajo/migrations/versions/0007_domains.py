"""Create the custom domain table."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "domains",
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("hostname", sa.String(), nullable=False),
        sa.Column("verify_token", sa.String(), nullable=False),
        sa.Column("is_routed", sa.Boolean(), nullable=False),
        sa.Column("has_website", sa.Boolean(), nullable=False),
        sa.Column(
            "check_failure",
            sa.Enum(
                "record_missing",
                "record_mismatch",
                "dns_timeout",
                name="checkfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("domains_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("domains_pkey")),
        sa.UniqueConstraint("owner_id", "hostname", name=op.f("domains_owner_id_hostname_key")),
    )
    op.create_index(op.f("domains_hostname_idx"), "domains", ["hostname"], unique=False)
    op.create_index(
        op.f("domains_next_attempt_at_idx"), "domains", ["next_attempt_at"], unique=False
    )
    op.create_index(
        "domains_verified_hostname_key",
        "domains",
        ["hostname"],
        unique=True,
        postgresql_where=sa.text("verified_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("domains")
