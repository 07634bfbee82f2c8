import pytest

from tests.requests.api import (
    create_draft,
    get_request,
    post_action,
    submit_overtime,
    submit_travel,
)


@pytest.mark.parametrize("role", ["employee", "approver"])
async def test_request_of_unassigned_user_is_not_found(
    factory, contractor, create_client, employee_client, role
):
    submitted = await submit_overtime(employee_client)
    other_client = await create_client(await factory.create_user(contractor, role=role))

    response = await get_request(other_client, submitted)

    assert response.status_code == 404


async def test_request_of_other_contractor_is_not_found(employee_client, other_contractor_client):
    submitted = await submit_overtime(employee_client)

    response = await post_action(other_contractor_client, submitted, "approve")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("params", "expected_types"),
    [
        ({}, ["vacation", "travel", "overtime"]),
        ({"status": "submitted"}, ["travel", "overtime"]),
        ({"type": "travel"}, ["travel"]),
    ],
)
async def test_list_returns_matching_requests_newest_first(employee_client, params, expected_types):
    await submit_overtime(employee_client)
    await submit_travel(employee_client)
    await create_draft(employee_client, "vacation", {})

    response = await employee_client.get("/requests", params=params)

    assert [item["type"] for item in response.json()["items"]] == expected_types


async def test_list_defaults_to_own_requests(employee_client, approver_client):
    await submit_overtime(employee_client)

    response = await approver_client.get("/requests")

    assert response.json()["items"] == []


async def test_approver_lists_requests_of_assigned_user(employee, employee_client, approver_client):
    await submit_overtime(employee_client)

    response = await approver_client.get("/requests", params={"userId": str(employee.id)})

    assert [item["owner"]["fullName"] for item in response.json()["items"]] == ["Imran Khan"]


@pytest.mark.parametrize("path", ["/requests", "/request-limits"])
async def test_user_id_outside_scope_is_not_found(approver, employee_client, path):
    response = await employee_client.get(path, params={"userId": str(approver.id)})

    assert response.status_code == 404
