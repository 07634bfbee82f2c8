"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.limits import MAX_PAGE_SIZE
from crewdesk.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_CURSOR_LENGTH = 2000

# Written into the SQL text, because a generic plan assumes that LIMIT $1 keeps a tenth of all rows.
ROW_LIMIT = bindparam("row_limit", type_=Integer(), literal_execute=True)

ItemT = TypeVar("ItemT")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageParams:
    limit: int = DEFAULT_PAGE_SIZE
    cursor: str | None = None


async def get_page_params(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
) -> PageParams:
    return PageParams(limit, cursor)


PageQuery = Annotated[PageParams, Depends(get_page_params)]


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        raw_values = TypeAdapter(list[str | int]).validate_json(urlsafe_b64decode(cursor))
        if any("\x00" in str(value) for value in raw_values):
            raise ValueError("cursor contains a NUL character")
        return [
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, raw_values, strict=True)
        ]
    except ValueError as error:
        raise BusinessRuleError(
            ErrorCode.INVALID_CURSOR, "cursor is not a nextCursor of this list", field="cursor"
        ) from error


@dataclass(frozen=True)
class KeysetQuery(Generic[ItemT]):
    """Pages through `statement`. `sort_columns` must be non-null and unique together."""

    statement: Select[*tuple[Any, ...]]
    sort_columns: Sequence[SortColumn]
    build_item: Callable[[Row[*tuple[Any, ...]]], ItemT]
    descending: bool = False

    @cached_property
    def first_page_statement(self) -> Select[*tuple[Any, ...]]:
        columns = self.sort_columns
        ordering = [column.desc() if self.descending else column.asc() for column in columns]
        return self.statement.add_columns(*columns).order_by(*ordering).limit(ROW_LIMIT)

    def build_cursor_filter(self, cursor: str) -> ColumnElement[bool]:
        value_types = [column.type.python_type for column in self.sort_columns]
        last_key = tuple(decode_cursor(cursor, value_types))
        sort_key = tuple_(*self.sort_columns)
        return sort_key < last_key if self.descending else sort_key > last_key

    async def fetch_page(
        self, session: AsyncSession, page: PageParams, **parameters: object
    ) -> Page[ItemT]:
        statement = self.first_page_statement
        if page.cursor:
            statement = statement.where(self.build_cursor_filter(page.cursor))
        result = await session.execute(statement, {**parameters, ROW_LIMIT.key: page.limit + 1})
        rows = result.all()

        page_rows = rows[: page.limit]
        next_cursor = None
        if len(rows) > page.limit:
            next_cursor = encode_cursor(page_rows[-1][-len(self.sort_columns) :])
        return Page(items=[self.build_item(row) for row in page_rows], next_cursor=next_cursor)


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageParams,
    *,
    sort_columns: Sequence[SortColumn],
    build_item: Callable[[Row[*tuple[Any, ...]]], ItemT],
    descending: bool = False,
) -> Page[ItemT]:
    """Fetch one page of a statement that is built for a single call."""
    query = KeysetQuery(statement, sort_columns, build_item, descending)
    return await query.fetch_page(session, page)
