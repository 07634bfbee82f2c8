"""Timesheet calls that tests share. Each returns the HTTP response."""

LAST_WEEK_START = "2027-01-03"


def build_entry(date=LAST_WEEK_START, **fields):
    return {"date": date, "regularHours": 8, "siteCode": "JUB-02", **fields}


async def save_timesheet(client, week_start=LAST_WEEK_START, entries=None, version=None):
    """Save a week, by default with eight hours on its first day."""
    entries = [build_entry(week_start)] if entries is None else entries
    body = {"weekStart": week_start, "entries": entries, "version": version}
    return await client.put("/timesheets", json=body)


async def post_timesheet_action(client, previous_response, action, **fields):
    """Take `action` on the timesheet, at the version that `previous_response` returned."""
    timesheet = previous_response.raise_for_status().json()
    body = {"version": timesheet["version"], **fields}
    return await client.post(f"/timesheets/{timesheet['id']}/{action}", json=body)


async def submit_timesheet(client, week_start=LAST_WEEK_START, entries=None):
    draft_response = await save_timesheet(client, week_start, entries)
    return await post_timesheet_action(client, draft_response, "submit")


async def return_timesheet(client, previous_response):
    return await post_timesheet_action(client, previous_response, "return", comment="Check Sunday")
