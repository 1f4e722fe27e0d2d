import asyncio

from alembic import context
from sqlalchemy import Connection, func, select

# Importing a models module registers its tables in Base.metadata.
import deckle.account.models
import deckle.auth.models
import deckle.catalog.models
import deckle.covers.models
import deckle.sync.models  # noqa: F401
from deckle.database import AdvisoryLockId, Base, open_engine
from deckle.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    # Serializes the hosts of a deployment that all migrate at start-up.
    connection.execute(select(func.pg_advisory_xact_lock(AdvisoryLockId.MIGRATION.value)))
    context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
    context.run_migrations()


async def main() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    async with open_engine(settings) as engine, engine.begin() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(main())
