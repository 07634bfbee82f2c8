"""Delegation calls that tests share. Each returns the HTTP response."""


async def create_delegation(
    client, delegate, start_date="2027-01-10", end_date="2027-01-14", **fields
):
    body = {"delegateId": str(delegate.id), "startDate": start_date, "endDate": end_date, **fields}
    return await client.post("/delegations", json=body)


async def delete_delegation(client, previous_response):
    delegation = previous_response.raise_for_status().json()
    return await client.delete(f"/delegations/{delegation['id']}?version={delegation['version']}")
