from typing import Any

import uvicorn
from fastapi import FastAPI

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 15
# Longer than the idle timeout of common proxies and clients, which would otherwise reuse a closing connection.
KEEPALIVE_TIMEOUT_SECONDS = 75

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"default": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["default"], "level": "WARNING"},
    "loggers": {"deckle": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}


def run_server(app: FastAPI | str, *, host: str, port: int, worker_count: int = 1) -> None:
    """Serve `app` until SIGINT or SIGTERM. With several workers, `app` must be the import string of a factory."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOG_CONFIG,
        # RequestLogMiddleware replaces this log, which would record search text.
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEPALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
