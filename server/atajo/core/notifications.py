"""Redirect cache invalidation. PostgreSQL delivers a NOTIFY when its transaction commits."""

from sqlmodel import Session, func, select

REDIRECT_CHANNEL = "redirect_changes"
ALL_LINKS_PAYLOAD = "*"


def build_link_key(domain: str, slug: str) -> str:
    """Return a link's cache key, which is also the payload of its notifications."""
    return f"{domain}/{slug}"


def notify_link_changed(session: Session, domain: str, slug: str) -> None:
    session.exec(select(func.pg_notify(REDIRECT_CHANNEL, build_link_key(domain, slug))))


def notify_all_links_changed(session: Session) -> None:
    """Clear every cache; for changes to an account, a domain or the blocked hosts."""
    session.exec(select(func.pg_notify(REDIRECT_CHANNEL, ALL_LINKS_PAYLOAD)))
