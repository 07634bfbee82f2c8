"""Uploads the documents, and creates the dependents and candidates."""

from collections.abc import Iterator
from functools import partial
from pathlib import PurePath

from crewdesk.documents.models import DocumentType
from dev.seed.client import SeedClient
from dev.seed.data.documents import (
    CANDIDATES,
    DEPENDENTS,
    DOCUMENTS,
    SampleCandidate,
    SampleDependent,
    SampleDocument,
)
from dev.seed.data.people import HARBOR_LINE, PEOPLE
from dev.seed.files import build_card_png, build_pdf
from dev.seed.timeline import Step

# More than a year's days, which spreads the birthdays over the months.
DAYS_PER_AGE_YEAR = 370


def build_document_steps(client: SeedClient) -> Iterator[Step]:
    for document in DOCUMENTS:
        yield Step((document.upload_day, "18:20"), partial(create_document, client, document))
    for dependent in DEPENDENTS:
        day = PEOPLE[dependent.owner].join_day + 10
        yield Step((day, "19:30"), partial(create_dependent, client, dependent))
    for candidate in CANDIDATES:
        yield Step(
            (candidate.application_day, "10:40"), partial(create_candidate, client, candidate)
        )


async def upload_file(
    client: SeedClient,
    actor: str,
    file_name: str,
    doc_type: DocumentType,
    *,
    holder_name: str | None = None,
    expiry_day: int | None = None,
    is_for_dependent: bool = False,
) -> str:
    """Generate and upload a file, and return its document id."""
    form = {"docType": doc_type.value, "isForDependent": is_for_dependent}
    lines = [f"Name: {holder_name or PEOPLE[actor].full_name}"]
    if expiry_day is not None:
        form["expiryDate"] = client.timeline.format_day(expiry_day)
        lines.append(f"Valid until: {form['expiryDate']}")
    lines.append("This is a sample for Crewdesk, not a real document.")
    path = PurePath(file_name)
    title = path.stem.replace("-", " ").upper()
    content = build_card_png() if path.suffix == ".png" else build_pdf(title, lines)
    files = {"file": (file_name, content)}
    document = await client.call_api(actor, "POST", "/documents", data=form, files=files)
    return str(document["id"])


async def create_document(client: SeedClient, sample: SampleDocument) -> None:
    await upload_file(
        client, sample.owner, sample.file_name, sample.doc_type, expiry_day=sample.expiry_day
    )


async def create_dependent(client: SeedClient, sample: SampleDependent) -> None:
    document_id = await upload_file(
        client,
        sample.owner,
        sample.file_name,
        DocumentType.ID,
        holder_name=sample.full_name,
        expiry_day=sample.expiry_day,
        is_for_dependent=True,
    )
    body = {
        "fullName": sample.full_name,
        "relation": sample.relation,
        "birthDate": client.timeline.format_day(-sample.age_years * DAYS_PER_AGE_YEAR),
        "documentId": document_id,
    }
    dependent = await client.post_json(sample.owner, "/dependents", body)
    client.dependent_ids[sample.full_name] = dependent["id"]


async def create_candidate(client: SeedClient, sample: SampleCandidate) -> None:
    admin = HARBOR_LINE.first_admin
    name_parts = sample.full_name.lower().split()
    file_name = f"{'-'.join(name_parts)}-cv.pdf"
    document_id = await upload_file(
        client, admin, file_name, DocumentType.CV, holder_name=sample.full_name
    )
    body = {
        "fullName": sample.full_name,
        "email": f"{'.'.join(name_parts)}@example.com",
        "phone": f"+966 55 555 01{len(client.candidate_ids):02}",
        "stage": sample.stage,
        "notes": sample.notes,
        "documentIds": [document_id],
    }
    candidate = await client.post_json(admin, "/candidates", body)
    client.candidate_ids[sample.full_name] = candidate["id"]
