import re
from signal import SIGTERM

import pytest

from tests.database import create_empty_database
from tests.processes import build_environment, start_servers
from tests.reliability.processes.journey import Journey, initialize_installation
from tests.smtp import start_smtp_listener


@pytest.fixture(scope="module")
async def journey(settings):
    """A completed journey, whose server has stopped."""
    async with create_empty_database() as database_url, start_smtp_listener() as listener:
        environment = build_environment(settings, listener.port) | {"DATABASE_URL": database_url}
        admin_password = await initialize_installation(environment)
        async with start_servers(environment, 1) as [server]:
            journey = Journey(server, listener)
            employee_client = await journey.process_vacation(admin_password)
            await journey.send_query_strings(employee_client)
            await server.stop_with_signal(SIGTERM)
    return journey


def test_employee_sees_the_processed_vacation(journey):
    service_request = journey.service_request

    assert (service_request["status"], service_request["processedRef"]) == ("processed", "PAY-0042")
    assert (journey.balance["pending"], journey.balance["available"]) == (0, 25)


def test_every_output_line_is_a_json_entry(journey):
    entries = journey.server.parse_log_entries()

    assert {entry["level"] for entry in entries} == {"info"}
    assert "Application startup complete." in [entry["event"] for entry in entries]


def test_every_entry_of_the_application_has_its_own_request_id(journey):
    entries = [entry for entry in journey.server.parse_log_entries() if "logger" not in entry]

    assert {entry["event"] for entry in entries} == {"http_request", "websocket_accepted"}
    assert len({entry["request_id"] for entry in entries}) == len(entries)


def test_log_holds_no_password_code_or_token(journey):
    # The digits of a request id or a timestamp could equal a code by chance.
    output = re.sub(r'"(request_id|timestamp)": "[^"]+"', "", journey.server.output.decode())

    assert [secret for secret in journey.secrets if secret in output] == []


def test_log_holds_no_query_string(journey):
    assert b"private-query" not in journey.server.output
