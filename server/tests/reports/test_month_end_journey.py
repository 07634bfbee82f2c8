"""A contractor imports its workforce and closes March 2027, which ends in the middle of a week."""

from datetime import UTC, datetime

from httpx2 import ASGITransport, AsyncClient

from tests.auth.api import (
    NEW_PASSWORD,
    build_authorization_header,
    get_latest_code,
    log_in,
    set_password,
    verify_code,
)
from tests.imports.api import apply_import, build_csv
from tests.invitations.api import get_mailed_password, run_invitation_job
from tests.reports.api import (
    download_report,
    get_open_weeks,
    list_payroll_rows,
    list_statement_rows,
    submit_hours,
)
from tests.requests.api import submit_overtime, submit_request, submit_vacation

WORKFORCE_FILE = build_csv(
    "anil@example.com,Anil Thapa,Employee,00123,omar@example.com,30,12",
    "ramon@example.com,Ramon Cruz,Employee,00877,omar@example.com,30,",
    "omar@example.com,Omar Said,Approver,00900,,30,",
)
SITE = {"code": "JUB-02", "name": "Jubail Refinery", "client": "Gulf Oil"}
MOBILIZATION = {"effectiveDate": "2027-03-21", "siteCode": "JUB-02", "reason": "Turnaround"}


async def sign_in(app, mailer, email, password=NEW_PASSWORD):
    """Complete whichever sign-in steps the server asks for, and return the user's client."""
    client = AsyncClient(transport=ASGITransport(app), base_url="http://testserver")
    response = await log_in(client, password, email)
    if response.json()["step"] == "verify_code":
        response = await verify_code(client, response, get_latest_code(mailer))
    if response.json()["step"] == "set_password":
        response = await set_password(client, response)
    client.headers.update(build_authorization_header(response))
    return client


async def accept_invitation(app, mailer, email):
    return await sign_in(app, mailer, email, get_mailed_password(mailer.list_mails(email)[0]))


async def run_bulk_action(client, queue_path, action):
    items = (await client.get(queue_path)).json()["items"]
    (await client.post(f"{queue_path}/{action}", json={"items": items})).raise_for_status()


async def import_and_mobilize_employees(app, resources, admin_client):
    await apply_import(admin_client, WORKFORCE_FILE)
    await admin_client.post("/sites", json=SITE)
    await admin_client.post("/invitations/send")
    await run_invitation_job(resources)
    approver_client = await accept_invitation(app, resources.mailer, "omar@example.com")
    anil_client = await accept_invitation(app, resources.mailer, "anil@example.com")
    ramon_client = await accept_invitation(app, resources.mailer, "ramon@example.com")

    await submit_request(anil_client, "mobilization", MOBILIZATION)
    await submit_request(ramon_client, "mobilization", MOBILIZATION)
    await run_bulk_action(approver_client, "/approvals", "bulk-approve")
    await run_bulk_action(admin_client, "/processing", "bulk-process")


async def submit_and_approve_weeks(app, mailer):
    anil_client = await sign_in(app, mailer, "anil@example.com")
    await submit_hours(anil_client, "2027-03-21", {"2027-03-21": 8, "2027-03-22": 8})
    await submit_hours(anil_client, "2027-03-28", {"2027-03-31": 7.5, "2027-04-01": 8})
    await submit_overtime(anil_client, "2027-03-31", 2.5)
    await submit_overtime(anil_client, "2027-04-01", 3)

    ramon_client = await sign_in(app, mailer, "ramon@example.com")
    await submit_hours(ramon_client, "2027-03-21", {"2027-03-22": 10})
    await submit_hours(ramon_client, "2027-03-28", {"2027-03-28": 9})
    await submit_vacation(ramon_client, "2027-03-29", "2027-03-29", leaveType="sick", halfDay=True)
    await submit_vacation(ramon_client, "2027-03-30", "2027-04-05")

    approver_client = await sign_in(app, mailer, "omar@example.com")
    await run_bulk_action(approver_client, "/approvals", "bulk-approve")


async def test_contractor_closes_a_month_of_imported_employees(
    app, resources, clock, admin, create_client
):
    clock.move_to(datetime(2027, 3, 21, 9, tzinfo=UTC).timestamp())
    await import_and_mobilize_employees(app, resources, await create_client(admin))
    clock.move_to(datetime(2027, 4, 4, 9, tzinfo=UTC).timestamp())
    await submit_and_approve_weeks(app, resources.mailer)
    admin_client = await create_client(admin)

    roster = (await admin_client.get("/roster?siteCode=JUB-02")).json()
    march_payroll = await download_report(admin_client, "payroll", "2027-03")
    april_payroll = await download_report(admin_client, "payroll", "2027-04")
    march_statement = await download_report(admin_client, "client-statement", "2027-03")

    assert len(roster["items"]) == 2
    assert list_payroll_rows(march_payroll) == [
        ("00001", "Dana Yousef", 0, 0, 0, 0, 0),
        ("00123", "Anil Thapa", 23.5, 2.5, 0, 0, 0),
        ("00877", "Ramon Cruz", 19, 0, 2, 0.5, 0),
        ("00900", "Omar Said", 0, 0, 0, 0, 0),
        ("Total", None, 42.5, 2.5, 2, 0.5, 0),
    ]
    assert get_open_weeks(march_payroll)["Omar Said"] == {
        "Week of 21 Mar": "Missing",
        "Week of 28 Mar": "Missing",
    }
    assert list_payroll_rows(april_payroll)[-1] == ("Total", None, 8, 3, 3, 0, 0)
    assert list_statement_rows(march_statement["JUB-02"]) == [
        ("00123", "Anil Thapa", "Regular", {21: 8, 22: 8, 31: 7.5, "Total": 23.5}),
        ("00123", "Anil Thapa", "Overtime", {31: 2.5, "Total": 2.5}),
        ("00877", "Ramon Cruz", "Regular", {22: 10, 28: 9, "Total": 19}),
        (None, "Total", "Regular", {21: 8, 22: 18, 28: 9, 31: 7.5, "Total": 42.5}),
        (None, "Total", "Overtime", {31: 2.5, "Total": 2.5}),
        (None, "Total", "All", {21: 8, 22: 18, 28: 9, 31: 10, "Total": 45}),
    ]
