import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from deckle.api import create_api
from deckle.cleanup import schedule_cleanup
from deckle.covers.storage import CoverStorage
from deckle.database import open_session_pool
from deckle.live_updates.broker import open_event_broker
from deckle.mailer import Mailer, SmtpMailer
from deckle.middleware import PayloadTooLargeMiddleware, RequestLogMiddleware
from deckle.settings import Settings
from deckle.web_build import mount_web_build


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    """Create the application. It starts without PostgreSQL, and answers 503 until it can connect."""

    @asynccontextmanager
    async def open_resources(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with open_session_pool(settings) as pool, open_event_broker(settings.database_url) as event_broker:
            with schedule_cleanup(pool, CoverStorage(settings.media_directory)):
                yield {"settings": settings, "mailer": mailer, "pool": pool, "event_broker": event_broker}

    app = create_api(open_resources)
    if settings.web_directory is not None:
        mount_web_build(app, settings.web_directory)

    # The last one added is the outermost, so error responses also get CORS headers.
    app.add_middleware(PayloadTooLargeMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Retry-After"],
    )
    return app


def create_production_app() -> FastAPI:
    """The factory that each `deckle serve` worker calls."""
    settings = Settings()
    app = create_app(settings, SmtpMailer(settings))
    # A large push or pull triggers full collections, which would otherwise traverse every imported module each time.
    gc.freeze()
    return app
