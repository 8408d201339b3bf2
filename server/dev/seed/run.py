from datetime import timedelta
from urllib.parse import urlsplit

from sqlmodel import Session, select

from atajo.context import AppContext
from atajo.core.clock import get_current_time
from atajo.core.hostnames import get_host_suffixes
from atajo.features.auth.passwords import hash_password
from atajo.features.clicks.storage import store_clicks
from atajo.features.domains.service import generate_verify_token
from atajo.features.geoip.jobs import update_outdated_ranges
from atajo.features.previews.service import Preview, apply_preview
from atajo.features.previews.thumbnails import create_thumbnail
from atajo.models.business import BusinessRequest, BusinessRequestStatus
from atajo.models.domain import Domain
from atajo.models.link import Link, LinkCounter
from atajo.models.user import User
from dev.logins import TEST_EMAIL, TEST_PASSWORD, TEST_USERNAME
from dev.seed.catalog import SAMPLE_LINKS, SampleLink
from dev.seed.clicks import generate_clicks
from dev.seed.images import draw_landscape


def seed_empty_database(context: AppContext) -> None:
    """Insert the sample data, unless the database already has a member."""
    update_outdated_ranges(context)
    clicks = []
    with context.open_session() as session:
        if session.exec(select(User.id).limit(1)).first():
            return
        for username, samples in SAMPLE_LINKS.items():
            user = add_member(session, username)
            for sample in samples:
                link = add_link(session, user, sample)
                clicks += generate_clicks(link.id, link.created_at, sample.click_count)
            if username == TEST_USERNAME:
                add_domains(session, user)
                add_business_request(session, user)
        session.commit()
    store_clicks(context.engine, clicks)


def add_member(session: Session, username: str) -> User:
    user = User(
        email=TEST_EMAIL if username == TEST_USERNAME else f"{username}@example.com",
        email_verified_at=get_current_time(),
        password_hash=hash_password(TEST_PASSWORD),
        username=username,
    )
    session.add(user)
    session.flush()
    return user


def add_link(session: Session, owner: User, sample: SampleLink) -> Link:
    created_at = get_current_time() - timedelta(hours=sample.age_hours)
    link = Link(
        owner_id=owner.id,
        slug=sample.slug,
        is_custom_slug=sample.slug.islower(),
        long_url=sample.long_url,
        destination_hosts=get_host_suffixes(urlsplit(sample.long_url).hostname or ""),
        tags=sample.tags,
        published_at=created_at if sample.is_public else None,
        created_at=created_at,
    )
    session.add(link)
    session.flush()
    session.add(LinkCounter(link_id=link.id, owner_id=owner.id))
    thumbnail = create_thumbnail(draw_landscape(link.id)) if sample.has_thumbnail else None
    apply_preview(session, link, Preview(sample.title, thumbnail))
    return link


def add_domains(session: Session, owner: User) -> None:
    for hostname, is_verified in [("go.cafeandino.example", True), ("menu.andino.example", False)]:
        session.add(
            Domain(
                owner_id=owner.id,
                hostname=hostname,
                verify_token=generate_verify_token(),
                verified_at=get_current_time() if is_verified else None,
                is_routed=is_verified,
                # The fake DNS has no records for these, so they are never rechecked.
                next_attempt_at=get_current_time() + timedelta(days=3650),
            )
        )


def add_business_request(session: Session, user: User) -> None:
    session.add(
        BusinessRequest(
            user_id=user.id,
            country="EC",
            message="We are opening a second café and need an invoice for the yearly plan.",
            tax_id="1710034065001",
            legal_name="Café Andino",
            address="Calle La Ronda 215, Quito",
            status=BusinessRequestStatus.CONTACTED,
            created_at=get_current_time() - timedelta(days=3),
        )
    )
