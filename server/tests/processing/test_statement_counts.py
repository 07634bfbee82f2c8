import pytest
from sqlalchemy import event

from tests.requests.api import post_action, submit_overtime


@pytest.fixture
async def approved_requests(factory, contractor, create_client, admin_client):
    """Three approved requests, each of a different owner."""
    for _ in range(3):
        owner_client = await create_client(await factory.create_user(contractor))
        await post_action(admin_client, await submit_overtime(owner_client), "approve")


@pytest.fixture
def count_select_statements(resources):
    """Returns a function that counts the SELECT statements of one call."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    async def count_during_call(call):
        statements.clear()
        (await call).raise_for_status()
        return sum(statement.startswith("SELECT") for statement in statements)

    engine = resources.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield count_during_call
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("path", ["/processing", "/processing/search", "/roster"])
async def test_statement_count_is_independent_of_page_size(
    approved_requests, admin_client, count_select_statements, path
):
    small_page_count = await count_select_statements(admin_client.get(path, params={"limit": 1}))

    large_page_count = await count_select_statements(admin_client.get(path, params={"limit": 100}))

    assert large_page_count == small_page_count
