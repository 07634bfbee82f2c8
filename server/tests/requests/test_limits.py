import pytest
from sqlalchemy import update

from crewdesk.contractors.models import Contractor
from tests.requests.api import submit_demobilization, submit_mobilization, submit_overtime


async def test_limits_default_to_current_week(employee_client):
    response = await employee_client.get("/request-limits")

    assert response.json() == {
        "overtime": {"weekStart": "2027-01-10", "cap": 20, "used": 0, "available": 20},
        "openMobilization": None,
        "openDemobilization": None,
    }


@pytest.mark.parametrize(("date", "expected_available"), [("2027-01-09", 13.5), ("2027-01-10", 20)])
async def test_overtime_covers_week_of_date(employee_client, date, expected_available):
    await submit_overtime(employee_client, "2027-01-03", hours=6.5)

    response = await employee_client.get("/request-limits", params={"date": date})

    assert response.json()["overtime"]["available"] == expected_available


async def test_available_hours_are_zero_after_cap_is_lowered(resources, employee_client):
    await submit_overtime(employee_client, "2027-01-10", hours=12)
    async with resources.engine.begin() as connection:
        await connection.execute(update(Contractor).values(max_overtime_hours_per_week=10))

    overtime = (await employee_client.get("/request-limits")).json()["overtime"]

    assert (overtime["cap"], overtime["used"], overtime["available"]) == (10, 12, 0)


async def test_approver_reads_limits_of_assigned_user(employee, employee_client, approver_client):
    await submit_overtime(employee_client, "2027-01-10", hours=4)

    response = await approver_client.get("/request-limits", params={"userId": str(employee.id)})

    assert response.json()["overtime"]["used"] == 4


async def test_limits_name_open_mobilization(employee_client):
    await submit_mobilization(employee_client)

    limits = (await employee_client.get("/request-limits")).json()

    assert (limits["openMobilization"]["number"], limits["openDemobilization"]) == (1001, None)


async def test_limits_name_open_demobilization(employee_client):
    await submit_demobilization(employee_client)

    limits = (await employee_client.get("/request-limits")).json()

    assert (limits["openMobilization"], limits["openDemobilization"]["number"]) == (None, 1001)


async def test_limits_reject_year_9999(employee_client):
    response = await employee_client.get("/request-limits", params={"date": "9999-12-31"})

    assert response.json()["fields"]["date"]["code"] == "date_out_of_range"
