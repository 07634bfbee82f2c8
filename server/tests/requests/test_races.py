"""Concurrent calls, which all read their request before any of them writes."""

import asyncio
from uuid import uuid4

import pytest

from tests.requests.api import (
    create_draft,
    delete_request,
    get_request,
    post_action,
    submit_vacation,
)

FIVE_DAYS = {"startDate": "2027-02-07", "endDate": "2027-02-11"}
SITE_CHANGE = {"effectiveDate": "2027-02-01", "siteCode": "JUB-02"}


@pytest.mark.parametrize(
    ("first_request", "second_request", "expected_code"),
    [
        (
            ("vacation", {"startDate": "2027-02-07", "endDate": "2027-03-04"}),
            ("vacation", {"startDate": "2027-04-04", "endDate": "2027-04-29"}),
            "insufficient_balance",
        ),
        (("vacation", FIVE_DAYS), ("vacation", FIVE_DAYS), "vacation_overlap"),
        (
            ("overtime", {"date": "2027-01-04", "hours": 12, "siteCode": "JUB-02"}),
            ("overtime", {"date": "2027-01-05", "hours": 12, "siteCode": "JUB-02"}),
            "weekly_cap_exceeded",
        ),
        (("mobilization", SITE_CHANGE), ("demobilization", SITE_CHANGE), "mobilization_open"),
    ],
)
async def test_parallel_submits_cannot_break_a_rule(
    employee_client, run_race, first_request, second_request, expected_code
):
    first_draft = await create_draft(employee_client, *first_request)
    second_draft = await create_draft(employee_client, *second_request)

    first_response, second_response = await run_race(
        post_action(employee_client, first_draft, "submit"),
        post_action(employee_client, second_draft, "submit"),
    )

    assert (first_response.status_code, second_response.status_code) == (200, 422)
    assert second_response.json()["code"] == expected_code


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_taken_days"),
    [("approve", "withdraw", 5), ("withdraw", "approve", 0), ("approve", "approve", 5)],
)
async def test_only_first_of_parallel_actions_takes_effect(
    employee_client, approver_client, run_race, first_action, second_action, expected_taken_days
):
    clients = {"approve": approver_client, "withdraw": employee_client}
    submitted = await submit_vacation(employee_client)

    first_response, second_response = await run_race(
        post_action(clients[first_action], submitted, first_action),
        post_action(clients[second_action], submitted, second_action),
    )

    history = (await get_request(employee_client, submitted)).json()["history"]
    assert (first_response.status_code, second_response.status_code) == (200, 409)
    assert [entry["action"] for entry in history] == ["submit", first_action]
    assert (await employee_client.get("/vacation/balance")).json()["taken"] == expected_taken_days


async def test_double_submit_is_a_version_conflict(employee_client, run_race):
    draft = await create_draft(employee_client, "vacation", FIVE_DAYS)

    _, second_response = await run_race(
        post_action(employee_client, draft, "submit"), post_action(employee_client, draft, "submit")
    )

    assert second_response.json()["code"] == "version_conflict"


async def test_double_delete_is_a_version_conflict(employee_client, run_race):
    draft = await create_draft(employee_client, "vacation", FIVE_DAYS)

    _, second_response = await run_race(
        delete_request(employee_client, draft), delete_request(employee_client, draft)
    )

    assert second_response.json()["code"] == "version_conflict"


async def test_parallel_creates_with_one_id_make_one_request(employee_client):
    body = {"id": str(uuid4()), "type": "travel", "payload": {}}

    responses = await asyncio.gather(
        employee_client.post("/requests", json=body), employee_client.post("/requests", json=body)
    )

    assert {response.status_code for response in responses} == {200, 201}


async def test_parallel_submits_of_two_users_get_distinct_numbers(
    admin, employee_client, approver_client
):
    responses = await asyncio.gather(
        submit_vacation(employee_client), submit_vacation(approver_client)
    )

    assert {response.json()["number"] for response in responses} == {1001, 1002}
