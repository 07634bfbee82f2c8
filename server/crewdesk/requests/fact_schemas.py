from pydantic import Field

from crewdesk.core.schemas import ApiModel, JsonDecimal
from crewdesk.documents.schemas import DocumentSummary
from crewdesk.requests.schemas import OvertimeWeek, RequestSummary
from crewdesk.team.schemas import Absence
from crewdesk.vacation.schemas import VacationBalance


class RequestLimits(ApiModel):
    overtime: OvertimeWeek
    open_mobilization: RequestSummary | None = Field(description="Blocks a demobilization.")
    open_demobilization: RequestSummary | None = Field(description="Blocks a mobilization.")


class VacationFacts(ApiModel):
    balance: VacationBalance
    days_left_after: JsonDecimal | None = Field(
        description="Null unless the request deducts days from the balance."
    )
    teammate_absences: list[Absence] = Field(description="The ten that start first.")
    absent_teammate_count: int


class RequestFacts(ApiModel):
    """The context of a request as last submitted. A fact of another type is null or empty."""

    current_site_code: str | None
    vacation: VacationFacts | None = None
    overtime: OvertimeWeek | None = None
    blocking_request: RequestSummary | None = Field(
        default=None, description="The open mobilization or demobilization of the opposite type."
    )
    expired_documents: list[DocumentSummary] = Field(
        default=[], description="Passport, visa or ID that expires before the request's last date."
    )
