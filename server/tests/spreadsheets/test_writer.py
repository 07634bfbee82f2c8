from io import BytesIO

import pytest
from openpyxl import load_workbook

from crewdesk.spreadsheets.styles import CellStyle
from crewdesk.spreadsheets.writer import (
    build_cell,
    build_sheet_name,
    create_sheet,
    create_workbook,
    serialize_workbook,
)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("00123", "00123"),
        ("=SUM(A1:A9)", "=SUM(A1:A9)"),
        ("#N/A", "#N/A"),
        ("</t><b> & ]]>", "</t><b> & ]]>"),
        ("Anil\x0b\uffff", "Anil"),
    ],
)
def test_text_is_stored_as_text(text, expected_text):
    workbook = create_workbook()
    sheet = create_sheet(workbook, "Sheet", column_widths=[], header_row_number=1)
    sheet.append([build_cell(sheet, text, CellStyle.TEXT)])

    cell = load_workbook(BytesIO(serialize_workbook(workbook)))["Sheet"]["A1"]

    assert (cell.value, cell.data_type) == (expected_text, "s")


@pytest.mark.parametrize(
    ("text", "existing_names", "expected_name"),
    [
        ("JUB-02", [], "JUB-02"),
        ("الجبيل 2", [], "الجبيل 2"),
        ("'a/b\\c?d*e[f]g:'", [], "-a-b-c-d-e-f-g--"),
        ("JUB/02", ["jub-02", "JUB-02 (2)"], "JUB-02 (3)"),
        ("HISTORY", [], "HISTORY (2)"),
        ("x" * 32, [], "x" * 31),
        ("x" * 32, ["x" * 31], "x" * 27 + " (2)"),
    ],
)
def test_sheet_name_is_valid_and_unique(text, existing_names, expected_name):
    assert build_sheet_name(text, existing_names) == expected_name
