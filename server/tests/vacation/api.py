from tests.requests.api import post_action, submit_vacation


async def get_balance(client):
    return (await client.get("/vacation/balance")).json()


async def list_ledger_entries(client):
    return (await client.get("/vacation/ledger")).json()["items"]


async def approve_vacation(employee_client, approver_client, *dates, **fields):
    """Submit and approve a vacation, of five working days from 7 February by default."""
    submitted = await submit_vacation(employee_client, *dates, **fields)
    return await post_action(approver_client, submitted, "approve")
