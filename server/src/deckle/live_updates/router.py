from typing import Annotated, cast

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect

from deckle.dependencies import PoolDep, SettingsDep
from deckle.live_updates import service
from deckle.live_updates.broker import EventBroker

router = APIRouter()


async def get_event_broker(websocket: WebSocket) -> EventBroker:
    return cast(EventBroker, websocket.state.event_broker)


EventBrokerDep = Annotated[EventBroker, Depends(get_event_broker)]


@router.websocket("/sync/live")
async def stream_live_updates(
    websocket: WebSocket, pool: PoolDep, settings: SettingsDep, broker: EventBrokerDep
) -> None:
    """Tell a device when to pull. The API description in `deckle.api` specifies the protocol."""
    await websocket.accept()
    try:
        await service.serve_connection(websocket, pool, settings, broker)
    except* WebSocketDisconnect:
        pass  # The normal end of a connection.
