import pytest

from atajo.core.errors import InvalidInputError
from atajo.features.links.labels import normalize_tags, normalize_title


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [(" Autumn\n\tmenu\0", "Autumn menu"), (" ", None), (None, None), ("a" * 201, "a" * 199 + "…")],
)
def test_normalize_title_returns_one_bounded_line(text, expected_title):
    assert normalize_title(text) == expected_title


def test_normalize_tags_returns_distinct_lowercase_names():
    assert normalize_tags([" Print ", "print", "", "A  b,c"]) == ["print", "a b", "c"]


@pytest.mark.parametrize("tags", [["a" * 51], [str(index) for index in range(21)]])
def test_normalize_tags_rejects_tags_over_limit(tags):
    with pytest.raises(InvalidInputError, match="tags may hold"):
        normalize_tags(tags)
