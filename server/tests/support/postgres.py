"""Temporary databases on the PostgreSQL server at `DATABASE_URL`. The database that the URL names is never touched."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

from deckle.migrations.runner import migrate_database
from deckle.settings import DatabaseSettings

DEFAULT_SERVER_URL = "postgresql://127.0.0.1:5432"
MAINTENANCE_DATABASE_NAME = "postgres"


@dataclass(frozen=True)
class SqlConnection:
    """A blocking wrapper around an asyncpg connection."""

    runner: asyncio.Runner
    connection: "asyncpg.Connection[asyncpg.Record]"

    def execute(self, query: str, *arguments: object) -> None:
        self.runner.run(self.connection.execute(query, *arguments))

    def fetch_value(self, query: str, *arguments: object) -> Any:
        return self.runner.run(self.connection.fetchval(query, *arguments))


def get_database_url(database_name: str) -> str:
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return server_url.set(drivername="postgresql", database=database_name).render_as_string(hide_password=False)


@contextmanager
def open_sql_connection(database_name: str = MAINTENANCE_DATABASE_NAME) -> Iterator[SqlConnection]:
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        connection = runner.run(asyncpg.connect(get_database_url(database_name)))
        try:
            yield SqlConnection(runner, connection)
        finally:
            runner.run(connection.close())


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the name of a new, migrated database, and drop it afterwards."""
    name = f"deckle_test_{uuid4().hex}"
    with open_sql_connection() as admin:
        admin.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            migrate_database(DatabaseSettings(database_url=get_database_url(name)))
            yield name
        finally:
            admin.execute(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@contextmanager
def block_connections(database_name: str) -> Iterator[None]:
    """Simulate an outage of one temporary database."""
    with open_sql_connection() as admin:
        admin.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
        try:
            admin.execute(
                "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = $1 AND usename = user",
                database_name,
            )
            yield
        finally:
            admin.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")


@contextmanager
def restore_database_on_exit(database_name: str) -> Iterator[None]:
    """Back up a temporary database, and replace it with that backup when the context exits."""
    with open_sql_connection() as admin:
        with block_connections(database_name):
            admin.execute(f"CREATE DATABASE {database_name}_backup TEMPLATE {database_name}")
        try:
            yield
        finally:
            admin.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
            admin.execute(f"ALTER DATABASE {database_name}_backup RENAME TO {database_name}")


def count_blocked_queries(database_name: str) -> int:
    with open_sql_connection() as admin:
        query = "SELECT count(*) FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'"
        return int(admin.fetch_value(query, database_name))
