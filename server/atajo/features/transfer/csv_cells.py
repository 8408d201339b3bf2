"""Keeps a cell as text in a spreadsheet, reversibly.

A spreadsheet evaluates a cell that starts with =, +, - or @. A leading apostrophe prevents that.
Text that already looks escaped gets one more apostrophe, so that unescaping restores it.
"""

import re

FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@]")


def escape_cell(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_cell(cell: str) -> str:
    return cell[1:] if cell.startswith("'") and FORMULA_PATTERN.match(cell) else cell
