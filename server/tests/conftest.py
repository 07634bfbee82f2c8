import gc
from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import event

from crewdesk.auth.passwords import hashing_context
from crewdesk.main import create_app
from crewdesk.users.models import Role
from dev.server.databases import (
    create_temporary_database,
)
from dev.server.mailer import InMemoryMailer
from dev.server.settings import MIN_BCRYPT_ROUNDS, build_dev_settings
from tests.clients import create_app_client, create_signed_in_client
from tests.clock import travel_to_start_time
from tests.database import create_empty_database, disable_synchronous_commit, reset_resources
from tests.factories import Factory
from tests.smtp import start_smtp_listener
from tests.transactions import run_queued_calls

hashing_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_temporary_database() as database_url:
        await disable_synchronous_commit(database_url)
        yield build_dev_settings(database_url, tmp_path_factory.mktemp("storage"))


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, InMemoryMailer())
    # Otherwise each full garbage collection traverses every module, route and collected test.
    gc.freeze()
    yield app
    await app.state.resources.engine.dispose()


@pytest.fixture
async def resources(app):
    """The application's resources, with an empty database and mailbox."""
    await reset_resources(app.state.resources)
    return app.state.resources


@pytest.fixture
def mailer(resources):
    return resources.mailer


@pytest.fixture(autouse=True)
def clock():
    """Starts at START_TIME and ticks, so consecutive writes get distinct timestamps."""
    with travel_to_start_time() as time_traveller:
        yield time_traveller


@pytest.fixture
def factory(resources):
    return Factory(resources.session_factory)


@pytest.fixture
def anonymous_client(app, resources):
    return create_app_client(app)


@pytest.fixture
def create_client(app, resources):
    """Returns a function that opens a session for a user. Call it again after moving the clock."""
    return partial(create_signed_in_client, app)


@pytest.fixture
async def contractor(factory):
    return await factory.create_contractor()


@pytest.fixture
async def admin(factory, contractor):
    return await factory.create_user(contractor, role=Role.ADMIN, full_name="Dana Yousef")


@pytest.fixture
async def approver(factory, contractor):
    return await factory.create_user(contractor, role=Role.APPROVER, full_name="Omar Said")


@pytest.fixture
async def employee(factory, contractor, approver):
    return await factory.create_user(contractor, approver_id=approver.id, full_name="Imran Khan")


@pytest.fixture
async def admin_client(create_client, admin):
    return await create_client(admin)


@pytest.fixture
async def approver_client(create_client, approver):
    return await create_client(approver)


@pytest.fixture
async def employee_client(create_client, employee):
    return await create_client(employee)


@pytest.fixture
async def other_contractor(factory):
    return await factory.create_contractor(name="Delta Works")


@pytest.fixture
async def other_contractor_admin(factory, other_contractor):
    return await factory.create_user(other_contractor, role=Role.ADMIN, full_name="Sami Aziz")


@pytest.fixture
async def other_contractor_client(create_client, other_contractor_admin):
    return await create_client(other_contractor_admin)


@pytest.fixture
def run_race(resources, employee):
    """Returns a function that queues calls in order on the employee's row lock."""
    return partial(run_queued_calls, resources.engine, employee)


@pytest.fixture
def statement_listener(resources):
    """A mock that is called once for each SQL statement."""
    listener = Mock()
    event.listen(resources.engine.sync_engine, "after_cursor_execute", listener)
    yield listener
    event.remove(resources.engine.sync_engine, "after_cursor_execute", listener)


@pytest.fixture
async def smtp_listener():
    async with start_smtp_listener() as listener:
        yield listener


@pytest.fixture
async def empty_database_url():
    async with create_empty_database() as database_url:
        yield database_url
