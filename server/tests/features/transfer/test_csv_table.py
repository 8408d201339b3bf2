import contextlib

import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.core.errors import AppError
from atajo.features.transfer.csv_table import MAX_FILE_BYTES, MAX_ROW_COUNT, read_table

CLEAN_FILE = "URL,Title\nhttps://example.com/menu,Menú del café\n"
CLEAN_CELLS = ("https://example.com/menu", "Menú del café")


def read_cells(content):
    return [(row.long_url, row.title) for row in read_table(content).rows]


def get_error(content):
    with pytest.raises(AppError) as error:
        read_table(content)
    return error.value


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_FILE.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_FILE.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_FILE.replace(",", " , "), id="padding"),
        pytest.param(CLEAN_FILE.replace("\n", "\r\n"), id="crlf"),
        pytest.param(CLEAN_FILE.replace("\n", "\r"), id="cr"),
        pytest.param(CLEAN_FILE.replace("\n", "\n\n,\n"), id="empty-rows"),
        pytest.param(CLEAN_FILE.replace("\n", ",,\n"), id="empty-columns"),
        pytest.param(CLEAN_FILE.replace("URL,Title", "url,TITLE"), id="header-case"),
        pytest.param(CLEAN_FILE.replace("URL", "\uff35\uff32\uff2c"), id="full-width-header"),
        pytest.param(f"Links, March 2026\n\n{CLEAN_FILE}", id="title-row"),
        pytest.param(f"sep=;\n{CLEAN_FILE.replace(',', ';')}", id="separator-hint"),
        pytest.param('"URL","Title"\n"https://example.com/menu","Menú del café"', id="quotes"),
    ],
)
def test_read_table_reads_variant_like_clean_file(text):
    assert read_cells(text.encode()) == [CLEAN_CELLS]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_read_table_reads_encoding_like_clean_file(encoding):
    assert read_cells(CLEAN_FILE.encode(encoding)) == [CLEAN_CELLS]


@pytest.mark.parametrize("header", ["", "URL\n"])
def test_read_table_keeps_delimiters_in_one_column_file(header):
    urls = ["https://example.com/@-0.2,-78.5;z", "example.org"]

    cells = read_cells((header + "\n".join(urls)).encode())

    assert cells == [(url, "") for url in urls]


def test_read_table_numbers_rows_by_their_first_line():
    content = b'URL,Title\n\na.example,"two\nlines"\nb.example,one line\n'

    assert [row.line_number for row in read_table(content).rows] == [3, 5]


def test_read_table_flags_row_with_unquoted_delimiter():
    table = read_table(b"URL,Title\nhttps://example.com/a,b,Menu\n")

    assert table.rows[0].has_extra_cells


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "import_empty", id="empty"),
        pytest.param(b"URL,Title\n", "import_empty", id="header-only"),
        pytest.param(b"PK\x03\x04\x14\x00\x00\x00\x08\x00", "import_not_csv", id="xlsx"),
        pytest.param(
            b"Name,Site\nMenu,a.example\n", "import_missing_url_column", id="other-header"
        ),
        pytest.param(
            b"a.example/a,Menu\nb.example/b,Book", "import_missing_url_column", id="table"
        ),
        pytest.param(b"Dear team\nHello\n", "import_missing_url_column", id="prose"),
        pytest.param(b"a" * (MAX_FILE_BYTES + 1), "import_too_large", id="too-large"),
        pytest.param(b"a.example\n" * (MAX_ROW_COUNT + 1), "import_too_many_rows", id="too-long"),
    ],
)
def test_read_table_names_the_cause_of_unusable_file(content, expected_code):
    assert get_error(content).code == expected_code


def test_read_table_names_the_line_of_unclosed_quote():
    error = get_error(b'URL,Title\na.example,One\nb.example,"Two\nc.example,Three\n')

    assert (error.code, error.details) == ("import_malformed", {"line": 3})


@given(st.text(alphabet='URL,;\t"\r\n a.'))
def test_read_table_returns_rows_or_raises_app_error(text):
    with contextlib.suppress(AppError):
        assert read_table(text.encode()).rows
