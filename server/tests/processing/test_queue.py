import pytest

from tests.requests.api import post_action, submit_overtime, submit_travel


@pytest.mark.parametrize(
    ("params", "expected_numbers"), [({}, [1002, 1001]), ({"type": "travel"}, [1001])]
)
async def test_queue_lists_oldest_approval_first(
    employee_client,
    approver_client,
    admin_client,
    create_approved_overtime,
    params,
    expected_numbers,
):
    travel = await submit_travel(employee_client)
    await create_approved_overtime()
    await post_action(approver_client, travel, "approve")

    response = await admin_client.get("/processing", params=params)

    assert [item["number"] for item in response.json()["items"]] == expected_numbers


async def test_queue_excludes_other_statuses(
    employee_client, admin_client, create_approved_overtime
):
    await submit_overtime(employee_client)
    await post_action(admin_client, await create_approved_overtime(), "process")

    response = await admin_client.get("/processing")

    assert response.json()["items"] == []


@pytest.mark.parametrize(
    ("path", "expected_number"), [("/processing", 1002), ("/processing/search", 1001)]
)
async def test_cursor_continues_list(admin_client, create_approved_overtime, path, expected_number):
    await create_approved_overtime()
    await create_approved_overtime()
    cursor = (await admin_client.get(path, params={"limit": 1})).json()["nextCursor"]

    response = await admin_client.get(path, params={"cursor": cursor})

    assert [item["number"] for item in response.json()["items"]] == [expected_number]


async def test_counts_cover_every_type(employee_client, admin_client, create_approved_overtime):
    await create_approved_overtime()
    await create_approved_overtime()
    await submit_travel(employee_client)

    response = await admin_client.get("/processing/counts")

    assert response.json() == {
        "total": 2,
        "byType": {
            "vacation": 0,
            "overtime": 2,
            "travel": 0,
            "mobilization": 0,
            "demobilization": 0,
            "insurance": 0,
        },
    }


@pytest.mark.parametrize(
    ("path", "key", "expected_value"),
    [
        ("/processing", "items", []),
        ("/processing/counts", "total", 0),
        ("/processing/search?search=1001", "items", []),
    ],
)
async def test_other_contractor_sees_no_request(
    other_contractor_client, create_approved_overtime, path, key, expected_value
):
    await create_approved_overtime()

    response = await other_contractor_client.get(path)

    assert response.json()[key] == expected_value


@pytest.mark.parametrize("path", ["/processing", "/processing/counts", "/processing/search"])
async def test_approver_is_forbidden(approver_client, path):
    response = await approver_client.get(path)

    assert response.status_code == 403
