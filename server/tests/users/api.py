"""User calls that tests share. Each returns the HTTP response."""


async def invite_user(client, **fields):
    defaults = {
        "email": "faisal@example.com",
        "fullName": "Faisal Noor",
        "role": "employee",
        "employeeNumber": "01188",
        "yearlyEntitlement": 30,
    }
    return await client.post("/users", json=defaults | fields)


async def update_user(client, user, **fields):
    """Change `fields` and keep the user's other current values."""
    current_values = (await client.get(f"/users/{user.id}")).raise_for_status().json()
    return await client.put(f"/users/{user.id}", json=current_values | fields)


async def post_user_action(client, user, action, **fields):
    """Take `action` on the current version of the user."""
    version = (await client.get(f"/users/{user.id}")).raise_for_status().json()["version"]
    return await client.post(f"/users/{user.id}/{action}", json={"version": version, **fields})


async def deactivate_user(client, user, replacement=None):
    replacement_id = str(replacement.id) if replacement else None
    return await post_user_action(client, user, "deactivate", replacementApproverId=replacement_id)


def list_full_names(page_response):
    return [item["fullName"] for item in page_response.raise_for_status().json()["items"]]
