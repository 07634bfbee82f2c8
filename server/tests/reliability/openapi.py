"""The operations and inputs that openapi.json declares."""

import json
from dataclasses import dataclass

from tests.processes import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
OPERATIONS = {
    operation["operationId"]: operation | {"method": method, "path": path}
    for path, path_item in DOCUMENT["paths"].items()
    for method, operation in path_item.items()
}


@dataclass(frozen=True)
class Input:
    # "path", "query" or "body", then the keys and indexes that lead to the value.
    location: tuple
    schema: dict

    @property
    def name(self):
        return ".".join(map(str, self.location))


def find_schema_inputs(schema, location):
    """Yield the value at `location` and each value nested in it."""
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if schema.get("type", "null") != "null":
        yield Input(location, schema)
    for variant in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from find_schema_inputs(variant, location)
    for name, property_schema in schema.get("properties", {}).items():
        yield from find_schema_inputs(property_schema, (*location, name))
    if "items" in schema:
        yield from find_schema_inputs(schema["items"], (*location, 0))


def get_body_content(operation_id):
    return OPERATIONS[operation_id].get("requestBody", {}).get("content", {})


def list_inputs(operation_id):
    inputs = []
    for parameter in OPERATIONS[operation_id].get("parameters", []):
        inputs += find_schema_inputs(parameter["schema"], (parameter["in"], parameter["name"]))
    for content in get_body_content(operation_id).values():
        inputs += find_schema_inputs(content["schema"], ("body",))
    return inputs


def list_operations_with_input(input_name):
    return [
        operation_id
        for operation_id in OPERATIONS
        if any(api_input.name == input_name for api_input in list_inputs(operation_id))
    ]


def list_operations_with_body(media_type):
    return [name for name in OPERATIONS if media_type in get_body_content(name)]
