import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.features.transfer.csv_cells import escape_cell, unescape_cell


@pytest.mark.parametrize("text", ["=1+1", "+593 99", "-20%", "@cafe", "\t=1+1"])
def test_escape_cell_prefixes_formula_with_apostrophe(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["Menu", "1+1=2", "'Tis the season", ""])
def test_escape_cell_keeps_ordinary_text(text):
    assert escape_cell(text) == text


@given(st.text(alphabet="'=+-@ \ta1"))
def test_unescape_cell_inverts_escape_cell(text):
    assert unescape_cell(escape_cell(text)) == text
