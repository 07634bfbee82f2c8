"""Concurrent calls to two server processes, which share only the database."""

import pytest

from crewdesk.users.models import Role
from tests.events.api import receive_pending_messages, subscribe_to_server
from tests.processes import start_servers
from tests.requests.api import create_draft, post_action, submit_vacation
from tests.timesheets.api import save_timesheet
from tests.transactions import run_queued_calls
from tests.vacation.api import list_ledger_entries


@pytest.fixture(scope="module")
async def servers(environment):
    async with start_servers(environment, 2) as servers:
        yield servers


def create_process_clients(servers, client):
    return [server.create_client(client.headers) for server in servers]


@pytest.fixture
def submit_in_parallel(servers, employee_client, run_race):
    """Returns a function that submits one payload to each process."""
    first_client, second_client = create_process_clients(servers, employee_client)

    async def submit_payloads(request_type, first_payload, second_payload):
        first_draft = await create_draft(employee_client, request_type, first_payload)
        second_draft = await create_draft(employee_client, request_type, second_payload)
        return await run_race(
            post_action(first_client, first_draft, "submit"),
            post_action(second_client, second_draft, "submit"),
        )

    return submit_payloads


def list_error_codes(responses):
    return [response.json().get("code") for response in responses]


@pytest.mark.parametrize(
    ("second_payload", "expected_code"),
    [
        ({"startDate": "2027-04-04", "endDate": "2027-04-29"}, "insufficient_balance"),
        ({"startDate": "2027-03-04", "endDate": "2027-03-08"}, "vacation_overlap"),
    ],
)
async def test_parallel_vacations_cannot_break_a_rule(
    submit_in_parallel, second_payload, expected_code
):
    first_payload = {"startDate": "2027-02-07", "endDate": "2027-03-04"}

    responses = await submit_in_parallel("vacation", first_payload, second_payload)

    assert list_error_codes(responses) == [None, expected_code]


async def test_parallel_overtime_cannot_pass_the_weekly_cap(submit_in_parallel, contractor):
    payload = {"date": str(contractor.today), "hours": 12, "siteCode": "JUB-02"}

    responses = await submit_in_parallel("overtime", payload, payload)

    assert list_error_codes(responses) == [None, "weekly_cap_exceeded"]


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_ledger_days"),
    [
        ("approve", "withdraw", [-5, 30]),
        ("withdraw", "approve", [30]),
        ("approve", "approve", [-5, 30]),
    ],
)
async def test_only_first_of_parallel_actions_takes_effect(
    servers,
    employee_client,
    approver_client,
    run_race,
    first_action,
    second_action,
    expected_ledger_days,
):
    headers = {"approve": approver_client.headers, "withdraw": employee_client.headers}
    submitted = await submit_vacation(employee_client)

    responses = await run_race(
        post_action(servers[0].create_client(headers[first_action]), submitted, first_action),
        post_action(servers[1].create_client(headers[second_action]), submitted, second_action),
    )

    ledger_entries = await list_ledger_entries(employee_client)
    assert list_error_codes(responses) == [None, "version_conflict"]
    assert [entry["days"] for entry in ledger_entries] == expected_ledger_days


async def test_two_first_saves_make_one_timesheet(servers, resources, contractor, employee_client):
    first_client, second_client = create_process_clients(servers, employee_client)

    responses = await run_queued_calls(
        resources.engine, contractor, save_timesheet(first_client), save_timesheet(second_client)
    )

    # Both calls lock the contractor for share, so either can win.
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len((await employee_client.get("/timesheets")).json()["items"]) == 1


async def test_two_administrators_cannot_deactivate_each_other(
    servers, resources, factory, contractor, create_client, admin, admin_client
):
    other_admin = await factory.create_user(contractor, role=Role.ADMIN)
    first_client = servers[0].create_client(admin_client.headers)
    second_client = servers[1].create_client((await create_client(other_admin)).headers)

    responses = await run_queued_calls(
        resources.engine,
        admin,
        first_client.post(f"/users/{other_admin.id}/deactivate", json={"version": 1}),
        second_client.post(f"/users/{admin.id}/deactivate", json={"version": 1}),
    )

    assert list_error_codes(responses) == [None, "account_disabled"]


async def test_approval_reaches_websocket_of_another_process(
    servers, resources, contractor, employee_client, approver_client
):
    submitted = await submit_vacation(employee_client)
    second_client = servers[1].create_client(approver_client.headers)

    async with subscribe_to_server(servers[0], employee_client) as websocket:
        await receive_pending_messages(resources, contractor, websocket)
        (await post_action(second_client, submitted, "approve")).raise_for_status()
        messages = await receive_pending_messages(resources, contractor, websocket)

    assert messages == [
        {"type": "change", "resource": "vacation", "id": None},
        {"type": "change", "resource": "notification", "id": None},
        {"type": "change", "resource": "request", "id": submitted.json()["id"]},
    ]
