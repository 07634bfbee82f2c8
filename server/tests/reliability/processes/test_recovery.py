"""A server process is killed, stopped, or loses its database connections."""

from signal import SIGKILL, SIGTERM

import pytest

from tests.database import terminate_connections
from tests.events.api import (
    commit_change,
    receive_close_code,
    receive_message,
    receive_pending_messages,
    subscribe_to_server,
)
from tests.processes import start_servers
from tests.reliability.processes.write_load import find_partial_approval_ids, run_write_load
from tests.requests.api import submit_vacation


@pytest.fixture
async def employee(factory, contractor, approver):
    """An employee whose balance outlasts the write load."""
    return await factory.create_user(contractor, approver_id=approver.id, yearly_entitlement=366)


@pytest.fixture(scope="module")
async def server(environment):
    async with start_servers(environment, 1) as [server]:
        yield server


@pytest.fixture
async def second_server(environment, resources):
    """A process for one test to stop."""
    async with start_servers(environment, 1) as [server]:
        yield server


async def test_other_process_continues_from_the_acknowledged_writes_of_a_killed_one(
    server, second_server, resources, contractor, employee_client, approver_client
):
    client = server.create_client(employee_client.headers)
    async with run_write_load(second_server, employee_client, approver_client) as load:
        await second_server.stop_with_signal(SIGKILL)

    async with subscribe_to_server(server, client) as websocket:
        submitted = await submit_vacation(client, "2027-02-01", "2027-02-02")
        messages = await receive_pending_messages(resources, contractor, websocket)

    assert await load.find_lost_record_ids(client) == []
    assert await find_partial_approval_ids(resources) == []
    assert {"type": "change", "resource": "request", "id": submitted.json()["id"]} in messages


async def test_terminated_connections_lose_no_acknowledged_write(
    server, resources, employee_client, approver_client
):
    async with run_write_load(server, employee_client, approver_client) as load:
        await terminate_connections(resources.engine)
        await load.wait_for_progress()

    assert await load.find_lost_record_ids(server.create_client(employee_client.headers)) == []
    assert await find_partial_approval_ids(resources) == []
    assert load.error_statuses <= {503}, server.output.decode()


async def test_live_updates_resume_after_terminated_connections(
    server, resources, contractor, employee_client
):
    async with subscribe_to_server(server, employee_client) as websocket:
        await terminate_connections(resources.engine)
        first_message = await receive_message(websocket)
        await commit_change(resources, contractor, "holiday")
        second_message = await receive_message(websocket)

    assert first_message == {"type": "resync"}
    assert second_message == {"type": "change", "resource": "holiday", "id": None}


async def test_shutdown_with_open_websocket_is_clean(second_server, employee_client):
    async with subscribe_to_server(second_server, employee_client) as websocket:
        await second_server.stop_with_signal(SIGTERM)
        close_code = await receive_close_code(websocket)

    assert close_code == 1012
    assert b"Application shutdown complete" in second_server.output
    assert [entry for entry in second_server.parse_log_entries() if entry["level"] != "info"] == []
