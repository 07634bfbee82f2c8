from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.errors import NotFoundError
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.core.search import build_search_filter
from crewdesk.decisions.models import Action
from crewdesk.delegations.models import Delegation
from crewdesk.delegations.schemas import DelegationSummary
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.fields import UserReference
from crewdesk.users.models import MANAGER_ROLES, Role, User, UserStatus
from crewdesk.users.replacement import build_open_delegation_filter


def can_manage_delegations(actor: User, approver_id: UUID) -> bool:
    return actor.role == Role.ADMIN or actor.id == approver_id


def build_eligible_delegate_filter(approver: User) -> ColumnElement[bool]:
    """Match the users to whom `approver` can delegate."""
    return and_(
        User.contractor_id == approver.contractor_id,
        User.role.in_(MANAGER_ROLES),
        User.status == UserStatus.ACTIVE,
        User.id != approver.id,
    )


def build_delegation_summary(delegation: Delegation, actor: User) -> DelegationSummary:
    can_delete = can_manage_delegations(actor, delegation.approver_id)
    return DelegationSummary(
        id=delegation.id,
        approver=delegation.approver,
        delegate=delegation.delegate,
        start_date=delegation.start_date,
        end_date=delegation.end_date,
        version=delegation.version,
        allowed_actions=[Action.DELETE] if can_delete else [],
    )


async def get_visible_delegation(
    session: AsyncSession, actor: User, delegation_id: UUID
) -> Delegation:
    """A delegation is a record of both its approver and its delegate."""
    visible_parties = select(User.id).where(
        User.id.in_([Delegation.approver_id, Delegation.delegate_id]),
        build_visibility_filter(actor),
    )
    delegation = await session.scalar(
        select(Delegation).where(Delegation.id == delegation_id, visible_parties.exists())
    )
    if delegation is None:
        raise NotFoundError("delegation", delegation_id)
    return delegation


async def list_delegations(
    session: AsyncSession, actor: User, user: User, page: PageParams
) -> Page[DelegationSummary]:
    statement = select(Delegation).where(build_open_delegation_filter(user))
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[Delegation.start_date, Delegation.id],
        build_item=lambda row: build_delegation_summary(row.Delegation, actor),
    )


async def list_eligible_delegates(
    session: AsyncSession, approver: User, page: PageParams, search: str
) -> Page[UserReference]:
    statement = select(User).where(
        build_eligible_delegate_filter(approver),
        build_search_filter(search, User.search_text),
    )
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[User.full_name, User.id],
        build_item=lambda row: UserReference.model_validate(row.User),
    )
