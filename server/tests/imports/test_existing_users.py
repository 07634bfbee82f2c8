from crewdesk.users.models import Role
from tests.audit.api import list_audit_entries
from tests.imports.api import (
    apply_import,
    build_csv,
    build_line,
    build_user_line,
    find_user,
    get_action_counts,
    list_cell_errors,
    preview_import,
)
from tests.requests.api import submit_vacation


async def list_audit_values(client):
    entries = await list_audit_entries(client)
    return sorted((entry["event"], entry["subjectName"], entry["changes"]) for entry in entries)


async def get_request_approver_id(client, submitted):
    return (await client.get(f"/requests/{submitted.json()['id']}")).json()["approverId"]


async def test_repeated_import_changes_nothing(admin_client):
    content = build_csv(build_line(opening_balance="12"))
    await apply_import(admin_client, content)

    response = await apply_import(admin_client, content)

    assert get_action_counts(response) == (0, 0, 1)
    assert (await find_user(admin_client))["version"] == 1
    assert len(await list_audit_values(admin_client)) == 1


async def test_opening_balance_of_an_existing_user_is_ignored(
    admin_client, employee, employee_client
):
    await apply_import(admin_client, build_csv(build_user_line(employee, opening_balance="12")))

    assert (await employee_client.get("/vacation/balance")).json()["available"] == 30


async def test_preview_lists_the_changed_fields(admin_client, admin, employee):
    line = build_user_line(employee, yearly_entitlement="21.5", approver_email=admin.email)

    response = await preview_import(admin_client, build_csv(line))

    [row] = response.json()["rows"]
    assert row["action"] == "update"
    assert row["changes"] == [
        {"field": "yearlyEntitlement", "before": 30, "after": 21.5},
        {"field": "approver", "before": "Omar Said", "after": "Dana Yousef"},
    ]


async def test_update_increments_the_version_and_keeps_the_status(admin_client, employee):
    await apply_import(admin_client, build_csv(build_user_line(employee, email="new@example.com")))

    user = await find_user(admin_client, "new@example.com")
    assert (user["id"], user["version"], user["status"]) == (str(employee.id), 2, "active")


async def test_blank_optional_cells_change_nothing(admin_client, approver, employee):
    content = build_csv(build_user_line(approver), build_user_line(employee))

    response = await apply_import(admin_client, content)

    assert get_action_counts(response) == (0, 0, 2)


async def test_absent_columns_keep_their_values(admin_client, approver):
    line = f"{approver.employee_number},Omar Al Said,{approver.email}"

    await apply_import(admin_client, build_csv(line, header="Employee number,Full name,Email"))

    user = await find_user(admin_client, approver.email)
    assert user["fullName"] == "Omar Al Said"
    assert (user["role"], user["yearlyEntitlement"]) == ("approver", 30)


async def test_promotion_turns_on_the_one_time_code(admin_client, employee):
    response = await apply_import(admin_client, build_csv(build_user_line(employee, role="Admin")))

    assert response.json()["rows"][0]["changes"] == [
        {"field": "role", "before": "employee", "after": "admin"},
        {"field": "requiresOneTimeCode", "before": False, "after": True},
    ]


async def test_audit_log_has_each_update_and_one_summary(admin_client, approver, employee):
    content = build_csv(
        build_line(), build_user_line(approver), build_user_line(employee, yearly_entitlement="21")
    )

    await apply_import(admin_client, content)

    assert await list_audit_values(admin_client) == [
        ("user_updated", "Imran Khan", [{"field": "yearlyEntitlement", "before": 30, "after": 21}]),
        (
            "users_imported",
            "Harbor Line",
            [
                {"field": "createdCount", "before": None, "after": 1},
                {"field": "updatedCount", "before": None, "after": 1},
            ],
        ),
    ]


async def test_new_approver_receives_submitted_items(
    admin_client, admin, employee, employee_client
):
    submitted = await submit_vacation(employee_client)
    content = build_csv(build_user_line(employee, approver_email=admin.email))

    await apply_import(admin_client, content)

    assert await get_request_approver_id(admin_client, submitted) == str(admin.id)


async def test_demoted_approver_items_go_to_administrators(admin_client, approver, employee_client):
    submitted = await submit_vacation(employee_client)

    await apply_import(admin_client, build_csv(build_user_line(approver, role="Employee")))

    assert await get_request_approver_id(admin_client, submitted) is None


async def test_preview_warns_of_users_who_lose_their_approver(admin_client, approver, employee):
    content = build_csv(build_user_line(approver, role="Employee"))

    response = await preview_import(admin_client, content)

    assert response.json()["warnings"] == [
        {
            "row": 2,
            "column": "role",
            "code": "approver_has_assigned_users",
            "params": {"fullName": "Omar Said", "count": 1},
        }
    ]


async def test_preview_of_a_demotion_changes_nothing(admin_client, approver, employee_client):
    submitted = await submit_vacation(employee_client)

    await preview_import(admin_client, build_csv(build_user_line(approver, role="Employee")))

    assert await get_request_approver_id(admin_client, submitted) == str(approver.id)
    assert await list_audit_values(admin_client) == []


async def test_approver_who_is_demoted_in_the_file_is_invalid(admin_client, approver):
    content = build_csv(
        build_line(approver_email=approver.email), build_user_line(approver, role="Employee")
    )

    response = await preview_import(admin_client, content)

    assert list_cell_errors(response) == [(2, "approverEmail", "invalid_approver")]


async def test_invited_administrator_cannot_replace_the_last_active_one(admin_client, admin):
    content = build_csv(build_user_line(admin, role="Approver"), build_line(role="Administrator"))

    response = await apply_import(admin_client, content)

    assert list_cell_errors(response) == [(2, "role", "last_administrator")]


async def test_promoted_user_can_replace_the_last_administrator(admin_client, admin, approver):
    content = build_csv(
        build_user_line(admin, role="Employee"), build_user_line(approver, role="Administrator")
    )

    response = await apply_import(admin_client, content)

    assert get_action_counts(response) == (0, 2, 0)


async def test_demotion_cannot_leave_items_without_a_decider(admin_client, factory, contractor):
    other_admin = await factory.create_user(contractor, role=Role.ADMIN)
    await submit_vacation(admin_client)
    content = build_csv(build_user_line(other_admin, role="Approver"))

    response = await preview_import(admin_client, content)

    assert list_cell_errors(response) == [(2, "role", "items_without_decider")]
