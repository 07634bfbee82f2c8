import pytest
from httpx2 import URL

# Each count includes the statement that authenticates the call.
STATEMENT_COUNTS_BY_URL = {
    "/approvals": 2,
    "/audit-entries": 2,
    "/candidates": 3,
    "/candidates?search=faisal": 4,
    "/delegations": 2,
    "/delegations/candidates": 2,
    "/dependents": 2,
    "/documents": 2,
    "/documents/expiring": 2,
    "/holidays": 2,
    "/notifications": 2,
    "/processing": 2,
    "/processing/search": 2,
    "/processing/search?search=user": 4,
    "/requests": 2,
    "/roster": 3,
    "/sites": 2,
    "/team/absences?startDate=2027-02-01&endDate=2027-02-28": 2,
    "/team/missing-timesheets": 3,
    "/timesheets": 2,
    "/timesheets/weeks": 2,
    "/users": 2,
    "/users?search=user": 3,
    "/vacation/ledger": 2,
}


@pytest.fixture
def measure_lists(admin, create_client, statement_listener):
    """Returns a function that maps each URL to its item count and its SQL statement count."""

    async def measure_with_limit(limit):
        item_counts, statement_counts = {}, {}
        for url in STATEMENT_COUNTS_BY_URL:
            # A new session, so that the call does not also record activity.
            client = await create_client(admin)
            statement_listener.reset_mock()
            response = await client.get(URL(url).copy_add_param("limit", limit))
            item_counts[url] = len(response.raise_for_status().json()["items"])
            statement_counts[url] = statement_listener.call_count
        return item_counts, statement_counts

    return measure_with_limit


def list_paged_paths(app):
    return {
        path
        for path, operations in app.openapi()["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "cursor"
    }


@pytest.mark.parametrize("limit", [1, 3])
async def test_statement_counts_are_independent_of_page_size(list_records, measure_lists, limit):
    item_counts, statement_counts = await measure_lists(limit)

    assert item_counts == dict.fromkeys(STATEMENT_COUNTS_BY_URL, limit)
    assert statement_counts == STATEMENT_COUNTS_BY_URL


def test_every_paged_route_has_a_statement_count(app):
    assert list_paged_paths(app) == {URL(url).path for url in STATEMENT_COUNTS_BY_URL}
