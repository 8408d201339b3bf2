from datetime import timedelta

import pytest

from atajo.core.clock import get_current_time, to_epoch_milliseconds
from tests.factories import create_link, create_user, save_row

YESTERDAY = get_current_time().replace(microsecond=0) - timedelta(days=1)
TOMORROW = to_epoch_milliseconds(get_current_time() + timedelta(days=1))
NEW_URL = "https://example.org/winter"


@pytest.fixture
def link(session, member):
    return create_link(session, member, slug="menu", title="Page title", thumbnail_key="key")


@pytest.mark.parametrize(
    "fields",
    [
        {"longUrl": NEW_URL},
        {"title": "Winter menu"},
        {"tags": ["print", "winter"]},
        {"isPublic": True},
        {"isPaused": True},
        {"expiresAt": TOMORROW},
        {"fallbackUrl": NEW_URL},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_update_link_stores_field(patch_link, member_client, link, fields):
    patch_link(link, **fields)

    assert fields.items() <= member_client.get(f"/api/links/{link.id}").json().items()


@pytest.mark.parametrize("field", ["title", "expiresAt", "fallbackUrl"])
def test_null_clears_optional_field(patch_link, link, field):
    patch_link(link, title="Menu", expiresAt=TOMORROW, fallbackUrl=NEW_URL)

    assert patch_link(link, **{field: None}).json()[field] is None


def test_omitted_fields_are_unchanged(patch_link, link):
    options = {"title": "Menu", "tags": ["print"], "expiresAt": TOMORROW, "fallbackUrl": NEW_URL}
    patch_link(link, **options)

    assert options.items() <= patch_link(link, isPaused=True).json().items()


@pytest.mark.parametrize("field", ["slug", "domain"])
def test_short_url_cannot_change(patch_link, link, field):
    assert patch_link(link, **{field: "other"}).status_code == 422


def test_refused_update_changes_nothing(patch_link, session, link):
    patch_link(link, longUrl=NEW_URL, expiresAt=1000)

    session.refresh(link)
    assert link.long_url == "https://example.org/page"


def test_new_destination_replaces_preview(patch_link, link):
    expected_fields = {"title": None, "previewImageUrl": None, "isPreviewPending": True}

    assert expected_fields.items() <= patch_link(link, longUrl=NEW_URL).json().items()


def test_new_destination_keeps_custom_title(patch_link, link):
    patch_link(link, title="Menu")

    assert patch_link(link, longUrl=NEW_URL).json()["title"] == "Menu"


def test_new_destination_clears_broken_mark(patch_link, session, member):
    link = create_link(session, member, broken_at=YESTERDAY)

    assert patch_link(link, longUrl=NEW_URL).json()["isBroken"] is False


@pytest.mark.parametrize("fields", [{"longUrl": "EXAMPLE.org/page"}, {"title": ""}])
def test_update_without_effect_keeps_page_title(patch_link, link, fields):
    assert patch_link(link, **fields).json()["title"] == "Page title"


def test_clearing_custom_title_requests_page_title(patch_link, link):
    patch_link(link, title="Menu")

    assert patch_link(link, title=" ").json()["isPreviewPending"] is True


def test_expired_link_accepts_its_own_expiry_time(patch_link, session, member):
    link = create_link(session, member, expires_at=YESTERDAY)

    assert patch_link(link, expiresAt=to_epoch_milliseconds(YESTERDAY)).status_code == 200


def test_publishing_twice_keeps_publication_time(patch_link, session, member):
    link = create_link(session, member, published_at=YESTERDAY)

    patch_link(link, isPublic=True)

    session.refresh(link)
    assert link.published_at == YESTERDAY


def test_publishing_needs_username(patch_link, session, member, link):
    member.username = None
    save_row(session, member)

    assert patch_link(link, isPublic=True).json()["code"] == "username_required"


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"isPaused": True}), ("DELETE", None)])
def test_change_notifies_redirect_caches(member_client, receive_notification, link, method, body):
    member_client.request(method, f"/api/links/{link.id}", json=body)

    assert receive_notification() == "/menu"


def test_deleted_link_answers_410(member_client, link):
    member_client.delete(f"/api/links/{link.id}")

    assert member_client.get("/menu").status_code == 410


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_deleted_link_is_not_found(member_client, link, method):
    member_client.delete(f"/api/links/{link.id}")

    assert member_client.request(method, f"/api/links/{link.id}", json={}).status_code == 404


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_link_of_another_member_is_not_found(member_client, session, method):
    link = create_link(session, create_user(session))

    assert member_client.request(method, f"/api/links/{link.id}", json={}).status_code == 404
