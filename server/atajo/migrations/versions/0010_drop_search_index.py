"""Drop the search index that 0009 replaced.

In the transaction of 0009, the drop would deadlock with a request that has read `links` and waits
to write to it.
"""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.drop_index("links_search_idx", if_exists=True)


def downgrade() -> None:
    op.create_index(
        "links_search_idx",
        "links",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
