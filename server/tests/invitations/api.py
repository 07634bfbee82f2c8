"""Invitation calls that tests share."""

import re

from crewdesk.core.jobs import run_job
from crewdesk.invitations.jobs import send_queued_invitations


async def run_invitation_job(resources):
    await run_job(resources, send_queued_invitations)


async def get_progress(client):
    return (await client.get("/invitations/progress")).json()


async def create_password_sheet(client, *users):
    user_ids = [str(user.id) for user in users]
    return await client.post("/invitations/password-sheet", json={"userIds": user_ids})


def get_sheet_password(response):
    return response.json()["rows"][0]["temporaryPassword"]


def get_mailed_password(mail):
    return re.search(r"Temporary password: (\S+)", mail.body).group(1)


async def is_temporary_password_valid(client, user, password):
    response = await client.post("/auth/login", json={"email": user.email, "password": password})
    return response.json().get("step") == "set_password"
