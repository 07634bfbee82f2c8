from datetime import timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

import jwt

from crewdesk.core.clock import get_current_time
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import AuthenticationError
from crewdesk.core.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Longer than the inactivity timeout, so a late refresh can still report why its session ended.
REFRESH_TOKEN_LIFETIME = timedelta(days=7)
# Longer than a code's lifetime, so an expired code can be resent.
CHALLENGE_TOKEN_LIFETIME = timedelta(minutes=30)


class TokenAudience(StrEnum):
    ACCESS = auto()
    REFRESH = auto()
    CHALLENGE = auto()


def encode_token(
    settings: Settings, audience: TokenAudience, claims: dict[str, Any], lifetime: timedelta
) -> str:
    payload = {**claims, "aud": audience, "exp": get_current_time() + lifetime}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, audience: TokenAudience, token: str) -> dict[str, Any]:
    secret_key = settings.secret_key.get_secret_value()
    try:
        return jwt.decode(token, secret_key, [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        message = f"{audience} token is invalid: {type(error).__name__}"
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, message) from error


def create_access_token(settings: Settings, auth_session_id: UUID) -> str:
    claims = {"sid": str(auth_session_id)}
    return encode_token(settings, TokenAudience.ACCESS, claims, ACCESS_TOKEN_LIFETIME)


def create_refresh_token(settings: Settings, auth_session_id: UUID, generation: int) -> str:
    claims = {"sid": str(auth_session_id), "generation": generation}
    return encode_token(settings, TokenAudience.REFRESH, claims, REFRESH_TOKEN_LIFETIME)


def decode_refresh_token(settings: Settings, token: str) -> tuple[UUID, int]:
    """Return the session id and the generation of `token`."""
    claims = decode_token(settings, TokenAudience.REFRESH, token)
    return UUID(claims["sid"]), claims["generation"]


def create_challenge_token(settings: Settings, challenge_id: UUID) -> str:
    claims = {"sub": str(challenge_id)}
    return encode_token(settings, TokenAudience.CHALLENGE, claims, CHALLENGE_TOKEN_LIFETIME)


def decode_challenge_token(settings: Settings, token: str) -> UUID:
    """Return the challenge id of `token`."""
    try:
        return UUID(decode_token(settings, TokenAudience.CHALLENGE, token)["sub"])
    except AuthenticationError as error:
        raise AuthenticationError(ErrorCode.CHALLENGE_EXPIRED, str(error)) from error
