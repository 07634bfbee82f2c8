from enum import StrEnum, auto

from pydantic import Field

from crewdesk.core.errors import ErrorResponse, FieldError
from crewdesk.core.schemas import ApiModel, JsonDecimal
from crewdesk.imports.columns import ImportColumn
from crewdesk.users.models import Role


class ImportAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    UNCHANGED = auto()


class CellError(FieldError):
    row: int = Field(description="The row number that a spreadsheet program shows.")
    column: ImportColumn | None = Field(description="Null when the whole row is at fault.")


class ImportChange(ApiModel):
    """Has the field names and display values of an audit entry's change."""

    field: str
    before: str | bool | JsonDecimal | None
    after: str | bool | JsonDecimal | None


class ImportRow(ApiModel):
    row: int
    action: ImportAction
    email: str
    full_name: str
    role: Role
    employee_number: str
    approver_name: str | None
    yearly_entitlement: JsonDecimal
    opening_balance: JsonDecimal | None = Field(description="Null for an existing user.")
    changes: list[ImportChange] = Field(description="Empty unless action is update.")


class ImportResult(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    rows: list[ImportRow] = Field(description="The rows that have no error.")
    errors: list[CellError]
    warnings: list[CellError] = Field(description="Effects on users whom `rows` does not show.")
    ignored_columns: list[str] = Field(description="The header titles that are not imported.")


class ImportErrorResponse(ErrorResponse):
    errors: list[CellError] = Field(default=[], description="Set when code is import_has_errors.")
