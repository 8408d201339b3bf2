"""Classifies a User-Agent header by its structure and vocabulary, not by a list of products."""

import re
from functools import lru_cache

from atajo.models.click import DeviceType

# A browser starts with one of these products, then its platform in parentheses.
BROWSER_PREFIX = re.compile(r"(mozilla|opera|ucweb)/[\d.]+ ?\(")

# A browser names its rendering engine. Scripts that only copy "Mozilla/5.0" do not.
ENGINE_TOKEN = re.compile(r"webkit|gecko|trident|msie|presto|opera m|ucbrowser|konqueror")

AUTOMATION_TOKEN = re.compile(
    r"""
    # What the client says it does. "Cubot" is a phone brand.
    (?<!cu)bots?(?![a-z]) | crawl | spider | scrap(e|er|ing|y) | slurp | fetch | preview
    | (?<!cam)scan(ner)?\b | archiv | index(er|ing) | monitor | uptime | synthetic | check(er|ly)?\b
    | validat | verif | inspect | audit | probe | render | screenshot | thumbnail | snippet
    | proxy | externalhit | feed | [-_]agent\b | \btest
    # Browser automation.
    | headless | phantomjs | selenium | webdriver | puppeteer | playwright | cypress | jsdom
    | lighthouse | pingdom | gtmetrix | powershell | python | \bsplash\b | wkhtmlto | \bptst/
    # A contact for site owners: a URL, an e-mail address or a domain name.
    | https?: | www\. | @[a-z][\w-]*\.[a-z] | [a-z]\.(com|org|net|io)(?![\w.])
    # Only Internet Explorer and Konqueror call themselves compatible.
    | compatible(?!;\ ?(msie|konqueror))
    # Google's fetchers, such as Google-Safety. Its apps are GSA, GoogleApp and GoogleWv.
    | google- | -google | googleother | google\ (favicon|web|page)
    """,
    re.VERBOSE,
)

# The device model is free text from its maker, so it says nothing about automation.
ANDROID_MODEL = re.compile(r"(?<=; )[^;()]* build/[^;()]*")

# The first match applies: Windows Phone also claims Android and iPhone, and Android claims Linux.
DEVICE_PATTERNS = {
    DeviceType.OTHER: re.compile(
        r"windows (phone|iot)|smart-?tv|\btv\b|tizen|web0s|crkey|xbox|playstation|nintendo|kindle/"
    ),
    DeviceType.IOS: re.compile(r"iphone|ipad|ipod|macintosh.*(mobile/|(cri|fx|edgi)os/)"),
    DeviceType.ANDROID: re.compile(r"android"),
    DeviceType.DESKTOP: re.compile(r"windows|macintosh|mac_powerpc|\bcros\b|x11"),
}


@lru_cache(maxsize=4096)
def classify_user_agent(user_agent: bytes) -> DeviceType | None:
    """Return the device type of a browser, or None for a bot or an empty header."""
    text = user_agent.decode("latin-1")
    return None if is_bot(text) else get_device_type(text)


def is_bot(user_agent: str) -> bool:
    text = user_agent.lower()
    if not (BROWSER_PREFIX.match(text) and ENGINE_TOKEN.search(text)):
        return True
    return AUTOMATION_TOKEN.search(ANDROID_MODEL.sub("", text)) is not None


def get_device_type(user_agent: str) -> DeviceType:
    text = user_agent.lower()
    for device_type, pattern in DEVICE_PATTERNS.items():
        if pattern.search(text):
            return device_type
    return DeviceType.OTHER
