"""Audit log calls that tests share."""


async def list_audit_entries(client, **params):
    return (await client.get("/audit-entries", params=params)).raise_for_status().json()["items"]


async def get_latest_audit_entry(client):
    return (await list_audit_entries(client))[0]
