import pytest

from atajo.features.transfer.plain_list import is_plain_list, read_plain_list_rows
from atajo.features.transfer.table import TableRow


@pytest.mark.parametrize(
    "url",
    [
        "https://maps.example/place/Quito,+Ecuador/@-0.2,-78.5,15z",
        "https://wiki.example/wiki/Loja,_Ecuador",
        "https://images.example/w_300,h_200/menu.jpg",
        "https://shop.example/cart;jsessionid=12ab?ids=1,2",
    ],
)
def test_read_plain_list_rows_keeps_delimiters_of_url(url):
    assert list(read_plain_list_rows(url)) == [TableRow(1, long_url=url)]


@pytest.mark.parametrize(
    "suffix",
    [",Menu", ";Menú", ", 2x1", ",2x1 offer", ',"A"', "\t12", ",Menu,12", ",https://b.example/c"],
)
def test_read_plain_list_rows_flags_second_cell(suffix):
    [row] = read_plain_list_rows(f"https://example.com/a{suffix}")

    assert row.has_extra_cells


def test_read_plain_list_rows_reads_quoted_line_as_one_url():
    rows = read_plain_list_rows('"https://example.com/?fields=id,name"')

    assert list(rows) == [TableRow(1, long_url="https://example.com/?fields=id,name")]


def test_read_plain_list_rows_ignores_empty_cells():
    rows = read_plain_list_rows(",,\r\n,example.com/a,\r\n")

    assert list(rows) == [TableRow(2, long_url="example.com/a")]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("a.example\nb.example/c,d", True, id="urls"),
        pytest.param("a.example,\nb.example,", True, id="empty-column"),
        pytest.param('"a.example/?ids=1,2"', True, id="quoted"),
        pytest.param("a.example/a,Menu\nb.example/b,Book", False, id="table"),
        pytest.param("Dear team\nHello", False, id="prose"),
    ],
)
def test_is_plain_list_accepts_only_lines_of_urls(text, expected):
    assert is_plain_list(text) is expected
