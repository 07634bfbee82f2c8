"""Report calls, and the arrangements that report tests share."""

from io import BytesIO

from openpyxl import load_workbook

from tests.timesheets.api import build_entry, submit_timesheet


async def download_report(client, report_name, month, /, **params):
    response = await client.get(f"/reports/{report_name}", params={"month": month, **params})
    return load_workbook(BytesIO(response.raise_for_status().content))


async def get_summary(client, report_name, month, /, **params):
    response = await client.get(
        f"/reports/{report_name}/summary", params={"month": month, **params}
    )
    return response.raise_for_status().json()


async def submit_hours(client, week_start, hours_by_date, site_code="JUB-02"):
    entries = [
        build_entry(date, regularHours=hours, siteCode=site_code)
        for date, hours in hours_by_date.items()
    ]
    return await submit_timesheet(client, week_start, entries)


def list_payroll_rows(workbook):
    return list(workbook["Payroll"].iter_rows(min_row=5, values_only=True))


def get_open_weeks(workbook):
    """Map each name on the sheet of open weeks to {week title: status}."""
    header, *rows = workbook["Missing and unapproved weeks"].iter_rows(min_row=4, values_only=True)
    return {row[1]: map_filled_cells(header[2:], row[2:]) for row in rows}


def list_statement_rows(sheet):
    """Return (employee number, name, hours label, {day number or "Total": hours}) per grid row."""
    header, *rows = sheet.iter_rows(min_row=5, values_only=True)
    return [(*row[:3], map_filled_cells(header[3:], row[3:])) for row in rows if row[2]]


def map_filled_cells(titles, values):
    return {title: value for title, value in zip(titles, values, strict=True) if value is not None}
