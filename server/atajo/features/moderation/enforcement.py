"""What operators do to links and users."""

from sqlmodel import Session, select

from atajo.core.clock import get_current_time
from atajo.core.errors import NotFoundError
from atajo.core.notifications import notify_all_links_changed
from atajo.core.urls import parse_web_address
from atajo.features.auth.sessions import revoke_user_sessions
from atajo.features.links.editing import commit_link_change
from atajo.features.links.short_urls import resolve_short_url
from atajo.models.link import Link
from atajo.models.user import User


def get_link_by_short_url(session: Session, short_url: str) -> Link:
    domain, slug = resolve_short_url(session, parse_web_address(short_url, "url"))
    link = session.exec(select(Link).where(Link.domain == domain, Link.slug == slug)).first()
    if link is None or link.owner_id is None:
        raise NotFoundError("link_not_found", f"{short_url} is not a short link.")
    return link


def set_link_moderated(session: Session, short_url: str, is_moderated: bool) -> None:
    link = get_link_by_short_url(session, short_url)
    link.moderated_at = get_current_time() if is_moderated else None
    commit_link_change(session, link)


def set_user_suspended(session: Session, user: User, is_suspended: bool) -> None:
    user.suspended_at = get_current_time() if is_suspended else None
    if is_suspended:
        revoke_user_sessions(session, user)
    notify_all_links_changed(session)
    session.commit()
