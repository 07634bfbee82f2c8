from codecs import BOM_UTF8

import pytest

from tests.imports.api import (
    HEADER,
    build_csv,
    build_line,
    get_action_counts,
    list_cell_errors,
    preview_import,
)

LINE = "anil@example.com,Anil Thapa,Approver,00123,,30,12.5"
SEMICOLON_HEADER = HEADER.replace(",", ";")
EXPECTED_VALUES = {
    "email": "anil@example.com",
    "fullName": "Anil Thapa",
    "role": "approver",
    "employeeNumber": "00123",
    "yearlyEntitlement": 30,
    "openingBalance": 12.5,
}
EQUIVALENT_FILES = {
    "clean": f"{HEADER}\n{LINE}\n",
    "crlf": f"{HEADER}\r\n{LINE}\r\n",
    "cr": f"{HEADER}\r{LINE}\r",
    "tabs": f"{HEADER}\n{LINE}".replace(",", "\t"),
    "decimal comma": f"{SEMICOLON_HEADER}\nanil@example.com;Anil Thapa;Approver;00123;;30,0;12,5",
    "delimiter hint": f"sep=;\n{SEMICOLON_HEADER}\n{LINE.replace(',', ';')}",
    "title": f"Harbor Line; staff, January\n\n{HEADER}\n{LINE}",
    "empty rows": f"{HEADER}\n\n,,,,,,\n{LINE}\n , ,\n",
    "repeated header": f"{HEADER}\n{LINE}\n{HEADER}",
    "total row": f"{HEADER}\n{LINE}\n,Total:,,,,30,12.5",
    "exponent": f"{HEADER}\nanil@example.com,Anil Thapa,Approver,00123,,3.0E+01,1.25E+01",
    "letter case": f"{HEADER.upper()}\nANIL@Example.com,Anil Thapa,APPROVER,00123,,30,12.5",
    "spaces": f"{HEADER}\n anil@example.com\u200f,Anil\xa0 Thapa , Approver,00123 ,, 30,12.5",
    "protected zeros": f'{HEADER}\nanil@example.com,Anil Thapa,Approver,="00123",,30,12.5',
    "arabic digits": f"{HEADER}\nanil@example.com,Anil Thapa,معتمد,00123,,٣٠,١٢٫٥",
    "reordered and extra columns": (
        "Opening balance (days),Trade,Employee No.,Name,Full name,E-mail *,Entitlement,Role\n"
        "12.5,Welder,00123,Anil,Anil Thapa,anil@example.com,30,Approver"
    ),
}


@pytest.mark.parametrize("text", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
async def test_equivalent_files_give_the_same_row(admin_client, text):
    response = await preview_import(admin_client, text.encode())

    [row] = response.json()["rows"]
    assert row.items() >= EXPECTED_VALUES.items()
    assert response.json()["errors"] == []


@pytest.mark.parametrize(
    ("encoding", "full_name"),
    [
        ("utf-8", "محمد عبد الله"),
        ("utf-8-sig", "محمد عبد الله"),
        ("utf-16", "محمد عبد الله"),
        ("cp1256", "محمد عبد الله"),
        ("cp1252", "José Peña"),
    ],
)
async def test_name_survives_the_encoding(admin_client, encoding, full_name):
    content = f"{HEADER}\n{build_line(full_name=full_name)}".encode(encoding)

    response = await preview_import(admin_client, content)

    assert response.json()["rows"][0]["fullName"] == full_name


@pytest.mark.parametrize("text", ["-2.5", "−2.5", "(2.5)", "2.5-"])
async def test_negative_number_is_read_in_any_notation(admin_client, text):
    content = BOM_UTF8 + build_csv(build_line(opening_balance=text))

    response = await preview_import(admin_client, content)

    assert response.json()["rows"][0]["openingBalance"] == -2.5


async def test_error_has_the_row_number_of_the_file(admin_client):
    content = build_csv("", build_line(email="anil"), header=f"Staff list\n\n{HEADER}")

    response = await preview_import(admin_client, content)

    assert response.json()["errors"] == [
        {"row": 5, "column": "email", "code": "invalid_email", "params": {"value": "anil"}}
    ]


@pytest.mark.parametrize(
    ("cells", "expected_column", "expected_code"),
    [
        ({"email": ""}, "email", "required"),
        ({"full_name": ""}, "fullName", "required"),
        ({"full_name": "x" * 201}, "fullName", "too_long"),
        ({"full_name": "Anil\x00"}, "fullName", "invalid_value"),
        ({"full_name": "#N/A"}, "fullName", "invalid_cell"),
        ({"role": "Welder"}, "role", "invalid_role"),
        ({"employee_number": ""}, "employeeNumber", "required"),
        ({"employee_number": "1.23457E+11"}, "employeeNumber", "scientific_notation"),
        ({"approver_email": "Omar Said"}, "approverEmail", "invalid_email"),
        ({"yearly_entitlement": ""}, "yearlyEntitlement", "required"),
        ({"yearly_entitlement": "-0.5"}, "yearlyEntitlement", "too_small"),
        ({"yearly_entitlement": "366.5"}, "yearlyEntitlement", "too_large"),
        ({"yearly_entitlement": "9" * 40}, "yearlyEntitlement", "too_large"),
        ({"yearly_entitlement": "NaN"}, "yearlyEntitlement", "invalid_number"),
        ({"opening_balance": "12.25"}, "openingBalance", "invalid_step"),
        ({"opening_balance": "1.234"}, "openingBalance", "ambiguous_number"),
        ({"opening_balance": '"1,500"'}, "openingBalance", "ambiguous_number"),
        ({"opening_balance": "12,5"}, None, "too_many_cells"),
    ],
)
async def test_invalid_cell_is_reported_once(admin_client, cells, expected_column, expected_code):
    response = await preview_import(admin_client, build_csv(build_line(**cells)))

    assert response.status_code == 200
    assert list_cell_errors(response) == [(2, expected_column, expected_code)]


@pytest.mark.parametrize(
    ("header", "expected_column", "expected_code"),
    [
        (HEADER.replace("Employee number", "Badge"), "employeeNumber", "missing_column"),
        (HEADER.replace("Yearly entitlement", "Days"), "yearlyEntitlement", "missing_column"),
        (HEADER.replace("Approver email", "E-mail"), "email", "duplicate_column"),
    ],
)
async def test_invalid_header_is_reported_on_its_row(
    admin_client, header, expected_column, expected_code
):
    response = await preview_import(admin_client, build_csv(LINE, header=header))

    assert list_cell_errors(response) == [(1, expected_column, expected_code)]


async def test_preview_names_ignored_columns(admin_client):
    content = build_csv(LINE, header=HEADER.replace("Opening balance", "Opening balanse"))

    response = await preview_import(admin_client, content)

    assert response.json()["ignoredColumns"] == ["Opening balanse"]


async def test_unclosed_quote_is_refused_with_its_row(admin_client):
    content = build_csv(f'{LINE},"6 inch pipe', build_line(), header=f"{HEADER},Notes")

    response = await preview_import(admin_client, content)

    assert (response.json()["code"], response.json()["params"]) == ("malformed_csv", {"row": 2})


async def test_last_row_within_the_limit_is_read(admin_client):
    response = await preview_import(admin_client, build_csv(*[""] * 19_999, LINE))

    assert get_action_counts(response) == (1, 0, 0)


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        pytest.param(b"", 422, "empty_file", id="empty"),
        pytest.param(build_csv(), 422, "no_data_rows", id="header only"),
        pytest.param(LINE.encode(), 422, "header_not_found", id="no header"),
        pytest.param(bytes(range(255)) * 9, 422, "unreadable_file", id="binary"),
        pytest.param(build_csv(*[LINE] * 20_001), 422, "too_many_rows", id="rows"),
        pytest.param(build_csv(header=HEADER + "," * 250), 422, "too_many_columns", id="columns"),
        pytest.param(b"x" * 10_485_761, 413, "file_too_large", id="bytes"),
    ],
)
async def test_unusable_file_is_refused(admin_client, content, expected_status, expected_code):
    response = await preview_import(admin_client, content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


async def test_arabic_names_late_in_a_windows_file_are_decoded(admin_client):
    full_names = ["Anil Thapa"] * 290 + ["محمد عبد الله"] * 10
    lines = [f"{index}@example.com,{name},,{index},,30," for index, name in enumerate(full_names)]

    response = await preview_import(admin_client, "\n".join([HEADER, *lines]).encode("cp1256"))

    assert response.json()["rows"][-1]["fullName"] == "محمد عبد الله"
