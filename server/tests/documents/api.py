"""Document calls and file contents that tests share."""

PDF_CONTENT = b"%PDF-1.4\n%%EOF\n"
JPEG_CONTENT = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00\xff\xd9"
PNG_CONTENT = b"\x89PNG\r\n\x1a\n\x00\x00\x00\x00IEND"


async def upload_document(client, content=PDF_CONTENT, file_name="scan.pdf", **fields):
    """Upload a passport by default, and return the HTTP response."""
    return await client.post(
        "/documents", files={"file": (file_name, content)}, data={"docType": "passport", **fields}
    )


async def create_document(client, **arguments):
    """Upload a document and return its id."""
    response = await upload_document(client, **arguments)
    return response.raise_for_status().json()["id"]


async def list_documents(client, **params):
    response = await client.get("/documents", params=params)
    return response.raise_for_status().json()["items"]


def list_stored_files(storage_directory):
    return [path for path in storage_directory.rglob("*") if path.is_file()]
