"""Stages authors, works and redirects in a temporary table, because the dumps are unsorted and exceed memory."""

from collections.abc import Collection, Iterable

from sqlalchemy import Column, MetaData, Table, Text, any_, literal, select, text
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from deckle.catalog.open_library.parsing import Reference
from deckle.database import CODE_POINT_TEXT

MAX_REDIRECT_COUNT = 5

reference_table = Table(
    "open_library_references",
    MetaData(),
    Column("key", CODE_POINT_TEXT, primary_key=True),
    Column("name", Text),
    Column("author_keys", ARRAY(Text), nullable=False),
    Column("genres", ARRAY(Text), nullable=False),
    Column("redirect_key", Text),
    prefixes=["TEMPORARY"],
)


async def stage_references(connection: AsyncConnection, batches: Iterable[list[Reference]]) -> None:
    """Create and fill the table, which PostgreSQL drops when `connection` closes."""
    await connection.run_sync(reference_table.create)
    for batch in batches:
        await connection.execute(insert(reference_table).on_conflict_do_nothing(), [vars(item) for item in batch])
        await connection.commit()
    # Autovacuum does not analyze temporary tables.
    await connection.execute(text(f"ANALYZE {reference_table.name}"))


async def resolve_references(
    connection: AsyncConnection, keys: Collection[str], redirect_limit: int = MAX_REDIRECT_COUNT
) -> dict[str, Reference]:
    """Map each of `keys` to its author or work, following redirects. Unknown keys and redirect cycles are omitted."""
    statement = select(reference_table).where(reference_table.c.key == any_(literal(list(keys), ARRAY(Text))))
    references = [Reference(**row) for row in (await connection.execute(statement)).mappings()]
    resolved = {item.key: item for item in references if item.redirect_key is None}
    redirects = {item.key: item.redirect_key for item in references if item.redirect_key is not None}
    if redirects and redirect_limit > 0:
        targets = await resolve_references(connection, redirects.values(), redirect_limit - 1)
        resolved |= {key: targets[target_key] for key, target_key in redirects.items() if target_key in targets}
    return resolved
