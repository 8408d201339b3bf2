"""Create the link tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "links",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("domain", sa.String(), nullable=False),
        sa.Column("slug", sa.String(), nullable=False),
        sa.Column("long_url", sa.String(), nullable=False),
        sa.Column("destination_hosts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("title", sa.String(), nullable=True),
        sa.Column("is_custom_title", sa.Boolean(), nullable=False),
        sa.Column("thumbnail_key", sa.String(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_custom_slug", sa.Boolean(), nullable=False),
        sa.Column("fallback_url", sa.String(), nullable=True),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(coalesce(title, ''), NFD), "
                "'[\\u0300-\\u036f]', '', 'g') || chr(10) || slug || chr(10) || long_url)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paused_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("moderated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("broken_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("links_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("links_pkey")),
        sa.UniqueConstraint("domain", "slug", name=op.f("links_domain_slug_key")),
    )
    op.create_index(
        "links_idempotency_key",
        "links",
        ["owner_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.create_index(
        "links_long_url_idx", "links", ["long_url"], unique=False, postgresql_using="hash"
    )
    op.create_index(
        "links_owner_created_idx", "links", ["owner_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "links_owner_published_idx",
        "links",
        ["owner_id", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("published_at IS NOT NULL"),
    )
    op.create_index(
        "links_owner_tagged_idx",
        "links",
        ["owner_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("tags <> '{}'"),
    )
    op.create_index(
        "links_published_idx",
        "links",
        ["published_at", "id"],
        unique=False,
        postgresql_where=sa.text("published_at IS NOT NULL"),
    )
    op.create_index(
        "links_search_idx",
        "links",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "links_tags_idx",
        "links",
        ["tags"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("tags <> '{}'"),
    )
    op.create_table(
        "link_counters",
        sa.Column("link_id", sa.BigInteger(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("click_count", sa.BigInteger(), nullable=False),
        sa.Column("last_clicked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["link_id"], ["links.id"], name=op.f("link_counters_link_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("link_id", name=op.f("link_counters_pkey")),
    )
    op.create_index(
        "link_counters_owner_clicks_idx",
        "link_counters",
        ["owner_id", "click_count", "link_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("link_counters")
    op.drop_table("links")
