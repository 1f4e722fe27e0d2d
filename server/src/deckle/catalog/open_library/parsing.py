"""Extracts facts from dump records, in which any field may be missing or of an unexpected type."""

import re
import unicodedata
from dataclasses import dataclass, field

from deckle.catalog.isbn import parse_isbn
from deckle.catalog.open_library.dump import KEY_PATTERN, DumpRecord
from deckle.catalog.open_library.genres import map_genres
from deckle.text import remove_unstorable_characters

EDITION_TYPES = ("/type/edition",)
REFERENCE_TYPES = ("/type/author", "/type/work", "/type/redirect")

MAX_TEXT_LENGTH = 500
MAX_AUTHOR_COUNT = 10
MAX_PAGE_COUNT = 20_000
YEAR_PATTERN = re.compile(r"(?<![0-9])(?:1[4-9]|20)[0-9]{2}(?![0-9])")


@dataclass(frozen=True)
class Reference:
    """A record that an edition refers to: an author, a work, or a redirect to either."""

    key: str
    name: str | None = None
    author_keys: list[str] = field(default_factory=list)
    genres: list[str] = field(default_factory=list)
    redirect_key: str | None = None


@dataclass(frozen=True)
class ParsedEdition:
    isbn13s: list[str]
    title: str
    publisher: str | None
    publication_year: int | None
    page_count: int | None
    genres: list[str]
    author_keys: list[str]
    work_key: str | None


def parse_reference(record: DumpRecord) -> Reference:
    fields = record.fields
    if record.type == "/type/author":
        return Reference(record.key, name=_parse_text(fields.get("name")) or _parse_text(fields.get("personal_name")))
    if record.type == "/type/work":
        return Reference(record.key, author_keys=_parse_author_keys(record), genres=_parse_genres(record))
    return Reference(record.key, redirect_key=_parse_key(fields.get("location")))


def parse_edition(record: DumpRecord) -> ParsedEdition | None:
    """Return None for an edition without a title or a valid ISBN."""
    fields = record.fields
    title = _parse_text(fields.get("title"))
    isbn_texts = _parse_texts(fields.get("isbn_13")) + _parse_texts(fields.get("isbn_10"))
    isbn13s = sorted({isbn13 for text in isbn_texts if (isbn13 := parse_isbn(text))})
    if title is None or not isbn13s:
        return None
    return ParsedEdition(
        isbn13s=isbn13s,
        title=title,
        publisher=next(iter(_parse_texts(fields.get("publishers"))), None),
        publication_year=_parse_year(fields.get("publish_date")),
        page_count=_parse_page_count(fields.get("number_of_pages")),
        genres=_parse_genres(record),
        author_keys=_parse_author_keys(record),
        work_key=next(iter(_parse_keys(fields.get("works"))), None),
    )


def _parse_text(value: object) -> str | None:
    if not isinstance(value, str):
        return None
    text = " ".join(remove_unstorable_characters(value).split())
    return unicodedata.normalize("NFC", text)[:MAX_TEXT_LENGTH] or None


def _parse_texts(value: object) -> list[str]:
    items = value if isinstance(value, list) else [value]
    return [text for item in items if (text := _parse_text(item))]


def _parse_key(value: object) -> str | None:
    """Accept `"/authors/OL1A"`, `{"key": ...}` and `{"author": {"key": ...}}`."""
    if isinstance(value, dict):
        return _parse_key(value.get("author") or value.get("key"))
    return value if isinstance(value, str) and KEY_PATTERN.fullmatch(value) else None


def _parse_keys(value: object) -> list[str]:
    items = value if isinstance(value, list) else [value]
    return [key for item in items if (key := _parse_key(item))]


def _parse_author_keys(record: DumpRecord) -> list[str]:
    return _parse_keys(record.fields.get("authors"))[:MAX_AUTHOR_COUNT]


def _parse_genres(record: DumpRecord) -> list[str]:
    return map_genres(_parse_texts(record.fields.get("genres")) + _parse_texts(record.fields.get("subjects")))


def _parse_year(value: object) -> int | None:
    match = YEAR_PATTERN.search(_parse_text(value) or "")
    return int(match.group()) if match else None


def _parse_page_count(value: object) -> int | None:
    return value if type(value) is int and 0 < value <= MAX_PAGE_COUNT else None
