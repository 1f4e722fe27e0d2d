"""The small-press list. The app bundles the same file, and the server searches it in memory."""

import json
from functools import cache
from importlib.resources import files

from deckle.catalog.normalization import create_match_key, extract_index_words
from deckle.catalog.schemas import CatalogBook


@cache
def load_books() -> tuple[CatalogBook, ...]:
    entries = json.loads(files("deckle.catalog").joinpath("small-press-books.json").read_bytes())
    return tuple(CatalogBook.model_validate({**entry, "publisherType": "indie"}) for entry in entries)


def find_by_isbn_prefix(prefix: str) -> list[CatalogBook]:
    return [book for book in load_books() if book.isbn13.startswith(prefix)]


def find_by_terms(terms: list[str]) -> list[CatalogBook]:
    """Return the books whose title starts with `terms`, or that have a word starting with each term."""
    query_key = "".join(terms)
    return [
        book
        for book, title_key, word_prefixes in _build_search_index()
        if title_key.startswith(query_key) or word_prefixes.issuperset(terms)
    ]


def is_small_press(publisher: str) -> bool:
    return create_match_key(publisher) in _get_publisher_keys()


@cache
def _build_search_index() -> list[tuple[CatalogBook, str, set[str]]]:
    return [(book, create_match_key(book.title), _get_word_prefixes(book)) for book in load_books()]


def _get_word_prefixes(book: CatalogBook) -> set[str]:
    words = extract_index_words(book.title, *book.authors)
    return {word[:length] for word in words for length in range(1, len(word) + 1)}


@cache
def _get_publisher_keys() -> frozenset[str]:
    return frozenset(create_match_key(book.publisher) for book in load_books() if book.publisher)
