import pytest

from tests.reliability.access_matrix import ACCESS_MATRIX, CALLERS
from tests.reliability.openapi import OPERATIONS

UNRELATED_CALLERS = ["colleague", "other_approver", "other_contractor_admin"]
READ_OPERATION_IDS = [name for name in OPERATIONS if OPERATIONS[name]["method"] == "get"]


async def send_as_each_caller(scenario, operation_id, callers):
    return {caller: await scenario.send_call(operation_id, caller=caller) for caller in callers}


def test_every_route_has_a_matrix_entry(app):
    path_items = app.openapi()["paths"].values()

    route_names = {operation["operationId"] for item in path_items for operation in item.values()}

    assert route_names == set(OPERATIONS) == set(ACCESS_MATRIX)


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_each_caller_gets_the_status_in_the_matrix(scenario, operation_id):
    responses = await send_as_each_caller(scenario, operation_id, CALLERS)

    statuses = {caller: response.status_code for caller, response in responses.items()}

    assert statuses == ACCESS_MATRIX[operation_id]


@pytest.mark.parametrize("operation_id", READ_OPERATION_IDS)
async def test_unrelated_caller_never_reads_the_name_of_the_owner(scenario, operation_id):
    responses = await send_as_each_caller(scenario, operation_id, UNRELATED_CALLERS)

    readers = [caller for caller, response in responses.items() if "Imran Khan" in response.text]

    assert readers == []
