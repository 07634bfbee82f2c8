import pytest

from tests.requests.api import create_draft


async def test_cursor_continues_after_the_last_item(employee_client):
    oldest = await create_draft(employee_client, "travel", {"advanceAmount": 7.1})
    await create_draft(employee_client, "vacation", {})
    first_page = (await employee_client.get("/requests?limit=1")).json()

    response = await employee_client.get("/requests", params={"cursor": first_page["nextCursor"]})

    assert [item["id"] for item in response.json()["items"]] == [oldest.json()["id"]]
    assert response.json()["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "W10=", "WyJhIiwiYiJd", "عربي"])
async def test_list_rejects_malformed_cursor(employee_client, cursor):
    response = await employee_client.get("/requests", params={"cursor": cursor})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


async def test_list_rejects_page_size_above_limit(employee_client):
    response = await employee_client.get("/requests?limit=101")

    assert response.json()["fields"]["limit"] == {"code": "too_large", "params": {"max": 100}}
