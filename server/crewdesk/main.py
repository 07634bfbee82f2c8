from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from crewdesk.background import run_background_services
from crewdesk.core.body_limit import BodyLimitMiddleware
from crewdesk.core.cache_control import NoStoreMiddleware
from crewdesk.core.error_handlers import register_error_handlers
from crewdesk.core.errors import ErrorResponse
from crewdesk.core.logs import RequestLogMiddleware, configure_logging
from crewdesk.core.mail import Mailer, SmtpMailer
from crewdesk.core.resources import create_resources
from crewdesk.core.settings import Settings, load_settings
from crewdesk.routers import ROUTERS


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_background_services(app):
        yield
    await app.state.resources.engine.dispose()


def create_app(settings: Settings | None = None, mailer: Mailer | None = None) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging()

    app = FastAPI(
        title="Crewdesk API",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "Refused call"}},
        separate_input_output_schemas=False,
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.resources = create_resources(settings, mailer or SmtpMailer(settings))
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
