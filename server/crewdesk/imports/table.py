"""The form in which the CSV reader and the workbook reader return a file."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from itertools import islice

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.imports.columns import ImportColumn, match_columns

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 256
MAX_HEADER_ROW_NUMBER = 50
MIN_HEADER_COLUMN_COUNT = 2


@dataclass(frozen=True)
class InvalidCell:
    """A workbook cell of a type that no column accepts: a date, a time or a boolean."""

    text: str

    def __str__(self) -> str:
        return self.text


CellValue = str | Decimal | InvalidCell
"""An empty cell is "". Only a workbook's numeric cell is a Decimal."""


@dataclass(frozen=True)
class Header:
    row_number: int
    titles: list[str]
    indexes_by_column: dict[ImportColumn, list[int]]


@dataclass(frozen=True)
class Table:
    header: Header
    # Every row below the header, empty rows included, so that an index gives the row number.
    rows: list[list[CellValue]]


def find_header(rows: Iterable[Iterable[CellValue]]) -> Header | None:
    """Return the first of the leading rows that has the most known column titles."""
    candidates = []
    for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1):
        # One cell more than the limit lets check_table_size detect an excess.
        titles = [str(cell) for cell in islice(cells, MAX_COLUMN_COUNT + 1)]
        indexes_by_column = match_columns(titles)
        if len(indexes_by_column) >= MIN_HEADER_COLUMN_COUNT:
            candidates.append(Header(row_number, titles, indexes_by_column))
    return max(candidates, key=lambda header: len(header.indexes_by_column), default=None)


def build_missing_header_error() -> BusinessRuleError:
    return BusinessRuleError(
        ErrorCode.HEADER_NOT_FOUND,
        f"rows 1..{MAX_HEADER_ROW_NUMBER} contain no header with the template's column titles",
    )


def check_table_size(*, row_count: int, column_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise BusinessRuleError(
            ErrorCode.TOO_MANY_ROWS,
            f"the rows below the header exceed max_row_count={MAX_ROW_COUNT}",
            params={"max": MAX_ROW_COUNT},
        )
    if column_count > MAX_COLUMN_COUNT:
        raise BusinessRuleError(
            ErrorCode.TOO_MANY_COLUMNS,
            f"the columns exceed max_column_count={MAX_COLUMN_COUNT}",
            params={"max": MAX_COLUMN_COUNT},
        )


def build_table(header: Header, rows: Iterable[Iterable[CellValue]]) -> Table:
    """`rows` starts at row 1. It is consumed no further than the first row above the limit."""
    data_rows = islice(rows, header.row_number, header.row_number + MAX_ROW_COUNT + 1)
    table = Table(header, [list(cells) for cells in data_rows])
    check_table_size(row_count=len(table.rows), column_count=len(header.titles))
    return table
