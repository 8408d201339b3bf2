import pytest

from atajo.core.clock import get_current_time
from atajo.features.links import filters
from tests.factories import create_link, create_user


@pytest.fixture(autouse=True)
def create_links(session, member):
    long_url = "https://shop.example/k%C3%A4se"
    create_link(session, member, slug="Promo", title="Menú de otoño 메뉴", long_url=long_url)
    create_link(session, member, slug="sale", title="50% off a_b c\\d")
    create_link(session, member, slug="other", title="500 off axb cd")


@pytest.mark.parametrize(
    "search",
    [
        "de otoño",
        "MENÚ",
        "menu de otono",
        "메뉴",
        " promo ",
        "shop.example",
        "käse",
        "atajo.example/Promo",
        "https://atajo.example/Promo?qr=1",
    ],
)
def test_search_finds_link(list_slugs, search):
    assert list_slugs(search=search) == ["Promo"]


@pytest.mark.parametrize("search", ["50%", "a_b", "c\\d"])
def test_search_reads_wildcards_literally(list_slugs, search):
    assert list_slugs(search=search) == ["sale"]


@pytest.mark.parametrize("search", ["missing", "promo https", "'; --", "a/b"])
def test_search_without_match_is_empty(list_slugs, search):
    assert list_slugs(search=search) == []


def test_search_ignores_links_of_other_members(session, list_slugs):
    create_link(session, create_user(session), title="Bakery")

    assert list_slugs(search="bakery") == []


def test_search_omits_deleted_links(session, member, list_slugs):
    create_link(session, member, title="Bakery", deleted_at=get_current_time())

    assert list_slugs(search="bakery") == []


def test_common_search_lists_every_match(session, member, list_slugs):
    match_count = filters.COMMON_SAMPLE_MATCH_COUNT + 1
    slugs = [create_link(session, member, title="Bakery").slug for _ in range(match_count)]

    assert list_slugs(search="bakery") == slugs[::-1]


def test_search_with_more_matches_than_a_rare_one_lists_every_match(list_slugs, monkeypatch):
    monkeypatch.setattr(filters, "MAX_RARE_MATCH_COUNT", 1)

    assert list_slugs(search="https") == ["other", "sale", "Promo"]
