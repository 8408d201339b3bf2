"""Web addresses as people type and paste them, converted to the form that a redirect sends."""

import re
import string
from functools import lru_cache
from typing import NamedTuple
from urllib.parse import quote, urlsplit

from atajo.core.errors import InvalidInputError
from atajo.core.hostnames import normalize_hostname

MAX_URL_LENGTH = 2048
LENGTH_REASON = f"is longer than {MAX_URL_LENGTH} characters"
MAX_PORT = 65535
# Whitespace, and the zero-width and direction marks that messengers put around copied text.
PADDING = string.whitespace + "\u00a0\u200b\u200e\u200f\u202a\u202c\u2066\u2069\u3000\ufeff"
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029\ud800-\udfff]")
# Printable ASCII without spaces, which needs no percent-encoding.
ENCODED_URL_PATTERN = re.compile(r"[!-~]*")
URL_PATTERN = re.compile(
    r"""
    (?: (?P<scheme> [a-z][a-z0-9+.-]* ) : (?! \d+ (?:[/?\#]|$) ) )?  # not "example.com:8080"
    /*
    (?P<authority> [^/?\#\\]* )
    (?P<resource> .* )
    """,
    re.VERBOSE | re.IGNORECASE | re.ASCII,
)
AUTHORITY_PATTERN = re.compile(r"(?P<host>\[.*\]|[^:]*)(?::(?P<port>[0-9]{0,5}))?")


class WebAddress(NamedTuple):
    url: str
    hostname: str

    @property
    def path(self) -> str:
        return urlsplit(self.url).path


def parse_web_address(text: str, field: str = "longUrl") -> WebAddress:
    """Normalize the scheme and host. The rest keeps its bytes, except non-ASCII and spaces."""
    text = text.strip(PADDING)
    if len(text) > MAX_URL_LENGTH:
        raise create_url_error("url_too_long", field, LENGTH_REASON)
    parts = URL_PATTERN.fullmatch(text)
    is_encoded = ENCODED_URL_PATTERN.fullmatch(text) is not None
    if parts is None or (not is_encoded and CONTROL_CHARACTER_PATTERN.search(text)):
        raise create_url_error("url_control_characters", field, "contains a control character")
    scheme, authority, resource = parts.groups()
    origin, hostname = parse_origin(scheme or "https", authority, field)
    if " " in resource and (not scheme or " http" in resource):
        raise create_url_error("url_invalid", field, "is followed by other text")

    # A browser reads a backslash after the host as a slash; other clients would disagree.
    if resource.startswith("\\"):
        resource = "/" + resource[1:]
    url = origin + (resource if is_encoded else quote(resource, safe=string.punctuation))
    if len(url) > MAX_URL_LENGTH:
        raise create_url_error("url_too_long", field, LENGTH_REASON)
    return WebAddress(url, hostname)


# The rows of an imported file share few origins.
@lru_cache(maxsize=1024)
def parse_origin(scheme: str, authority: str, field: str) -> tuple[str, str]:
    """Return the normalized origin and its hostname."""
    scheme = scheme.lower()
    if scheme not in ("http", "https"):
        reason = f"must use http or https, not {scheme}"
        raise create_url_error("url_unsupported_scheme", field, reason)
    if "@" in authority:
        raise create_url_error("url_has_credentials", field, "contains a user name or password")
    parts = AUTHORITY_PATTERN.fullmatch(authority)
    hostname = normalize_hostname(parts["host"]) if parts else None
    if parts is None or hostname is None:
        raise create_url_error("url_invalid", field, "has no valid host name or IP address")
    port = parts["port"]
    if port and not 0 < int(port) <= MAX_PORT:
        raise create_url_error("url_invalid", field, f"has a port outside 1 to {MAX_PORT}")
    host = f"[{hostname}]" if ":" in hostname else hostname
    return (f"{scheme}://{host}:{port}" if port else f"{scheme}://{host}"), hostname


def create_url_error(code: str, field: str, reason: str) -> InvalidInputError:
    return InvalidInputError(code, f"{field} {reason}.", {"field": field})
