import pytest

from tests.factories import create_link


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
