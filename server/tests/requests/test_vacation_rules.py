from datetime import date

import pytest

from crewdesk.contractors.models import Holiday
from tests.requests.api import post_action, submit_request, submit_vacation, update_request


async def test_submit_reserves_working_days_as_pending(employee_client):
    await submit_vacation(employee_client, "2027-02-07", "2027-02-13")

    balance = (await employee_client.get("/vacation/balance")).json()

    assert (balance["pending"], balance["available"]) == (5, 25)


async def test_approval_moves_pending_days_to_taken(employee_client, approver_client):
    submitted = await submit_vacation(employee_client)

    await post_action(approver_client, submitted, "approve")

    balance = (await employee_client.get("/vacation/balance")).json()
    assert (balance["pending"], balance["taken"], balance["available"]) == (0, 5, 25)


async def test_submit_rejects_days_above_balance(employee_client):
    response = await submit_vacation(employee_client, "2027-02-07", "2027-03-21")

    assert response.status_code == 422
    assert response.json()["fields"]["endDate"] == {
        "code": "insufficient_balance",
        "params": {"days": 31, "available": 30},
    }


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_code"),
    [
        ("2027-02-07", None, "required"),
        ("2027-02-07", "2027-02-06", "end_before_start"),
        ("2027-02-05", "2027-02-06", "no_working_days"),
        ("2027-02-07", "2028-02-08", "date_range_too_long"),
    ],
)
async def test_submit_rejects_invalid_range(employee_client, start_date, end_date, expected_code):
    response = await submit_vacation(employee_client, start_date, end_date)

    assert response.status_code == 422
    assert response.json()["fields"]["endDate"]["code"] == expected_code


async def test_overlap_error_names_the_existing_request(employee_client):
    existing = await submit_vacation(employee_client, "2027-02-07", "2027-02-11")

    response = await submit_vacation(employee_client, "2027-02-11", "2027-02-14")

    assert response.json()["fields"]["startDate"] == {
        "code": "vacation_overlap",
        "params": {"requestId": existing.json()["id"], "number": 1001},
    }


async def test_cancel_refunds_taken_days(employee_client, approver_client, admin_client):
    approved = await post_action(approver_client, await submit_vacation(employee_client), "approve")

    await post_action(admin_client, approved, "cancel", comment="Project extended")

    assert (await employee_client.get("/vacation/balance")).json()["available"] == 30


async def test_submit_reports_all_missing_fields(employee_client):
    response = await submit_request(employee_client, "vacation", {})

    assert response.json()["fields"] == {
        "startDate": {"code": "required", "params": {}},
        "endDate": {"code": "required", "params": {}},
    }


async def test_submit_accepts_exactly_the_balance(employee_client):
    response = await submit_vacation(employee_client, "2027-02-07", "2027-03-18")

    assert response.json()["payload"]["days"] == 30


async def test_submit_ignores_days_in_payload(employee_client):
    response = await submit_vacation(employee_client, "2027-02-07", "2027-02-11", days=1)

    assert response.json()["payload"]["days"] == 5


@pytest.mark.parametrize(
    ("holiday_date", "expected_days"),
    [(date(2027, 2, 7), 5), (date(2027, 2, 12), 6), (date(2027, 2, 14), 5), (date(2027, 2, 15), 6)],
)
async def test_day_count_excludes_holidays(
    factory, contractor, employee_client, holiday_date, expected_days
):
    await factory.insert_record(Holiday(contractor_id=contractor.id, date=holiday_date, name="Eid"))

    response = await submit_vacation(employee_client, "2027-02-07", "2027-02-14")

    assert response.json()["payload"]["days"] == expected_days


async def test_half_day_reserves_half_a_day(employee_client):
    await submit_vacation(employee_client, "2027-02-07", "2027-02-07", halfDay=True)

    balance = (await employee_client.get("/vacation/balance")).json()

    assert (balance["pending"], balance["available"]) == (0.5, 29.5)


async def test_half_day_requires_single_date(employee_client):
    response = await submit_vacation(employee_client, "2027-02-07", "2027-02-08", halfDay=True)

    assert response.json()["fields"]["halfDay"]["code"] == "half_day_requires_single_date"


@pytest.mark.parametrize("leave_type", ["sick", "unpaid"])
async def test_balance_does_not_limit_other_leave_types(employee_client, leave_type):
    response = await submit_vacation(
        employee_client, "2027-02-07", "2028-02-07", leaveType=leave_type
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("leave_type", "status", "expected_available"),
    [
        ("annual", "processed", 25),
        ("annual", "returned", 30),
        ("annual", "rejected", 30),
        ("annual", "withdrawn", 30),
        ("sick", "submitted", 30),
        ("sick", "approved", 30),
        ("sick", "cancelled", 30),
        ("unpaid", "submitted", 30),
        ("unpaid", "approved", 30),
    ],
)
async def test_balance_depends_on_leave_type_and_status(
    employee_client, advance_request, leave_type, status, expected_available
):
    await advance_request(await submit_vacation(employee_client, leaveType=leave_type), status)

    balance = (await employee_client.get("/vacation/balance")).json()

    assert balance["available"] == expected_available


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_status"),
    [
        ("2027-02-07", "2027-02-07", 200),
        ("2027-02-07", "2027-02-08", 422),
        ("2027-02-09", "2027-02-09", 422),
        ("2027-02-07", "2027-02-11", 422),
        ("2027-02-10", "2027-02-11", 422),
        ("2027-02-11", "2027-02-11", 200),
    ],
)
async def test_overlap_includes_both_end_dates(
    employee_client, start_date, end_date, expected_status
):
    await submit_vacation(employee_client, "2027-02-08", "2027-02-10")

    response = await submit_vacation(employee_client, start_date, end_date)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("leave_type", "status", "expected_status"),
    [
        ("sick", "submitted", 422),
        ("unpaid", "submitted", 422),
        ("annual", "approved", 422),
        ("annual", "processed", 422),
        ("annual", "returned", 200),
        ("annual", "rejected", 200),
        ("annual", "withdrawn", 200),
        ("annual", "cancelled", 200),
    ],
)
async def test_overlap_counts_reserving_statuses(
    employee_client, advance_request, leave_type, status, expected_status
):
    await advance_request(await submit_vacation(employee_client, leaveType=leave_type), status)

    response = await submit_vacation(employee_client)

    assert response.status_code == expected_status


async def test_resubmit_checks_overlap_again(employee_client, advance_request):
    returned = await advance_request(await submit_vacation(employee_client), "returned")
    await submit_vacation(employee_client)

    response = await post_action(employee_client, returned, "resubmit")

    assert response.json()["code"] == "vacation_overlap"


async def test_resubmit_reserves_edited_days(employee_client, advance_request):
    returned = await advance_request(await submit_vacation(employee_client), "returned")
    payload = {"startDate": "2027-02-07", "endDate": "2027-02-08"}
    edited = await update_request(employee_client, returned, payload)

    await post_action(employee_client, edited, "resubmit")

    assert (await employee_client.get("/vacation/balance")).json()["pending"] == 2
