"""Text of mail and web pages, from the catalogs in `atajo/locales`."""

import json
from enum import StrEnum
from functools import cache
from importlib.resources import files


class Locale(StrEnum):
    EN = "en"
    ES = "es"
    PT = "pt"
    FR = "fr"
    DE = "de"
    IT = "it"
    ZH = "zh"
    HI = "hi"
    KO = "ko"
    FA = "fa"

    @property
    def direction(self) -> str:
        return "rtl" if self is Locale.FA else "ltr"


@cache
def load_catalog(locale: Locale) -> dict[str, str]:
    catalog: dict[str, str] = json.loads((files("atajo") / f"locales/{locale}.json").read_bytes())
    return catalog


def translate(locale: Locale, key: str, **parameters: object) -> str:
    return load_catalog(locale)[key].format(**parameters)


def negotiate_locale(accept_language: str) -> Locale:
    """Return the supported language with the highest quality value, or English."""
    best_locale, best_quality = Locale.EN, 0.0
    for entry in accept_language.lower().replace(" ", "").split(","):
        tag, _, quality_text = entry.partition(";q=")
        try:
            locale, quality = Locale(tag.partition("-")[0]), float(quality_text or 1)
        except ValueError:
            continue
        if quality > best_quality:
            best_locale, best_quality = locale, quality
    return best_locale
