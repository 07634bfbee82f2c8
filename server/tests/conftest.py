from datetime import UTC, datetime

import pytest
import time_machine
from httpx2 import ASGITransport, AsyncClient

from crewdesk.auth.models import AuthSession
from crewdesk.auth.passwords import hashing_context
from crewdesk.auth.tokens import create_access_token
from crewdesk.core.models import Base
from crewdesk.main import create_app
from crewdesk.users.models import Role
from dev.server.databases import create_temporary_database
from dev.server.mailer import InMemoryMailer
from dev.server.settings import build_dev_settings
from tests.factories import Factory

# Sunday, 12:00 in Riyadh: the first day of a default contractor's week.
START_TIME = datetime(2027, 1, 10, 9, 0, tzinfo=UTC)

# The minimum cost; the production cost takes a quarter of a second for each hash.
hashing_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_temporary_database() as database_url:
        yield build_dev_settings(database_url, tmp_path_factory.mktemp("storage"))


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, InMemoryMailer())
    yield app
    await app.state.resources.engine.dispose()


@pytest.fixture
async def resources(app):
    """The application's resources, with an empty database and mailbox."""
    resources = app.state.resources
    resources.mailer.mails.clear()
    resources.mailer.is_available = True
    async with resources.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    return resources


@pytest.fixture
def mailer(resources):
    return resources.mailer


@pytest.fixture(autouse=True)
def clock():
    """Starts at START_TIME and ticks, so consecutive writes get distinct timestamps."""
    with time_machine.travel(START_TIME.timestamp()) as traveller:
        yield traveller


@pytest.fixture
def factory(resources):
    return Factory(resources.session_factory)


@pytest.fixture
def anonymous_client(app, resources):
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver")


@pytest.fixture
def create_client(app, factory, settings):
    """Returns a function that opens a session for a user. Call it again after moving the clock."""

    async def create_signed_in_client(user):
        auth_session = await factory.insert_record(AuthSession(user_id=user.id))
        return AsyncClient(
            transport=ASGITransport(app),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {create_access_token(settings, auth_session.id)}"},
        )

    return create_signed_in_client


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
