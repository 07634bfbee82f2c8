import pytest

from tests.requests.api import create_draft


@pytest.mark.parametrize("start_date", [1801958400, "1801958400", "2027-02-07T00:00:00Z"])
async def test_date_in_another_format_is_refused(employee_client, start_date):
    response = await create_draft(employee_client, "vacation", {"startDate": start_date})

    assert response.json()["fields"]["startDate"]["code"] == "invalid_value"
