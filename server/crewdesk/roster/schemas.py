from datetime import date
from enum import StrEnum, auto

from pydantic import Field

from crewdesk.core.schemas import ApiModel
from crewdesk.users.fields import UserReference


class RosterState(StrEnum):
    """A person's state today. Approved leave takes precedence, with or without a site."""

    ON_SITE = auto()
    ON_LEAVE = auto()
    UNASSIGNED = auto()


class RosterEntry(UserReference):
    state: RosterState
    site_code: str | None
    assignment_start_date: date | None
    assignment_end_date: date | None
    leave_end_date: date | None


class SiteHeadcount(ApiModel):
    site_code: str
    name: str | None = Field(description="Null for a code that is not in the site list.")
    client: str | None
    on_site_count: int
    on_leave_count: int


class RosterSummary(ApiModel):
    """The three counts add up to the number of people in the roster."""

    on_site_count: int
    on_leave_count: int
    unassigned_count: int
    sites: list[SiteHeadcount] = Field(description="Sites with people assigned, by code.")
