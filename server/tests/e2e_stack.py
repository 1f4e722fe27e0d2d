"""Runs production servers on a temporary database for the app's Playwright and contract tests, until a signal.

The inbox serves `GET /code?email=` as `{"code": "12345678"}` (404 if none was sent), and `GET /health` once every
server is healthy.
"""

import signal
import sys
from argparse import ArgumentParser, Namespace
from contextlib import ExitStack

import uvicorn
from fastapi import FastAPI, HTTPException

from tests.support.network import LOOPBACK_HOST
from tests.support.smtp import Inbox
from tests.support.stack import create_stack

EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/health")
    async def get_health() -> dict[str, str]:
        return {"status": "ok"}

    @app.get("/code")
    async def get_code(email: str) -> dict[str, str]:
        code = inbox.get_code(email)
        if code is None:
            raise HTTPException(404, f"No code was sent to {email}")
        return {"code": code}

    return app


def parse_arguments() -> Namespace:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--ports", type=int, nargs="+", required=True, help="one server process listens on each")
    parser.add_argument("--inbox-port", type=int, required=True)
    parser.add_argument("--cors-origin", action="append", default=[], help="may be repeated")
    return parser.parse_args()


def handle_exit_signal(_signal_number: int, _frame: object) -> None:
    # A signal sent to the process group arrives twice, because uv forwards it. The repeat must not abort the clean-up.
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, signal.SIG_IGN)
    sys.exit(0)


def main() -> None:
    arguments = parse_arguments()
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, handle_exit_signal)

    with create_stack() as stack, ExitStack() as servers:
        for port in arguments.ports:
            server = servers.enter_context(stack.run_server(port, CORS_ORIGINS=",".join(arguments.cors_origin)))
            print(f"{server.url} logs to {server.log_path}", flush=True)
        uvicorn.run(create_inbox_app(stack.inbox), host=LOOPBACK_HOST, port=arguments.inbox_port, log_level="warning")


if __name__ == "__main__":
    main()
