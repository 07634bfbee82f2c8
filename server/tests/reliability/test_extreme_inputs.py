"""No input gives a 5xx. A failure lists the inputs and values that did."""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode

import pytest

from tests.clients import JSON_HEADERS
from tests.reliability.calls import RawJson, encode_json, replace_input, send_call
from tests.reliability.extreme_values import ANY_TYPE_VALUES, DATE_VALUES, list_extreme_values
from tests.reliability.openapi import (
    OPERATIONS,
    find_schema_inputs,
    list_inputs,
    list_operations_with_body,
    list_operations_with_input,
)
from tests.requests.api import post_action

CURSOR_VALUES = [
    *ANY_TYPE_VALUES,
    *DATE_VALUES,
    "",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2027-01-10T09:00:00",
    2**31,
    RawJson("[" * 600 + "]" * 600),
]
MALFORMED_JSON_BODIES = [
    b"",
    b'{"version":',
    b'{"version": "\xff"}',
    b"\xff\xfe{",
    b"[" * 100_000,
    b'{"payload":' * 700 + b"1" + b"}" * 700,
]
FILE_PART = (
    b'--b\r\nContent-Disposition: form-data; name="file"; filename="%s"\r\n\r\n%%PDF-1.4\r\n'
)
LAST_PART = b'--b\r\nContent-Disposition: form-data; name="docType"\r\n\r\nid\r\n--b--\r\n'
MALFORMED_MULTIPART_BODIES = [
    b"",
    b"\x00\xff",
    b"--b\r\n\r\nno headers\r\n--b--\r\n",
    FILE_PART % b"" + LAST_PART,
    FILE_PART % b"\x00\xff\xed\xa0\x80%00%ed%a0%80\\ud800.pdf" + LAST_PART,
    FILE_PART % b"repeated.pdf" * 1001 + LAST_PART,
]
SITE_CHANGE = {"effectiveDate": "2027-02-01", "siteCode": "JUB-02"}
PAYLOAD_SAMPLES = [
    ("vacation", "VacationPayload", {"startDate": "2027-05-02", "endDate": "2027-05-02"}),
    ("overtime", "OvertimePayload", {"date": "2027-01-06", "hours": 3, "siteCode": "JUB-02"}),
    (
        "travel",
        "TravelPayload",
        {"origin": "A", "destination": "B", "departDate": "2027-05-02", "returnDate": "2027-05-03"},
    ),
    ("mobilization", "MobilizationPayload", SITE_CHANGE),
    ("demobilization", "MobilizationPayload", SITE_CHANGE),
    ("insurance", "InsurancePayload", {"action": "enroll"}),
]


def build_extreme_calls(sample_call, inputs):
    """Vary one input of `sample_call` at a time. Return the calls by their description."""
    return {
        f"{api_input.name}={value!a:.50}": replace_input(sample_call, api_input.location, value)
        for api_input in inputs
        for value in list_extreme_values(api_input.schema)
        if api_input.name != "body" or "file" not in sample_call
    }


def build_forged_cursor_calls(sample_call, cursor):
    sort_key = json.loads(urlsafe_b64decode(cursor))
    forged_keys = [
        encode_json([*sort_key[:index], value, *sort_key[index + 1 :]])
        for index in range(len(sort_key))
        for value in CURSOR_VALUES
    ]
    return {
        key: replace_input(
            sample_call, ("query", "cursor"), urlsafe_b64encode(key.encode()).decode()
        )
        for key in forged_keys
    }


def build_raw_body_calls(sample_call, headers, contents):
    return {content: sample_call | {"content": content, "headers": headers} for content in contents}


async def find_server_errors(scenario, operation_id, calls):
    return [
        description[:120]
        for description, call in calls.items()
        if (await scenario.send_call(operation_id, call)).is_server_error
    ]


async def run_request_workflow(scenario, call):
    """Take a new request to Processed. Return the first refusal, or else the last response."""
    owner, admin = scenario.clients["owner"], scenario.clients["admin"]
    decider = admin if call["body"]["type"] == "insurance" else scenario.clients["approver"]
    async with scenario.roll_back_changes():
        response = await send_call(owner, "create_request", call)
        for client, action in [(owner, "submit"), (decider, "approve"), (admin, "process")]:
            if response.is_success:
                response = await post_action(client, response, action)
    return response


@pytest.mark.parametrize("operation_id", [name for name in OPERATIONS if list_inputs(name)])
async def test_extreme_input_gives_no_server_error(scenario, operation_id):
    # The next test varies the fields of a payload, each under its own request type.
    inputs = [item for item in list_inputs(operation_id) if "payload" not in item.location[:-1]]

    calls = build_extreme_calls(scenario.get_sample_call(operation_id), inputs)

    assert await find_server_errors(scenario, operation_id, calls) == []


@pytest.mark.parametrize(("request_type", "schema_name", "payload"), PAYLOAD_SAMPLES)
async def test_extreme_payload_gives_no_server_error_up_to_processing(
    scenario, request_type, schema_name, payload
):
    inputs = find_schema_inputs({"$ref": schema_name}, ("body", "payload"))
    calls = build_extreme_calls({"body": {"type": request_type, "payload": payload}}, inputs)

    responses = {name: await run_request_workflow(scenario, call) for name, call in calls.items()}

    assert [name for name, response in responses.items() if response.is_server_error] == []
    assert "processed" in {response.json().get("status") for response in responses.values()}


@pytest.mark.parametrize(
    "payload",
    [
        {"startDate": "1900-01-01", "endDate": "1900-01-02"},
        {"startDate": "2100-12-30", "endDate": "2100-12-31"},
    ],
)
async def test_vacation_on_a_boundary_date_is_processed(scenario, payload):
    call = {"body": {"type": "vacation", "payload": payload}}

    response = await run_request_workflow(scenario, call)

    assert response.json()["status"] == "processed"


@pytest.mark.parametrize("operation_id", list_operations_with_input("query.cursor"))
async def test_forged_cursor_gives_no_server_error(scenario, operation_id):
    sample_call = replace_input(scenario.get_sample_call(operation_id), ("query", "limit"), 1)
    first_page = (await scenario.send_call(operation_id, sample_call)).json()

    calls = build_forged_cursor_calls(sample_call, first_page["nextCursor"])

    assert await find_server_errors(scenario, operation_id, calls) == []


@pytest.mark.parametrize("operation_id", list_operations_with_body("application/json"))
async def test_malformed_json_gives_no_server_error(scenario, operation_id):
    sample_call = scenario.get_sample_call(operation_id)

    calls = build_raw_body_calls(sample_call, JSON_HEADERS, MALFORMED_JSON_BODIES)

    assert await find_server_errors(scenario, operation_id, calls) == []


@pytest.mark.parametrize(
    "operation_id", ["log_in", *list_operations_with_body("multipart/form-data")]
)
@pytest.mark.parametrize(
    "content_type",
    [
        "multipart/form-data; boundary=b",
        "multipart/form-data; boundary=b; charset=unicode_escape",
        "multipart/form-data; boundary=b; charset=unknown",
        "multipart/form-data",
        "application/x-www-form-urlencoded",
    ],
)
async def test_malformed_form_gives_no_server_error(scenario, operation_id, content_type):
    sample_call, headers = scenario.get_sample_call(operation_id), {"Content-Type": content_type}

    calls = build_raw_body_calls(sample_call, headers, MALFORMED_MULTIPART_BODIES)

    assert await find_server_errors(scenario, operation_id, calls) == []


@pytest.mark.parametrize(
    ("name", "value", "expected_status"),
    [
        pytest.param("Authorization", b"Bearer \xff.\x80.\xe9", 401, id="non-ASCII token"),
        pytest.param("Authorization", b"Bearer " + b"W1tb" * 5000 + b".e30.", 401, id="nested JWT"),
        pytest.param("Content-Length", b"9" * 5000, 413, id="huge length"),
        pytest.param("Content-Length", b"0" * 5000, 401, id="padded length"),
    ],
)
async def test_extreme_header_is_refused(scenario, name, value, expected_status):
    response = await scenario.clients["anonymous"].get("/account", headers={name: value})

    assert response.status_code == expected_status
