"""Document files in the storage directory, each named by a generated key.

An empty marker, pending/KEY, exists from before the first byte of an upload is written until its
row is committed. It identifies the files that a killed server process left without a row.
"""

import asyncio
import os
from collections.abc import AsyncIterator, Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import uuid4

import aiofiles
from fastapi import UploadFile

CHUNK_BYTES = 256 * 1024
PENDING_DIRECTORY_NAME = "pending"


def create_pending_marker(storage_directory: Path, storage_key: str) -> None:
    pending_directory = storage_directory / PENDING_DIRECTORY_NAME
    pending_directory.mkdir(parents=True, exist_ok=True)
    (pending_directory / storage_key).touch()


def delete_pending_marker(storage_directory: Path, storage_key: str) -> None:
    (storage_directory / PENDING_DIRECTORY_NAME / storage_key).unlink(missing_ok=True)


def list_pending_keys(storage_directory: Path, created_before: datetime) -> list[str]:
    storage_keys = []
    for marker in (storage_directory / PENDING_DIRECTORY_NAME).glob("*"):
        # An upload that finishes meanwhile deletes its own marker.
        with suppress(FileNotFoundError):
            if marker.stat().st_mtime < created_before.timestamp():
                storage_keys.append(marker.name)
    return storage_keys


def delete_files(storage_directory: Path, storage_keys: Iterable[str]) -> None:
    for storage_key in storage_keys:
        (storage_directory / storage_key).unlink(missing_ok=True)
        delete_pending_marker(storage_directory, storage_key)


def sync_directory(directory: Path) -> None:
    """Make the entries of `directory` durable; fsync on a file does not cover its name."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_pending_file(storage_directory: Path, upload: UploadFile) -> str:
    """Write `upload` durably and return its storage key. A failed write leaves no file."""
    storage_key = uuid4().hex
    try:
        await asyncio.to_thread(create_pending_marker, storage_directory, storage_key)
        async with aiofiles.open(storage_directory / storage_key, "xb") as file:
            while chunk := await upload.read(CHUNK_BYTES):
                await file.write(chunk)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await asyncio.to_thread(sync_directory, storage_directory)
    except BaseException:
        await asyncio.to_thread(delete_files, storage_directory, [storage_key])
        raise
    return storage_key


async def read_file_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_BYTES):
            yield chunk
