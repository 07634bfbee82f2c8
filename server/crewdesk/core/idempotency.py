"""Lets a client repeat a create whose response was lost, by choosing the record's id itself."""

from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.errors import NotFoundError
from crewdesk.core.models import Record

RecordT = TypeVar("RecordT", bound=Record)

NewRecordId = Annotated[UUID | None, Field(description="Makes a repeated create idempotent.")]


async def find_created_record(
    session: AsyncSession,
    model: type[RecordT],
    record_id: UUID | None,
    *,
    scope_filter: ColumnElement[bool],
) -> RecordT | None:
    """Return the record that an earlier call created with `record_id`, or None."""
    if record_id is None:
        return None
    # The earlier call may still be running after the client's timeout.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(record_id)))))
    row = (await session.execute(select(model, scope_filter).where(model.id == record_id))).first()
    if row is None:
        return None
    record, is_in_scope = row
    if not is_in_scope:
        raise NotFoundError(model.__name__, record_id)
    return record
