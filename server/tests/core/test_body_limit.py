import pytest

from tests.clients import JSON_HEADERS

DEPENDENT_JSON = b'{"fullName": "Sara Khan", "relation": "child", "birthDate": "2019-05-04"}'


def build_sized_body(size_bytes):
    return DEPENDENT_JSON.ljust(size_bytes)


async def build_chunked_body(size_bytes):
    """The client sends a generator without a Content-Length header."""
    yield build_sized_body(size_bytes)


@pytest.mark.parametrize("build_body", [build_sized_body, build_chunked_body])
async def test_json_body_at_the_limit_is_accepted(employee_client, build_body):
    content = build_body(1_048_576)

    response = await employee_client.post("/dependents", content=content, headers=JSON_HEADERS)

    assert response.status_code == 201


@pytest.mark.parametrize("build_body", [build_sized_body, build_chunked_body])
async def test_json_body_above_the_limit_is_rejected(employee_client, build_body):
    content = build_body(1_048_577)

    response = await employee_client.post("/dependents", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
