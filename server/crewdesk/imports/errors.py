from collections.abc import Iterable

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.imports.columns import ImportColumn
from crewdesk.imports.schemas import CellError, ImportErrorResponse


class InvalidImportError(BusinessRuleError):
    """Refuses to apply a file, with the errors that its dry run lists."""

    def __init__(self, errors: list[CellError]) -> None:
        super().__init__(
            ErrorCode.IMPORT_HAS_ERRORS,
            f"file has error_count={len(errors)}",
            params={"count": len(errors)},
        )
        self.errors = errors

    def build_response_body(self) -> ImportErrorResponse:
        return ImportErrorResponse(**dict(super().build_response_body()), errors=self.errors)


def deduplicate_errors(errors: Iterable[CellError]) -> list[CellError]:
    """Keep the first error of each cell, in row order. A later one is a consequence of it."""
    errors_by_cell: dict[tuple[int, ImportColumn | None], CellError] = {}
    for error in errors:
        errors_by_cell.setdefault((error.row, error.column), error)
    return sorted(errors_by_cell.values(), key=lambda error: error.row)
