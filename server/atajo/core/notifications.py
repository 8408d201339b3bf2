"""Redirect cache invalidation. PostgreSQL delivers a NOTIFY when its transaction commits."""

from sqlmodel import Session, func, select

REDIRECT_CHANNEL = "redirect_changes"
ALL_LINKS_PAYLOAD = "*"


def notify_link_changed(session: Session, domain: str, slug: str) -> None:
    session.exec(select(func.pg_notify(REDIRECT_CHANNEL, f"{domain}/{slug}")))


def notify_all_links_changed(session: Session) -> None:
    """Clear every cache; for changes to an account, a domain or the blocked hosts."""
    session.exec(select(func.pg_notify(REDIRECT_CHANNEL, ALL_LINKS_PAYLOAD)))
