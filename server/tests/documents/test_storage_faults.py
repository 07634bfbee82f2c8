import errno
import os
from io import BytesIO
from unittest.mock import Mock

import pytest
from fastapi import UploadFile
from starlette.requests import ClientDisconnect

from crewdesk.core.clock import get_current_time
from crewdesk.core.jobs import run_job
from crewdesk.documents.jobs import delete_abandoned_uploads
from crewdesk.documents.storage import create_pending_marker, write_pending_file
from tests.documents.api import (
    PDF_CONTENT,
    create_document,
    list_documents,
    list_stored_files,
    upload_document,
)
from tests.transactions import intercept_write_commit, raise_connection_error


async def generate_aborted_body():
    yield b'--boundary\r\nContent-Disposition: form-data; name="docType"\r\n\r\nvisa\r\n'
    yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
    yield PDF_CONTENT.ljust(2_000_000)
    raise ClientDisconnect


def set_marker_age(storage_directory, storage_key, age_minutes):
    timestamp = get_current_time().timestamp() - age_minutes * 60
    os.utime(storage_directory / "pending" / storage_key, (timestamp, timestamp))


@pytest.mark.parametrize(
    ("failing_function", "error_number"),
    [
        ("tempfile.SpooledTemporaryFile.rollover", errno.ENOSPC),
        ("pathlib.Path.touch", errno.ENOSPC),
        ("os.fsync", errno.ENOSPC),
        ("os.fsync", errno.EDQUOT),
    ],
)
async def test_full_disk_leaves_no_file_and_no_row(
    employee_client, storage_directory, monkeypatch, failing_function, error_number
):
    monkeypatch.setattr(failing_function, Mock(side_effect=OSError(error_number, "No space")))

    response = await upload_document(employee_client, PDF_CONTENT.ljust(2_000_000))

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert list_stored_files(storage_directory) == []
    assert await list_documents(employee_client) == []


async def test_aborted_upload_leaves_no_file_and_no_row(employee_client, storage_directory):
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = await employee_client.post(
        "/documents", content=generate_aborted_body(), headers=headers
    )

    assert response.status_code == 400
    assert list_stored_files(storage_directory) == []
    assert await list_documents(employee_client) == []


async def test_failed_commit_leaves_no_file_and_no_row(employee_client, storage_directory):
    with intercept_write_commit(before=raise_connection_error):
        response = await upload_document(employee_client)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert list_stored_files(storage_directory) == []
    assert await list_documents(employee_client) == []


async def test_unacknowledged_commit_keeps_the_file_of_its_row(employee_client):
    with intercept_write_commit(after=raise_connection_error):
        await upload_document(employee_client)
    [document] = await list_documents(employee_client)

    response = await employee_client.get(f"/documents/{document['id']}/file")

    assert response.content == PDF_CONTENT


async def test_failed_deletion_keeps_the_file(employee_client):
    document_id = await create_document(employee_client)
    with intercept_write_commit(before=raise_connection_error):
        await employee_client.delete(f"/documents/{document_id}")

    response = await employee_client.get(f"/documents/{document_id}/file")

    assert response.content == PDF_CONTENT


async def test_upload_syncs_the_file_and_its_directory(
    employee_client, storage_directory, monkeypatch
):
    synced_inodes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.append(os.fstat(descriptor).st_ino)
    )

    await upload_document(employee_client)

    [path] = list_stored_files(storage_directory)
    assert synced_inodes == [path.stat().st_ino, storage_directory.stat().st_ino]


async def test_upload_holds_no_connection_while_writing(employee_client, resources, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        os, "fsync", lambda _: connection_counts.append(resources.engine.pool.checkedout())
    )

    await upload_document(employee_client)

    assert connection_counts == [0, 0]


@pytest.mark.parametrize(("age_minutes", "expected_file_count"), [(59, 2), (61, 0)])
async def test_job_deletes_file_and_marker_of_a_killed_upload_after_an_hour(
    resources, storage_directory, age_minutes, expected_file_count
):
    storage_key = await write_pending_file(storage_directory, UploadFile(BytesIO(b"%PD")))
    set_marker_age(storage_directory, storage_key, age_minutes)

    await run_job(resources, delete_abandoned_uploads)

    assert len(list_stored_files(storage_directory)) == expected_file_count


async def test_job_keeps_a_pending_file_that_has_a_row(
    employee_client, resources, storage_directory
):
    await upload_document(employee_client)
    [path] = list_stored_files(storage_directory)
    create_pending_marker(storage_directory, path.name)
    set_marker_age(storage_directory, path.name, 61)

    await run_job(resources, delete_abandoned_uploads)

    assert list_stored_files(storage_directory) == [path]
