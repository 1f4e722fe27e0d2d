import pytest

from deckle.catalog.isbn import parse_isbn
from tests.support.device import get_error


def get_books(client, path, **params):
    return client.get(f"/catalog/{path}", params=params).raise_for_status().json()["books"]


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("AN UNKINDNESS OF GHOSTS", "An Unkindness of Ghosts"),
        ("unkind gho", "An Unkindness of Ghosts"),
        ("solomon ghosts", "An Unkindness of Ghosts"),
        ("978-1-61775-588-0", "An Unkindness of Ghosts"),
        ("978161775588", "An Unkindness of Ghosts"),
        ("1617755885", "An Unkindness of Ghosts"),
        ("cartarescu", "Solenoid"),
        ("Sólenoid", "Solenoid"),
        ("kaaberbol", "The Boy in the Suitcase"),
        ("freeze frame", "The Freeze-Frame Revolution"),
        ("freezeframe", "The Freeze-Frame Revolution"),
        ("jaw-bone", "Jawbone"),
        ("ill tell you", "I'll Tell You in Person"),
    ],
)
def test_search_finds_a_book(client, query, expected_title):
    assert [book["title"] for book in get_books(client, "search", q=query)] == [expected_title]


@pytest.mark.parametrize("query", ["zzzzzz", " ", "%", "\0", "zzz' & !(b:*", "\\", "ﷺ" * 200, "字" * 200])
def test_search_without_a_match_is_empty(client, query):
    assert get_books(client, "search", q=query) == []


def test_search_respects_the_limit(client):
    assert len(get_books(client, "search", q="the", limit=3)) == 3


@pytest.mark.parametrize("params", [{}, {"q": ""}, {"q": "x" * 201}, {"q": "x", "limit": 51}])
def test_search_rejects_invalid_parameters(client, params):
    assert get_error(client.get("/catalog/search", params=params)) == (422, "invalid_request")


def test_returns_a_book_by_isbn(client):
    assert client.get("/catalog/isbn/9781617755880").json() == {
        "isbn13": "9781617755880",
        "title": "An Unkindness of Ghosts",
        "authors": ["Rivers Solomon"],
        "publisher": "Akashic Books",
        "publicationYear": 2017,
        "pageCount": 349,
        "genres": ["Science Fiction"],
        "publisherType": "indie",
    }


def test_an_unknown_isbn_is_not_found(client):
    assert get_error(client.get("/catalog/isbn/9780000000002")) == (404, "book_not_found")


def test_rejects_an_isbn_with_a_wrong_check_digit(client):
    assert get_error(client.get("/catalog/isbn/9781617755881")) == (422, "invalid_request")


def test_discover_lists_every_book_with_a_unique_valid_isbn(client):
    isbns = [book["isbn13"] for book in get_books(client, "discover")]

    assert len(isbns) == len({isbn for isbn in isbns if parse_isbn(isbn) == isbn}) == 399


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [({"genre": "science fiction"}, 51), ({"publisher": "Drawn & Quarterly"}, 13), ({"genre": "Fiction"}, 0)],
)
def test_discover_applies_a_filter(client, filters, expected_count):
    assert len(get_books(client, "discover", **filters)) == expected_count


def test_discover_combines_filters(client):
    books = get_books(client, "discover", genre="Science Fiction", publisher="Akashic Books")

    assert [book["title"] for book in books] == ["An Unkindness of Ghosts", "The Dewey Decimal System"]
