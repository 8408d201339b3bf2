"""One spelling per host: lowercase ASCII, with international labels in Punycode."""

import ipaddress
import re
from functools import lru_cache
from urllib.parse import unquote

import idna

MAX_HOSTNAME_LENGTH = 253
LABEL_PATTERN = re.compile(r"[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_-])?")
# Browsers read a host that ends in such a label as an IPv4 address: 0x7f.1 is 127.0.0.1.
NUMERIC_LABEL_PATTERN = re.compile(r"\d+|0x[0-9a-f]*")


@lru_cache(maxsize=1024)
def normalize_hostname(text: str) -> str | None:
    """Return the canonical form of a dotted name or an IP address, or None if it is neither."""
    try:
        if text.startswith("[") and text.endswith("]") and "%" not in text:
            return format_ip_address(ipaddress.IPv6Address(text[1:-1]))
        labels = idna.uts46_remap(unquote(text), std3_rules=False).removesuffix(".").split(".")
        if NUMERIC_LABEL_PATTERN.fullmatch(labels[-1]):
            return str(ipaddress.IPv4Address(".".join(labels)))
        labels = [label if label.isascii() else idna.alabel(label).decode() for label in labels]
    except ValueError:
        return None
    hostname = ".".join(labels)
    is_valid = len(labels) > 1 and all(map(LABEL_PATTERN.fullmatch, labels))
    return hostname if is_valid and len(hostname) <= MAX_HOSTNAME_LENGTH else None


def format_ip_address(address: ipaddress.IPv4Address | ipaddress.IPv6Address) -> str:
    """An IPv4-mapped address becomes the IPv4 address, because both reach the same server."""
    if isinstance(address, ipaddress.IPv6Address) and address.ipv4_mapped:
        return address.ipv4_mapped.compressed
    return address.compressed


def is_ip_address(hostname: str) -> bool:
    """`hostname` is normalized, so only an IP address has a colon or a numeric last label."""
    return ":" in hostname or hostname.rpartition(".")[2].isdigit()


def get_host_suffixes(hostname: str) -> list[str]:
    """Return `hostname` and its parent domains: a.example.com, example.com and com."""
    if is_ip_address(hostname):
        return [hostname]
    labels = hostname.split(".")
    return [".".join(labels[index:]) for index in range(len(labels))]
