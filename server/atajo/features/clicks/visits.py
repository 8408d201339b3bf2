"""Turns a redirected request into a click, if it counts as one."""

import hmac
import re
import socket
import time
from functools import lru_cache
from typing import NamedTuple

from starlette.types import Scope

from atajo.features.clicks.user_agents import classify_user_agent
from atajo.models.click import ClickSource, DeviceType

# These bound the time of a match and the size of a cache key.
MAX_USER_AGENT_BYTES = 1024
MAX_REFERRER_BYTES = 300
# Browsers and link previewers announce a speculative request in one of these.
PREFETCH_HEADERS = frozenset({b"sec-purpose", b"purpose", b"x-purpose", b"x-moz"})
REFERRER_PATTERN = re.compile(rb"[a-z-]+://(?:www\.)?([a-z0-9_.-]{1,253}?)\.?(?::\d+)?(?:[/?#]|$)")
IPV4_MAPPED_PREFIX = bytes(10) + b"\xff\xff"


class PendingClick(NamedTuple):
    link_id: int
    epoch_milliseconds: int
    device_hash: int
    # Held in memory for geolocation only.
    ip_address: str | None
    referrer_host: str
    device_type: DeviceType
    click_source: ClickSource


def build_click(
    scope: Scope, headers: dict[bytes, bytes], link_id: int, hash_key: bytes
) -> PendingClick | None:
    """Return None for a HEAD request, a prefetch or a bot."""
    user_agent = headers.get(b"user-agent", b"")[:MAX_USER_AGENT_BYTES]
    device_type = classify_user_agent(user_agent)
    if scope["method"] != "GET" or device_type is None or not PREFETCH_HEADERS.isdisjoint(headers):
        return None
    ip_address = normalize_ip_address(scope["client"][0]) if scope["client"] else None
    language = headers.get(b"accept-language", b"")
    visitor = b"%d\n%a\n%b\n%b" % (link_id, ip_address, user_agent, language)
    is_scan = b"qr=1" in scope["query_string"].split(b"&")
    return PendingClick(
        link_id,
        time.time_ns() // 1_000_000,
        int.from_bytes(hmac.digest(hash_key, visitor, "sha256")[:8], signed=True),
        ip_address,
        get_referrer_host(headers.get(b"referer", b"")[:MAX_REFERRER_BYTES]),
        device_type,
        ClickSource.QR if is_scan else ClickSource.LINK,
    )


def normalize_ip_address(host: str) -> str | None:
    """Return a valid address, an IPv4-mapped one as IPv4, or None."""
    try:
        packed = socket.inet_pton(socket.AF_INET6 if ":" in host else socket.AF_INET, host)
    except (OSError, ValueError):
        return None
    return socket.inet_ntoa(packed[-4:]) if packed.startswith(IPV4_MAPPED_PREFIX) else host


@lru_cache(maxsize=4096)
def get_referrer_host(referrer: bytes) -> str:
    """Return the host without "www.", or empty text for a missing or malformed header."""
    match = REFERRER_PATTERN.match(referrer.lower())
    return match[1].decode() if match else ""
