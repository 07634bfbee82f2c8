from crewdesk.contractors.service import run_for_each_contractor
from crewdesk.core.resources import Resources
from crewdesk.vacation.grants import grant_current_year


async def grant_yearly_entitlements(resources: Resources) -> None:
    """Grant the current year, in each contractor's time zone, to the users who lack it."""
    await run_for_each_contractor(resources, grant_current_year)
