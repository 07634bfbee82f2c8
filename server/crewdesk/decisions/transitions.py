"""Checks an action against a transition table."""

from collections.abc import Mapping, Set
from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from typing import Generic, TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ConflictError, ForbiddenError
from crewdesk.decisions.models import Action, DecidableItem
from crewdesk.decisions.service import is_decider
from crewdesk.users.models import Role, User

StatusT = TypeVar("StatusT", bound=StrEnum)


class Party(Enum):
    """The relation to an item that an action requires of its actor."""

    OWNER = auto()
    DECIDER = auto()
    ADMIN = auto()


@dataclass(frozen=True)
class Transition(Generic[StatusT]):
    party: Party
    target_status: StatusT


TransitionTable = Mapping[tuple[StatusT, Action], Transition[StatusT]]


async def is_any_party(
    session: AsyncSession, actor: User, item: DecidableItem, parties: Set[Party]
) -> bool:
    if Party.OWNER in parties and actor.id == item.user_id:
        return True
    if Party.ADMIN in parties and actor.role == Role.ADMIN:
        return True
    return Party.DECIDER in parties and await is_decider(session, actor, item)


async def list_allowed_actions(
    session: AsyncSession,
    actor: User,
    item: DecidableItem,
    *,
    status: StatusT,
    transitions: TransitionTable[StatusT],
) -> list[Action]:
    party_by_action = {
        action: transition.party
        for (source_status, action), transition in transitions.items()
        if source_status == status
    }
    actor_parties = {
        party
        for party in set(party_by_action.values())
        if await is_any_party(session, actor, item, {party})
    }
    return [action for action, party in party_by_action.items() if party in actor_parties]


async def authorize_transition(
    session: AsyncSession,
    actor: User,
    item: DecidableItem,
    action: Action,
    *,
    version: int | None,
    status: StatusT,
    transitions: TransitionTable[StatusT],
) -> StatusT:
    """Return the target status. A wrong actor (403) precedes a wrong version or status (409)."""
    transition = transitions.get((status, action))
    if transition:
        parties = {transition.party}
    else:
        parties = {entry.party for (_, name), entry in transitions.items() if name == action}
    if parties and not await is_any_party(session, actor, item, parties):
        raise ForbiddenError(f"actor_id={actor.id} may not {action} item id={item.id}")

    item.check_version(version)
    if transition is None:
        raise ConflictError(
            ErrorCode.INVALID_STATUS, f"action={action} is not permitted in status={status}"
        )
    return transition.target_status
