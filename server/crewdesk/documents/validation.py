"""Checks the size, type and name of an uploaded file before any of it is stored."""

import re
from mimetypes import MimeTypes
from pathlib import PurePosixPath
from urllib.parse import unquote

import filetype
from fastapi import UploadFile

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, PayloadTooLargeError
from crewdesk.core.limits import MAX_FILE_BYTES, MAX_NAME_LENGTH

SUPPORTED_MIME_TYPES = ("application/pdf", "image/jpeg", "image/png")
SIGNATURE_BYTES = 8192
# Python's own table: mimetypes.types_map also includes the host's, which varies.
MIME_TYPES_BY_EXTENSION = MimeTypes().types_map[1]
# Path separators, control characters, direction overrides and lone surrogates.
UNSAFE_NAME_CHARACTERS = re.compile(r"[/\\\x00-\x1f\x7f-\x9f\u2028\u2029\u202d\u202e\ud800-\udfff]")


def validate_file_size(size_bytes: int | None) -> None:
    if not size_bytes:
        raise BusinessRuleError(ErrorCode.EMPTY_FILE, "file has size_bytes=0", field="file")
    if size_bytes > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            ErrorCode.FILE_TOO_LARGE,
            f"size_bytes={size_bytes} exceeds max_bytes={MAX_FILE_BYTES}",
            field="file",
        )


async def detect_mime_type(upload: UploadFile) -> str:
    """Return the MIME type of the content of `upload`, which must be a supported one."""
    mime_type: str = filetype.guess_mime(await upload.read(SIGNATURE_BYTES)) or "unknown"
    await upload.seek(0)
    if mime_type not in SUPPORTED_MIME_TYPES:
        raise BusinessRuleError(
            ErrorCode.UNSUPPORTED_FILE_TYPE,
            f"mime_type={mime_type} is not in {SUPPORTED_MIME_TYPES}",
            field="file",
        )
    return mime_type


def decode_file_name(multipart_name: str) -> str:
    """React Native percent-encodes the name in a multipart body; browsers send it unencoded."""
    try:
        return unquote(multipart_name, errors="strict")
    except UnicodeDecodeError:
        return multipart_name


def parse_file_name(multipart_name: str | None) -> str:
    file_name = UNSAFE_NAME_CHARACTERS.sub("_", decode_file_name(multipart_name or "")).strip()
    if not file_name:
        raise BusinessRuleError(ErrorCode.REQUIRED, "file has no filename", field="file")
    if len(file_name) > MAX_NAME_LENGTH:
        raise BusinessRuleError(
            ErrorCode.FILE_NAME_TOO_LONG,
            f"filename length={len(file_name)} exceeds max_length={MAX_NAME_LENGTH}",
            field="file",
            params={"max": MAX_NAME_LENGTH},
        )
    return file_name


def validate_file_extension(file_name: str, mime_type: str) -> None:
    """Refuse an extension that would open the downloaded file in the wrong application."""
    extension = PurePosixPath(file_name).suffix.lower()
    declared_type = MIME_TYPES_BY_EXTENSION.get(extension, mime_type)
    # Phones often keep an image's extension when they convert it, and every viewer accepts that.
    are_both_images = declared_type.startswith("image/") and mime_type.startswith("image/")
    if declared_type != mime_type and not are_both_images:
        raise BusinessRuleError(
            ErrorCode.FILE_TYPE_MISMATCH,
            f"extension={extension} does not match mime_type={mime_type}",
            field="file",
        )
