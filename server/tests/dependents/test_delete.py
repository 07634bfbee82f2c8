import pytest

from crewdesk.requests.models import RequestStatus, RequestType, ServiceRequest
from tests.dependents.api import create_dependent, delete_dependent
from tests.requests.api import create_draft, post_action
from tests.transactions import run_overlapping_calls


@pytest.fixture
async def dependent(employee_client):
    return await create_dependent(employee_client)


@pytest.fixture
async def insurance_draft(employee_client, dependent, admin):
    """A draft for `dependent` that `admin` would decide."""
    payload = {"action": "enroll", "dependentIds": [dependent.json()["id"]]}
    return await create_draft(employee_client, "insurance", payload)


async def test_deleted_dependent_is_not_listed(employee_client, dependent):
    await delete_dependent(employee_client, dependent)

    response = await employee_client.get("/dependents")

    assert response.json()["items"] == []


async def test_deleted_dependent_is_not_found(employee_client, dependent):
    await delete_dependent(employee_client, dependent)

    response = await employee_client.get(f"/dependents/{dependent.json()['id']}")

    assert response.status_code == 404


async def test_conflict_names_the_open_request(employee_client, dependent, insurance_draft):
    await post_action(employee_client, insurance_draft, "submit")

    response = await delete_dependent(employee_client, dependent)

    assert (response.status_code, response.json()["code"]) == (409, "dependent_on_open_request")
    assert response.json()["params"] == {
        "requestId": insurance_draft.json()["id"],
        "number": 1001,
        "fullName": "Sara Khan",
    }


@pytest.mark.parametrize(
    ("request_status", "expected_status_code"),
    [
        (RequestStatus.DRAFT, 204),
        (RequestStatus.SUBMITTED, 409),
        (RequestStatus.RETURNED, 409),
        (RequestStatus.APPROVED, 409),
        (RequestStatus.REJECTED, 204),
        (RequestStatus.WITHDRAWN, 204),
        (RequestStatus.PROCESSED, 204),
    ],
)
async def test_only_an_open_request_blocks_deletion(
    employee_client, employee, factory, dependent, request_status, expected_status_code
):
    await factory.insert_record(
        ServiceRequest(
            contractor_id=employee.contractor_id,
            user_id=employee.id,
            type=RequestType.INSURANCE,
            status=request_status,
            payload={"action": "enroll", "dependentIds": [dependent.json()["id"]]},
        )
    )

    response = await delete_dependent(employee_client, dependent)

    assert response.status_code == expected_status_code


async def test_request_for_another_dependent_does_not_block(employee_client, insurance_draft):
    await post_action(employee_client, insurance_draft, "submit")
    other_dependent = await create_dependent(employee_client, fullName="Ali Khan")

    response = await delete_dependent(employee_client, other_dependent)

    assert response.status_code == 204


async def test_closed_request_keeps_the_name(employee_client, dependent, insurance_draft):
    submitted = await post_action(employee_client, insurance_draft, "submit")
    await post_action(employee_client, submitted, "withdraw")
    (await delete_dependent(employee_client, dependent)).raise_for_status()

    response = await employee_client.get(f"/requests/{submitted.json()['id']}")

    assert [item["fullName"] for item in response.json()["dependents"]] == ["Sara Khan"]


async def test_delete_during_submit_is_a_conflict(
    employee_client, resources, dependent, insurance_draft
):
    submit_response, delete_response = await run_overlapping_calls(
        resources.engine,
        post_action(employee_client, insurance_draft, "submit"),
        delete_dependent(employee_client, dependent),
    )

    assert (submit_response.status_code, delete_response.status_code) == (200, 409)


async def test_submit_during_delete_is_refused(
    employee_client, resources, dependent, insurance_draft
):
    delete_response, submit_response = await run_overlapping_calls(
        resources.engine,
        delete_dependent(employee_client, dependent),
        post_action(employee_client, insurance_draft, "submit"),
    )

    assert (delete_response.status_code, submit_response.status_code) == (204, 422)
