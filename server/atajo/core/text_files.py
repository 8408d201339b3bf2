from codecs import BOM_UTF16_BE, BOM_UTF16_LE
from contextlib import suppress


def decode_text_file(content: bytes) -> str | None:
    """Return the text of a UTF-8, UTF-16 or Windows-1252 file, or None if it is binary.

    The first encoding that decodes is used. Statistical detection misreads a file of URLs: it
    ranks Windows-1252 above valid UTF-8.
    """
    is_utf16 = content.startswith((BOM_UTF16_LE, BOM_UTF16_BE))
    for encoding in ["utf-16"] if is_utf16 else ["utf-8-sig", "cp1252"]:
        with suppress(UnicodeDecodeError):
            text = content.decode(encoding)
            return None if "\0" in text else text
    return None
