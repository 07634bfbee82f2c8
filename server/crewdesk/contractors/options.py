"""The time zones and currencies that the settings accept, and their names for the pickers."""

from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from babel import Locale
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_territory_currencies

from crewdesk.core.schemas import ApiModel

# The two excluded files exist in a system's zoneinfo directory, but describe no time zone.
TIME_ZONES = available_timezones() - {"Factory", "localtime"}

# The pickers omit legacy names such as US/Eastern and Etc/GMT-3.
GEOGRAPHIC_PREFIXES = (
    "Africa/",
    "America/",
    "Antarctica/",
    "Arctic/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


class NamedCode(ApiModel):
    """A standard code with its name in the caller's language."""

    code: str
    name: str


class ContractorOptions(ApiModel):
    time_zones: list[NamedCode]
    currencies: list[NamedCode]


def list_time_zones(language: str) -> list[NamedCode]:
    return [
        NamedCode(
            code=code,
            name=get_timezone_location(ZoneInfo(code), locale=language, return_city=True),
        )
        for code in sorted(TIME_ZONES)
        if code.startswith(GEOGRAPHIC_PREFIXES)
    ]


def list_currencies(language: str) -> list[NamedCode]:
    """List the currencies that are legal tender in any territory."""
    codes = {
        code
        for territory in Locale.parse(language).territories
        for code in get_territory_currencies(str(territory))
    }
    return [
        NamedCode(code=code, name=get_currency_name(code, locale=language))
        for code in sorted(codes)
    ]


@cache
def build_contractor_options(language: str) -> ContractorOptions:
    return ContractorOptions(
        time_zones=list_time_zones(language), currencies=list_currencies(language)
    )
