import pytest

from tests.database import reset_resources
from tests.processes import build_environment
from tests.smtp import start_smtp_listener


@pytest.fixture(autouse=True)
def clock():
    """Leaves the real clock in place, because the server processes cannot share another."""


@pytest.fixture(scope="module")
async def environment(app, settings):
    """The settings of a server process whose start-up jobs find an empty database."""
    await reset_resources(app.state.resources)
    async with start_smtp_listener() as listener:
        yield build_environment(settings, listener.port)
