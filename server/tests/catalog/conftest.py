import asyncio
import gzip

import pytest

from deckle.catalog.open_library.loader import load_catalog
from deckle.settings import DatabaseSettings


@pytest.fixture
def write_dump(tmp_path, database):
    """Return a function that writes a gzip dump. Whatever the test loads is deleted afterwards."""

    def write_dump(name, lines):
        path = tmp_path / f"{name}.txt.gz"
        path.write_bytes(gzip.compress("\n".join(lines).encode()))
        return path

    yield write_dump
    database.execute("DELETE FROM catalog_editions")


@pytest.fixture
def load_dumps(stack, write_dump):
    def load_dumps(editions, references=()):
        reference_paths = [write_dump("references", references)] if references else []
        settings = DatabaseSettings(database_url=stack.database_url)
        return asyncio.run(load_catalog(settings, write_dump("editions", editions), reference_paths))

    return load_dumps
