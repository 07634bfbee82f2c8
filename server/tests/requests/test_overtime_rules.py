from datetime import UTC, datetime, timedelta

import pytest

from tests.requests.api import post_action, submit_overtime, submit_request, update_request


async def test_submit_reports_all_missing_fields(employee_client):
    response = await submit_request(employee_client, "overtime", {})

    assert response.status_code == 422
    assert response.json()["fields"] == {
        "date": {"code": "required", "params": {}},
        "hours": {"code": "required", "params": {}},
        "siteCode": {"code": "required", "params": {}},
    }


async def test_reason_is_optional(employee_client):
    payload = {"date": "2027-01-06", "hours": 2.5, "siteCode": "JUB-02"}

    response = await submit_request(employee_client, "overtime", payload)

    assert response.json()["status"] == "submitted"


@pytest.mark.parametrize("hours", [0.5, 2.5, 12])
async def test_submit_accepts_valid_hours(employee_client, hours):
    response = await submit_overtime(employee_client, hours=hours)

    assert response.json()["payload"]["hours"] == hours


@pytest.mark.parametrize(
    ("hours", "expected_error"),
    [
        (-1, {"code": "too_small", "params": {"min": 0.5}}),
        (0, {"code": "too_small", "params": {"min": 0.5}}),
        (12.5, {"code": "too_large", "params": {"max": 12}}),
        (2.25, {"code": "invalid_step", "params": {"step": 0.5}}),
        (2.501, {"code": "invalid_step", "params": {"step": 0.5}}),
    ],
)
async def test_submit_rejects_invalid_hours(employee_client, hours, expected_error):
    response = await submit_overtime(employee_client, hours=hours)

    assert response.status_code == 422
    assert response.json()["fields"] == {"hours": expected_error}


@pytest.mark.parametrize("date", ["2026-12-11", "2027-01-10", "2027-06-01"])
async def test_submit_accepts_day_30_and_later_dates(employee_client, date):
    response = await submit_overtime(employee_client, date)

    assert response.status_code == 200


async def test_submit_rejects_day_31(employee_client):
    response = await submit_overtime(employee_client, "2026-12-10")

    assert response.json()["fields"] == {
        "date": {"code": "overtime_date_too_old", "params": {"max": 30}}
    }


async def test_date_age_uses_contractor_time_zone(clock, create_client, employee):
    clock.move_to(datetime(2027, 1, 10, 21, 0, tzinfo=UTC).timestamp())

    response = await submit_overtime(await create_client(employee), "2026-12-11")

    assert response.json()["code"] == "overtime_date_too_old"


@pytest.mark.parametrize(("date", "expected_status"), [("2026-12-11", 200), ("2026-12-12", 422)])
async def test_resubmit_checks_age_of_changed_date_only(
    clock, create_client, employee, employee_client, advance_request, date, expected_status
):
    submitted = await submit_overtime(employee_client, "2026-12-11")
    returned = await advance_request(submitted, "returned")
    clock.shift(timedelta(days=10))
    client = await create_client(employee)
    edited = await update_request(client, returned, {"date": date, "hours": 2, "siteCode": "A"})

    response = await post_action(client, edited, "resubmit")

    assert response.status_code == expected_status


async def test_submit_accepts_exactly_the_weekly_cap(employee_client):
    await submit_overtime(employee_client, "2027-01-04", hours=12)

    response = await submit_overtime(employee_client, "2027-01-06", hours=8)

    assert response.status_code == 200


async def test_submit_rejects_hours_above_weekly_cap(employee_client):
    await submit_overtime(employee_client, "2027-01-04", hours=10)
    await submit_overtime(employee_client, "2027-01-05", hours=8)

    response = await submit_overtime(employee_client, "2027-01-06", hours=2.5)

    assert response.status_code == 422
    assert response.json()["fields"]["hours"] == {
        "code": "weekly_cap_exceeded",
        "params": {"cap": 20, "used": 18, "available": 2},
    }


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("submitted", 422),
        ("approved", 422),
        ("processed", 422),
        ("returned", 200),
        ("rejected", 200),
        ("withdrawn", 200),
    ],
)
async def test_weekly_cap_counts_reserving_statuses(
    employee_client, advance_request, status, expected_status
):
    await advance_request(await submit_overtime(employee_client, "2027-01-04", hours=12), status)

    response = await submit_overtime(employee_client, "2027-01-05", hours=12)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("week_start_day", "date", "expected_status"),
    [
        (0, "2027-01-02", 200),
        (0, "2027-01-03", 422),
        (0, "2027-01-09", 422),
        (0, "2027-01-10", 200),
        (1, "2027-01-03", 200),
        (1, "2027-01-10", 422),
    ],
)
async def test_weekly_cap_applies_to_contractor_week(
    factory, create_client, week_start_day, date, expected_status
):
    contractor = await factory.create_contractor(week_start_day=week_start_day)
    await factory.create_user(contractor, role="admin")
    client = await create_client(await factory.create_user(contractor))
    await submit_overtime(client, "2027-01-06", hours=12)

    response = await submit_overtime(client, date, hours=12)

    assert response.status_code == expected_status


async def test_weekly_cap_ignores_other_users(admin, approver_client, employee_client):
    (await submit_overtime(approver_client, hours=12)).raise_for_status()

    response = await submit_overtime(employee_client, hours=12)

    assert response.status_code == 200


async def test_resubmit_checks_weekly_cap_again(employee_client, advance_request):
    returned = await advance_request(await submit_overtime(employee_client, hours=12), "returned")
    await submit_overtime(employee_client, hours=12)

    response = await post_action(employee_client, returned, "resubmit")

    assert response.json()["code"] == "weekly_cap_exceeded"
