from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from deckle.api import create_api
from deckle.cleanup import schedule_cleanup
from deckle.covers.storage import CoverStorage
from deckle.database import open_engine
from deckle.live_updates.broker import open_event_broker
from deckle.mailer import Mailer, SmtpMailer
from deckle.middleware import PayloadTooLargeMiddleware, RequestLogMiddleware
from deckle.settings import Settings


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    """Create the application. It starts without PostgreSQL, and answers 503 until it can connect."""

    @asynccontextmanager
    async def open_resources(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with open_engine(settings) as engine, open_event_broker(settings.database_url) as event_broker:
            with schedule_cleanup(engine, CoverStorage(settings.media_directory)):
                yield {"settings": settings, "mailer": mailer, "engine": engine, "event_broker": event_broker}

    app = create_api(open_resources)
    if settings.web_directory is not None:
        app.frontend("/", directory=settings.web_directory, fallback="index.html")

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
    return create_app(settings, SmtpMailer(settings))
