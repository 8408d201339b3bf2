from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import ARRAY, Text, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from atajo.core.clock import get_current_time
from atajo.core.errors import NotFoundError
from atajo.core.hostnames import get_host_suffixes
from atajo.core.notifications import notify_all_links_changed
from atajo.features.links.availability import REASON_CONDITIONS, UnavailableReason
from atajo.models.link import Link
from atajo.models.moderation import BlockedHost


@dataclass(frozen=True)
class BlockResult:
    added_host_count: int
    # Existing links whose destination was not blocked before.
    stopped_link_count: int


def add_blocked_hosts(
    session: Session, hostnames: Collection[str], is_dry_run: bool = False
) -> BlockResult:
    previous_link_count = count_blocked_links(session)
    rows = select(func.unnest(literal(sorted(hostnames), ARRAY(Text))), literal(get_current_time()))
    statement = insert(BlockedHost).from_select(["hostname", "created_at"], rows)
    added_hosts = session.connection().execute(
        statement.on_conflict_do_nothing().returning(col(BlockedHost.hostname))
    )
    result = BlockResult(len(added_hosts.all()), count_blocked_links(session) - previous_link_count)
    if is_dry_run or not result.added_host_count:
        session.rollback()
    else:
        notify_all_links_changed(session)
        session.commit()
    return result


def count_blocked_links(session: Session) -> int:
    is_blocked = REASON_CONDITIONS[UnavailableReason.HOST_BLOCKED]
    statement = select(func.count()).select_from(Link).where(col(Link.deleted_at).is_(None))
    return session.exec(statement.where(is_blocked)).one()


def remove_blocked_host(session: Session, hostname: str) -> None:
    blocked_host = session.get(BlockedHost, hostname)
    if blocked_host is None:
        covering_hostname = find_covering_host(session, hostname)
        hint = f" The block of {covering_hostname} covers it." if covering_hostname else ""
        raise NotFoundError("host_not_blocked", f"{hostname} is not in the block list.{hint}")
    session.delete(blocked_host)
    notify_all_links_changed(session)
    session.commit()


def find_covering_host(session: Session, hostname: str) -> str | None:
    """Return `hostname` or one of its parent domains, if it is in the block list."""
    is_covering = col(BlockedHost.hostname).in_(get_host_suffixes(hostname))
    return session.exec(select(BlockedHost.hostname).where(is_covering)).first()


def list_blocked_hosts(session: Session) -> Sequence[str]:
    return session.exec(select(BlockedHost.hostname).order_by(BlockedHost.hostname)).all()
