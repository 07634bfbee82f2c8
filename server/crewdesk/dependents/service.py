"""Reads dependents. Writes belong to workflow.py."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewdesk.core.errors import NotFoundError
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.decisions.models import Action
from crewdesk.dependents.models import Dependent
from crewdesk.dependents.schemas import DependentDetail, DependentSummary
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import User


def list_allowed_actions(dependent: Dependent, actor: User) -> list[Action]:
    # DELETE is offered despite an open request, because the refusal names that request.
    return [Action.EDIT, Action.DELETE] if dependent.user_id == actor.id else []


def build_dependent_detail(dependent: Dependent, actor: User) -> DependentDetail:
    return DependentDetail(
        **dict(DependentSummary.model_validate(dependent)),
        document=dependent.document,
        allowed_actions=list_allowed_actions(dependent, actor),
    )


def select_visible_dependents(actor: User) -> Select[Dependent]:
    return (
        select(Dependent)
        .join(User)
        .options(joinedload(Dependent.document))
        .where(Dependent.deleted_at.is_(None), build_visibility_filter(actor))
    )


async def get_visible_dependent(
    session: AsyncSession, actor: User, dependent_id: UUID
) -> Dependent:
    dependent = await session.scalar(
        select_visible_dependents(actor).where(Dependent.id == dependent_id)
    )
    if dependent is None:
        raise NotFoundError("dependent", dependent_id)
    return dependent


async def list_dependents(
    session: AsyncSession, owner: User, page: PageParams, *, actor: User
) -> Page[DependentDetail]:
    return await fetch_page(
        session,
        select_visible_dependents(actor).where(Dependent.user_id == owner.id),
        page,
        sort_columns=[Dependent.birth_date, Dependent.id],
        build_item=lambda row: build_dependent_detail(row.Dependent, actor),
    )
