import pytest

from crewdesk.audit.models import AuditEntry, AuditEvent
from tests.audit.api import list_audit_entries
from tests.users.api import deactivate_user, invite_user, post_user_action, update_user


async def test_invite_records_actor_and_initial_values(admin_client):
    await invite_user(admin_client)

    [entry] = await list_audit_entries(admin_client)

    assert (entry["event"], entry["subjectName"]) == ("user_invited", "Faisal Noor")
    assert entry["actor"]["fullName"] == "Dana Yousef"
    assert {"field": "employeeNumber", "before": None, "after": "01188"} in entry["changes"]


async def test_update_records_only_changed_fields(admin_client, admin, employee):
    await update_user(admin_client, employee, approverId=str(admin.id), yearlyEntitlement=21.5)

    [entry] = await list_audit_entries(admin_client)

    assert entry["changes"] == [
        {"field": "approver", "before": "Omar Said", "after": "Dana Yousef"},
        {"field": "yearlyEntitlement", "before": 30, "after": 21.5},
    ]


async def test_update_without_change_records_nothing(admin_client, employee):
    await update_user(admin_client, employee)

    assert await list_audit_entries(admin_client) == []


@pytest.mark.parametrize(
    ("action", "expected_event", "expected_changes"),
    [
        (
            "deactivate",
            "user_deactivated",
            [{"field": "status", "before": "active", "after": "disabled"}],
        ),
        ("reset-password", "password_reset", []),
    ],
)
async def test_action_records_event(
    admin_client, employee, action, expected_event, expected_changes
):
    await post_user_action(admin_client, employee, action)

    [entry] = await list_audit_entries(admin_client)

    assert (entry["event"], entry["changes"]) == (expected_event, expected_changes)


@pytest.mark.usefixtures("employee")
async def test_replacement_records_each_moved_user(admin_client, admin, approver):
    await deactivate_user(admin_client, approver, replacement=admin)

    [entry] = await list_audit_entries(admin_client, search="imran")

    assert entry["changes"] == [
        {"field": "approver", "before": "Omar Said", "after": "Dana Yousef"}
    ]


async def test_entries_are_paged_newest_first(admin_client, employee):
    await deactivate_user(admin_client, employee)
    await post_user_action(admin_client, employee, "reactivate")

    first_page = (await admin_client.get("/audit-entries?limit=1")).json()
    [older_entry] = await list_audit_entries(admin_client, cursor=first_page["nextCursor"])

    assert first_page["items"][0]["event"] == "user_reactivated"
    assert older_entry["event"] == "user_deactivated"


async def test_entry_of_operator_command_has_no_actor(admin_client, factory, contractor):
    await factory.insert_record(
        AuditEntry(
            contractor_id=contractor.id,
            event=AuditEvent.PASSWORD_RESET,
            subject_name="Dana Yousef",
            changes=[],
        )
    )

    [entry] = await list_audit_entries(admin_client)

    assert entry["actor"] is None


async def test_other_contractor_sees_no_entries(admin_client, other_contractor_client):
    await invite_user(admin_client)

    entries = await list_audit_entries(other_contractor_client)

    assert entries == []


async def test_approver_cannot_list_entries(approver_client):
    response = await approver_client.get("/audit-entries")

    assert response.status_code == 403
