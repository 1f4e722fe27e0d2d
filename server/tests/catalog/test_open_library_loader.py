import pytest

from deckle.catalog.open_library.loader import LoadSummary
from tests.support.open_library import EXAMPLE_ISBN, create_author_line, create_edition_line, create_isbn, create_line


def get_example_book(client):
    return client.get(f"/catalog/isbn/{EXAMPLE_ISBN}").raise_for_status().json()


def test_the_command_loads_an_edition(stack, write_dump, client):
    edition_line = create_edition_line(
        isbn_13=["978-1-234-56789-7"],
        authors=[{"key": "/authors/OL1A"}],
        works=[{"key": "/works/OL1W"}],
        publishers=["Example Press"],
        publish_date="Mar 05, 2019",
        number_of_pages=312,
    )
    work_line = create_line("work", "/works/OL1W", subjects=["Fiction, fantasy, general"])

    stack.run_command(
        "load-catalog",
        f"--editions={write_dump('editions', [edition_line])}",
        f"--authors={write_dump('authors', [create_author_line()])}",
        f"--works={write_dump('works', [work_line])}",
    ).check_returncode()

    assert get_example_book(client) == {
        "isbn13": "9781234567897",
        "title": "Example",
        "authors": ["Zoé Writer"],
        "publisher": "Example Press",
        "publicationYear": 2019,
        "pageCount": 312,
        "genres": ["Fantasy"],
        "publisherType": "unknown",
    }


def test_the_command_refuses_the_wrong_kind_of_dump(stack, write_dump):
    path = write_dump("authors", [create_author_line()])

    result = stack.run_command("load-catalog", f"--editions={path}", f"--authors={path}")

    assert (result.returncode, result.stderr) == (1, f"{path} is not an Open Library dump of /type/edition.\n")


def test_the_command_reports_a_truncated_download(stack, write_dump):
    path = write_dump("all", [create_edition_line(), create_author_line()])
    path.write_bytes(path.read_bytes()[:-20])

    result = stack.run_command("load-catalog", f"--editions={path}", f"--authors={path}")

    assert result.returncode == 1
    assert result.stderr.startswith(f"Cannot read {path}")


@pytest.mark.parametrize("author", ["/authors/OL1A", {"key": "/authors/OL1A"}, {"author": {"key": "/authors/OL1A"}}])
def test_uses_the_authors_of_the_work_in_any_reference_form(load_dumps, client, author):
    work_line = create_line("work", "/works/OL1W", authors=[{}, author])

    load_dumps([create_edition_line(works=[{"key": "/works/OL1W"}])], [work_line, create_author_line()])

    assert get_example_book(client)["authors"] == ["Zoé Writer"]


@pytest.mark.parametrize(("location", "expected_authors"), [("/authors/OL1A", ["Zoé Writer"]), ("/authors/OL2A", [])])
def test_follows_a_redirect_unless_it_is_a_cycle(load_dumps, client, location, expected_authors):
    redirect_line = create_line("redirect", "/authors/OL2A", location=location)

    load_dumps([create_edition_line(authors=["/authors/OL2A"])], [redirect_line, create_author_line()])

    assert get_example_book(client)["authors"] == expected_authors


@pytest.mark.parametrize(
    ("fields", "name", "expected"),
    [
        ({"isbn_13": None, "isbn_10": ["123456789X"]}, "isbn13", EXAMPLE_ISBN),
        ({"title": " Cafe\u0301\0 \ud800 Days"}, "title", "Café Days"),
        ({"number_of_pages": 10**12}, "pageCount", None),
        ({"number_of_pages": "many"}, "pageCount", None),
        ({"publish_date": "c1987."}, "publicationYear", 1987),
        ({"publish_date": "19uu"}, "publicationYear", None),
        ({"publishers": [None, "GRAYWOLF PRESS"]}, "publisherType", "indie"),
        ({"authors": 7}, "authors", []),
    ],
)
def test_normalizes_an_irregular_field(load_dumps, client, fields, name, expected):
    load_dumps([create_edition_line(**fields)])

    assert get_example_book(client)[name] == expected


def test_counts_and_skips_unusable_lines(load_dumps):
    malformed_lines = ["no tabs", create_edition_line()[:-5], create_edition_line(notes="x" * 9_000_000)]
    incomplete_lines = [create_edition_line(title=None), create_edition_line(isbn_13=["9781234567890"])]

    summary = load_dumps([*malformed_lines, *incomplete_lines, create_edition_line()])

    assert summary == LoadSummary(loaded_count=1, skipped_count=2, malformed_count=3)


def test_the_last_edition_with_an_isbn_replaces_the_others(load_dumps, client):
    load_dumps([create_edition_line(title="First")])

    load_dumps([create_edition_line(title="Second"), create_edition_line(title="Third")])

    assert get_example_book(client)["title"] == "Third"


def test_loads_more_editions_than_one_batch(load_dumps, database):
    load_dumps([create_edition_line(isbn_13=[create_isbn(index)]) for index in range(2001)])

    assert database.fetch_value("SELECT count(*) FROM catalog_editions") == 2001
