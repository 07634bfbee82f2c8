"""Builds printable .xlsx files row by row. CPU-bound: call it from a worker thread."""

import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import TYPE_STRING
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.header_footer import HeaderFooterItem
from openpyxl.worksheet.page import PageMargins
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

from crewdesk.spreadsheets.styles import CellStyle, create_named_styles

HEADING_ROW_COUNT = 3
MAX_SHEET_NAME_LENGTH = 31
# Excel reserves this name for change tracking.
RESERVED_SHEET_NAME = "History"
UNSAFE_SHEET_NAME_CHARACTER = re.compile(r"[^\w .()&+#-]|[\U00010000-\U0010ffff]")
INVALID_XML_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

CellValue = str | int | Decimal | None


def create_workbook() -> Workbook:
    workbook = Workbook(write_only=True)
    workbook.properties.creator = "Crewdesk"
    for named_style in create_named_styles():
        workbook.add_named_style(named_style)
    return workbook


def build_sheet_name(text: str, existing_names: Iterable[str]) -> str:
    """Derive from `text` a name that Excel accepts and that is unique in any letter case."""
    base_name = UNSAFE_SHEET_NAME_CHARACTER.sub("-", text)
    unavailable_names = {name.casefold() for name in [RESERVED_SHEET_NAME, *existing_names]}
    sheet_name = base_name[:MAX_SHEET_NAME_LENGTH]
    occurrence = 1
    while sheet_name.casefold() in unavailable_names:
        occurrence += 1
        suffix = f" ({occurrence})"
        sheet_name = base_name[: MAX_SHEET_NAME_LENGTH - len(suffix)] + suffix
    return sheet_name


def create_sheet(
    workbook: Workbook, name: str, *, column_widths: Sequence[float], header_row_number: int
) -> Worksheet:
    """Add a sheet one A4 page wide that repeats rows 1..header_row_number on every page."""
    sheet: Worksheet = workbook.create_sheet(build_sheet_name(name, workbook.sheetnames))
    for column_number, width in enumerate(column_widths, start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = width
    sheet.freeze_panes = f"A{header_row_number + 1}"
    sheet.print_title_rows = f"1:{header_row_number}"
    sheet.sheet_properties.pageSetUpPr = PageSetupProperties(fitToPage=True)
    sheet.page_setup.fitToHeight = 0
    sheet.page_setup.orientation = Worksheet.ORIENTATION_LANDSCAPE
    sheet.page_setup.paperSize = Worksheet.PAPERSIZE_A4
    sheet.page_margins = PageMargins(left=0.4, right=0.4, top=0.5, bottom=0.7, footer=0.3)
    footer = HeaderFooterItem()
    footer.center.text = "Page &P of &N"
    sheet.oddFooter = footer
    return sheet


def build_cell(sheet: Worksheet, value: CellValue, style: CellStyle) -> Cell:
    cell = WriteOnlyCell(sheet)
    cell.style = style.value
    if isinstance(value, str):
        cell.value = INVALID_XML_CHARACTER.sub("", value)
        # openpyxl infers a formula from a leading "=", and an error value from "#N/A".
        cell.data_type = TYPE_STRING
    else:
        cell.value = value
    return cell


def build_cells(sheet: Worksheet, values: Iterable[CellValue], style: CellStyle) -> list[Cell]:
    return [build_cell(sheet, value, style) for value in values]


def append_heading(sheet: Worksheet, title: str, subtitle: str) -> None:
    """Append HEADING_ROW_COUNT rows: `title`, `subtitle` and an empty row."""
    sheet.append([build_cell(sheet, title, CellStyle.TITLE)])
    sheet.append([build_cell(sheet, subtitle, CellStyle.LABEL)])
    sheet.append([])


def serialize_workbook(workbook: Workbook) -> bytes:
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
