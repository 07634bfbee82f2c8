import re
from collections.abc import Iterable, Iterator
from contextlib import closing
from decimal import Decimal
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell.cell import TYPE_NUMERIC
from openpyxl.utils.escape import unescape

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.imports.columns import REQUIRED_COLUMNS
from crewdesk.imports.table import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW_NUMBER,
    CellValue,
    Header,
    InvalidCell,
    Table,
    build_missing_header_error,
    build_table,
    check_table_size,
    find_header,
)

MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
# Spreadsheet programs reach about 20. A part below the threshold is harmless at any ratio.
MAX_COMPRESSION_RATIO = 100
COMPRESSION_CHECK_THRESHOLD_BYTES = 1024 * 1024

# Matches formats such as 00000 and "EMP-"0000.
ZERO_PADDED_FORMAT = re.compile(r'(?P<prefix>(?:"[^"]*"|\\.)*)(?P<zeros>0+)(?:;.*)?')
FORMAT_QUOTING = re.compile(r'["\\]')

# openpyxl exports no public classes for the sheets and cells of a read-only workbook.
ReadOnlySheet = Any
ReadOnlyCell = Any


def read_workbook_table(content: bytes) -> Table:
    try:
        check_uncompressed_size(content)
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        with closing(workbook):
            return read_user_sheet(workbook)
    except BusinessRuleError:
        raise
    # On a damaged file, zipfile, zlib, the XML parser and openpyxl raise unrelated exception types.
    except Exception as error:
        raise BusinessRuleError(
            ErrorCode.UNREADABLE_FILE, f"file is not a valid .xlsx: {type(error).__name__}"
        ) from error


def check_uncompressed_size(content: bytes) -> None:
    """The declared sizes are binding, because zipfile stops reading a part at its declared size."""
    with ZipFile(BytesIO(content)) as archive:
        parts = archive.infolist()
    uncompressed_bytes = sum(part.file_size for part in parts)
    exceeds_ratio = any(
        part.file_size > part.compress_size * MAX_COMPRESSION_RATIO
        for part in parts
        if part.file_size > COMPRESSION_CHECK_THRESHOLD_BYTES
    )
    if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES or exceeds_ratio:
        raise BusinessRuleError(
            ErrorCode.WORKBOOK_TOO_LARGE,
            f"file_bytes={len(content)} expands to uncompressed_bytes={uncompressed_bytes}",
        )


def read_user_sheet(workbook: Workbook) -> Table:
    sheet, header = find_user_sheet(workbook)
    # The declared dimensions refuse an oversize sheet before it is parsed.
    check_table_size(
        row_count=(sheet.max_row or 0) - header.row_number, column_count=sheet.max_column or 0
    )
    # Some exporters declare A1:A1 for any content, which would silently drop rows.
    sheet.reset_dimensions()
    column_count = max(indexes[0] for indexes in header.indexes_by_column.values()) + 1
    return build_table(header, convert_rows(sheet.iter_rows(max_col=column_count)))


def find_user_sheet(workbook: Workbook) -> tuple[ReadOnlySheet, Header]:
    """Prefer the visible sheet that has all required columns. Two such sheets are ambiguous."""
    headers_by_sheet = {}
    for sheet in workbook.worksheets:
        leading_rows = sheet.iter_rows(max_row=MAX_HEADER_ROW_NUMBER, max_col=MAX_COLUMN_COUNT)
        if sheet.sheet_state == "visible" and (header := find_header(convert_rows(leading_rows))):
            headers_by_sheet[sheet] = header
    if not headers_by_sheet:
        raise build_missing_header_error()

    complete_sheets = [
        sheet
        for sheet, header in headers_by_sheet.items()
        if all(column in header.indexes_by_column for column in REQUIRED_COLUMNS)
    ]
    if len(complete_sheets) > 1:
        sheet_names = ", ".join(sheet.title for sheet in complete_sheets)
        raise BusinessRuleError(
            ErrorCode.MULTIPLE_USER_SHEETS,
            f"more than one sheet has the required columns: {sheet_names}",
            params={"sheetNames": sheet_names},
        )
    sheet = next(iter(complete_sheets or headers_by_sheet))
    return sheet, headers_by_sheet[sheet]


def convert_rows(rows: Iterable[Iterable[ReadOnlyCell]]) -> Iterator[list[CellValue]]:
    return ([convert_cell(cell) for cell in row] for row in rows)


def convert_cell(cell: ReadOnlyCell) -> CellValue:
    if cell.value is None:
        return ""
    if isinstance(cell.value, str):
        return unescape(cell.value)
    if cell.data_type != TYPE_NUMERIC:
        return InvalidCell(str(cell.value))

    # Excel keeps 15 significant digits; the rest of a float is binary rounding error.
    number = Decimal(f"{cell.value:.15g}")
    padded_format = ZERO_PADDED_FORMAT.fullmatch(cell.number_format)
    if padded_format and str(number).isdecimal():
        prefix = FORMAT_QUOTING.sub("", padded_format["prefix"])
        return prefix + str(number).zfill(len(padded_format["zeros"]))
    return number
