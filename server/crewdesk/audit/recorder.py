from collections.abc import Mapping

from fastapi.encoders import jsonable_encoder
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEntry, AuditEvent
from crewdesk.users.models import User


def record_audit_entry(
    session: AsyncSession,
    actor: User,
    event: AuditEvent,
    subject_name: str,
    *,
    before: Mapping[str, object] | None = None,
    after: Mapping[str, object] | None = None,
) -> None:
    """Record the fields whose values differ between `before` and `after`."""
    before, after = before or {}, after or {}
    changes = [
        {"field": field, "before": before.get(field), "after": after.get(field)}
        for field in {**before, **after}
        if before.get(field) != after.get(field)
    ]
    session.add(
        AuditEntry(
            contractor_id=actor.contractor_id,
            actor_id=actor.id,
            event=event,
            subject_name=subject_name,
            changes=jsonable_encoder(changes),
        )
    )


def record_operator_audit_entry(session: AsyncSession, event: AuditEvent, user: User) -> None:
    """Record a change to `user` by an operator command, which has no actor."""
    session.add(
        AuditEntry(
            contractor_id=user.contractor_id, event=event, subject_name=user.full_name, changes=[]
        )
    )
