"""Builds the empty workbook that an administrator fills in."""

from openpyxl import Workbook
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from crewdesk.imports.columns import COLUMN_TITLES, ImportColumn
from crewdesk.imports.table import MAX_ROW_COUNT
from crewdesk.spreadsheets.styles import CellStyle
from crewdesk.spreadsheets.writer import (
    HEADING_ROW_COUNT,
    append_heading,
    build_cells,
    create_sheet,
    create_workbook,
    serialize_workbook,
)

TEMPLATE_TITLES = {column: titles[0] for column, titles in COLUMN_TITLES.items()}
COLUMN_LETTERS = {
    column: get_column_letter(column_number)
    for column_number, column in enumerate(TEMPLATE_TITLES, start=1)
}
# column -> (instruction, example)
INSTRUCTIONS = {
    ImportColumn.EMAIL: (
        "Required. The person signs in with it, so each person needs their own.",
        "imran.khan@example.com",
    ),
    ImportColumn.FULL_NAME: ("Required.", "Imran Khan"),
    ImportColumn.ROLE: (
        "Employee, Approver or Administrator. A new person without a role is an Employee.",
        "Employee",
    ),
    ImportColumn.EMPLOYEE_NUMBER: (
        "Required. Leading zeros count. A number that is already in Crewdesk updates that person.",
        "00123",
    ),
    ImportColumn.APPROVER_EMAIL: (
        "An approver or administrator who is in this file or already in Crewdesk. "
        "Without an approver, the administrators decide.",
        "omar.said@example.com",
    ),
    ImportColumn.YEARLY_ENTITLEMENT: ("Vacation days a year. Required for a new person.", "30"),
    ImportColumn.OPENING_BALANCE: (
        "The vacation days available today, in whole or half days. For new people only; "
        "without it they start with the yearly entitlement.",
        "12.5",
    ),
}


def build_import_template() -> bytes:
    workbook = create_workbook()
    add_users_sheet(workbook)
    add_instructions_sheet(workbook)
    return serialize_workbook(workbook)


def add_users_sheet(workbook: Workbook) -> None:
    sheet = create_sheet(
        workbook, "Users", column_widths=[32, 30, 15, 19, 32, 20, 18], header_row_number=1
    )
    number_letter = COLUMN_LETTERS[ImportColumn.EMPLOYEE_NUMBER]
    sheet.column_dimensions[number_letter].number_format = FORMAT_TEXT
    role_letter = COLUMN_LETTERS[ImportColumn.ROLE]
    sheet.data_validations.append(
        DataValidation(
            type="list",
            formula1='"Employee,Approver,Administrator"',
            allow_blank=True,
            sqref=f"{role_letter}2:{role_letter}{MAX_ROW_COUNT + 1}",
        )
    )
    sheet.append(build_cells(sheet, TEMPLATE_TITLES.values(), CellStyle.TEXT_HEADER))


def add_instructions_sheet(workbook: Workbook) -> None:
    sheet = create_sheet(
        workbook,
        "Instructions",
        column_widths=[20, 110, 26],
        header_row_number=HEADING_ROW_COUNT + 1,
    )
    append_heading(
        sheet,
        "How to fill in the Users sheet",
        "One row for each person. An empty cell leaves an existing person's value as it is.",
    )
    sheet.append(build_cells(sheet, ["Column", "What to enter", "Example"], CellStyle.TEXT_HEADER))
    for column, title in TEMPLATE_TITLES.items():
        sheet.append(build_cells(sheet, [title, *INSTRUCTIONS[column]], CellStyle.TEXT))
