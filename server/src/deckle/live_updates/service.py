import asyncio

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from deckle.auth.errors import UnauthorizedError
from deckle.auth.sessions import verify_session
from deckle.auth.tokens import decode_token
from deckle.database import SessionPool
from deckle.errors import DatabaseUnavailableError
from deckle.live_updates.broker import EventBroker
from deckle.live_updates.schemas import AuthenticateMessage, CloseCode, ServerMessage
from deckle.live_updates.subscription import Subscription
from deckle.settings import Settings

AUTHENTICATION_TIMEOUT_SECONDS = 10


async def serve_connection(websocket: WebSocket, pool: SessionPool, settings: Settings, broker: EventBroker) -> None:
    """Run the protocol on an accepted `websocket` until the server closes it.

    If the client closes it first, this raises `WebSocketDisconnect`, possibly in an exception group.
    """
    try:
        principal = decode_token(await _receive_token(websocket), settings.jwt_secret)
        # Subscribing first leaves no interval in which a revocation could be missed.
        async with broker.open_subscription(principal) as subscription:
            async with pool.open_session() as database:
                await verify_session(database, principal)
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(_send_messages(websocket, subscription))
                tasks.create_task(_discard_messages(websocket))
    except* TimeoutError:
        await websocket.close(CloseCode.AUTHENTICATION_TIMEOUT)
    except* UnauthorizedError:
        await websocket.close(CloseCode.UNAUTHORIZED)
    except* DatabaseUnavailableError:
        await websocket.close(CloseCode.TRY_AGAIN_LATER)


async def _receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, but a binary frame reads as empty text instead of raising `KeyError`."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        text = await _receive_text(websocket)
    try:
        return AuthenticateMessage.model_validate_json(text).token
    except ValidationError:
        raise UnauthorizedError from None


async def _send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    await websocket.send_text(ServerMessage(type="ready").model_dump_json())
    while True:
        await subscription.wait_for_change()
        await websocket.send_text(ServerMessage(type="pull").model_dump_json())


async def _discard_messages(websocket: WebSocket) -> None:
    # A disconnect is only observable by receiving.
    while True:
        await _receive_text(websocket)
