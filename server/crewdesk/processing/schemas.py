from pydantic import Field

from crewdesk.core.limits import MAX_BULK_ITEM_COUNT
from crewdesk.core.schemas import ApiModel, ShortText
from crewdesk.decisions.schemas import BulkItem
from crewdesk.requests.models import RequestType


class ProcessingCounts(ApiModel):
    total: int
    by_type: dict[RequestType, int] = Field(description="Has a key for every request type.")


class BulkProcessBody(ApiModel):
    items: list[BulkItem] = Field(min_length=1, max_length=MAX_BULK_ITEM_COUNT)
    processed_ref: ShortText | None = None
