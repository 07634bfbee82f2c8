import pytest

from tests.reports.api import get_summary
from tests.requests.api import post_action, submit_overtime

REPORT_PATHS = ["payroll", "payroll/summary", "client-statement", "client-statement/summary"]


@pytest.mark.parametrize("path", REPORT_PATHS)
async def test_approver_is_forbidden(approver_client, path):
    response = await approver_client.get(f"/reports/{path}?month=2027-01")

    assert response.status_code == 403


@pytest.mark.parametrize("report_name", ["payroll", "client-statement"])
async def test_hours_of_another_contractor_are_excluded(
    approve_hours, approver_client, employee_client, report_name, other_contractor_client
):
    await approve_hours("2027-01-03", {"2027-01-03": 8})
    await post_action(approver_client, await submit_overtime(employee_client), "approve")

    summary = await get_summary(other_contractor_client, report_name, "2027-01")

    assert (summary["regularHours"], summary["overtimeHours"]) == (0, 0)


@pytest.mark.parametrize("month", ["2027-13", "2027-1", "9999-12", "٢٠٢٧-01", "2027-01\n"])
async def test_invalid_month_is_refused(admin_client, month):
    response = await admin_client.get("/reports/payroll", params={"month": month})

    assert response.status_code == 422
    assert response.json()["fields"]["month"]["code"] == "invalid_value"
