import pytest

from atajo.core.errors import InvalidInputError
from atajo.features.links.slugs import validate_slug


@pytest.mark.parametrize("slug", ["abc", "Promo-2025_a", "a" * 30, "apps"])
def test_valid_slug_is_kept_as_typed(post_link, slug):
    assert post_link(slug=slug).json()["slug"] == slug


@pytest.mark.parametrize(
    ("slug", "expected_code"),
    [
        ("ab", "slug_invalid"),
        ("a" * 31, "slug_invalid"),
        ("menú", "slug_invalid"),
        ("a/b", "slug_invalid"),
        ("menu.", "slug_invalid"),
        ("menu\n", "slug_invalid"),
        ("api", "slug_reserved"),
        ("ADMIN", "slug_reserved"),
        ("App", "slug_reserved"),
        ("qR", "slug_reserved"),
    ],
)
def test_validate_slug_names_cause_of_refusal(slug, expected_code):
    with pytest.raises(InvalidInputError) as raised:
        validate_slug(slug)

    assert raised.value.code == expected_code
