from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from atajo.core.errors import ConflictError
from atajo.models.link import Link
from atajo.models.service_host import ServiceHost


def record_service_host(session: Session, hostname: str) -> None:
    """Remember the host of SHORT_BASE_URL, so that its links outlive a change of that setting.

    A host with links of its own is refused: their slugs would open the default domain's links.
    """
    if session.get(ServiceHost, hostname):
        return
    if session.exec(select(Link.id).where(Link.domain == hostname).limit(1)).first():
        raise ConflictError(
            "service_host_taken",
            f"SHORT_BASE_URL names {hostname}, a member's domain with links. Use another host.",
        )
    session.exec(insert(ServiceHost).values(hostname=hostname).on_conflict_do_nothing())
    session.commit()
