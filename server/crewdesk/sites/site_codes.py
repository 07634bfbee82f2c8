from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import FieldError, FieldValidationError
from crewdesk.sites.models import Site


def build_site_code_filter(
    column: SQLColumnExpression[str], site_code: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Compare without regard to case, because a code may have been entered as free text."""
    return func.lower(column) == func.lower(site_code)


async def resolve_site_codes(
    session: AsyncSession, contractor_id: UUID, codes_by_field: Mapping[str, str]
) -> dict[str, str]:
    """Return each code as the site list spells it. An empty site list accepts any code."""
    listed_codes = await session.scalars(
        select(Site.code).where(Site.contractor_id == contractor_id)
    )
    spellings = {code.casefold(): code for code in listed_codes}
    if not spellings:
        return dict(codes_by_field)

    field_errors = {
        field: FieldError(code=ErrorCode.UNKNOWN_SITE, params={"siteCode": code})
        for field, code in codes_by_field.items()
        if code.casefold() not in spellings
    }
    if field_errors:
        raise FieldValidationError(field_errors)
    return {field: spellings[code.casefold()] for field, code in codes_by_field.items()}


async def resolve_site_code(session: AsyncSession, contractor_id: UUID, site_code: str) -> str:
    """Resolve the `siteCode` field of a request payload."""
    codes_by_field = await resolve_site_codes(session, contractor_id, {"siteCode": site_code})
    return codes_by_field["siteCode"]
