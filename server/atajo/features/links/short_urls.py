"""Converts between a link's (domain, slug) and its short URL."""

from urllib.parse import unquote

from sqlmodel import Session

from atajo.core.settings import Settings
from atajo.core.urls import PADDING, WebAddress
from atajo.models.link import DEFAULT_DOMAIN
from atajo.models.service_host import ServiceHost

# A short URL in a sentence is followed by punctuation and, in Persian text, direction marks.
# No slug contains these characters.
TRAILING_PUNCTUATION = "/.,;:!?)]}>\"'*`|~»”’…。，、）！？،؛؟।" + PADDING  # noqa: RUF001


def get_display_domain(settings: Settings, domain: str) -> str:
    return settings.default_domain if domain == DEFAULT_DOMAIN else domain


def build_short_url(settings: Settings, domain: str, slug: str) -> str:
    origin = settings.short_base_url if domain == DEFAULT_DOMAIN else f"https://{domain}"
    return f"{origin}/{slug}"


def get_path_slug(path: str) -> str:
    return path.removeprefix("/").rstrip(TRAILING_PUNCTUATION)


def resolve_short_url(session: Session, address: WebAddress) -> tuple[str, str]:
    """Return the (domain, slug) that `address` would name if it were a short URL."""
    domain = DEFAULT_DOMAIN if session.get(ServiceHost, address.hostname) else address.hostname
    # PostgreSQL refuses a NUL in text, so it stays encoded.
    return domain, get_path_slug(unquote(address.path).replace("\0", "%00"))
