"""Dependent calls that tests share. Each returns the HTTP response."""


async def create_dependent(client, **fields):
    body = {"fullName": "Sara Khan", "relation": "child", "birthDate": "2019-05-04", **fields}
    return await client.post("/dependents", json=body)


async def update_dependent(client, previous_response, **fields):
    dependent = previous_response.raise_for_status().json()
    return await client.put(f"/dependents/{dependent['id']}", json=dependent | fields)


async def delete_dependent(client, previous_response):
    dependent = previous_response.raise_for_status().json()
    return await client.delete(f"/dependents/{dependent['id']}?version={dependent['version']}")
