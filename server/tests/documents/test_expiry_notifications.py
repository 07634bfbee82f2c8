from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from crewdesk.core.jobs import run_job
from crewdesk.documents.jobs import notify_expiring_documents
from crewdesk.notifications.models import Notification
from tests.dependents.api import create_dependent
from tests.documents.api import create_document


async def run_expiry_job(resources):
    """Run the job and return every notification so far, oldest first."""
    await run_job(resources, notify_expiring_documents)
    async with resources.session_factory() as session:
        return list(await session.scalars(select(Notification).order_by(Notification.created_at)))


async def test_job_notifies_only_the_owner_and_their_admins(clients, employee, admin, resources):
    await create_document(clients["owner"], expiryDate="2027-04-10")

    notifications = await run_expiry_job(resources)

    assert {notification.user_id for notification in notifications} == {employee.id, admin.id}


async def test_admin_is_notified_once_of_own_document(admin_client, resources):
    await create_document(admin_client, expiryDate="2027-04-10")

    notifications = await run_expiry_job(resources)

    assert len(notifications) == 1


async def test_notification_describes_the_document(employee_client, employee, resources):
    document_id = await create_document(employee_client, expiryDate="2027-04-10")

    [notification] = await run_expiry_job(resources)

    assert (notification.kind, str(notification.record_id)) == ("document_expiring", document_id)
    assert notification.params == {
        "docType": "passport",
        "expiryDate": "2027-04-10",
        "daysLeft": 90,
        "ownerId": str(employee.id),
        "personName": "Imran Khan",
    }


async def test_notification_names_the_dependent(employee_client, resources):
    document_id = await create_document(employee_client, expiryDate="2027-04-10")
    await create_dependent(employee_client, documentId=document_id)

    [notification] = await run_expiry_job(resources)

    assert notification.params["personName"] == "Sara Khan"


@pytest.mark.parametrize(
    ("expiry_date", "days_between_runs", "expected_days_left"),
    [
        pytest.param("2027-04-11", 1, [90], id="91 to 90"),
        pytest.param("2027-04-10", 0, [90], id="repeated run"),
        pytest.param("2027-04-10", 59, [90], id="90 to 31"),
        pytest.param("2027-04-10", 60, [90, 30], id="90 to 30"),
        pytest.param("2027-02-09", 22, [30], id="30 to 8"),
        pytest.param("2027-02-09", 23, [30, 7], id="30 to 7"),
        pytest.param("2027-01-17", 8, [7], id="7 to expired"),
        pytest.param("2027-04-11", 86, [5], id="downtime across every threshold"),
        pytest.param("2027-04-11", 121, [-30], id="downtime until 30 days after expiry"),
        pytest.param("2027-04-11", 122, [], id="downtime until 31 days after expiry"),
    ],
)
async def test_job_notifies_once_of_the_nearest_threshold(
    employee_client, resources, clock, expiry_date, days_between_runs, expected_days_left
):
    await create_document(employee_client, expiryDate=expiry_date)
    await run_expiry_job(resources)
    clock.shift(timedelta(days=days_between_runs))

    notifications = await run_expiry_job(resources)

    assert [notification.params["daysLeft"] for notification in notifications] == expected_days_left


@pytest.mark.parametrize(
    ("time_zone", "expected_count"), [("America/Toronto", 0), ("Australia/Brisbane", 1)]
)
async def test_threshold_follows_the_contractor_time_zone(
    factory, create_client, resources, clock, time_zone, expected_count
):
    owner = await factory.create_user(await factory.create_contractor(time_zone=time_zone))
    await create_document(await create_client(owner), expiryDate="2027-04-11")
    clock.move_to(datetime(2027, 1, 10, 23, tzinfo=UTC).timestamp())

    notifications = await run_expiry_job(resources)

    assert len(notifications) == expected_count


async def test_job_skips_superseded_document(employee_client, resources):
    await create_document(employee_client, expiryDate="2027-02-01")
    await create_document(employee_client, expiryDate="2037-02-01")

    notifications = await run_expiry_job(resources)

    assert notifications == []
