"""Reads countries' public holidays from the holidays package. Call it off the event loop."""

from datetime import date
from functools import cache

import holidays
from babel import Locale

from crewdesk.contractors.options import NamedCode
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError

# Every country that the package translates has this language; the others are in English.
FALLBACK_LANGUAGE = "en_US"


@cache
def list_country_codes() -> list[str]:
    return list(holidays.list_supported_countries(include_aliases=False))


def list_countries(language: str) -> list[NamedCode]:
    names = Locale.parse(language).territories
    countries = [NamedCode(code=code, name=names.get(code, code)) for code in list_country_codes()]
    return sorted(countries, key=lambda country: country.name)


def get_public_holidays(country_code: str, year: int, language: str) -> dict[date, str]:
    """Return the holidays' names by date, in `language` if the package has it for the country."""
    if country_code not in list_country_codes():
        raise BusinessRuleError(
            ErrorCode.INVALID_VALUE,
            f"countryCode={country_code} is not supported",
            field="countryCode",
        )
    if language not in holidays.country_holidays(country_code).supported_languages:
        language = FALLBACK_LANGUAGE
    return dict(holidays.country_holidays(country_code, years=year, language=language))
