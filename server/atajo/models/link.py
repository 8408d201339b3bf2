from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Column, Computed, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from atajo.core.clock import get_current_time
from atajo.models.base import define_identity_key, define_link_key

# `Link.domain` of a link on SHORT_BASE_URL, whichever host that setting names.
DEFAULT_DOMAIN = ""
# The accents that NFD separates from Latin letters, as a PostgreSQL regular expression.
ACCENT_PATTERN = r"[\u0300-\u036f]"
# Lowercase and without accents. No search contains a newline, so none matches across two fields.
SEARCH_TEXT_SQL = (
    f"lower(regexp_replace(normalize(coalesce(title, ''), NFD), '{ACCENT_PATTERN}', '', 'g')"
    " || chr(10) || slug || chr(10) || long_url)"
)


class Link(SQLModel, table=True):
    """A row outlives its link, so that nobody can claim the same domain and slug again."""

    __tablename__ = "links"
    __table_args__ = (
        UniqueConstraint("domain", "slug"),
        Index("links_owner_created_idx", "owner_id", "created_at", "id"),
        Index(
            "links_idempotency_key",
            "owner_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("idempotency_key IS NOT NULL"),
        ),
        Index(
            "links_owner_search_idx",
            "owner_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index("links_long_url_idx", "long_url", postgresql_using="hash"),
        Index(
            "links_owner_tagged_idx",
            "owner_id",
            "created_at",
            "id",
            postgresql_where=text("tags <> '{}'"),
        ),
        Index(
            "links_tags_idx", "tags", postgresql_using="gin", postgresql_where=text("tags <> '{}'")
        ),
        Index(
            "links_published_idx",
            "published_at",
            "id",
            postgresql_where=text("published_at IS NOT NULL"),
        ),
        Index(
            "links_owner_published_idx",
            "owner_id",
            "published_at",
            "id",
            postgresql_where=text("published_at IS NOT NULL"),
        ),
    )

    id: int = define_identity_key()
    # NULL in the tombstone that remains after the owner's erasure.
    owner_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE")
    domain: str = DEFAULT_DOMAIN
    slug: str
    long_url: str
    # The hosts of `long_url` and `fallback_url` and their parent domains, to match blocked hosts.
    destination_hosts: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(Text), nullable=False)
    )
    title: str | None = None
    is_custom_title: bool = False
    thumbnail_key: str | None = None
    tags: list[str] = Field(default_factory=list, sa_column=Column(ARRAY(Text), nullable=False))
    is_custom_slug: bool = False
    fallback_url: str | None = None
    idempotency_key: str | None = None
    search_text: str = Field(
        default=None,
        sa_column=Column(Text, Computed(SEARCH_TEXT_SQL, persisted=True), nullable=False),
    )
    # NULL while the link is private.
    published_at: datetime | None = None
    paused_at: datetime | None = None
    expires_at: datetime | None = None
    moderated_at: datetime | None = None
    broken_at: datetime | None = None
    deleted_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time)


class LinkCounter(SQLModel, table=True):
    """The click total, apart from `links` so that a click never rewrites the search index."""

    __tablename__ = "link_counters"
    __table_args__ = (
        Index("link_counters_owner_clicks_idx", "owner_id", "click_count", "link_id"),
    )

    link_id: int = define_link_key(primary_key=True)
    owner_id: UUID
    click_count: int = Field(default=0, sa_type=BigInteger)
    last_clicked_at: datetime | None = None
