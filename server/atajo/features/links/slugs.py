import re
import secrets
import string

from atajo.core.errors import InvalidInputError

GENERATED_SLUG_ALPHABET = string.ascii_letters + string.digits
GENERATED_SLUG_LENGTH = 6
CUSTOM_SLUG_PATTERN = re.compile(r"[A-Za-z0-9_-]{3,30}")
# Every slug that the redirect route serves. An imported, already printed one may be any of these.
SERVABLE_SLUG_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,128}")
RESERVED_SLUGS = frozenset({"api", "admin", "app", "qr"})


def generate_slug() -> str:
    return "".join(secrets.choice(GENERATED_SLUG_ALPHABET) for _ in range(GENERATED_SLUG_LENGTH))


def validate_slug(slug: str, pattern: re.Pattern[str] = CUSTOM_SLUG_PATTERN) -> None:
    if slug.lower() in RESERVED_SLUGS:
        raise InvalidInputError("slug_reserved", f"slug {slug!r} is reserved.", {"field": "slug"})
    if not pattern.fullmatch(slug):
        raise InvalidInputError(
            "slug_invalid", f"slug must match {pattern.pattern}.", {"field": "slug"}
        )
