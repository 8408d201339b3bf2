from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from atajo.models.service_host import ServiceHost


def record_service_host(session: Session, hostname: str) -> None:
    """Remember the host of SHORT_BASE_URL, so that its links outlive a change of that setting."""
    session.exec(insert(ServiceHost).values(hostname=hostname).on_conflict_do_nothing())
    session.commit()
