"""Replacement of one field of a valid request. A field path is a tuple of keys and indexes."""

import json
from base64 import urlsafe_b64encode
from copy import deepcopy
from functools import reduce
from operator import getitem

from hypothesis import strategies as st

from tests.support.media import JPEG_CONTENT
from tests.support.openapi import resolve_schema

_NIL_ID = "00000000-0000-0000-0000-000000000000"
_MALFORMED_VALUES = [None, "", "a\x00b", "\ud800", float("nan"), 10**30, [{}]]
_TIMESTAMPS = [
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-11T12:00:00"),
    *("2000-01-01T00:00:00Z", "2099-12-31T23:59:59Z"),
]
_AMOUNTS = ["999999999.99", "-999999999.99", "0", "0.001", "1e999999", "Infinity", "²"]
_TIMES_OF_DAY = ["24:00", "23:59", "00:00", "9:5", "²³:٠٠", "09:00+03:00"]
_CURSOR_KEYS = [[], [2**63], ["\x00"], [_TIMESTAMPS[0], _NIL_ID], [2**31 - 1, "\x00", _NIL_ID]]
_VALUES_BY_FORMAT = {
    "uuid": [_NIL_ID],
    "date": ["0001-01-01", "9999-12-31", "2000-01-01", "2099-12-31", "2027-02-30"],
    "date-time": _TIMESTAMPS,
    "email": ["a\x00@example.com", "a@example.com\r\nBcc: b@example.com", "عمر@مثال.example.com"],
    "binary": [JPEG_CONTENT[:200], b"\x89PNG\r\n\x1a\n"],
}
_VALUES_BY_NAME = {
    "cursor": [urlsafe_b64encode(json.dumps(key).encode()).decode() for key in _CURSOR_KEYS],
    "timezone": ["Mars/Olympus", "Asia", "../UTC", "Pacific/Kiritimati"],
    "currency": ["ZZZ", "sar"],
    "month": ["0000-01", "2027-13", "2000-01", "2099-12"],
    "search": ["%_\\", "9" * 30, "2147483648", "²", "#"],
    "opens": _TIMES_OF_DAY,
    "closes": _TIMES_OF_DAY,
}

_TEXT = st.text(st.characters(exclude_categories=()))
GENERATED_VALUES = st.one_of(
    _TEXT,
    st.integers(),
    st.floats(),
    st.decimals().map(str),
    st.datetimes().map(lambda instant: f"{instant.isoformat()}Z"),
    st.lists(st.none() | st.floats() | _TEXT, max_size=3),
    st.dictionaries(_TEXT, st.booleans(), max_size=2),
)


def list_fields(schema, value, path=()):
    """Yield the path and the schema of each field of `value`, optional ones included."""
    schema = resolve_schema(schema)
    if isinstance(value, dict):
        children = [(key, item, value.get(key)) for key, item in schema["properties"].items()]
    elif isinstance(value, list):
        children = [(0, schema.get("items") or schema["prefixItems"][0], value[0])]
    else:
        return
    for key, child_schema, child_value in children:
        yield (*path, key), resolve_schema(child_schema)
        yield from list_fields(child_schema, child_value, (*path, key))


def list_request_fields(operation, request):
    for part, schema in operation.get_part_schemas().items():
        yield from list_fields(schema, request[part], (part,))


def get_field(request, path):
    parent = reduce(getitem, path[:-1], request)
    return parent.get(path[-1]) if isinstance(parent, dict) else parent[path[-1]]


def replace_field(request, path, value):
    mutated_request = deepcopy(request)
    reduce(getitem, path[:-1], mutated_request)[path[-1]] = value
    return mutated_request


def list_extreme_values(request, path, schema):
    """Return malformed values, and the values at the limits of `schema`, which pass validation."""
    values = [
        *_MALFORMED_VALUES,
        *_VALUES_BY_FORMAT.get(schema.get("format"), []),
        *_VALUES_BY_NAME.get(path[-1], []),
        *schema.get("enum", []),
        *(int(schema[limit]) for limit in ("minimum", "maximum") if limit in schema),
    ]
    if max_length := schema.get("maxLength"):
        # The longest character in UTF-8, in JSON and after NFKC, and one that search keys drop.
        values += [character * max_length for character in "😀\x01ﷺ\N{ARABIC FATHA}"]
    if schema.get("examples") == ["40.00"]:
        values += _AMOUNTS
    if schema.get("type") == "boolean":
        values += [True, False]
    if schema.get("type") == "array":
        values += [[], get_field(request, path)[:1] * schema["maxItems"]]
    return values
