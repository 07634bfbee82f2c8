"""The input limits, on every operation that they apply to."""

import pytest

from tests.clients import JSON_HEADERS
from tests.reliability.calls import replace_input
from tests.reliability.openapi import (
    OPERATIONS,
    list_inputs,
    list_operations_with_body,
    list_operations_with_input,
)
from tests.requests.api import submit_travel, submit_vacation

FREE_TEXT_FIELDS = ["comment", "note", "notes", "purpose", "reason"]
MAX_LENGTHS_OTHER_THAN_200 = {
    **dict.fromkeys([*FREE_TEXT_FIELDS, "cursor"], 2000),
    **dict.fromkeys(["password", "currentPassword", "newPassword"], 128),
    **dict.fromkeys(["challengeToken", "refreshToken"], 1000),
}


def is_text_input(api_input):
    schema = api_input.schema
    has_fixed_length = "pattern" in schema and not schema["pattern"].endswith("*$")
    has_fixed_form = has_fixed_length or {"enum", "format", "contentMediaType"} & set(schema)
    return schema["type"] == "string" and not has_fixed_form


TEXT_INPUTS = [
    pytest.param(operation_id, api_input.location, id=f"{operation_id}-{api_input.name}")
    for operation_id in OPERATIONS
    for api_input in list_inputs(operation_id)
    if is_text_input(api_input) and "payload" not in api_input.location
]


async def send_with_input(scenario, operation_id, location, value):
    call = replace_input(scenario.get_sample_call(operation_id), location, value)
    return await scenario.send_call(operation_id, call)


def list_field_errors(response):
    return list(response.json()["fields"].values())


@pytest.mark.parametrize(("operation_id", "location"), TEXT_INPUTS)
async def test_text_above_its_limit_is_refused(scenario, operation_id, location):
    max_length = MAX_LENGTHS_OTHER_THAN_200.get(location[-1], 200)

    response = await send_with_input(scenario, operation_id, location, "a" * (max_length + 1))

    assert list_field_errors(response) == [{"code": "too_long", "params": {"max": max_length}}]


@pytest.mark.parametrize(
    ("request_type", "field", "max_length"),
    [
        ("vacation", "reason", 2000),
        ("overtime", "reason", 2000),
        ("overtime", "siteCode", 200),
        ("travel", "origin", 200),
        ("travel", "destination", 200),
        ("travel", "purpose", 2000),
        ("mobilization", "reason", 2000),
        ("demobilization", "siteCode", 200),
        ("insurance", "note", 2000),
    ],
)
async def test_payload_text_above_its_limit_is_refused(scenario, request_type, field, max_length):
    body = {"type": request_type, "payload": {field: "a" * (max_length + 1)}}

    response = await scenario.send_call("create_request", {"body": body})

    assert list_field_errors(response) == [{"code": "too_long", "params": {"max": max_length}}]


@pytest.mark.parametrize("operation_id", list_operations_with_input("query.limit"))
async def test_page_size_above_100_is_refused(scenario, operation_id):
    response = await send_with_input(scenario, operation_id, ("query", "limit"), 101)

    assert list_field_errors(response) == [{"code": "too_large", "params": {"max": 100}}]


@pytest.mark.parametrize("operation_id", list_operations_with_input("body.items"))
async def test_bulk_action_above_200_items_is_refused(scenario, operation_id):
    items = scenario.get_sample_call(operation_id)["body"]["items"] * 201

    response = await send_with_input(scenario, operation_id, ("body", "items"), items)

    assert list_field_errors(response) == [{"code": "too_many_items", "params": {"max": 200}}]


def test_every_array_has_a_limit():
    unlimited_arrays = [
        (operation_id, api_input.name)
        for operation_id in OPERATIONS
        for api_input in list_inputs(operation_id)
        if api_input.schema["type"] == "array" and "maxItems" not in api_input.schema
    ]

    assert unlimited_arrays == []


@pytest.mark.parametrize("operation_id", list_operations_with_body("application/json"))
async def test_json_body_above_1_mb_is_refused(scenario, operation_id):
    body = {"content": b"{}".ljust(1_048_577), "headers": JSON_HEADERS}

    response = await scenario.send_call(operation_id, scenario.get_sample_call(operation_id) | body)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("operation_id", list_operations_with_body("multipart/form-data"))
async def test_file_above_10_mb_is_refused(scenario, operation_id):
    file = ("scan.pdf", b"%PDF-1.4".ljust(10_485_761))

    response = await send_with_input(scenario, operation_id, ("file",), file)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=b"])
async def test_declared_excess_is_refused_before_the_body_is_read(scenario, content_type):
    read_chunks = []

    async def generate_body():
        read_chunks.append(b"{}")
        yield b"{}"

    response = await scenario.clients["owner"].post(
        "/documents",
        content=generate_body(),
        headers={"Content-Type": content_type, "Content-Length": "11534336"},
    )

    assert (response.status_code, read_chunks) == (413, [])


@pytest.mark.parametrize(
    ("operation_id", "location", "end_date"),
    [
        ("list_absences", ("query", "endDate"), "2028-02-02"),
        ("create_delegation", ("body", "endDate"), "2028-08-01"),
    ],
)
async def test_range_of_367_days_is_refused(scenario, operation_id, location, end_date):
    response = await send_with_input(scenario, operation_id, location, end_date)

    assert list_field_errors(response) == [{"code": "date_range_too_long", "params": {"max": 366}}]


@pytest.mark.parametrize(
    ("submit_request", "dates"),
    [
        (submit_vacation, {"start_date": "2028-01-01", "end_date": "2029-01-01"}),
        (submit_travel, {"departDate": "2028-01-01", "returnDate": "2029-01-01"}),
    ],
)
async def test_request_for_367_days_is_refused(scenario, submit_request, dates):
    async with scenario.roll_back_changes():
        response = await submit_request(scenario.clients["owner"], **dates)

    assert list_field_errors(response) == [{"code": "date_range_too_long", "params": {"max": 366}}]
