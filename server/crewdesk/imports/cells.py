"""Converts cells, as people and spreadsheet programs write them, to field values."""

import re
import unicodedata
from decimal import Decimal

from pydantic_core import PydanticCustomError

from crewdesk.core.error_codes import ErrorCode
from crewdesk.imports.table import CellValue, InvalidCell
from crewdesk.users.models import Role

# Direction marks, zero-width spaces, soft hyphens, byte-order marks, the DOS end-of-file mark,
# and the lone surrogates that a workbook can encode as _xD800_.
INVISIBLE_CHARACTER = re.compile(
    r"[\x1a\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ud800-\udfff\ufeff]"
)
# ="00123" and '00123 are the two conventions that protect leading zeros in a CSV file.
PROTECTED_TEXT = re.compile(r"""^(?:="([^"]*)"|'(\d+))$""")
SPREADSHEET_ERROR = re.compile(r"#(N/A|NAME\?|[A-Z/0]+!|#+)")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)

NUMBER_SYMBOLS = str.maketrans({",": ".", "٫": ".", "−": "-"})
DECIMAL_NUMBER = re.compile(r"[+-]?(\d+\.?|\d*\.\d+)([Ee][+-]?\d{1,2})?")
# Accounting formats write (2.5); Arabic Windows locales and ERP exports write 2.5-.
NEGATIVE_NUMBER = re.compile(r"^(?:\((.+)\)|(.+)-)$")
# The separator could be a decimal mark or a thousands separator.
AMBIGUOUS_NUMBER = re.compile(r"[+−-]?(?!0)\d{1,3}[.,]\d{3}")

ROLES_BY_NAME = {
    "employee": Role.EMPLOYEE,
    "approver": Role.APPROVER,
    "admin": Role.ADMIN,
    "administrator": Role.ADMIN,
    "موظف": Role.EMPLOYEE,
    "معتمد": Role.APPROVER,
    "مسؤول النظام": Role.ADMIN,
}


def normalize_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTER.sub("", unicodedata.normalize("NFC", text))
    return PROTECTED_TEXT.sub(r"\1\2", " ".join(visible_text.split()))


def normalize_cell(cell: CellValue) -> CellValue:
    return normalize_text(cell) if isinstance(cell, str) else cell


def parse_text(cell: CellValue) -> str:
    text = str(cell)
    if isinstance(cell, InvalidCell) or SPREADSHEET_ERROR.fullmatch(text):
        raise PydanticCustomError(
            ErrorCode.INVALID_CELL.value, "cell holds a date, a boolean or an error value"
        )
    return text


def parse_identifier(cell: CellValue) -> str:
    text = parse_text(cell)
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise PydanticCustomError(
            ErrorCode.SCIENTIFIC_NOTATION.value, "value lost digits to scientific notation"
        )
    return text


def parse_role(cell: CellValue) -> Role:
    role = ROLES_BY_NAME.get(parse_text(cell).casefold())
    if role is None:
        raise PydanticCustomError(ErrorCode.INVALID_ROLE.value, "value is not a role name")
    return role


def parse_number(cell: CellValue) -> Decimal:
    if isinstance(cell, Decimal):
        return cell
    text = NEGATIVE_NUMBER.sub(r"-\1\2", parse_text(cell))
    if AMBIGUOUS_NUMBER.fullmatch(text):
        raise PydanticCustomError(
            ErrorCode.AMBIGUOUS_NUMBER.value, "separator may mark decimals or thousands"
        )
    number_text = text.translate(NUMBER_SYMBOLS)
    if not DECIMAL_NUMBER.fullmatch(number_text):
        raise PydanticCustomError(ErrorCode.INVALID_NUMBER.value, "value is not a decimal number")
    # Decimal accepts the digits of any script.
    return Decimal(number_text)
