from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from crewdesk.auth.models import AuthSession
from crewdesk.auth.sessions import get_active_auth_session
from crewdesk.auth.tokens import TokenAudience, decode_token
from crewdesk.core.clock import get_current_time
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import AuthenticationError, ForbiddenError
from crewdesk.core.resources import DatabaseSession, get_resources
from crewdesk.users.models import Role, User

# Calls within this interval of the last recorded one skip the write to last_active_at.
ACTIVITY_RESOLUTION = timedelta(seconds=15)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, request: Request
) -> AuthSession:
    if credentials is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "Authorization header is missing")
    resources = await get_resources(request)
    claims = decode_token(resources.settings, TokenAudience.ACCESS, credentials.credentials)
    auth_session = await get_active_auth_session(session, UUID(claims["sid"]))

    current_time = get_current_time()
    if current_time - auth_session.last_active_at >= ACTIVITY_RESOLUTION:
        auth_session.last_active_at = current_time
        # Committed ahead of the call's own transaction, so a refused call still counts as activity.
        await session.commit()
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_manager(auth_session: CurrentAuthSession) -> User:
    actor = auth_session.user
    if actor.role == Role.EMPLOYEE:
        raise ForbiddenError(f"route requires role approver or admin, got role={actor.role}")
    return actor


async def get_current_admin(auth_session: CurrentAuthSession) -> User:
    actor = auth_session.user
    if actor.role != Role.ADMIN:
        raise ForbiddenError(f"route requires role admin, got role={actor.role}")
    return actor


CurrentManager = Annotated[User, Depends(get_current_manager)]
"""An approver or an administrator."""

CurrentAdmin = Annotated[User, Depends(get_current_admin)]
