from urllib.parse import urlsplit

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from atajo.core.clock import get_current_time
from atajo.core.notifications import notify_link_changed
from atajo.features.links.destinations import collect_host_suffixes, parse_destination
from atajo.features.links.labels import normalize_tags, normalize_title
from atajo.features.links.queries import get_owned_link
from atajo.features.links.rules import validate_expiry_time, validate_publisher
from atajo.features.links.schemas import LinkUpdate
from atajo.models.link import Link
from atajo.models.preview import PreviewRequest
from atajo.models.user import User


def update_link(session: Session, owner: User, link_id: int, changes: LinkUpdate) -> None:
    link = get_owned_link(session, owner.id, link_id, lock=True)
    now = get_current_time()
    named_fields = changes.model_fields_set
    if changes.long_url is not None and changes.long_url != link.long_url:
        change_destination(session, link, changes.long_url)
    if "fallback_url" in named_fields and changes.fallback_url != link.fallback_url:
        change_fallback(session, link, changes.fallback_url)
    if "title" in named_fields:
        change_title(session, link, changes.title)
    if "expires_at" in named_fields and changes.expires_at != link.expires_at:
        validate_expiry_time(changes.expires_at)
        link.expires_at = changes.expires_at
    if changes.tags is not None:
        link.tags = normalize_tags(changes.tags)
    if changes.is_public:
        validate_publisher(owner)
    if changes.is_public is not None:
        link.published_at = (link.published_at or now) if changes.is_public else None
    if changes.is_paused is not None:
        link.paused_at = (link.paused_at or now) if changes.is_paused else None
    commit_link_change(session, link)


def delete_link(session: Session, owner: User, link_id: int) -> None:
    link = get_owned_link(session, owner.id, link_id, lock=True)
    link.deleted_at = get_current_time()
    link.published_at = None
    link.thumbnail_key = None
    commit_link_change(session, link)


def commit_link_change(session: Session, link: Link) -> None:
    link.updated_at = get_current_time()
    notify_link_changed(session, link.domain, link.slug)
    session.commit()


def change_destination(session: Session, link: Link, long_url: str) -> None:
    destination = parse_destination(session, long_url, "longUrl")
    if destination.url == link.long_url:
        return
    link.long_url = destination.url
    link.broken_at = None
    link.thumbnail_key = None
    if not link.is_custom_title:
        link.title = None
    update_destination_hosts(link)
    request_preview(session, link)


def change_fallback(session: Session, link: Link, url: str | None) -> None:
    link.fallback_url = parse_destination(session, url, "fallbackUrl").url if url else None
    update_destination_hosts(link)


def change_title(session: Session, link: Link, title: str | None) -> None:
    """Clearing a custom title requests the title of the destination page."""
    custom_title = normalize_title(title)
    if custom_title is None and not link.is_custom_title:
        return
    link.title = custom_title
    link.is_custom_title = custom_title is not None
    if custom_title is None:
        request_preview(session, link)


def update_destination_hosts(link: Link) -> None:
    urls = filter(None, (link.long_url, link.fallback_url))
    link.destination_hosts = collect_host_suffixes(urlsplit(url).hostname or "" for url in urls)


def request_preview(session: Session, link: Link) -> None:
    schedule = {"attempt_count": 0, "next_attempt_at": get_current_time()}
    session.exec(
        insert(PreviewRequest)
        .values(link_id=link.id, **schedule)
        .on_conflict_do_update(index_elements=["link_id"], set_=schedule)
    )
