from typing import Annotated

from fastapi import APIRouter, Query

from deckle.catalog import service
from deckle.catalog.errors import BookNotFoundError
from deckle.catalog.schemas import CatalogBook, CatalogBookList, Isbn13
from deckle.dependencies import DatabaseDep
from deckle.errors import InvalidRequestError, describe_errors

router = APIRouter(prefix="/catalog", tags=["catalog"], responses=describe_errors(InvalidRequestError))


@router.get("/search", operation_id="searchCatalog")
async def search_catalog(
    query: Annotated[str, Query(alias="q", min_length=1, max_length=200)],
    database: DatabaseDep,
    limit: Annotated[int, Query(ge=1, le=50)] = 25,
) -> CatalogBookList:
    """Search by title, author or ISBN. Each word matches as a prefix, ignoring case, accents and hyphens."""
    return CatalogBookList(books=await service.search_books(database, query, limit))


@router.get("/isbn/{isbn13}", operation_id="getBookByIsbn", responses=describe_errors(BookNotFoundError))
async def get_book_by_isbn(isbn13: Isbn13, database: DatabaseDep) -> CatalogBook:
    """Return the edition with this ISBN. Hyphens and ISBN-10 are also accepted."""
    return await service.get_book(database, isbn13)


@router.get("/discover", operation_id="discoverBooks")
async def discover_books(
    genre: Annotated[str | None, Query(max_length=200)] = None,
    publisher: Annotated[str | None, Query(max_length=200)] = None,
) -> CatalogBookList:
    """List every small-press book that matches the given filters, ignoring case and accents."""
    return CatalogBookList(books=service.discover_books(genre, publisher))
