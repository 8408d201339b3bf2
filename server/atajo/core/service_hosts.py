from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from atajo.core.notifications import notify_all_links_changed
from atajo.models.service_host import ServiceHost


def record_service_host(session: Session, hostname: str) -> None:
    """Remember the host of SHORT_BASE_URL, so that its links outlive a change of that setting."""
    statement = insert(ServiceHost).values(hostname=hostname).on_conflict_do_nothing()
    if session.connection().execute(statement.returning(statement.table.c.hostname)).first():
        notify_all_links_changed(session)
    session.commit()
