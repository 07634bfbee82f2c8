"""Lays out the payroll report: the totals of each employee, then the weeks that they lack."""

from collections.abc import Sequence

from openpyxl import Workbook
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from crewdesk.reports.month import ReportMonth
from crewdesk.reports.open_weeks import MISSING_STATUS
from crewdesk.reports.payroll import PayrollRow
from crewdesk.spreadsheets.styles import CellStyle
from crewdesk.spreadsheets.writer import (
    HEADING_ROW_COUNT,
    append_heading,
    build_cells,
    create_sheet,
    create_workbook,
    serialize_workbook,
)
from crewdesk.timesheets.models import TimesheetStatus

HEADER_ROW_NUMBER = HEADING_ROW_COUNT + 1
EMPLOYEE_COLUMN_WIDTHS = {"Employee number": 20, "Full name": 44}
VALUE_COLUMN_WIDTH = 22
AMOUNT_TITLES = {
    "regular_hours": "Regular hours",
    "overtime_hours": "Overtime hours",
    "annual_leave_days": "Annual leave days",
    "sick_leave_days": "Sick leave days",
    "unpaid_leave_days": "Unpaid leave days",
}
WEEK_STATUS_LABELS = {
    MISSING_STATUS: "Missing",
    TimesheetStatus.DRAFT: "Draft",
    TimesheetStatus.SUBMITTED: "Waiting for approval",
    TimesheetStatus.RETURNED: "Returned",
}


def build_payroll_workbook(
    contractor_name: str, month: ReportMonth, rows: Sequence[PayrollRow]
) -> bytes:
    workbook = create_workbook()
    add_payroll_sheet(workbook, contractor_name, month, rows)
    add_open_weeks_sheet(workbook, contractor_name, month, rows)
    return serialize_workbook(workbook)


def create_employee_sheet(
    workbook: Workbook, name: str, *, subtitle: str, value_titles: list[str], row_count: int
) -> Worksheet:
    """Add a sheet with its heading, and a header that can filter `row_count` employee rows."""
    widths = [*EMPLOYEE_COLUMN_WIDTHS.values(), *[VALUE_COLUMN_WIDTH] * len(value_titles)]
    sheet = create_sheet(workbook, name, column_widths=widths, header_row_number=HEADER_ROW_NUMBER)
    last_cell = f"{get_column_letter(len(widths))}{HEADER_ROW_NUMBER + row_count}"
    sheet.auto_filter.ref = f"A{HEADER_ROW_NUMBER}:{last_cell}"
    append_heading(sheet, name, subtitle)
    sheet.append(
        build_cells(sheet, EMPLOYEE_COLUMN_WIDTHS, CellStyle.TEXT_HEADER)
        + build_cells(sheet, value_titles, CellStyle.NUMBER_HEADER)
    )
    return sheet


def add_payroll_sheet(
    workbook: Workbook, contractor_name: str, month: ReportMonth, rows: Sequence[PayrollRow]
) -> None:
    sheet = create_employee_sheet(
        workbook,
        "Payroll",
        subtitle=f"{month.label}  ·  {contractor_name}",
        value_titles=list(AMOUNT_TITLES.values()),
        row_count=len(rows),
    )
    for row in rows:
        amounts = [getattr(row, column_name) for column_name in AMOUNT_TITLES]
        sheet.append(
            build_cells(sheet, [row.employee_number, row.full_name], CellStyle.TEXT)
            + build_cells(sheet, amounts, CellStyle.NUMBER)
        )
    # Totals are values, because the file previews of phones do not calculate formulas.
    totals = [sum(getattr(row, column_name) for row in rows) for column_name in AMOUNT_TITLES]
    sheet.append(
        build_cells(sheet, ["Total", None], CellStyle.TEXT_HEADER)
        + build_cells(sheet, totals, CellStyle.TOTAL)
    )


def add_open_weeks_sheet(
    workbook: Workbook, contractor_name: str, month: ReportMonth, rows: Sequence[PayrollRow]
) -> None:
    open_rows = [row for row in rows if row.statuses_by_week]
    sheet = create_employee_sheet(
        workbook,
        "Missing and unapproved weeks",
        subtitle=f"{month.label}  ·  {contractor_name}",
        value_titles=[f"Week of {day.day} {day:%b}" for day in month.week_starts],
        row_count=len(open_rows),
    )
    for row in open_rows:
        statuses = [row.statuses_by_week.get(day.isoformat()) for day in month.week_starts]
        labels = [WEEK_STATUS_LABELS.get(status) for status in statuses]
        sheet.append(
            build_cells(sheet, [row.employee_number, row.full_name], CellStyle.TEXT)
            + build_cells(sheet, labels, CellStyle.NUMBER)
        )
    if not open_rows:
        sheet.append(build_cells(sheet, ["No week is missing or unapproved."], CellStyle.LABEL))
