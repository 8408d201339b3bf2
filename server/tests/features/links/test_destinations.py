import pytest

from atajo.models.moderation import BlockedHost
from atajo.models.service_host import ServiceHost
from tests.factories import create_link, create_user, create_verified_domain, save_row


@pytest.mark.parametrize(
    "url",
    [
        "atajo.example/menu",
        "HTTP://ATAJO.EXAMPLE/menu",
        "https://atajo.example.:443/menu",
        "https://www.atajo.example/menu",
        "https://%61tajo.example/menu",
        "https://ａｔａｊｏ。example/menu",
        "https://atajo.example\\menu",
        "https:///atajo.example",
    ],
)
def test_own_host_is_refused_in_any_spelling(post_link, url):
    assert post_link(longUrl=url).json()["code"] == "already_short_link"


@pytest.mark.parametrize("url", ["notatajo.example", "atajo.example.org", "a.org/atajo.example"])
def test_host_that_resembles_own_host_is_accepted(post_link, url):
    assert post_link(longUrl=url).status_code == 201


def test_previous_service_host_is_refused(post_link, session):
    save_row(session, ServiceHost(hostname="old.example"))

    assert post_link(longUrl="old.example/menu").json()["code"] == "already_short_link"


def test_routed_custom_domain_is_refused(post_link, session):
    create_verified_domain(session, create_user(session), "go.example.com")

    assert post_link(longUrl="go.example.com/menu").json()["code"] == "already_short_link"


@pytest.mark.parametrize("columns", [{"is_routed": False}, {"verified_at": None}])
def test_custom_domain_that_serves_no_links_is_accepted(post_link, session, columns):
    create_verified_domain(session, create_user(session), "go.example.com", **columns)

    assert post_link(longUrl="go.example.com/menu").status_code == 201


def test_subdomain_of_custom_domain_is_accepted(post_link, session, member):
    create_verified_domain(session, member, "example.com")

    assert post_link(longUrl="shop.example.com/menu").status_code == 201


@pytest.mark.parametrize("field", ["longUrl", "fallbackUrl"])
@pytest.mark.parametrize("url", ["evil.example", "https://Login.EVIL.example./a"])
def test_create_link_rejects_blocked_host(post_link, session, field, url):
    save_row(session, BlockedHost(hostname="evil.example"))

    assert post_link(**{field: url}).json()["code"] == "host_blocked"


@pytest.mark.parametrize("field", ["longUrl", "fallbackUrl"])
def test_update_link_rejects_blocked_host(patch_link, session, member, field):
    save_row(session, BlockedHost(hostname="evil.example"))

    response = patch_link(create_link(session, member), **{field: "a.evil.example"})

    assert response.json()["code"] == "host_blocked"


@pytest.mark.parametrize("field", ["longUrl", "fallbackUrl"])
def test_later_block_covers_edited_url(patch_link, member_client, session, member, field):
    link = create_link(session, member)
    patch_link(link, **{field: "a.evil.example"})

    save_row(session, BlockedHost(hostname="evil.example"))

    assert member_client.get(f"/api/links/{link.id}").json()["unavailableReason"] == "host_blocked"
