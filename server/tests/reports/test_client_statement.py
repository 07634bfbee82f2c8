import pytest

from crewdesk.sites.models import Site
from tests.reports.api import download_report, get_summary, list_statement_rows
from tests.requests.api import post_action, submit_overtime


@pytest.fixture
async def hours_at_two_sites(factory, contractor, approve_hours):
    await factory.insert_record(
        Site(contractor_id=contractor.id, code="JUB-02", name="Jubail Refinery", client="Gulf Oil")
    )
    await factory.insert_record(
        Site(contractor_id=contractor.id, code="YAN/01", name="Yanbu Port", client="Port Works")
    )
    await approve_hours("2026-12-27", {"2027-01-02": 4}, "YAN/01")
    await approve_hours("2027-01-03", {"2027-01-03": 8, "2027-01-06": 7.5}, "JUB-02")


async def test_grid_sums_regular_hours_and_overtime_by_day(
    admin_client, approver_client, employee_client, hours_at_two_sites
):
    await post_action(approver_client, await submit_overtime(employee_client, hours=2), "approve")
    await post_action(approver_client, await submit_overtime(employee_client, hours=1), "approve")

    workbook = await download_report(admin_client, "client-statement", "2027-01")

    assert list_statement_rows(workbook["JUB-02"]) == [
        ("00123", "Imran Khan", "Regular", {3: 8, 6: 7.5, "Total": 15.5}),
        ("00123", "Imran Khan", "Overtime", {6: 3, "Total": 3}),
        (None, "Total", "Regular", {3: 8, 6: 7.5, "Total": 15.5}),
        (None, "Total", "Overtime", {6: 3, "Total": 3}),
        (None, "Total", "All", {3: 8, 6: 10.5, "Total": 18.5}),
    ]


@pytest.mark.parametrize(
    ("params", "expected_sheet_names"),
    [
        ({}, ["JUB-02", "YAN-01"]),
        ({"siteCode": "jub-02"}, ["JUB-02"]),
        ({"client": "port works"}, ["YAN-01"]),
        ({"client": "Unknown"}, ["No hours"]),
    ],
)
async def test_workbook_has_one_sheet_per_selected_site(
    admin_client, hours_at_two_sites, params, expected_sheet_names
):
    workbook = await download_report(admin_client, "client-statement", "2027-01", **params)

    assert workbook.sheetnames == expected_sheet_names


async def test_summary_counts_a_worker_at_two_sites_once(admin_client, hours_at_two_sites):
    summary = await get_summary(admin_client, "client-statement", "2027-01")

    assert (summary["workerCount"], summary["regularHours"]) == (1, 19.5)
    assert [(site["client"], site["regularHours"]) for site in summary["sites"]] == [
        ("Gulf Oil", 15.5),
        ("Port Works", 4),
    ]


async def test_summary_of_an_empty_month_is_zero(admin_client):
    summary = await get_summary(admin_client, "client-statement", "2027-01")

    assert summary == {"workerCount": 0, "regularHours": 0, "overtimeHours": 0, "sites": []}


async def test_free_text_codes_merge_in_any_letter_case(admin_client, approve_hours):
    await approve_hours("2026-12-27", {"2027-01-02": 4}, "Camp 7")
    await approve_hours("2027-01-03", {"2027-01-03": 8}, "camp 7")

    summary = await get_summary(admin_client, "client-statement", "2027-01")

    [site] = summary["sites"]
    assert (site["siteCode"], site["siteName"], site["regularHours"]) == ("CAMP 7", None, 12)


async def test_sheet_prints_one_landscape_page_wide(admin_client, hours_at_two_sites):
    sheet = (await download_report(admin_client, "client-statement", "2027-01"))["JUB-02"]

    assert sheet.sheet_properties.pageSetUpPr.fitToPage
    assert (sheet.page_setup.orientation, sheet.page_setup.fitToHeight) == ("landscape", 0)
    assert sheet.print_title_rows == "$1:$5"


async def test_sheet_ends_with_signature_lines(admin_client, hours_at_two_sites):
    sheet = (await download_report(admin_client, "client-statement", "2027-01"))["JUB-02"]

    filled_rows = [list(filter(None, row)) for row in sheet.values if any(row)]
    assert filled_rows[-2:] == [
        ["For the contractor", "Name", "Signature", "Date"],
        ["For the client", "Name", "Signature", "Date"],
    ]
