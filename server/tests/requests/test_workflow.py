import pytest
from sqlalchemy import select

from crewdesk.audit.models import AuditEntry
from tests.requests.api import (
    create_draft,
    get_request,
    post_action,
    submit_overtime,
    submit_travel,
    submit_vacation,
)


async def test_history_lists_actions_oldest_first(employee_client, approver_client, admin_client):
    submitted = await submit_overtime(employee_client)
    returned = await post_action(approver_client, submitted, "return", comment="Check the hours")
    resubmitted = await post_action(employee_client, returned, "resubmit")
    approved = await post_action(approver_client, resubmitted, "approve", comment="")

    history = (await post_action(admin_client, approved, "process")).json()["history"]

    assert [(item["action"], item["actor"]["fullName"], item["comment"]) for item in history] == [
        ("submit", "Imran Khan", None),
        ("return", "Omar Said", "Check the hours"),
        ("resubmit", "Imran Khan", None),
        ("approve", "Omar Said", None),
        ("process", "Dana Yousef", None),
    ]


@pytest.mark.parametrize("action", ["reject", "return"])
@pytest.mark.parametrize("fields", [{}, {"comment": None}, {"comment": " \n"}])
async def test_action_requires_comment(employee_client, approver_client, action, fields):
    submitted = await submit_overtime(employee_client)

    response = await post_action(approver_client, submitted, action, **fields)

    assert response.status_code == 422
    assert response.json()["fields"]["comment"]["code"] == "required"


async def test_owner_sees_processing_reference(employee_client, admin_client, advance_request):
    approved = await advance_request(await submit_overtime(employee_client), "approved")

    await post_action(admin_client, approved, "process", processedRef="PAY-4471")

    assert (await get_request(employee_client, approved)).json()["processedRef"] == "PAY-4471"


async def test_numbers_follow_submission_order(employee_client):
    draft = await create_draft(
        employee_client, "vacation", {"startDate": "2027-02-07", "endDate": "2027-02-07"}
    )
    travel = await submit_travel(employee_client)

    vacation = await post_action(employee_client, draft, "submit")

    assert draft.json()["number"] is None
    assert (travel.json()["number"], vacation.json()["number"]) == (1001, 1002)


async def test_refused_submit_uses_no_number(employee_client):
    await submit_overtime(employee_client, hours=13)

    response = await submit_overtime(employee_client)

    assert response.json()["number"] == 1001


async def test_resubmit_keeps_number(employee_client, advance_request):
    returned = await advance_request(await submit_overtime(employee_client), "returned")

    response = await post_action(employee_client, returned, "resubmit")

    assert response.json()["number"] == 1001


async def test_each_contractor_has_its_own_numbers(
    factory, create_client, employee_client, other_contractor
):
    await submit_overtime(employee_client)
    await factory.create_user(other_contractor, role="admin")
    other_client = await create_client(await factory.create_user(other_contractor))

    response = await submit_overtime(other_client)

    assert response.json()["number"] == 1001


async def test_vacation_cannot_be_cancelled_twice(employee_client, admin_client, advance_request):
    cancelled = await advance_request(await submit_vacation(employee_client), "cancelled")

    response = await post_action(admin_client, cancelled, "cancel", comment="Again")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status")


async def test_only_a_vacation_can_be_cancelled(employee_client, admin_client, advance_request):
    approved = await advance_request(await submit_overtime(employee_client), "approved")

    response = await post_action(admin_client, approved, "cancel", comment="Not worked")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status")


async def test_cancel_writes_audit_entry(resources, employee_client, advance_request):
    await advance_request(await submit_vacation(employee_client), "cancelled")

    async with resources.session_factory() as session:
        entry = (await session.scalars(select(AuditEntry))).one()

    assert (entry.event, entry.subject_name) == ("vacation_cancelled", "Imran Khan")
