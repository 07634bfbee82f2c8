import csv
from collections.abc import Iterator
from io import StringIO

from charset_normalizer import from_bytes

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.imports.table import Table, build_missing_header_error, build_table, find_header

# Without this restriction, charset-normalizer misreads short Western files.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252", "cp1256"]
# The default sample of 2.5 KB misses the few Arabic names of a mostly English file.
ENCODING_SAMPLE_BYTES = 1024 * 1024
DELIMITERS = ",;\t|"


def read_csv_table(content: bytes) -> Table:
    """Read `content` with the first delimiter that yields a header row."""
    charset_match = from_bytes(
        content, steps=1, chunk_size=ENCODING_SAMPLE_BYTES, cp_isolation=ENCODINGS
    ).best()
    if charset_match is None:
        raise BusinessRuleError(
            ErrorCode.UNREADABLE_FILE, f"file is neither .xlsx nor text in one of {ENCODINGS}"
        )
    text = str(charset_match).rstrip("\r\n")
    for delimiter in DELIMITERS:
        if header := find_header(iterate_rows(text, delimiter, strict=False)):
            # In lenient mode, an unclosed quote would silently absorb all following rows.
            return build_table(header, iterate_rows(text, delimiter, strict=True))
    raise build_missing_header_error()


def iterate_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise BusinessRuleError(
            ErrorCode.MALFORMED_CSV,
            f"row={row_number} is not valid CSV: {error}",
            params={"row": row_number},
        ) from error
