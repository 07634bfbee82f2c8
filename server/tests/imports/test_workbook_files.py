from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from crewdesk.spreadsheets.writer import serialize_workbook
from tests.imports.api import (
    DEFAULT_CELLS,
    HEADER,
    create_workbook,
    get_action_counts,
    list_cell_errors,
    preview_import,
    replace_sheet_xml,
)

COMPOUND_FILE_HEADER = bytes.fromhex("d0cf11e0a1b11ae1") + bytes(504)
DIMENSION_XML = b'ref="A1:G2"'


async def preview_workbook(client, workbook):
    return await preview_import(client, serialize_workbook(workbook))


@pytest.fixture
async def template(admin_client):
    return load_workbook(BytesIO((await admin_client.get("/users/import/template")).content))


async def test_template_has_only_the_header_row(template):
    assert [",".join(row) for row in template["Users"].values] == [HEADER]


async def test_template_formats_employee_numbers_as_text(template):
    assert template["Users"].column_dimensions["D"].number_format == "@"


async def test_filled_template_is_imported(admin_client, template):
    template["Users"].append(list(DEFAULT_CELLS.values()))

    response = await preview_workbook(admin_client, template)

    assert get_action_counts(response) == (1, 0, 0)


@pytest.mark.parametrize(
    ("value", "number_format", "expected_number"),
    [
        ("00123", "@", "00123"),
        (123, "00000", "00123"),
        (123, '"EMP-"0000', "EMP-0123"),
        (123, "General", "123"),
        (123.0, "0.00", "123"),
        (2345678901234, "General", "2345678901234"),
    ],
)
async def test_employee_number_keeps_its_digits(
    admin_client, value, number_format, expected_number
):
    workbook = create_workbook(employee_number=value)
    workbook.active["D2"].number_format = number_format

    response = await preview_workbook(admin_client, workbook)

    assert response.json()["rows"][0]["employeeNumber"] == expected_number


@pytest.mark.parametrize(("value", "expected_balance"), [(0, 0), (12.499999999999998, 12.5)])
async def test_numeric_cell_is_read_as_excel_shows_it(admin_client, value, expected_balance):
    response = await preview_workbook(admin_client, create_workbook(opening_balance=value))

    assert response.json()["rows"][0]["openingBalance"] == expected_balance


@pytest.mark.parametrize("value", [date(2027, 1, 2), True, "#REF!"])
async def test_cell_of_another_type_is_an_error(admin_client, value):
    response = await preview_workbook(admin_client, create_workbook(employee_number=value))

    assert list_cell_errors(response) == [(2, "employeeNumber", "invalid_cell")]


@pytest.mark.parametrize("full_name", ["Anil_x000D_\nThapa", "Anil Thapa_xD800_"])
async def test_escaped_characters_are_removed_from_a_name(admin_client, full_name):
    response = await preview_workbook(admin_client, create_workbook(full_name=full_name))

    assert response.json()["rows"][0]["fullName"] == "Anil Thapa"


async def test_error_has_the_row_number_of_the_sheet(admin_client):
    workbook = create_workbook(email="anil")
    workbook.active.move_range("A1:G2", rows=3, cols=2)

    response = await preview_workbook(admin_client, workbook)

    assert list_cell_errors(response) == [(5, "email", "invalid_email")]


async def test_cover_sheet_is_skipped(admin_client):
    workbook = create_workbook()
    workbook.create_sheet("Cover", 0).append(["Name", "Dana Yousef", "Role", "HR"])

    response = await preview_workbook(admin_client, workbook)

    assert get_action_counts(response) == (1, 0, 0)


async def test_hidden_sheet_is_skipped(admin_client):
    workbook = create_workbook()
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    response = await preview_workbook(admin_client, workbook)

    assert get_action_counts(response) == (1, 0, 0)


async def test_two_user_sheets_are_refused(admin_client):
    workbook = create_workbook()
    workbook.copy_worksheet(workbook.active)

    response = await preview_workbook(admin_client, workbook)

    assert response.json()["code"] == "multiple_user_sheets"
    assert response.json()["params"] == {"sheetNames": "Sheet, Sheet Copy"}


async def test_understated_dimensions_lose_no_row(admin_client):
    content = replace_sheet_xml(serialize_workbook(create_workbook()), DIMENSION_XML, b'ref="A1"')

    response = await preview_import(admin_client, content)

    assert get_action_counts(response) == (1, 0, 0)


@pytest.mark.parametrize(
    ("old_xml", "new_xml", "expected_code"),
    [
        pytest.param(DIMENSION_XML, b'ref="A1:G1048576"', "too_many_rows", id="declared rows"),
        pytest.param(DIMENSION_XML, b'ref="A1:XFD2"', "too_many_columns", id="declared columns"),
        pytest.param(b'<row r="2"', b'<row r="2000000000"', "too_many_rows", id="row number"),
        pytest.param(b"</row>", b" " * 2_000_000 + b"</row>", "workbook_too_large", id="ratio"),
        pytest.param(b"</sheetData>", b"", "unreadable_file", id="invalid XML"),
    ],
)
async def test_abnormal_sheet_is_refused(admin_client, old_xml, new_xml, expected_code):
    content = replace_sheet_xml(serialize_workbook(create_workbook()), old_xml, new_xml)

    response = await preview_import(admin_client, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_truncated_workbook_is_refused(admin_client):
    response = await preview_import(admin_client, serialize_workbook(create_workbook())[:2000])

    assert (response.status_code, response.json()["code"]) == (422, "unreadable_file")


@pytest.mark.parametrize(
    ("stream_name", "expected_code"),
    [("Workbook", "legacy_workbook"), ("EncryptedPackage", "encrypted_workbook")],
)
async def test_compound_file_is_refused(admin_client, stream_name, expected_code):
    content = COMPOUND_FILE_HEADER + stream_name.encode("utf-16-le")

    response = await preview_import(admin_client, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
