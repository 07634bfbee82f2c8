"""Authentication calls that tests share. A step takes the response of the step before it."""

import asyncio
import re
from collections import Counter

EMAIL = "imran@example.com"
PASSWORD = "correct password"
NEW_PASSWORD = "replacement password"
WRONG_PASSWORD = "incorrect password"
WRONG_CODE = "999999"


async def log_in(client, password=PASSWORD, email=EMAIL):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def start_password_reset(client, email=EMAIL):
    return await client.post("/auth/forgot-password", json={"email": email})


async def post_challenge_step(client, path, previous_response, **fields):
    challenge_token = previous_response.raise_for_status().json()["challengeToken"]
    return await client.post(path, json={"challengeToken": challenge_token, **fields})


async def verify_code(client, previous_response, code):
    return await post_challenge_step(client, "/auth/verify-code", previous_response, code=code)


async def resend_code(client, previous_response):
    return await post_challenge_step(client, "/auth/resend-code", previous_response)


async def set_password(client, previous_response, password=NEW_PASSWORD):
    return await post_challenge_step(
        client, "/auth/set-password", previous_response, password=password
    )


async def refresh_session(client, sign_in_response):
    refresh_token = sign_in_response.json()["refreshToken"]
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def log_out(client, sign_in_response):
    refresh_token = sign_in_response.json()["refreshToken"]
    return await client.post("/auth/logout", json={"refreshToken": refresh_token})


def build_authorization_header(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['accessToken']}"}


async def get_account(client, sign_in_response):
    return await client.get("/account", headers=build_authorization_header(sign_in_response))


async def change_password(
    client, sign_in_response, current_password=PASSWORD, new_password=NEW_PASSWORD
):
    return await client.post(
        "/auth/change-password",
        json={"currentPassword": current_password, "newPassword": new_password},
        headers=build_authorization_header(sign_in_response),
    )


async def call_in_parallel(call_count, function, *arguments):
    return await asyncio.gather(*(function(*arguments) for _ in range(call_count)))


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def get_status_and_code(response):
    return response.status_code, response.json().get("code")


def extract_code(text):
    return re.search(r"[0-9]{6}", text).group()


def get_latest_code(mailer):
    return extract_code(mailer.mails[-1].body)
