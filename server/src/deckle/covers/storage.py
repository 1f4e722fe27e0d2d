import asyncio
import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from deckle.covers.errors import MediaUnavailableError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CoverKey:
    account_id: UUID
    book_id: str
    content_hash: str


@contextmanager
def _translate_os_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("MEDIA_DIRECTORY operation failed: %s", error.strerror)
        raise MediaUnavailableError from error


class CoverStorage:
    """Cover files, at `<media_directory>/covers/<account_id>/<book_id>.<content_hash>.jpg`."""

    def __init__(self, media_directory: Path) -> None:
        self._root_directory = media_directory / "covers"

    async def read_file(self, key: CoverKey) -> bytes | None:
        """Return the file's content, or None if it does not exist."""
        with _translate_os_errors(), suppress(FileNotFoundError):
            async with aiofiles.open(self._get_path(key), "rb") as file:
                return await file.read()
        return None

    async def write_file(self, key: CoverKey, content: bytes) -> None:
        """Write atomically: a concurrent reader or a crash never observes a partial file."""
        path = self._get_path(key)
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        with _translate_os_errors():
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            try:
                async with aiofiles.open(temporary_path, "wb") as file:
                    await file.write(content)
                    await file.flush()
                    await asyncio.to_thread(os.fsync, file.fileno())
                await aiofiles.os.replace(temporary_path, path)
            finally:
                with suppress(FileNotFoundError):
                    await aiofiles.os.remove(temporary_path)

    async def delete_file(self, key: CoverKey) -> None:
        with _translate_os_errors(), suppress(FileNotFoundError):
            await aiofiles.os.remove(self._get_path(key))

    async def delete_account_files(self, account_id: UUID) -> None:
        with _translate_os_errors(), suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._root_directory / str(account_id))

    def _get_path(self, key: CoverKey) -> Path:
        return self._root_directory / str(key.account_id) / f"{key.book_id}.{key.content_hash}.jpg"
