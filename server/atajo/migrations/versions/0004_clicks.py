"""Create the click and geolocation tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "clicks",
        sa.Column("link_id", sa.BigInteger(), nullable=False),
        sa.Column("clicked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_hash", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "clicked_minute",
            sa.DateTime(timezone=True),
            sa.Computed("date_bin('1 minute', clicked_at, 'epoch')", persisted=True),
            nullable=False,
        ),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("region", sa.String(), nullable=False),
        sa.Column("city", sa.String(), nullable=False),
        sa.Column("referrer_host", sa.String(), nullable=False),
        sa.Column(
            "device_type",
            sa.Enum(
                "ios",
                "android",
                "desktop",
                "other",
                name="devicetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "click_source",
            sa.Enum("link", "qr", name="clicksource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("link_id", "clicked_at", "device_hash", name=op.f("clicks_pkey")),
    )
    op.create_index(
        "clicks_minute_device_idx", "clicks", ["clicked_minute", "device_hash"], unique=False
    )
    op.create_table(
        "daily_clicks",
        sa.Column("link_id", sa.BigInteger(), nullable=False),
        sa.Column("click_count", sa.BigInteger(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("link_id", "day", name=op.f("daily_clicks_pkey")),
    )
    op.create_table(
        "geoip_imports",
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("range_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("imported_at", name=op.f("geoip_imports_pkey")),
    )
    op.create_table(
        "ip_ranges",
        sa.Column("start_address", postgresql.INET(), nullable=False),
        sa.Column("end_address", postgresql.INET(), nullable=False),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("region", sa.String(), nullable=False),
        sa.Column("city", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("start_address", name=op.f("ip_ranges_pkey")),
    )
    op.create_table(
        "location_clicks",
        sa.Column("link_id", sa.BigInteger(), nullable=False),
        sa.Column("click_count", sa.BigInteger(), nullable=False),
        sa.Column("country", sa.String(collation="C"), nullable=False),
        sa.Column("region", sa.String(collation="C"), nullable=False),
        sa.Column("city", sa.String(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint(
            "link_id", "country", "region", "city", name=op.f("location_clicks_pkey")
        ),
    )
    op.create_table(
        "traffic_clicks",
        sa.Column("link_id", sa.BigInteger(), nullable=False),
        sa.Column("click_count", sa.BigInteger(), nullable=False),
        sa.Column("referrer_host", sa.String(collation="C"), nullable=False),
        sa.Column(
            "device_type",
            sa.Enum(
                "ios",
                "android",
                "desktop",
                "other",
                name="devicetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "click_source",
            sa.Enum("link", "qr", name="clicksource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint(
            "link_id",
            "referrer_host",
            "device_type",
            "click_source",
            name=op.f("traffic_clicks_pkey"),
        ),
    )


def downgrade() -> None:
    op.drop_table("traffic_clicks")
    op.drop_table("location_clicks")
    op.drop_table("ip_ranges")
    op.drop_table("geoip_imports")
    op.drop_table("daily_clicks")
    op.drop_table("clicks")
