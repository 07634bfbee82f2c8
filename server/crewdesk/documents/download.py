from pathlib import Path
from urllib.parse import quote

import aiofiles.os
import structlog
from fastapi.responses import StreamingResponse

from crewdesk.core.errors import NotFoundError
from crewdesk.documents.models import Document
from crewdesk.documents.storage import read_file_chunks

logger = structlog.get_logger()


async def build_file_response(document: Document, storage_directory: Path) -> StreamingResponse:
    path = storage_directory / document.storage_key
    if not await aiofiles.os.path.isfile(path):
        logger.error("document_file_missing", storage_key=document.storage_key)
        raise NotFoundError("file of document", document.id)

    encoded_name = quote(document.file_name, safe="")
    return StreamingResponse(
        read_file_chunks(path),
        media_type=document.mime_type,
        headers={
            "Content-Length": str(document.size_bytes),
            "Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}",
            "X-Content-Type-Options": "nosniff",
        },
    )
