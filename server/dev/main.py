"""The development server: it creates and migrates its database, and prints emails instead of sending them."""

import asyncio
from pathlib import Path
from typing import Annotated

import asyncpg
from pydantic import SecretStr
from pydantic_settings import NoDecode
from sqlalchemy import make_url

from deckle.app import create_app
from deckle.database import CONNECT_TIMEOUT_SECONDS
from deckle.migrations.runner import migrate_database
from deckle.serve import run_server
from deckle.settings import Settings

TEST_LOGIN_EMAIL = "reader@example.com"


class DevSettings(Settings):
    """Defaults for a developer's machine. The environment overrides each of them."""

    # Every interface, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    port: int = 8000
    database_url: str = "postgresql://127.0.0.1:5432/deckle_dev"
    jwt_secret: SecretStr = SecretStr("deckle-development-server-signing-key")
    smtp_host: str = "unused"
    smtp_sender: str = "unused"
    media_directory: Path = Path(__file__).parents[1] / "media"
    # Metro's origin varies with the machine's LAN address and with which port is free.
    cors_origins: Annotated[list[str], NoDecode] = ["*"]  # noqa: RUF012
    code_resend_interval_seconds: int = 5
    ip_hourly_request_limit: int = 1000


class ConsoleMailer:
    async def send_message(self, *, recipient: str, subject: str, body: str) -> None:
        print(f"\nTo: {recipient}\nSubject: {subject}\n\n{body}", flush=True)


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        connection = await asyncpg.connect(database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS)
        quoted_name = await connection.fetchval("SELECT quote_ident($1)", make_url(database_url).database)
        await connection.execute(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
    await connection.close()


def main() -> None:
    settings = DevSettings()
    try:
        asyncio.run(create_database_if_missing(settings.database_url))
    except (OSError, asyncpg.PostgresError) as error:
        # Exit status 0 keeps the app's dev server running: it needs this API only for accounts.
        print(
            f"The API is off: start PostgreSQL at {make_url(settings.database_url)}, or set DATABASE_URL to "
            f"postgresql://USER:PASSWORD@HOST/deckle_dev with a role that can create it ({type(error).__name__})."
        )
        return

    migrate_database(settings)
    print(f"Test login: {TEST_LOGIN_EMAIL}, or any other address. Sign-in codes are printed here.", flush=True)
    run_server(create_app(settings, ConsoleMailer()), host=settings.host, port=settings.port)


if __name__ == "__main__":
    main()
