"""Parses a file into records, with every check that needs no database."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, ValidationError

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.limits import MAX_NAME_LENGTH
from crewdesk.core.schemas import ApiModel, Quantity, RequiredShortText
from crewdesk.core.validation import build_validation_error
from crewdesk.imports.cells import (
    normalize_cell,
    normalize_text,
    parse_identifier,
    parse_number,
    parse_role,
    parse_text,
)
from crewdesk.imports.columns import REQUIRED_COLUMNS, ImportColumn, normalize_title
from crewdesk.imports.file_reader import read_table
from crewdesk.imports.schemas import CellError
from crewdesk.imports.table import CellValue, Header
from crewdesk.users.fields import (
    EmailAddress,
    YearlyEntitlement,
    normalize_email,
    validate_day_step,
)
from crewdesk.users.models import Role

MAX_OPENING_BALANCE = 366
TOTAL_ROW_LABELS = {"total", "totals", "grandtotal", "المجموع", "الإجمالي"}

# Address validation dominates the parsing time, and an approver's address recurs on many rows.
normalize_approver_email = lru_cache(maxsize=1024)(normalize_email)
ApproverEmail = Annotated[RequiredShortText, AfterValidator(normalize_approver_email)]

OpeningBalance = Annotated[
    Quantity,
    Field(ge=-MAX_OPENING_BALANCE, le=MAX_OPENING_BALANCE),
    AfterValidator(validate_day_step),
]


class ImportRecord(ApiModel):
    """The values of one row. The value of an absent, blank or invalid cell is None."""

    row_number: int
    email: Annotated[EmailAddress | None, BeforeValidator(parse_text)] = None
    full_name: Annotated[RequiredShortText | None, BeforeValidator(parse_text)] = None
    role: Annotated[Role | None, BeforeValidator(parse_role)] = None
    employee_number: Annotated[RequiredShortText | None, BeforeValidator(parse_identifier)] = None
    approver_email: Annotated[ApproverEmail | None, BeforeValidator(parse_text)] = None
    yearly_entitlement: Annotated[YearlyEntitlement | None, BeforeValidator(parse_number)] = None
    opening_balance: Annotated[OpeningBalance | None, BeforeValidator(parse_number)] = None


@dataclass(frozen=True)
class ParsedFile:
    header: Header
    records: list[ImportRecord]
    errors: list[CellError]


def parse_file(content: bytes) -> ParsedFile:
    table = read_table(content)
    if errors := list(find_header_errors(table.header)):
        return ParsedFile(table.header, [], errors)

    records = []
    for row_number, raw_cells in enumerate(table.rows, start=table.header.row_number + 1):
        cells = extract_cells(table.header, raw_cells)
        if not cells or is_repeated_header(table.header, raw_cells) or is_total_row(raw_cells):
            continue
        record, cell_errors = parse_record(row_number, cells)
        records.append(record)
        errors += cell_errors
        # An unquoted delimiter, as in 12,5, splits a value and shifts the cells after it.
        if any(map(normalize_cell, raw_cells[len(table.header.titles) :])):
            errors.append(CellError(row=row_number, column=None, code=ErrorCode.TOO_MANY_CELLS))
    if not records:
        raise BusinessRuleError(
            ErrorCode.NO_DATA_ROWS, f"no values below header_row={table.header.row_number}"
        )
    return ParsedFile(table.header, records, [*errors, *find_duplicate_errors(records)])


def find_header_errors(header: Header) -> Iterator[CellError]:
    for column in REQUIRED_COLUMNS:
        if column not in header.indexes_by_column:
            yield CellError(row=header.row_number, column=column, code=ErrorCode.MISSING_COLUMN)
    for column, indexes in header.indexes_by_column.items():
        if len(indexes) > 1:
            yield CellError(row=header.row_number, column=column, code=ErrorCode.DUPLICATE_COLUMN)


def list_ignored_titles(header: Header) -> list[str]:
    imported_indexes = {index for indexes in header.indexes_by_column.values() for index in indexes}
    titles = map(normalize_text, header.titles)
    return [title for index, title in enumerate(titles) if title and index not in imported_indexes]


def is_repeated_header(header: Header, raw_cells: list[CellValue]) -> bool:
    return raw_cells == header.titles[: len(raw_cells)]


def is_total_row(raw_cells: list[CellValue]) -> bool:
    texts = [cell for cell in raw_cells if isinstance(cell, str)]
    if any("@" in text for text in texts):
        return False
    return any(normalize_title(text) in TOTAL_ROW_LABELS for text in texts)


def extract_cells(header: Header, raw_cells: list[CellValue]) -> dict[ImportColumn, CellValue]:
    """Return the normalized cells of the imported columns, without the blank ones."""
    cells = {
        column: normalize_cell(raw_cells[index])
        for column, [index] in header.indexes_by_column.items()
        if index < len(raw_cells)
    }
    return {column: cell for column, cell in cells.items() if cell != ""}


def parse_record(
    row_number: int, cells: dict[ImportColumn, CellValue]
) -> tuple[ImportRecord, list[CellError]]:
    """Keep the valid cells of an invalid row, so that one preview finds all of its errors."""
    errors = [
        CellError(row=row_number, column=column, code=ErrorCode.REQUIRED)
        for column in REQUIRED_COLUMNS
        if column not in cells
    ]
    values = {"rowNumber": row_number} | {column.value: cell for column, cell in cells.items()}
    try:
        return ImportRecord.model_validate(values), errors
    except ValidationError as error:
        field_errors = build_validation_error(error.errors()).fields

    for field, field_error in field_errors.items():
        invalid_text = str(values.pop(field))[:MAX_NAME_LENGTH]
        errors.append(
            CellError(
                row=row_number,
                column=ImportColumn(field),
                code=field_error.code,
                params={**field_error.params, "value": invalid_text},
            )
        )
    return ImportRecord.model_validate(values), errors


def find_duplicate_errors(records: list[ImportRecord]) -> Iterator[CellError]:
    first_row_numbers: dict[tuple[ImportColumn, str | None], int] = {}
    for record in records:
        unique_values = {
            ImportColumn.EMAIL: record.email,
            ImportColumn.EMPLOYEE_NUMBER: record.employee_number,
        }
        for column, value in unique_values.items():
            first_row_number = first_row_numbers.setdefault((column, value), record.row_number)
            if value and first_row_number != record.row_number:
                yield CellError(
                    row=record.row_number,
                    column=column,
                    code=ErrorCode.DUPLICATE_IN_FILE,
                    params={"value": value, "firstRow": first_row_number},
                )
