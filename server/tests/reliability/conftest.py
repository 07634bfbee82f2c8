import pytest

from tests.clock import travel_to_start_time
from tests.database import reset_resources
from tests.reliability.scenario import create_scenario


@pytest.fixture(scope="module")
async def scenario(app):
    """A module that uses this must not use `resources`, which deletes every row."""
    await reset_resources(app.state.resources)
    with travel_to_start_time():
        return await create_scenario(app)
