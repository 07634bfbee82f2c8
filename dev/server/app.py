from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from crewdesk.core.settings import Settings
from crewdesk.main import create_app
from dev.server.controls import create_control_router
from dev.server.faults import Fault, FaultMiddleware
from dev.server.mailer import PrintingMailer

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"
PREVIEW_BUILD_DIRECTORY = Path(__file__).parents[1] / "preview" / "dist"


def create_stand_in_app(settings: Settings) -> FastAPI:
    """Wrap the real application with an in-memory mailer, faults and control routes."""
    faults: list[Fault] = []
    mailer = PrintingMailer()
    app = create_app(settings, mailer)
    app.include_router(create_control_router(faults, mailer))
    app.mount(
        "/preview", StaticFiles(directory=PREVIEW_BUILD_DIRECTORY, html=True, check_dir=False)
    )
    app.add_middleware(FaultMiddleware, faults=faults)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
