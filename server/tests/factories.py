"""Committed rows with valid defaults. Keyword arguments override columns."""

from itertools import count
from urllib.parse import urlsplit

from atajo.core.clock import get_current_time
from atajo.core.hostnames import get_host_suffixes
from atajo.features.auth.sessions import create_session_token
from atajo.models.domain import Domain
from atajo.models.link import Link, LinkCounter
from atajo.models.user import User

SHORT_BASE_URL = "https://atajo.example"

sequence = count(1)


def save_row(session, row):
    session.add(row)
    session.commit()
    return row


def create_user(session, **columns):
    name = f"member{next(sequence)}"
    return save_row(session, User(**{"email": f"{name}@example.com", "username": name, **columns}))


def create_auth_headers(session, settings, user):
    token = create_session_token(session, settings, user)
    session.commit()
    return {"Authorization": f"Bearer {token}"}


def create_link(session, owner, click_count=0, long_url="https://example.org/page", **columns):
    defaults = {
        "slug": f"link{next(sequence)}",
        "destination_hosts": get_host_suffixes(urlsplit(long_url).hostname),
    }
    link = save_row(session, Link(owner_id=owner.id, long_url=long_url, **defaults | columns))
    save_row(session, LinkCounter(link_id=link.id, owner_id=owner.id, click_count=click_count))
    return link


def create_verified_domain(session, owner, hostname="go.example.com", **columns):
    defaults = {"verify_token": "token", "verified_at": get_current_time(), "is_routed": True}
    return save_row(session, Domain(owner_id=owner.id, hostname=hostname, **defaults | columns))
