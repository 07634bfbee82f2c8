import pytest

from tests.requests.api import (
    create_draft,
    submit_demobilization,
    submit_mobilization,
    submit_request,
)

PAYLOAD = {"effectiveDate": "2027-02-01", "siteCode": "JUB-02"}


@pytest.mark.parametrize("request_type", ["mobilization", "demobilization"])
async def test_submit_reports_all_missing_fields(employee_client, request_type):
    response = await submit_request(employee_client, request_type, {})

    assert response.json()["fields"] == {
        "effectiveDate": {"code": "required", "params": {}},
        "siteCode": {"code": "required", "params": {}},
    }


@pytest.mark.parametrize(
    ("open_type", "request_type", "expected_code"),
    [
        ("mobilization", "demobilization", "mobilization_open"),
        ("demobilization", "mobilization", "demobilization_open"),
    ],
)
async def test_error_names_open_request_of_opposite_type(
    employee_client, open_type, request_type, expected_code
):
    existing = await submit_request(employee_client, open_type, PAYLOAD)

    response = await submit_request(employee_client, request_type, PAYLOAD)

    assert response.json()["fields"]["effectiveDate"] == {
        "code": expected_code,
        "params": {"requestId": existing.json()["id"], "number": 1001},
    }


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("submitted", 422),
        ("returned", 422),
        ("approved", 422),
        ("processed", 200),
        ("rejected", 200),
        ("withdrawn", 200),
    ],
)
async def test_only_open_mobilization_blocks_demobilization(
    employee_client, advance_request, status, expected_status
):
    await advance_request(await submit_mobilization(employee_client), status)

    response = await submit_demobilization(employee_client)

    assert response.status_code == expected_status


async def test_draft_does_not_block(employee_client):
    await create_draft(employee_client, "mobilization", PAYLOAD)

    response = await submit_demobilization(employee_client)

    assert response.status_code == 200


async def test_request_of_other_user_does_not_block(admin, approver_client, employee_client):
    (await submit_mobilization(approver_client)).raise_for_status()

    response = await submit_demobilization(employee_client)

    assert response.status_code == 200
