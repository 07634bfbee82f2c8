from sqlalchemy import delete

from crewdesk.auth.models import AuthSession, Challenge, Throttle
from crewdesk.auth.throttling import THROTTLE_LIFETIME
from crewdesk.auth.tokens import CHALLENGE_TOKEN_LIFETIME, REFRESH_TOKEN_LIFETIME
from crewdesk.core.clock import get_current_time
from crewdesk.core.resources import Resources


async def delete_expired_auth_records(resources: Resources) -> None:
    current_time = get_current_time()
    statements = [
        delete(AuthSession).where(
            AuthSession.last_active_at <= current_time - REFRESH_TOKEN_LIFETIME
        ),
        delete(Challenge).where(Challenge.created_at <= current_time - CHALLENGE_TOKEN_LIFETIME),
        delete(Throttle).where(Throttle.last_attempt_at <= current_time - THROTTLE_LIFETIME),
    ]
    # Separate transactions, because the routes lock these tables in other orders.
    for statement in statements:
        async with resources.engine.begin() as connection:
            await connection.execute(statement)
