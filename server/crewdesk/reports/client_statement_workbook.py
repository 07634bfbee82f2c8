"""Lays out the client statement: one worker-by-day sheet for each site."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from itertools import groupby
from operator import attrgetter

from openpyxl import Workbook
from openpyxl.worksheet.worksheet import Worksheet

from crewdesk.reports.client_statement import StatementRow
from crewdesk.reports.month import ReportMonth
from crewdesk.spreadsheets.styles import CellStyle
from crewdesk.spreadsheets.writer import (
    HEADING_ROW_COUNT,
    append_heading,
    build_cell,
    build_cells,
    create_sheet,
    create_workbook,
    serialize_workbook,
)

TEXT_COLUMN_WIDTHS = {"No.": 11, "Name": 34, "Hours": 10}
DAY_COLUMN_WIDTH = 5
TOTAL_COLUMN_WIDTH = 9
# One row of weekday names precedes the header.
HEADER_ROW_NUMBER = HEADING_ROW_COUNT + 2
SIGNATURE_COLUMN_COUNTS = {"Name": 9, "Signature": 9, "Date": 6}
SIGNATURE_SPACE_ROW_COUNT = 3


def build_statement_workbook(
    contractor_name: str, month: ReportMonth, rows: Sequence[StatementRow]
) -> bytes:
    workbook = create_workbook()
    for _, site_rows in groupby(rows, key=attrgetter("site_code")):
        add_site_sheet(workbook, contractor_name, month, list(site_rows))
    if not rows:
        sheet = create_sheet(workbook, "No hours", column_widths=[], header_row_number=1)
        append_heading(sheet, f"No approved hours in {month.label}", contractor_name)
    return serialize_workbook(workbook)


def add_site_sheet(
    workbook: Workbook, contractor_name: str, month: ReportMonth, rows: list[StatementRow]
) -> None:
    site_code, site_name, client = rows[0].site_code, rows[0].site_name, rows[0].client
    day_column_widths = [DAY_COLUMN_WIDTH] * len(month.dates)
    sheet = create_sheet(
        workbook,
        site_code,
        column_widths=[*TEXT_COLUMN_WIDTHS.values(), *day_column_widths, TOTAL_COLUMN_WIDTH],
        header_row_number=HEADER_ROW_NUMBER,
    )
    site_label = f"{site_code} ({site_name})" if site_name else site_code
    details = {"Site": site_label, "Client": client, "Contractor": contractor_name}
    subtitle = "  ·  ".join(f"{label}: {value}" for label, value in details.items() if value)
    append_heading(sheet, f"Statement of approved hours, {month.label}", subtitle)
    append_header_rows(sheet, month)
    for row in rows:
        append_worker_row(sheet, month, row)
    append_total_row(sheet, month, "Regular", [row for row in rows if not row.is_overtime])
    append_total_row(sheet, month, "Overtime", [row for row in rows if row.is_overtime])
    append_total_row(sheet, month, "All", rows)
    append_signature_lines(sheet, "For the contractor")
    append_signature_lines(sheet, "For the client")
    # Each open write-only sheet holds a file descriptor, and the number of sites is unbounded.
    sheet.close()  # type: ignore[attr-defined]


def append_header_rows(sheet: Worksheet, month: ReportMonth) -> None:
    weekday_names = [f"{day:%a}" for day in month.dates]
    day_numbers = [day.day for day in month.dates]
    sheet.append(
        [None] * len(TEXT_COLUMN_WIDTHS) + build_cells(sheet, weekday_names, CellStyle.NUMBER)
    )
    sheet.append(
        build_cells(sheet, TEXT_COLUMN_WIDTHS, CellStyle.TEXT_HEADER)
        + build_cells(sheet, [*day_numbers, "Total"], CellStyle.NUMBER_HEADER)
    )


def sum_hours_by_date(rows: Iterable[StatementRow]) -> dict[date, Decimal]:
    hours_by_date: dict[date, Decimal] = defaultdict(Decimal)
    for row in rows:
        for day, hours in zip(row.dates, row.hours, strict=True):
            hours_by_date[day] += hours
    return hours_by_date


def append_worker_row(sheet: Worksheet, month: ReportMonth, row: StatementRow) -> None:
    hours_by_date = sum_hours_by_date([row])
    hours_label = "Overtime" if row.is_overtime else "Regular"
    cells = build_cells(sheet, [row.employee_number, row.full_name, hours_label], CellStyle.TEXT)
    for day in month.dates:
        style = CellStyle.NUMBER if day in month.working_dates else CellStyle.SHADED_NUMBER
        cells.append(build_cell(sheet, hours_by_date.get(day), style))
    cells.append(build_cell(sheet, sum(row.hours), CellStyle.TOTAL))
    sheet.append(cells)


def append_total_row(
    sheet: Worksheet, month: ReportMonth, hours_label: str, rows: list[StatementRow]
) -> None:
    hours_by_date = sum_hours_by_date(rows)
    daily_totals = [hours_by_date.get(day) for day in month.dates]
    sheet.append(
        build_cells(sheet, [None, "Total", hours_label], CellStyle.TEXT_HEADER)
        + build_cells(sheet, [*daily_totals, sum(hours_by_date.values())], CellStyle.TOTAL)
    )


def append_signature_lines(sheet: Worksheet, party_label: str) -> None:
    cells = build_cells(sheet, [None, party_label, None], CellStyle.LABEL)
    for caption, column_count in SIGNATURE_COLUMN_COUNTS.items():
        cells += build_cells(sheet, [caption, *[None] * (column_count - 1)], CellStyle.SIGNATURE)
        cells.append(build_cell(sheet, None, CellStyle.LABEL))
    for _ in range(SIGNATURE_SPACE_ROW_COUNT):
        sheet.append([])
    sheet.append(cells)
