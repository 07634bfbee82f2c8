from contextlib import suppress

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.error_handlers import describe_error
from crewdesk.core.errors import AuthenticationError, ForbiddenError
from crewdesk.core.resources import AppResources
from crewdesk.events.connection import serve_connection

UNAUTHENTICATED_CLOSE_CODE = 4401
ACCOUNT_DISABLED_CLOSE_CODE = 4403

logger = structlog.get_logger()

router = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    """Exchange the messages of schemas.py. The reason of a close frame is an ErrorCode."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_connection(websocket, resources, websocket.app.state.event_hub)
        except AuthenticationError as error:
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE, error.code)
        except ForbiddenError as error:
            await websocket.close(ACCOUNT_DISABLED_CLOSE_CODE, error.code)
        except (DBAPIError, PoolTimeoutError, OSError) as error:
            logger.warning("service_unavailable", error=describe_error(error))
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)
