"""Values at and beyond the limits of each JSON Schema type and format."""

from tests.reliability.calls import RawJson

ANY_TYPE_VALUES = [None, "\x00", "\ud800", RawJson("NaN"), [{"\ud800": "\x00"}]]
STRING_VALUES = [
    "",
    " ",
    "long enough\x00text",
    "long enough\udfffstring",
    "a\r\nBcc: b@example.com",
    "%_\\'\"{}=../",
    "\x1b\u202e\uffff\U0010ffff",
    "²",
    "9" * 30,
    # U+FDFA expands to 18 characters under NFKC.
    "\ufdfa" * 128,
    "\U0001f600" * 200,
]
INTEGER_VALUES = [
    0,
    -1,
    1900,
    2100,
    9999,
    2**31,
    10**30,
    RawJson("Infinity"),
    RawJson("1e999999"),
    RawJson("9" * 5000),
]
NUMBER_VALUES = [
    *INTEGER_VALUES,
    10**9,
    -(10**9),
    0.001,
    "sNaN",
    "1e999999",
    "1e-9999999",
    "0e999999",
]
DATE_VALUES = ["0001-01-01", "1900-01-01", "2100-12-31", "9999-12-31", "2027-02-30", 0, 10**30]
UUID_VALUES = ["00000000-0000-0000-0000-000000000000", "f" * 32, 10**30]

VALUES_BY_KIND = {
    "string": STRING_VALUES,
    "integer": INTEGER_VALUES,
    "number": NUMBER_VALUES,
    "date": DATE_VALUES,
    "uuid": UUID_VALUES,
    "boolean": [True, False],
    "array": [[]],
    "object": [{}, {"\ud800": "\x00"}],
}


def list_extreme_values(schema):
    """Raise KeyError for a type or format that has no values yet."""
    kind = schema.get("format", schema["type"])
    return ANY_TYPE_VALUES + (schema.get("enum") or VALUES_BY_KIND[kind])
