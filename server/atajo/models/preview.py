from sqlmodel import Field, SQLModel

from atajo.models.base import PendingWork, define_link_key


class PreviewRequest(PendingWork, table=True):
    """A link whose title and thumbnail are yet to be fetched."""

    __tablename__ = "preview_requests"

    link_id: int = define_link_key(primary_key=True)


class Thumbnail(SQLModel, table=True):
    """A WebP image, served while its key is the link's `thumbnail_key`."""

    __tablename__ = "thumbnails"

    link_id: int = define_link_key(primary_key=True)
    key: str = Field(unique=True)
    content: bytes


class DestinationCheck(PendingWork, table=True):
    """The daily check of a recently clicked or broken link."""

    __tablename__ = "destination_checks"

    link_id: int = define_link_key(primary_key=True)
    # The destination that `failure_count` refers to.
    checked_url: str | None = None
    failure_count: int = 0
