"""Create the business request, invoice and entitlement tables."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "business_requests",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("message", sa.String(), nullable=False),
        sa.Column("tax_id", sa.String(), nullable=True),
        sa.Column("legal_name", sa.String(), nullable=True),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "contacted",
                "invoiced",
                name="businessrequeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invoice_number", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("business_requests_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("business_requests_pkey")),
    )
    op.create_index(
        op.f("business_requests_user_id_idx"), "business_requests", ["user_id"], unique=False
    )
    op.create_table(
        "entitlements",
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="storeplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.String(), nullable=False),
        sa.Column("purchase_token", sa.String(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("entitlements_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("platform", "purchase_id", name=op.f("entitlements_pkey")),
    )
    op.create_index(
        op.f("entitlements_next_attempt_at_idx"), "entitlements", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("entitlements_user_id_idx"), "entitlements", ["user_id"], unique=False)
    op.create_table(
        "invoices",
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("business_request_id", sa.BigInteger(), nullable=True),
        sa.Column("environment", sa.String(), nullable=False),
        sa.Column("series", sa.String(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("access_key", sa.String(), nullable=False),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("buyer_tax_id", sa.String(), nullable=False),
        sa.Column("buyer_name", sa.String(), nullable=False),
        sa.Column("buyer_address", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("payment_code", sa.String(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("iva_percent", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column("iva_rate_code", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "received",
                "authorized",
                "rejected",
                "discarded",
                name="invoicestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("signed_xml", sa.LargeBinary(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("authorized_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejection_reason", sa.String(), nullable=True),
        sa.Column("refused_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delay_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_request_id"],
            ["business_requests.id"],
            name=op.f("invoices_business_request_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("invoices_pkey")),
        sa.UniqueConstraint("access_key", name=op.f("invoices_access_key_key")),
        sa.UniqueConstraint("business_request_id", name=op.f("invoices_business_request_id_key")),
        sa.UniqueConstraint(
            "environment",
            "series",
            "sequence_number",
            name=op.f("invoices_environment_series_sequence_number_key"),
        ),
    )
    op.create_index(
        op.f("invoices_next_attempt_at_idx"), "invoices", ["next_attempt_at"], unique=False
    )


def downgrade() -> None:
    op.drop_table("invoices")
    op.drop_table("entitlements")
    op.drop_table("business_requests")
