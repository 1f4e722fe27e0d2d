from sqlalchemy.ext.asyncio import AsyncSession

from deckle.catalog import editions, small_press
from deckle.catalog.errors import BookNotFoundError
from deckle.catalog.isbn import parse_isbn_prefix
from deckle.catalog.normalization import create_match_key, split_words
from deckle.catalog.ranking import rank_books
from deckle.catalog.schemas import CatalogBook


async def search_books(database: AsyncSession, query: str, limit: int) -> list[CatalogBook]:
    """Search the small-press list and the loaded editions. Small-press books precede equally good matches."""
    if isbn_prefix := parse_isbn_prefix(query):
        return (await _find_by_isbn_prefix(database, isbn_prefix))[:limit]

    terms = split_words(query)
    if not terms:
        return []
    candidates = small_press.find_by_terms(terms) + await editions.find_by_terms(database, terms)
    return rank_books(candidates, terms)[:limit]


async def get_book(database: AsyncSession, isbn13: str) -> CatalogBook:
    books = await _find_by_isbn_prefix(database, isbn13)
    if not books:
        raise BookNotFoundError
    return books[0]


def discover_books(genre: str | None, publisher: str | None) -> list[CatalogBook]:
    """Return the small-press books with `genre` and `publisher`. An empty or None filter matches every book."""
    books = list(small_press.load_books())
    if genre:
        books = [book for book in books if create_match_key(genre) in map(create_match_key, book.genres)]
    if publisher:
        books = [book for book in books if create_match_key(publisher) == create_match_key(book.publisher or "")]
    return books


async def _find_by_isbn_prefix(database: AsyncSession, prefix: str) -> list[CatalogBook]:
    books_by_isbn = {book.isbn13: book for book in small_press.find_by_isbn_prefix(prefix)}
    for book in await editions.find_by_isbn_prefix(database, prefix):
        books_by_isbn.setdefault(book.isbn13, book)
    return list(books_by_isbn.values())
