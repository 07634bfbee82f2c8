from fastapi import Response


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def build_workbook_response(content: bytes, file_name: str) -> WorkbookResponse:
    """`file_name` is not escaped, so it must not contain user input."""
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return WorkbookResponse(content, headers=headers)
