from crewdesk.core.schemas import ApiModel, JsonDecimal


class VacationBalance(ApiModel):
    """available = entitlement + carriedOver + adjustments - taken - pending"""

    entitlement: JsonDecimal
    carried_over: JsonDecimal
    adjustments: JsonDecimal
    taken: JsonDecimal
    pending: JsonDecimal
    available: JsonDecimal
