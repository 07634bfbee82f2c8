import pytest

from tests.requests.api import create_draft, post_action, submit_travel


@pytest.fixture(autouse=True)
async def searchable_requests(
    factory, contractor, create_client, employee_client, admin_client, create_approved_overtime
):
    """Imran Khan has processed overtime 1001 and a draft; Ramon Cruz has submitted trip 1002."""
    approved = await create_approved_overtime()
    await post_action(admin_client, approved, "process", processedRef="PAY-4471")
    await create_draft(employee_client, "travel", {})
    colleague = await factory.create_user(
        contractor, full_name="Ramon Cruz", employee_number="00877"
    )
    await submit_travel(await create_client(colleague))


async def search_numbers(client, **params):
    response = await client.get("/processing/search", params=params)
    return [item["number"] for item in response.json()["items"]]


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [
        ("", [1002, 1001]),
        ("1002", [1002]),
        ("#1002", [1002]),
        ("١٠٠٢", [1002]),
        ("100", []),
        ("99999999999999999999", []),
        ("pay-4471", [1001]),
        ("4471", [1001]),
        ("pa", [1001]),
        ("khan imran", [1001]),
        ("00877", [1002]),
        ("ra", [1002, 1001]),
        ("imran cruz", []),
        ("%", []),
    ],
)
async def test_search_matches_number_reference_or_owner(admin_client, search, expected_numbers):
    assert await search_numbers(admin_client, search=search) == expected_numbers


async def test_search_filters_by_type(admin_client):
    assert await search_numbers(admin_client, search="ra", type="travel") == [1002]


async def test_search_includes_owners_above_listed_count(monkeypatch, admin_client):
    monkeypatch.setattr("crewdesk.processing.search.MAX_LISTED_OWNER_COUNT", 0)

    assert await search_numbers(admin_client, search="ra") == [1002, 1001]
