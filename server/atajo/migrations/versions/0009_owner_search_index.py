"""Add the owner to the search index."""

from alembic import op

revision = "0009"
down_revision = "0008"

TRIGRAM_OPERATORS = {"search_text": "gin_trgm_ops"}


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    # Building an index blocks only writes, so it precedes the drop, which also blocks redirects.
    op.create_index(
        "links_owner_search_idx",
        "links",
        ["owner_id", "search_text"],
        postgresql_using="gin",
        postgresql_ops=TRIGRAM_OPERATORS,
    )
    op.drop_index("links_search_idx")


def downgrade() -> None:
    op.create_index(
        "links_search_idx",
        "links",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops=TRIGRAM_OPERATORS,
    )
    op.drop_index("links_owner_search_idx")
