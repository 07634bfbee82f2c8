"""Converts pydantic's validation errors to the API's field errors."""

from collections.abc import Iterable, Mapping

from pydantic_core import ErrorDetails

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import FieldError, FieldValidationError

# pydantic error type -> (code, name of the parameter, key of its value in the error context)
LIMIT_ERRORS = {
    "string_too_long": (ErrorCode.TOO_LONG, "max", "max_length"),
    "string_too_short": (ErrorCode.TOO_SHORT, "min", "min_length"),
    "too_long": (ErrorCode.TOO_MANY_ITEMS, "max", "max_length"),
    "too_short": (ErrorCode.TOO_FEW_ITEMS, "min", "min_length"),
    "less_than_equal": (ErrorCode.TOO_LARGE, "max", "le"),
    "greater_than_equal": (ErrorCode.TOO_SMALL, "min", "ge"),
    "multiple_of": (ErrorCode.INVALID_STEP, "step", "multiple_of"),
    "decimal_max_places": (ErrorCode.TOO_MANY_DECIMALS, "max", "decimal_places"),
}


def build_field_error(details: ErrorDetails) -> FieldError:
    """A validator selects its own code by raising PydanticCustomError with an ErrorCode value."""
    error_type = details["type"]
    context = details.get("ctx", {})
    is_blank_text = error_type == "string_too_short" and context["min_length"] == 1
    if error_type == "missing" or details["input"] is None or is_blank_text:
        return FieldError(code=ErrorCode.REQUIRED)
    if error_type in LIMIT_ERRORS:
        code, parameter_name, context_key = LIMIT_ERRORS[error_type]
        return FieldError(code=code, params={parameter_name: context[context_key]})
    if error_type in set(ErrorCode):
        return FieldError(code=ErrorCode(error_type), params=context)
    return FieldError(code=ErrorCode.INVALID_VALUE)


def build_validation_error(
    errors: Iterable[ErrorDetails], *, location_offset: int = 0
) -> FieldValidationError:
    """Name each field by its dotted path, without the first `location_offset` segments."""
    fields = {}
    for details in errors:
        path = details["loc"][location_offset:] or details["loc"]
        fields[".".join(map(str, path))] = build_field_error(details)
    return FieldValidationError(fields)


def build_required_error(values: Mapping[str, object]) -> FieldValidationError:
    """Report every field in `values` that is None or empty text."""
    missing_names = [name for name, value in values.items() if value in (None, "")]
    return FieldValidationError(dict.fromkeys(missing_names, FieldError(code=ErrorCode.REQUIRED)))
