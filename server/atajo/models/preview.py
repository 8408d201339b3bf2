from atajo.models.base import PendingWork, define_link_key


class PreviewRequest(PendingWork, table=True):
    """A link whose title and thumbnail are yet to be fetched."""

    __tablename__ = "preview_requests"

    link_id: int = define_link_key(primary_key=True)
