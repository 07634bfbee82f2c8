"""Substring search over one lower-case text per row."""

from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, Computed, Index, SQLColumnExpression, and_, func, true
from sqlalchemy.orm import MappedColumn, mapped_column

from crewdesk.core.schemas import ShortText

LIKE_ESCAPES = str.maketrans({"\\": r"\\", "%": r"\%", "_": r"\_"})

SearchQuery = Annotated[ShortText, Query(description="Words that must all occur, in any order.")]


def build_search_column(*expressions: str) -> MappedColumn[str]:
    """Define `search_text` from non-null SQL `expressions`.

    It is stored, because ILIKE would convert the case of every row in every search.
    """
    joined_text = "||' '||".join(expressions)
    return mapped_column(Computed(f"lower({joined_text})", persisted=True), deferred=True)


def build_search_index() -> Index:
    return Index(
        None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}
    )


def build_search_filter(search: str, search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match the rows whose lower-case `search_text` contains each word of `search` literally."""
    escaped_words = search.translate(LIKE_ESCAPES).split()
    return and_(true(), *(search_text.like(func.lower(f"%{word}%")) for word in escaped_words))
