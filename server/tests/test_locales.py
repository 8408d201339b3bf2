from string import Formatter

import pytest

from atajo.core.i18n import Locale, load_catalog


def get_placeholders_by_key(locale):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in load_catalog(locale).items()
        if text
    }


@pytest.mark.parametrize("locale", [locale for locale in Locale if locale is not Locale.EN])
def test_catalog_has_the_keys_and_placeholders_of_english(locale):
    assert get_placeholders_by_key(locale) == get_placeholders_by_key(Locale.EN)
