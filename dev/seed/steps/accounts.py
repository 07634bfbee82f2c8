"""Creates the contractors, and invites, activates and deactivates their people."""

import re
from collections.abc import Iterator
from functools import partial

from crewdesk.contractors.models import Contractor
from crewdesk.core.models import JsonObject
from crewdesk.requests.models import RequestCounter
from crewdesk.users.invitation import create_invited_user
from crewdesk.users.schemas import UserInviteBody
from dev.seed.client import SeedClient
from dev.seed.data.people import CONTRACTORS, PEOPLE, Person, SampleContractor
from dev.seed.timeline import COUNTRY_CODE, Step
from dev.server.settings import DEV_PASSWORD

YEARLY_ENTITLEMENT = 30
ONE_TIME_CODE_PATTERN = re.compile(r"\b\d{6}\b")


def build_account_steps(client: SeedClient) -> Iterator[Step]:
    for contractor in CONTRACTORS:
        day = PEOPLE[contractor.first_admin].join_day
        yield Step((day, "07:00"), partial(create_contractor, client, contractor))
        yield Step((day, "07:15"), partial(configure_contractor, client, contractor))
    for person in PEOPLE.values():
        if person.username != person.contractor.first_admin:
            yield Step((person.join_day, "07:45"), partial(invite_user, client, person))
        if person.deactivation_day is not None:
            yield Step((person.deactivation_day, "16:00"), partial(deactivate_user, client, person))


def build_invite_body(person: Person) -> JsonObject:
    return {
        "email": person.email,
        "fullName": person.full_name,
        "role": person.role,
        "employeeNumber": person.employee_number,
        "yearlyEntitlement": YEARLY_ENTITLEMENT,
        "language": person.language,
    }


async def create_contractor(client: SeedClient, sample: SampleContractor) -> None:
    """Insert the contractor and its first administrator, for which there is no HTTP route."""
    person = PEOPLE[sample.first_admin]
    async with client.resources.session_factory.begin() as session:
        contractor = Contractor(id=sample.id, name=sample.name)
        session.add(contractor)
        await session.flush()
        session.add(RequestCounter(contractor_id=sample.id, last_number=sample.last_request_number))
        body = UserInviteBody.model_validate(build_invite_body(person))
        admin, temporary_password = await create_invited_user(session, contractor, body)
    await activate_user(client, person, temporary_password)
    await client.register_user(person.username, str(admin.id))


async def configure_contractor(client: SeedClient, contractor: SampleContractor) -> None:
    for site in contractor.sites:
        await client.post_json(contractor.first_admin, "/sites", site._asdict())
    for year in client.timeline.years:
        body = {"countryCode": COUNTRY_CODE, "year": year}
        await client.post_json(contractor.first_admin, "/holidays/import", body)


async def invite_user(client: SeedClient, person: Person) -> None:
    body = build_invite_body(person) | {
        "approverId": client.user_ids[person.approver],
        "candidateId": client.candidate_ids.get(person.full_name),
    }
    invitation = await client.post_json(person.contractor.first_admin, "/users", body)
    if person.accepts_invitation:
        await activate_user(client, person, invitation["temporaryPassword"])
        await client.register_user(person.username, invitation["user"]["id"])


async def activate_user(client: SeedClient, person: Person, temporary_password: str) -> None:
    body = {"email": person.email, "password": temporary_password}
    challenge = await client.post_json(None, "/auth/login", body)
    if challenge["step"] == "verify_code":
        code = ONE_TIME_CODE_PATTERN.findall(client.mailer.list_mails(person.email)[-1].body)[0]
        body = {"challengeToken": challenge["challengeToken"], "code": code}
        challenge = await client.post_json(None, "/auth/verify-code", body)
    body = {"challengeToken": challenge["challengeToken"], "password": DEV_PASSWORD}
    await client.post_json(None, "/auth/set-password", body)


async def deactivate_user(client: SeedClient, person: Person) -> None:
    admin = person.contractor.first_admin
    path = f"/users/{client.user_ids[person.username]}"
    user = await client.call_api(admin, "GET", path)
    await client.post_json(admin, f"{path}/deactivate", {"version": user["version"]})
    del client.auth_session_ids[person.username]
