import re

# Control characters and noncharacters count as whitespace, since XML cannot hold them.
WHITESPACE_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f\ufffe\uffff]+")


def collapse_whitespace(text: str) -> str:
    return WHITESPACE_PATTERN.sub(" ", text).strip()
