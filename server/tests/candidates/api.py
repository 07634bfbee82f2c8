"""Candidate calls that tests share."""


async def create_candidate(client, **fields):
    """Create a candidate and return the response body."""
    response = await client.post("/candidates", json={"fullName": "Faisal Noor", **fields})
    return response.raise_for_status().json()


async def reload_candidate(client, candidate):
    return (await client.get(f"/candidates/{candidate['id']}")).raise_for_status().json()


async def update_candidate(client, candidate, **fields):
    """Change `fields`, leave the files unchanged by default, and return the HTTP response."""
    body = candidate | {"documentIds": None} | fields
    return await client.put(f"/candidates/{candidate['id']}", json=body)


async def delete_candidate(client, candidate):
    return await client.delete(f"/candidates/{candidate['id']}?version={candidate['version']}")
