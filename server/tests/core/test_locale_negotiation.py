import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.core.i18n import Locale, negotiate_locale


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("", Locale.EN),
        ("*", Locale.EN),
        ("ja-JP", Locale.EN),
        ("pt-BR", Locale.PT),
        ("zh-Hans-CN", Locale.ZH),
        ("FA-ir", Locale.FA),
        ("de,fr", Locale.DE),
        ("ja, fr;q=0.5, es ; q=0.8", Locale.ES),
        ("de;q=0", Locale.EN),
        ("de;q=high, it;q=0.1", Locale.IT),
    ],
)
def test_negotiation_selects_the_best_supported_language(accept_language, expected):
    assert negotiate_locale(accept_language) is expected


@given(st.text(alphabet="defnsq-*,;=.019 "))
def test_any_header_gives_a_locale(accept_language):
    assert isinstance(negotiate_locale(accept_language), Locale)
