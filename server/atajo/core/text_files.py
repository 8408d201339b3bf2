from charset_normalizer import from_bytes

ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def decode_text_file(content: bytes) -> str | None:
    """Return the text of a file that a person saved, or None if it is binary."""
    # URLs look like noise to the default threshold, which would reject a correct decoding.
    match = from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0).best()
    return None if match is None or "\0" in str(match) else str(match)
