import logging
import time
import traceback

from sqlalchemy.exc import DBAPIError
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from deckle.error_handlers import create_error_response
from deckle.errors import InternalError, PayloadTooLargeError

logger = logging.getLogger("deckle.request")


def _log_exception(error: Exception) -> None:
    description = type(error).__name__
    if isinstance(error, DBAPIError):
        description += f" (SQLSTATE {getattr(error.orig, 'sqlstate', None)})"
    logger.error("Unhandled %s\n%s", description, "".join(traceback.format_tb(error.__traceback__)))


class RequestLogMiddleware:
    """Logs each request and each unhandled exception without any value that a client sent.

    It logs the route template instead of the URL, which holds search text and ISBNs, and omits exception messages,
    which can quote a database row.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            _log_exception(error)
            if status_code is None:
                await create_error_response(InternalError())(scope, receive, send_and_record_status)

        route_template = getattr(scope.get("route"), "path", "-")
        duration_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.0f ms", scope["method"], route_template, status_code, duration_ms)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of `max_body_size`, which bypasses exception handlers, with an `ErrorResponse`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == PayloadTooLargeError.status_code:
                is_replaced = True
                await create_error_response(PayloadTooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


class HtmlRevalidationMiddleware:
    """Makes browsers revalidate `index.html`, whose cached copy would name scripts that a newer build has replaced."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                if headers.get("Content-Type", "").startswith("text/html"):
                    headers["Cache-Control"] = "no-cache"
            await send(message)

        await self.app(scope, receive, send_with_cache_control)
