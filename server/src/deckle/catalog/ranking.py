from enum import IntEnum, auto

from deckle.catalog.normalization import create_match_key, extract_index_words
from deckle.catalog.schemas import CatalogBook


class MatchRank(IntEnum):
    """Kinds of match, best first."""

    EXACT_TITLE = auto()
    AUTHOR_NAME = auto()
    TITLE_PREFIX = auto()
    WORD_PREFIXES = auto()


def rank_books(candidates: list[CatalogBook], terms: list[str]) -> list[CatalogBook]:
    """Sort `candidates` by `MatchRank`, keeping the first edition of each title and authors. Ties keep their order."""
    books_by_work: dict[tuple[str, str], CatalogBook] = {}
    for book in candidates:
        books_by_work.setdefault((create_match_key(book.title), create_match_key(" ".join(book.authors))), book)
    return sorted(books_by_work.values(), key=lambda book: _get_match_rank(book, terms))


def _get_match_rank(book: CatalogBook, terms: list[str]) -> MatchRank:
    query_key = "".join(terms)
    title_key = create_match_key(book.title)
    if title_key == query_key:
        return MatchRank.EXACT_TITLE
    if extract_index_words(*book.authors).issuperset(terms):
        return MatchRank.AUTHOR_NAME
    if title_key.startswith(query_key):
        return MatchRank.TITLE_PREFIX
    return MatchRank.WORD_PREFIXES
