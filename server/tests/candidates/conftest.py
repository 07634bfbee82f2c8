import pytest

from tests.candidates.api import create_candidate
from tests.documents.api import create_document


@pytest.fixture
async def candidate(admin_client):
    return await create_candidate(admin_client)


@pytest.fixture
async def cv_id(admin_client, candidate):
    return await create_document(
        admin_client, file_name="cv.pdf", docType="cv", candidateId=candidate["id"]
    )
