from contextlib import asynccontextmanager
from dataclasses import dataclass

from crewdesk.core.resources import Resources
from tests.clients import create_app_client, create_signed_in_client
from tests.factories import Factory
from tests.reliability.access_matrix import find_permitted_caller
from tests.reliability.calls import send_call
from tests.reliability.records import create_credentials, create_records, create_users
from tests.reliability.sample_calls import build_sample_calls


@dataclass
class Scenario:
    """Records that the tests of a module share, because each call is rolled back."""

    resources: Resources
    clients: dict
    sample_calls: dict

    def get_sample_call(self, operation_id):
        return self.sample_calls.get(operation_id, {})

    @asynccontextmanager
    async def roll_back_changes(self):
        engine, session_factory = self.resources.engine, self.resources.session_factory
        async with engine.connect() as connection:
            await connection.begin()
            session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
            try:
                yield
            finally:
                session_factory.configure(bind=engine)

    async def send_call(self, operation_id, call=None, caller=None):
        """By default, send the sample call as the first caller who is permitted to."""
        client = self.clients[caller or find_permitted_caller(operation_id)]
        async with self.roll_back_changes():
            return await send_call(client, operation_id, call or self.get_sample_call(operation_id))


async def create_scenario(app):
    resources = app.state.resources
    users = await create_users(Factory(resources.session_factory))
    clients = {"anonymous": create_app_client(app, raise_app_exceptions=False)}
    for name, user in users.items():
        clients[name] = await create_signed_in_client(app, user, raise_app_exceptions=False)
    credentials = await create_credentials(clients["anonymous"], users, resources.mailer)
    ids = await create_records(clients, users)
    return Scenario(resources, clients, build_sample_calls(ids, credentials))
