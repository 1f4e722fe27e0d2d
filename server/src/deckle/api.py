from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from deckle.account.router import router as account_router
from deckle.auth.router import router as auth_router
from deckle.catalog.router import router as catalog_router
from deckle.covers.router import router as covers_router
from deckle.error_handlers import register_error_handlers
from deckle.errors import DatabaseUnavailableError, InternalError, describe_errors
from deckle.health.router import router as health_router
from deckle.live_updates.router import router as live_updates_router
from deckle.sync.router import router as sync_router

DEFAULT_MAX_BODY_BYTES = 16 * 1024

ROUTERS = (health_router, auth_router, account_router, sync_router, live_updates_router, covers_router, catalog_router)

DESCRIPTION = """\
Sign-in, sync, covers and book search for Deckle. Every error has the body `ErrorResponse`.

## Live updates

OpenAPI cannot declare the WebSocket at `/sync/live`. Its messages are JSON text frames.

1. Within 10 s of connecting, the client sends `{"type": "authenticate", "token": "<session token>"}`.
   The token never goes in the URL. Later client messages are ignored.
2. The server answers `{"type": "ready"}`. The client pulls once, to cover the time that it was disconnected.
3. The server sends `{"type": "pull"}` after another session of the account stores a record or a cover.

| Close code | Meaning |
|---|---|
| 4401 | The first message or its token is invalid, or the session was revoked. Sign in again. |
| 4408 | No message arrived within 10 s. |
| 1013, or any other | Temporary failure. Reconnect with backoff. |
"""


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes. Without `lifespan` the result can only generate the OpenAPI document."""
    api = FastAPI(
        title="Deckle API",
        version=version("deckle-server"),
        description=DESCRIPTION,
        lifespan=lifespan,
        responses=describe_errors(InternalError, DatabaseUnavailableError),
        separate_input_output_schemas=False,
        # Both documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        api.include_router(router, max_body_size=DEFAULT_MAX_BODY_BYTES)
    register_error_handlers(api)
    return api
