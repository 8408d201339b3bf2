from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from atajo.core.clock import get_current_time
from atajo.core.errors import ConflictError, InvalidInputError, UnavailableError
from atajo.core.hostnames import normalize_hostname
from atajo.core.settings import Settings
from atajo.features.links.destinations import collect_host_suffixes, parse_destination
from atajo.features.links.insertion import NewLink, insert_links
from atajo.features.links.labels import normalize_tags, normalize_title
from atajo.features.links.quota import consume_quota, create_quota_error
from atajo.features.links.rules import lock_usable_domains, validate_expiry_time, validate_publisher
from atajo.features.links.schemas import LinkCreate, LinkResponse
from atajo.features.links.slugs import validate_slug
from atajo.features.links.views import get_link_response
from atajo.models.link import DEFAULT_DOMAIN, Link
from atajo.models.user import User

SELECT_ID_BY_IDEMPOTENCY_KEY = (
    select(Link.id)
    .where(
        col(Link.owner_id) == bindparam("owner_id"), col(Link.idempotency_key) == bindparam("key")
    )
    .execution_options(prepare=True)
)


def create_link(
    session: Session,
    settings: Settings,
    owner: User,
    request: LinkCreate,
    idempotency_key: str | None = None,
) -> LinkResponse:
    """Return the new link, or the one that `idempotency_key` already created."""
    # This waits for a concurrent request with the same key, whose link is then visible below.
    remaining_count = consume_quota(session, settings, owner.id, 1)
    existing_id = find_link_id(session, owner, idempotency_key) if idempotency_key else None
    if existing_id is not None:
        session.rollback()
        return get_link_response(session, settings, existing_id)

    link = build_new_link(session, settings, owner, request)
    link.idempotency_key = idempotency_key
    if remaining_count < 0:
        raise create_quota_error(settings)
    insert_links(session, [link])
    if link.id is None and link.is_custom_slug:
        raise create_slug_taken_error()
    if link.id is None:
        raise UnavailableError("slug_generation_failed", "Every generated slug was taken.")
    response = get_link_response(session, settings, link.id)
    session.commit()
    return response


def create_slug_taken_error() -> ConflictError:
    return ConflictError("slug_taken", "That name is taken", {"field": "slug"})


def find_link_id(session: Session, owner: User, idempotency_key: str) -> int | None:
    parameters = {"owner_id": owner.id, "key": idempotency_key}
    return session.exec(SELECT_ID_BY_IDEMPOTENCY_KEY, params=parameters).first()


def build_new_link(
    session: Session, settings: Settings, owner: User, request: LinkCreate
) -> NewLink:
    destination = parse_destination(session, request.long_url, "longUrl")
    fallback = None
    if request.fallback_url:
        fallback = parse_destination(session, request.fallback_url, "fallbackUrl")
    slug = (request.slug or "").strip()
    if slug:
        validate_slug(slug)
    if request.is_public:
        validate_publisher(owner)
    validate_expiry_time(request.expires_at)
    return NewLink(
        owner_id=owner.id,
        domain=resolve_domain(session, settings, owner, request.domain),
        slug=slug,
        is_custom_slug=bool(slug),
        long_url=destination.url,
        fallback_url=fallback.url if fallback else None,
        destination_hosts=collect_host_suffixes(
            address.hostname for address in (destination, fallback) if address
        ),
        title=normalize_title(request.title),
        tags=normalize_tags(request.tags),
        expires_at=request.expires_at,
        published_at=get_current_time() if request.is_public else None,
    )


def resolve_domain(session: Session, settings: Settings, owner: User, domain: str | None) -> str:
    if not domain or domain.lower() in (settings.default_domain, settings.default_hostname):
        return DEFAULT_DOMAIN
    hostname = normalize_hostname(domain)
    if hostname is None or hostname not in lock_usable_domains(session, owner.id):
        raise InvalidInputError(
            "domain_not_verified",
            "domain is not a verified domain of the member.",
            {"field": "domain"},
        )
    return hostname
