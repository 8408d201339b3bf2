import pytest

from atajo.core.text_files import decode_text_file

URL_ROW = "bit.ly/3xYz12,2024-02-01 10:30:00,https://example.com/a?x=1&b=%2F,"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize(
    "title", ["Menú del café", "Ñ", "Größe “XL” – 5 €", "Ação", "Œuvre à l’été"]
)
def test_decode_text_file_reads_one_line(encoding, title):
    assert decode_text_file((URL_ROW + title).encode(encoding)) == URL_ROW + title


@pytest.mark.parametrize(
    "title", ["秋季菜单", "爆刺黄冀" * 3 + " Größe", "메뉴", "منوی پاییز", "मेन्यू", "☕🥐", "é"]
)
def test_decode_text_file_prefers_utf8_for_valid_utf8(title):
    assert decode_text_file((URL_ROW + title).encode()) == URL_ROW + title


def test_decode_text_file_ignores_charset_in_url():
    text = "https://example.com/?charset=windows-1252,Menú"

    assert decode_text_file(text.encode()) == text


def test_decode_text_file_returns_none_for_binary_content():
    assert decode_text_file(b"PK\x03\x04\x14\x00\x00\x00\x08\x00") is None


@pytest.mark.parametrize("text", ["", "a"])
def test_decode_text_file_reads_shortest_files(text):
    assert decode_text_file(text.encode()) == text
