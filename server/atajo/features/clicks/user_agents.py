"""Classifies a User-Agent header."""

import re
from functools import lru_cache

from atajo.models.click import DeviceType

# Browsers, in-app browsers included, start with one of these products and a platform comment.
BROWSER_PATTERN = re.compile(r"(mozilla|opera|ucweb)/\d[\d.]* ?\(")
ENGINE_PATTERN = re.compile(r"webkit|gecko|trident|msie|presto|opera|ucbrowser|konqueror")
# What automation that imitates a browser adds to the header.
BOT_PATTERN = re.compile(
    r"""
    https?: | www\. | @[\w-]+\.[a-z]{2}                     # a contact address
    | compatible(?!;\ ?(?:msie|konqueror))
    | (?<!cu)bots?(?![a-z])                                 # Cubot makes phones
    | crawl | spider | scrap | fetch | archiv | index | slurp | externalhit
    | preview | thumbnail | screenshot | render | embed | proxy
    | monitor | uptime | check | validat | inspect | synthetic | pingdom | gtmetrix | lighthouse
    | headless | phantomjs | selenium | webdriver | puppeteer | playwright | cypress | jsdom
    | powershell | python | \bsplash\b | \btest | -agent\b | google(?:-|other|\ (?:favicon|page))
    """,
    re.VERBOSE,
)
DEVICE_PATTERNS = {
    DeviceType.OTHER: re.compile(r"windows phone|smart-?tv|playstation|xbox|nintendo|tizen|web0s"),
    DeviceType.IOS: re.compile(r"iphone|ipad|ipod"),
    DeviceType.ANDROID: re.compile(r"android"),
    DeviceType.DESKTOP: re.compile(r"windows|macintosh|x11|cros"),
}


@lru_cache(maxsize=4096)
def classify_user_agent(user_agent: bytes) -> DeviceType | None:
    """Return the device type of a browser, or None for a bot or an empty header."""
    text = user_agent.decode("latin-1").lower()
    if (
        not BROWSER_PATTERN.match(text)
        or not ENGINE_PATTERN.search(text)
        or BOT_PATTERN.search(text)
    ):
        return None
    matches = (device for device, pattern in DEVICE_PATTERNS.items() if pattern.search(text))
    return next(matches, DeviceType.OTHER)
