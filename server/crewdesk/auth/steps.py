"""Builds the response that names the next step of a sign-in and carries its tokens."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.account.service import build_account
from crewdesk.auth.models import AuthSession, Challenge, ChallengeKind
from crewdesk.auth.schemas import AuthenticatedStep, ChallengeStep, SignInStep
from crewdesk.auth.tokens import create_access_token, create_challenge_token, create_refresh_token
from crewdesk.core.settings import Settings


def build_challenge_step(settings: Settings, challenge: Challenge) -> ChallengeStep:
    return ChallengeStep(
        step="set_password" if challenge.kind == ChallengeKind.SET_PASSWORD else "verify_code",
        challenge_token=create_challenge_token(settings, challenge.id),
    )


async def build_authenticated_step(
    session: AsyncSession, settings: Settings, auth_session: AuthSession
) -> AuthenticatedStep:
    return AuthenticatedStep(
        step="authenticated",
        access_token=create_access_token(settings, auth_session.id),
        refresh_token=create_refresh_token(
            settings, auth_session.id, auth_session.refresh_generation
        ),
        user=await build_account(session, auth_session.user),
    )


async def build_sign_in_step(
    session: AsyncSession, settings: Settings, result: Challenge | AuthSession
) -> SignInStep:
    if isinstance(result, Challenge):
        return build_challenge_step(settings, result)
    return await build_authenticated_step(session, settings, result)
