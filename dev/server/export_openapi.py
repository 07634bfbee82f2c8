"""Prints the server's OpenAPI document."""

import json
from pathlib import Path

from crewdesk.main import create_app
from dev.server.databases import LOCAL_SOCKET_URL
from dev.server.settings import build_dev_settings

if __name__ == "__main__":
    app = create_app(build_dev_settings(LOCAL_SOCKET_URL, Path()))
    print(json.dumps(app.openapi(), indent=2))
