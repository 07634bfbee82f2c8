from uuid import UUID

from crewdesk.core.schemas import ApiModel, JsonDecimal


class ContractorSettings(ApiModel):
    id: UUID
    name: str
    week_start_day: int
    weekend_days: list[int]
    max_overtime_hours_per_week: JsonDecimal
    time_zone: str
    currency: str
    version: int
