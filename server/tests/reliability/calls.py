"""Encodes a call to an OpenAPI operation, including values that httpx2 and json refuse to."""

import json
from copy import deepcopy
from dataclasses import dataclass
from itertools import pairwise
from urllib.parse import quote

from tests.clients import JSON_HEADERS
from tests.reliability.openapi import OPERATIONS

PLACEHOLDER = "<raw JSON>"


@dataclass(frozen=True)
class RawJson:
    """A value that is sent as `text`, without quotes."""

    text: str


def replace_input(call, location, value):
    """Return a copy of `call` that has `value` at `location`."""
    new_call = container = deepcopy(call)
    for key, next_key in pairwise(location):
        if isinstance(container, dict) and not container.get(key):
            container[key] = [{}] if next_key == 0 else {}
        container = container[key]
    container[location[-1]] = value
    return new_call


def encode_json(value):
    raw_texts = []

    def defer_raw_json(raw_json):
        raw_texts.append(raw_json.text)
        return PLACEHOLDER

    text = json.dumps(value, default=defer_raw_json)
    for raw_text in raw_texts:
        text = text.replace(f'"{PLACEHOLDER}"', raw_text, 1)
    return text


def encode_text(value):
    text = value if isinstance(value, str) else encode_json(value)
    return text.encode(errors="surrogatepass")


def quote_values(values):
    return {name: quote(encode_text(value), safe="") for name, value in values.items()}


def build_url(operation_id, call):
    path = OPERATIONS[operation_id]["path"].format(**quote_values(call.get("path", {})))
    query = quote_values(call.get("query", {}))
    return path + "?" + "&".join(f"{name}={value}" for name, value in query.items())


def build_body_arguments(call):
    if "content" in call:
        return {"content": call["content"], "headers": call["headers"]}
    if "file" in call:
        fields = {name: (None, encode_text(value)) for name, value in call["body"].items()}
        return {"files": {"file": call["file"]} | fields}
    if "body" in call:
        return {"content": encode_json(call["body"]), "headers": JSON_HEADERS}
    return {}


async def send_call(client, operation_id, call):
    """`call` has the optional keys path, query, body and file, or content with headers."""
    method = OPERATIONS[operation_id]["method"]
    return await client.request(method, build_url(operation_id, call), **build_body_arguments(call))
