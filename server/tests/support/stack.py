"""Production server processes with a temporary database, media directory and SMTP listener."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from deckle.settings import Settings
from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.postgres import create_temporary_database, get_database_url
from tests.support.smtp import Inbox, run_smtp_listener


@dataclass(frozen=True)
class Server:
    url: str
    log_path: Path

    @property
    def websocket_url(self) -> str:
        return f"{self.url.replace('http', 'ws', 1)}/sync/live"


@dataclass(frozen=True)
class Stack:
    database_name: str
    directory: Path
    inbox: Inbox
    jwt_secret: str

    @property
    def database_url(self) -> str:
        return get_database_url(self.database_name)

    @property
    def media_directory(self) -> Path:
        return self.directory / "media"

    def create_environment(self, **overrides: str) -> dict[str, str]:
        """Return the environment of a `deckle` process. An empty override restores the setting's default."""
        return {
            **{name: value for name, value in os.environ.items() if name.lower() not in Settings.model_fields},
            "DATABASE_URL": self.database_url,
            "JWT_SECRET": self.jwt_secret,
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(self.inbox.port),
            "SMTP_SENDER": "Deckle <sign-in@example.com>",
            "MEDIA_DIRECTORY": str(self.media_directory),
            "CODE_RESEND_INTERVAL_SECONDS": "0",
            "IP_HOURLY_REQUEST_LIMIT": "1000000",
            **overrides,
        }

    def run_command(self, *arguments: str, **overrides: str) -> subprocess.CompletedProcess[str]:
        """Run `deckle` to completion, with `overrides` in its environment."""
        command = [sys.executable, "-m", "deckle", *arguments]
        environment = self.create_environment(**overrides)
        return subprocess.run(command, env=environment, capture_output=True, text=True, timeout=TIMEOUT_SECONDS)

    @contextmanager
    def run_server(self, port: int = 0, worker_count: int = 1, /, **overrides: str) -> Iterator[Server]:
        """Run `deckle serve` with `overrides` in its environment, and yield once it is healthy."""
        port = find_free_port(port)
        server = Server(f"http://{LOOPBACK_HOST}:{port}", self.directory / f"server-{port}.log")
        command = [sys.executable, "-m", "deckle", "serve", f"--port={port}", f"--workers={worker_count}"]
        environment = self.create_environment(**overrides)
        with (
            server.log_path.open("w") as log_file,
            subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process,
        ):
            try:
                wait_until(lambda: process.poll() is not None or _is_healthy(server))
                if process.returncode is not None:
                    raise RuntimeError(f"deckle serve exited with {process.returncode}:\n{server.log_path.read_text()}")
                yield server
            finally:
                process.terminate()


@contextmanager
def create_stack() -> Iterator[Stack]:
    with (
        TemporaryDirectory(prefix="deckle-") as directory,
        create_temporary_database() as database_name,
        run_smtp_listener() as inbox,
    ):
        yield Stack(database_name, Path(directory), inbox, jwt_secret=secrets.token_hex(32))


def _is_healthy(server: Server) -> bool:
    try:
        return httpx.get(f"{server.url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False
