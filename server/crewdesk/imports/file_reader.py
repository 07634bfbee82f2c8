"""Selects the reader by the content of a file, because its name may be wrong."""

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.imports.csv_reader import read_csv_table
from crewdesk.imports.table import Table
from crewdesk.imports.workbook_reader import read_workbook_table

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both an .xls file and an encrypted .xlsx file.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


def read_table(content: bytes) -> Table:
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook_table(content)
    if not content.startswith(COMPOUND_FILE_SIGNATURE):
        return read_csv_table(content)
    if ENCRYPTED_STREAM_NAME in content:
        raise BusinessRuleError(ErrorCode.ENCRYPTED_WORKBOOK, "workbook is password-protected")
    raise BusinessRuleError(ErrorCode.LEGACY_WORKBOOK, "workbook has the binary .xls format")
