"""Replays the history of each sample request."""

from collections.abc import Iterator
from functools import partial

from crewdesk.core.models import JsonObject
from crewdesk.decisions.models import Action
from crewdesk.documents.models import DocumentType
from crewdesk.requests.models import RequestType
from dev.seed.client import SeedClient
from dev.seed.data.people import PEOPLE
from dev.seed.data.request_builders import Event, SampleRequest, list_vacation_days
from dev.seed.data.requests import REQUESTS
from dev.seed.steps.documents import upload_file
from dev.seed.timeline import Step, Timeline


def build_request_steps(client: SeedClient) -> Iterator[Step]:
    for sample in REQUESTS:
        if is_vacation_without_working_day(client.timeline, sample):
            continue
        # The latest response, shared by the steps of one request.
        record: JsonObject = {}
        for event in sample.history:
            yield Step(event.time, partial(apply_event, client, sample, event, record))


def is_vacation_without_working_day(timeline: Timeline, sample: SampleRequest) -> bool:
    """Public holidays can cover a short vacation entirely, and the server refuses that."""
    if sample.content.type != RequestType.VACATION:
        return False
    return not any(timeline.is_working_day(day) for day in list_vacation_days(sample.content))


def get_actor(sample: SampleRequest, action: Action) -> str:
    owner = PEOPLE[sample.owner]
    if action in (Action.SUBMIT, Action.WITHDRAW):
        return owner.username
    if action in (Action.PROCESS, Action.CANCEL) or sample.content.type == RequestType.INSURANCE:
        return owner.contractor.first_admin
    return owner.approver


async def create_draft(client: SeedClient, sample: SampleRequest) -> JsonObject:
    content = sample.content
    dates = {field: client.timeline.format_day(day) for field, day in content.days.items()}
    payload: JsonObject = content.fields | dates
    if content.dependent_names:
        payload["dependentIds"] = [client.dependent_ids[name] for name in content.dependent_names]
    body: JsonObject = {"type": content.type, "payload": payload}
    if file_name := sample.attachment_name:
        body["documentIds"] = [
            await upload_file(client, sample.owner, file_name, DocumentType.OTHER)
        ]
    return await client.post_json(sample.owner, "/requests", body)


async def apply_event(
    client: SeedClient, sample: SampleRequest, event: Event, record: JsonObject
) -> None:
    if not record:
        record.update(await create_draft(client, sample))
    if event.action == Action.EDIT:
        return
    body = {"version": record["version"]}
    if event.comment:
        body["comment"] = event.comment
    if event.action == Action.PROCESS:
        body["processedRef"] = f"HR-{record['number']:06}"
    path = f"/requests/{record['id']}/{event.action}"
    record.update(await client.post_json(get_actor(sample, event.action), path, body))
