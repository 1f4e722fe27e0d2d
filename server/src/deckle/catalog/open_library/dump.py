"""Streams a dump file: one record per line, as the tab-separated type, key, revision, timestamp and JSON."""

import gzip
import json
import logging
import re
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Any

logger = logging.getLogger(__name__)

MAX_LINE_BYTES = 4 * 1024 * 1024
FORMAT_SAMPLE_LINES = 100
PROGRESS_INTERVAL_LINES = 500_000
KEY_PATTERN = re.compile(r"/[!-~]{1,100}")


class DumpReadError(Exception):
    """The file is unreadable, truncated or not the expected kind of dump."""


@dataclass(frozen=True)
class DumpRecord:
    type: str
    key: str
    fields: dict[str, Any]


class DumpReader:
    """Iterates over the records of a plain or gzip dump, and counts the malformed lines that it skips."""

    def __init__(self, path: Path, expected_types: tuple[str, ...]) -> None:
        self._path = path
        self._expected_types = expected_types
        self.malformed_count = 0

    def verify_format(self) -> None:
        """Raise `DumpReadError` unless one of the first lines is a record of an expected type."""
        records = map(_parse_line, islice(self._read_lines(), FORMAT_SAMPLE_LINES))
        if not any(record and record.type in self._expected_types for record in records):
            raise DumpReadError(f"{self._path} is not an Open Library dump of {' or '.join(self._expected_types)}.")

    def __iter__(self) -> Iterator[DumpRecord]:
        for line_number, line in enumerate(self._read_lines(), start=1):
            if line_number % PROGRESS_INTERVAL_LINES == 0:
                logger.info("%s: read %d lines", self._path.name, line_number)
            record = _parse_line(line)
            if record is None:
                self.malformed_count += 1
            elif record.type in self._expected_types:
                yield record

    def _read_lines(self) -> Iterator[bytes]:
        """Yield each line, truncated to `MAX_LINE_BYTES`."""
        try:
            with gzip.open(self._path) if self._path.suffix == ".gz" else self._path.open("rb") as file:
                is_line_start = True
                while chunk := file.readline(MAX_LINE_BYTES):
                    if is_line_start:
                        yield chunk
                    is_line_start = chunk.endswith(b"\n")
        except (OSError, EOFError, zlib.error) as error:
            raise DumpReadError(f"Cannot read {self._path}: {error}") from error


def _parse_line(line: bytes) -> DumpRecord | None:
    try:
        record_type, key, _revision, _last_modified, document = line.decode().split("\t", 4)
        fields = json.loads(document)
    except (ValueError, RecursionError):
        return None
    if not isinstance(fields, dict) or not KEY_PATTERN.fullmatch(key):
        return None
    return DumpRecord(record_type, key, fields)
