"""Determines which of the connected users receive a change."""

from collections import defaultdict
from collections.abc import Sequence, Set
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Uuid,
    any_,
    case,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewdesk.contractors.models import Contractor
from crewdesk.events.publisher import Change, ResourceName
from crewdesk.users.access import build_role_visibility_filter
from crewdesk.users.administrators import build_active_admin_filter
from crewdesk.users.models import Role, User

OWNER_ONLY_RESOURCES = {ResourceName.NOTIFICATION, ResourceName.SESSION}
ADMIN_ONLY_RESOURCES = {ResourceName.CANDIDATE, ResourceName.INVITATION}
CONTRACTOR_WIDE_RESOURCES = {ResourceName.CONTRACTOR, ResourceName.HOLIDAY, ResourceName.SITE}


Viewer = aliased(User, name="viewer")


@dataclass(frozen=True)
class Audience:
    """The connected users of one contractor, and their access to the owners of some changes."""

    user_ids: Set[UUID]
    admin_ids: Set[UUID]
    viewer_ids_by_owner: dict[UUID, set[UUID]]

    def get_recipient_ids(self, change: Change) -> Set[UUID]:
        if change.resource in OWNER_ONLY_RESOURCES:
            return self.user_ids & {change.owner_id}
        if change.resource in ADMIN_ONLY_RESOURCES:
            return self.admin_ids
        if change.resource in CONTRACTOR_WIDE_RESOURCES:
            return self.user_ids
        if change.owner_id:
            return self.viewer_ids_by_owner.get(change.owner_id, set())
        # A change without a record_id reveals no record, so every user may receive it.
        return self.admin_ids if change.record_id else self.user_ids


async def load_audience(
    session: AsyncSession, contractor_id: UUID, user_ids: Set[UUID], changes: Sequence[Change]
) -> Audience:
    """Run three statements, for any number of `user_ids` and `changes`."""
    contractor = await session.get_one(Contractor, contractor_id)
    admin_ids = await session.scalars(
        select(User.id).where(build_active_admin_filter(contractor_id))
    )
    owner_ids = {
        change.owner_id
        for change in changes
        if change.owner_id and change.resource not in OWNER_ONLY_RESOURCES
    }
    visible_pairs = await session.execute(
        select(User.id, Viewer.id)
        .join_from(User, Viewer, build_viewer_filter(contractor))
        .where(User.id == build_any_id(owner_ids), Viewer.id == build_any_id(user_ids))
    )
    viewer_ids_by_owner = defaultdict(set)
    for owner_id, viewer_id in visible_pairs:
        viewer_ids_by_owner[owner_id].add(viewer_id)
    return Audience(user_ids, user_ids & set(admin_ids), viewer_ids_by_owner)


def build_any_id(ids: Set[UUID]) -> ColumnElement[Any]:
    """Bind `ids` as one array, because IN would take a parameter for each of them."""
    return any_(literal(list(ids), ARRAY(Uuid)))


def build_viewer_filter(contractor: Contractor) -> ColumnElement[bool]:
    """Match the pairs in which a Viewer of `contractor` can see the records of a User."""
    # Viewer.id would add its table to the FROM clause of the rule's subqueries.
    viewer_id = literal_column("viewer.id", Uuid())
    filters_by_role = [
        (Viewer.role == role, build_role_visibility_filter(role, viewer_id, contractor))
        for role in Role
    ]
    return case(*filters_by_role, else_=False)
