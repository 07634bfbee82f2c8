async def list_notifications(client):
    return (await client.get("/notifications")).json()["items"]


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def get_latest_params(client):
    """Return the non-null params of the newest notification."""
    params = (await list_notifications(client))[0]["params"]
    return {name: value for name, value in params.items() if value is not None}
