"""The app sends `{"token"}`, receives `{"topics": []}`, and then the topics of each change."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from landfall.context import AppContext
from landfall.dependencies import ContextDep
from landfall.error_handlers import DATABASE_OUTAGE_ERRORS
from landfall.errors import InvalidSessionError, RateLimitedError
from landfall.live.hub import LiveHub, Subscriber
from landfall.live.topics import Topic
from landfall.schemas import RequestSchema
from landfall.users.dependencies import Reader, get_current_user
from landfall.users.sessions import decode_session_id

HANDSHAKE_TIMEOUT_SECONDS = 10
CLOSE_CODE_INVALID_SESSION = 4401
CLOSE_CODE_TOO_MANY_CONNECTIONS = 4429

router = APIRouter()


class Handshake(RequestSchema):
    token: str


async def receive_handshake(websocket: WebSocket, context: AppContext) -> Reader:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    handshake = Handshake.model_validate_json(message.get("text") or "")
    return Reader(context, decode_session_id(context.settings, handshake.token))


async def forward_topics(websocket: WebSocket, subscriber: Subscriber, reader: Reader) -> None:
    await websocket.send_json({"topics": []})
    while True:
        topics = await subscriber.wait_for_topics()
        # Sign-out and account deletion publish this topic, which ends a revoked session's stream.
        if Topic.ME in topics:
            await run_in_threadpool(get_current_user, reader)
        await websocket.send_json({"topics": topics})


async def serve_connection(websocket: WebSocket, context: AppContext, hub: LiveHub) -> None:
    """Return when the app disconnects or sends a second message, which the protocol lacks."""
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        reader = await receive_handshake(websocket, context)
        user = await run_in_threadpool(get_current_user, reader)
        await hub.is_listening.wait()
    if hub.count_subscribers(user.id) >= context.settings.live_connections_per_user:
        raise RateLimitedError(HANDSHAKE_TIMEOUT_SECONDS)
    with hub.subscribe(user.id) as subscriber:
        async with asyncio.TaskGroup() as task_group:
            forwarder = task_group.create_task(forward_topics(websocket, subscriber, reader))
            if (await websocket.receive())["type"] == "websocket.disconnect":
                raise WebSocketDisconnect
            forwarder.cancel()


@router.websocket("/v1/live")
async def stream_changes(websocket: WebSocket, context: ContextDep) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    await websocket.accept()
    if hub.connection_count >= context.settings.live_connections_per_process:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return

    close_code: int | None = status.WS_1008_POLICY_VIOLATION
    hub.connection_count += 1
    try:
        await serve_connection(websocket, context, hub)
    except* ValidationError:
        close_code = status.WS_1007_INVALID_FRAME_PAYLOAD_DATA
    except* InvalidSessionError:
        close_code = CLOSE_CODE_INVALID_SESSION
    except* RateLimitedError:
        close_code = CLOSE_CODE_TOO_MANY_CONNECTIONS
    except* (TimeoutError, *DATABASE_OUTAGE_ERRORS):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    finally:
        hub.connection_count -= 1
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
