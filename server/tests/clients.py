from httpx2 import ASGITransport, AsyncClient

from crewdesk.auth.models import AuthSession
from crewdesk.auth.tokens import create_access_token

JSON_HEADERS = {"Content-Type": "application/json"}


def create_app_client(app, *, raise_app_exceptions=True):
    transport = ASGITransport(app, raise_app_exceptions=raise_app_exceptions)
    return AsyncClient(transport=transport, base_url="http://testserver", trust_env=False)


async def create_signed_in_client(app, user, **client_options):
    resources = app.state.resources
    auth_session = AuthSession(user_id=user.id)
    async with resources.session_factory.begin() as session:
        session.add(auth_session)
    client = create_app_client(app, **client_options)
    access_token = create_access_token(resources.settings, auth_session.id)
    client.headers["Authorization"] = f"Bearer {access_token}"
    return client
