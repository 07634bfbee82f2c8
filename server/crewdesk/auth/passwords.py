"""Hashes passwords and one-time codes, and issues temporary passwords."""

import asyncio
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.clock import get_current_time
from crewdesk.users.models import User

TEMPORARY_PASSWORD_LIFETIME = timedelta(days=7)
# Omits 0, 1, i, l and o, which are easily confused on a printed sheet.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
TEMPORARY_PASSWORD_GROUP_COUNT = 3
TEMPORARY_PASSWORD_GROUP_LENGTH = 4

# bcrypt_sha256 digests the secret first, so bcrypt's 72-byte limit never truncates it.
hashing_context = CryptContext(schemes=["bcrypt_sha256"])
# A separate, small pool keeps a burst of sign-ins from starving file I/O and the event loop.
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="hashing")


async def release_connection(session: AsyncSession) -> None:
    """Commit before hashing, so that calls queued for hashing_executor hold no connection."""
    await session.commit()


def normalize_secret(secret: str) -> str:
    """Keyboards differ in whether they send a letter and its accent as one code point or two."""
    return unicodedata.normalize("NFC", secret)


async def hash_secret(secret: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        hashing_executor, hashing_context.hash, normalize_secret(secret)
    )


async def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """A `secret_hash` of None fails in the same time as a wrong secret."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        hashing_executor, hashing_context.verify, normalize_secret(secret), secret_hash
    )


def generate_temporary_password() -> str:
    return "-".join(
        "".join(
            secrets.choice(TEMPORARY_PASSWORD_ALPHABET)
            for _ in range(TEMPORARY_PASSWORD_GROUP_LENGTH)
        )
        for _ in range(TEMPORARY_PASSWORD_GROUP_COUNT)
    )


async def issue_temporary_password(user: User) -> str:
    """Replace the password of `user` and return the temporary one in clear text."""
    temporary_password = generate_temporary_password()
    user.password_hash = await hash_secret(temporary_password)
    user.temporary_password_expires_at = get_current_time() + TEMPORARY_PASSWORD_LIFETIME
    return temporary_password
