import asyncio
from uuid import uuid4

import pytest

from tests.requests.api import get_request, post_action, submit_mobilization, submit_travel


def build_item(response):
    service_request = response.raise_for_status().json()
    return {"id": service_request["id"], "version": service_request["version"]}


def build_unknown_item():
    return {"id": str(uuid4()), "version": 1}


async def process_items(client, items, **fields):
    return await client.post("/processing/bulk-process", json={"items": items, **fields})


def list_error_codes(response):
    return [result["error"] and result["error"]["code"] for result in response.json()["results"]]


async def test_each_item_gets_a_result_in_order(admin_client, create_approved_overtime):
    first_item = build_item(await create_approved_overtime())
    second_item = build_item(await create_approved_overtime())

    response = await process_items(admin_client, [second_item, first_item])

    assert response.json()["results"] == [
        {"id": second_item["id"], "error": None},
        {"id": first_item["id"], "error": None},
    ]


async def test_item_gets_reference_and_history(admin_client, create_approved_overtime):
    approved = await create_approved_overtime()

    await process_items(admin_client, [build_item(approved)], processedRef="PAY-01")

    processed = (await get_request(admin_client, approved)).json()
    assert (processed["status"], processed["processedRef"]) == ("processed", "PAY-01")
    assert [entry["action"] for entry in processed["history"]] == ["submit", "approve", "process"]


async def test_refused_items_do_not_affect_other_items(
    employee_client, admin_client, create_approved_overtime
):
    duplicate_item = build_item(await create_approved_overtime())
    items = [
        build_item(await create_approved_overtime()) | {"version": 1},
        duplicate_item,
        build_unknown_item(),
        build_item(await create_approved_overtime()),
        duplicate_item,
        build_item(await submit_travel(employee_client)),
        build_item(await create_approved_overtime()),
    ]

    response = await process_items(admin_client, items)

    queue = (await admin_client.get("/processing")).json()["items"]
    assert list_error_codes(response) == [
        "version_conflict",
        None,
        "not_found",
        None,
        "version_conflict",
        "invalid_status",
        None,
    ]
    assert [item["number"] for item in queue] == [1002]


async def test_own_mobilization_after_refused_item_starts_assignment(
    factory, contractor, create_client, admin_client
):
    owner_client = await create_client(await factory.create_user(contractor, role="admin"))
    approved = await post_action(admin_client, await submit_mobilization(owner_client), "approve")

    await process_items(owner_client, [build_unknown_item(), build_item(approved)])

    assert (await admin_client.get("/roster/summary")).json()["onSiteCount"] == 1


async def test_item_of_other_contractor_is_not_found(
    other_contractor_client, create_approved_overtime
):
    item = build_item(await create_approved_overtime())

    response = await process_items(other_contractor_client, [item])

    assert list_error_codes(response) == ["not_found"]


async def test_parallel_calls_in_opposite_order_process_each_item_once(
    approver_client, admin_client, create_approved_overtime
):
    travel = await post_action(admin_client, await submit_travel(approver_client), "approve")
    items = [build_item(travel), build_item(await create_approved_overtime())]

    responses = await asyncio.gather(
        process_items(admin_client, items), process_items(admin_client, items[::-1])
    )

    assert {tuple(list_error_codes(response)) for response in responses} == {
        (None, None),
        ("version_conflict", "version_conflict"),
    }


@pytest.mark.parametrize(("item_count", "expected_status"), [(0, 422), (200, 200), (201, 422)])
async def test_item_count_is_limited(admin_client, item_count, expected_status):
    response = await process_items(admin_client, [build_unknown_item()] * item_count)

    assert response.status_code == expected_status


async def test_approver_is_forbidden(approver_client):
    response = await process_items(approver_client, [build_unknown_item()])

    assert response.status_code == 403
