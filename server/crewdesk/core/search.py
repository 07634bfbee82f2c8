from typing import Annotated, Any

from fastapi import Query
from sqlalchemy import ColumnElement, and_, or_, true
from sqlalchemy.orm import QueryableAttribute

from crewdesk.core.schemas import ShortText

SearchQuery = Annotated[ShortText, Query(description="Words that must all occur, in any order.")]


def build_search_filter(
    search: str, *columns: ColumnElement[Any] | QueryableAttribute[Any]
) -> ColumnElement[bool]:
    """Match rows in which each word of `search` occurs literally in one of `columns`."""
    word_filters = [
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in search.split()
    ]
    return and_(true(), *word_filters)
