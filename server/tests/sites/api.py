"""Site calls that tests share. Each returns the HTTP response."""


async def create_site(client, code="JUB-02", name="Jubail refinery", client_name="Gulf Petro"):
    return await client.post("/sites", json={"code": code, "name": name, "client": client_name})


async def update_site(client, previous_response, **fields):
    site = previous_response.raise_for_status().json()
    return await client.put(f"/sites/{site['id']}", json=site | fields)


async def delete_site(client, previous_response):
    site = previous_response.raise_for_status().json()
    return await client.delete(f"/sites/{site['id']}", params={"version": site["version"]})
