import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from atajo.core.clock import get_current_time, to_epoch_milliseconds
from atajo.features.links import insertion
from tests.accounts import get_error
from tests.factories import create_link, create_user, create_verified_domain, save_row


def test_create_link_returns_private_active_link(post_link):
    response = post_link(longUrl=" example.org/page ")

    assert response.status_code == 201
    expected_fields = {
        "longUrl": "https://example.org/page",
        "domain": "atajo.example",
        "status": "active",
        "isPublic": False,
        "isCustomSlug": False,
        "clicks": 0,
    }
    assert expected_fields.items() <= response.json().items()


@pytest.mark.parametrize("slug", [None, "", "  "])
def test_create_link_generates_missing_slug(post_link, slug):
    short_url = post_link(slug=slug).json()["shortUrl"]

    assert re.fullmatch(r"https://atajo\.example/[A-Za-z0-9]{6}", short_url)


def test_created_link_redirects_to_exact_destination(post_link, client):
    long_url = "https://example.com/a%20b?key=x%2fy&flag#12"

    short_url = post_link(longUrl=long_url).json()["shortUrl"]

    assert client.get(short_url).headers["location"] == long_url


def test_create_link_queues_preview(post_link):
    assert post_link().json()["isPreviewPending"] is True


def test_create_link_stores_options(post_link):
    options = {
        "title": "Menu",
        "tags": ["print"],
        "expiresAt": to_epoch_milliseconds(get_current_time() + timedelta(days=1)),
        "fallbackUrl": "https://example.org/closed",
        "isPublic": True,
    }

    assert options.items() <= post_link(**options).json().items()


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"longUrl": "ftp://x.y"}, "url_unsupported_scheme", "longUrl"),
        ({"fallbackUrl": "hello world"}, "url_invalid", "fallbackUrl"),
        ({"slug": "Admin"}, "slug_reserved", "slug"),
        ({"slug": "a b c"}, "slug_invalid", "slug"),
        ({"expiresAt": 1000}, "expiry_in_past", "expiresAt"),
        ({"tags": ["a" * 51]}, "tags_invalid", "tags"),
        ({"title": "a" * 201}, "invalid_request", "title"),
        ({"domain": "go.example.com"}, "domain_not_verified", "domain"),
    ],
)
def test_create_link_names_invalid_field(post_link, fields, expected_code, expected_field):
    response = post_link(**fields)

    assert get_error(response) == (422, expected_code)
    assert response.json()["details"]["field"] == expected_field


def test_publishing_needs_username(post_link, session, member):
    member.username = None
    save_row(session, member)

    assert get_error(post_link(isPublic=True)) == (422, "username_required")


def test_create_link_rejects_duplicate_slug(post_link, session):
    create_link(session, create_user(session), slug="promo2025")

    assert get_error(post_link(slug="promo2025")) == (409, "slug_taken")


def test_slugs_are_case_sensitive(post_link):
    post_link(slug="promo")

    assert post_link(slug="Promo").status_code == 201


def test_slug_of_deleted_link_is_never_reused(post_link, member_client):
    member_client.delete(f"/api/links/{post_link(slug='menu').json()['id']}")

    assert get_error(post_link(slug="menu")) == (409, "slug_taken")


@pytest.mark.parametrize(("collision_count", "expected_status"), [(5, 201), (6, 503)])
def test_generated_slug_is_retried_five_times(
    post_link, monkeypatch, collision_count, expected_status
):
    post_link(slug="Taken1")
    slugs = iter(["Taken1"] * collision_count + ["Free01"])
    monkeypatch.setattr(insertion, "generate_slug", lambda: next(slugs))

    assert post_link().status_code == expected_status


def test_create_link_uses_verified_domain(post_link, session, member):
    create_verified_domain(session, member, "go.example.com")

    link = post_link(domain="GO.example.com", slug="menu").json()

    assert link["shortUrl"] == "https://go.example.com/menu"


def test_create_link_accepts_name_of_default_domain(post_link):
    link = post_link(domain="Atajo.example", slug="menu").json()

    assert link["shortUrl"] == "https://atajo.example/menu"


def test_same_slug_on_two_domains_is_two_links(post_link, session, member):
    create_verified_domain(session, member, "go.example.com")
    post_link(slug="menu")

    assert post_link(domain="go.example.com", slug="menu").status_code == 201


def test_create_link_rejects_domain_of_another_member(post_link, session):
    create_verified_domain(session, create_user(session), "go.example.com")

    assert get_error(post_link(domain="go.example.com")) == (422, "domain_not_verified")


@pytest.mark.parametrize("columns", [{"verified_at": None}, {"suspended_at": get_current_time()}])
def test_create_link_rejects_unusable_domain(post_link, session, member, columns):
    create_verified_domain(session, member, "go.example.com", **columns)

    assert get_error(post_link(domain="go.example.com")) == (422, "domain_not_verified")


def test_repeated_idempotency_key_returns_first_link(post_link):
    first_link = post_link(idempotency_key="key", slug="menu").json()

    assert post_link(idempotency_key="key", slug="menu").json() == first_link


def test_concurrent_requests_with_one_key_create_one_link(post_link):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(post_link, ["key"] * 8))

    assert len({response.json()["id"] for response in responses}) == 1


def test_idempotency_key_belongs_to_one_member(post_link, session):
    other_link = create_link(session, create_user(session), idempotency_key="key")

    assert post_link(idempotency_key="key").json()["id"] != other_link.id
