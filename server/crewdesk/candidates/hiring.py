"""Links a candidate to the user that their invitation creates."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.candidates.models import Candidate, CandidateStage
from crewdesk.candidates.service import get_candidate, publish_candidate_change
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ConflictError
from crewdesk.documents.models import Document
from crewdesk.users.models import User


def check_not_linked(candidate: Candidate) -> None:
    if candidate.user_id:
        raise ConflictError(
            ErrorCode.CANDIDATE_ALREADY_HIRED,
            f"candidate id={candidate.id} is linked to user_id={candidate.user_id}",
            params={"userId": candidate.user_id, "fullName": candidate.full_name},
        )


async def lock_unlinked_candidate(
    session: AsyncSession, actor: User, candidate_id: UUID
) -> Candidate:
    candidate = await get_candidate(session, actor, candidate_id, for_update=True)
    check_not_linked(candidate)
    return candidate


async def link_candidate(session: AsyncSession, candidate: Candidate, user: User) -> None:
    """Mark the locked `candidate` as hired and move their files to `user`."""
    candidate.user_id = user.id
    candidate.stage = CandidateStage.HIRED
    await session.execute(
        update(Document)
        .where(Document.candidate_id == candidate.id)
        .values(owner_id=user.id, candidate_id=None)
    )
    publish_candidate_change(session, candidate)
