"""Web addresses as people type and paste them, converted to the form that a redirect sends."""

import re
import string
from dataclasses import dataclass
from urllib.parse import quote

from atajo.core.errors import InvalidInputError
from atajo.core.hostnames import normalize_hostname

MAX_URL_LENGTH = 2048
LENGTH_REASON = f"is longer than {MAX_URL_LENGTH} characters"
MAX_PORT = 65535
# Whitespace, and the zero-width and direction marks that messengers put around copied text.
PADDING = string.whitespace + "\u00a0\u200b\u200e\u200f\u202a\u202c\u2066\u2069\u3000\ufeff"
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029\ud800-\udfff]")
# Spaces and everything outside ASCII.
UNSAFE_TEXT_PATTERN = re.compile(r"[^!-~]+")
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


@dataclass(frozen=True)
class WebAddress:
    url: str
    hostname: str


def parse_web_address(text: str, field: str = "longUrl") -> WebAddress:
    """Normalize the scheme and host. The rest keeps its bytes, except non-ASCII and spaces."""

    def create_error(code: str, reason: str) -> InvalidInputError:
        return InvalidInputError(code, f"{field} {reason}.", {"field": field})

    text = text.strip(PADDING)
    if len(text) > MAX_URL_LENGTH:
        raise create_error("url_too_long", LENGTH_REASON)
    parts = URL_PATTERN.fullmatch(text)
    if parts is None or CONTROL_CHARACTER_PATTERN.search(text):
        raise create_error("url_control_characters", "contains a control character")
    scheme = (parts["scheme"] or "https").lower()
    if scheme not in ("http", "https"):
        raise create_error("url_unsupported_scheme", f"must use http or https, not {scheme}")
    if "@" in parts["authority"]:
        raise create_error("url_has_credentials", "contains a user name or password")
    authority = AUTHORITY_PATTERN.fullmatch(parts["authority"])
    hostname = normalize_hostname(authority["host"]) if authority else None
    if authority is None or hostname is None:
        raise create_error("url_invalid", "has no valid host name or IP address")
    port = authority["port"]
    if port and not 0 < int(port) <= MAX_PORT:
        raise create_error("url_invalid", f"has a port outside 1 to {MAX_PORT}")
    resource = parts["resource"]
    if " " in resource and (not parts["scheme"] or " http" in resource):
        raise create_error("url_invalid", "is followed by other text")

    host = f"[{hostname}]" if ":" in hostname else hostname
    origin = f"{scheme}://{host}:{port}" if port else f"{scheme}://{host}"
    # A browser reads a backslash after the host as a slash; other clients would disagree.
    if resource.startswith("\\"):
        resource = "/" + resource[1:]
    url = origin + UNSAFE_TEXT_PATTERN.sub(lambda match: quote(match[0]), resource)
    if len(url) > MAX_URL_LENGTH:
        raise create_error("url_too_long", LENGTH_REASON)
    return WebAddress(url, hostname)
