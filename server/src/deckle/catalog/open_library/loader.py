from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from itertools import chain, islice
from pathlib import Path
from typing import TypeVar

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from deckle.catalog.editions import upsert_books
from deckle.catalog.models import Edition
from deckle.catalog.open_library.dump import DumpReader
from deckle.catalog.open_library.parsing import (
    EDITION_TYPES,
    REFERENCE_TYPES,
    ParsedEdition,
    Reference,
    parse_edition,
    parse_reference,
)
from deckle.catalog.open_library.references import resolve_references, stage_references
from deckle.catalog.schemas import CatalogBook
from deckle.catalog.small_press import is_small_press
from deckle.database import open_engine
from deckle.settings import DatabaseSettings

BATCH_SIZE = 2000

T = TypeVar("T")


@dataclass
class LoadSummary:
    loaded_count: int = 0
    skipped_count: int = 0
    malformed_count: int = 0


async def load_catalog(settings: DatabaseSettings, editions_path: Path, reference_paths: list[Path]) -> LoadSummary:
    """Upsert the editions of `editions_path`, taking names and genres from the dumps in `reference_paths`.

    Each batch commits separately, so the API stays available and an interrupted load can be repeated.
    """
    edition_reader = DumpReader(editions_path, EDITION_TYPES)
    reference_readers = [DumpReader(path, REFERENCE_TYPES) for path in reference_paths]
    readers = [edition_reader, *reference_readers]
    for reader in readers:
        reader.verify_format()

    summary = LoadSummary()
    async with open_engine(settings) as engine, engine.connect() as connection:
        await stage_references(connection, _split_batches(map(parse_reference, chain(*reference_readers))))
        for records in _split_batches(edition_reader):
            editions = [edition for record in records if (edition := parse_edition(record))]
            await upsert_books(connection, await _resolve_books(connection, editions))
            await connection.commit()
            summary.loaded_count += len(editions)
            summary.skipped_count += len(records) - len(editions)

        # Also merges the GIN index's pending list, which every search would otherwise scan.
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        await connection.execute(text(f"VACUUM ANALYZE {Edition.__tablename__}"))

    summary.malformed_count = sum(reader.malformed_count for reader in readers)
    return summary


def _split_batches(items: Iterable[T]) -> Iterator[list[T]]:
    iterator = iter(items)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch


async def _resolve_books(connection: AsyncConnection, editions: list[ParsedEdition]) -> list[CatalogBook]:
    works = await resolve_references(connection, {edition.work_key for edition in editions if edition.work_key})
    editions = [_inherit_from_work(edition, works) for edition in editions]
    authors = await resolve_references(connection, {key for edition in editions for key in edition.author_keys})
    return [_create_book(edition, isbn13, authors) for edition in editions for isbn13 in edition.isbn13s]


def _inherit_from_work(edition: ParsedEdition, works: dict[str, Reference]) -> ParsedEdition:
    if edition.work_key not in works:
        return edition
    work = works[edition.work_key]
    return replace(edition, author_keys=edition.author_keys or work.author_keys, genres=edition.genres or work.genres)


def _create_book(edition: ParsedEdition, isbn13: str, authors: dict[str, Reference]) -> CatalogBook:
    author_names = [name for key in edition.author_keys if key in authors and (name := authors[key].name)]
    return CatalogBook(
        isbn13=isbn13,
        title=edition.title,
        authors=list(dict.fromkeys(author_names)),
        publisher=edition.publisher,
        publication_year=edition.publication_year,
        page_count=edition.page_count,
        genres=edition.genres,
        publisher_type="indie" if edition.publisher and is_small_press(edition.publisher) else "unknown",
    )
