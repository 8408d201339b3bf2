from charset_normalizer import from_bytes

ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def decode_text_file(content: bytes) -> str | None:
    """Return the text of a file that a person saved, or None if it is binary."""
    match = from_bytes(
        content,
        cp_isolation=ENCODINGS,
        # With no sample to score, the first encoding that decodes wins. URLs distort the score
        # enough to rank Windows-1252 above valid UTF-8.
        steps=1,
        chunk_size=0,
        # "?charset=latin1" in a URL does not declare the encoding of the file.
        preemptive_behaviour=False,
    ).best()
    return None if match is None or "\0" in str(match) else str(match)
