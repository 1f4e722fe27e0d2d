import pytest

from tests.support.open_library import create_author_line, create_edition_line, create_isbn


def search_titles(client, query):
    return [book["title"] for book in client.get("/catalog/search", params={"q": query}).json()["books"]]


@pytest.mark.parametrize(
    "query", ["qx", "QXYLO", "qxylophone eclair z", "writer éclair", "halflit", "half lit qx", "978-1-234"]
)
def test_search_finds_a_loaded_edition(load_dumps, client, query):
    title = "The Half-Lit Qxylophone Éclair"
    load_dumps([create_edition_line(title=title, authors=["/authors/OL1A"])], [create_author_line()])

    assert search_titles(client, query) == [title]


@pytest.mark.parametrize(("title", "query"), [("Мастер и Маргарита", "МАРГАР"), ("ノルウェイの森", "ノルウェイ")])
def test_search_finds_a_non_latin_title(load_dumps, client, title, query):
    load_dumps([create_edition_line(title=title)])

    assert search_titles(client, query) == [title]


def test_search_ranks_exact_title_then_author_then_title_prefix_then_words(load_dumps, client):
    editions = [
        create_edition_line(isbn_13=[create_isbn(1)], title="After Zephyrine"),
        create_edition_line(isbn_13=[create_isbn(2)], title="Zephyrine Returns"),
        create_edition_line(isbn_13=[create_isbn(3)], title="Poems", authors=["/authors/OL1A"]),
        create_edition_line(isbn_13=[create_isbn(4)], title="Zephyrine"),
    ]
    load_dumps(editions, [create_author_line("Zephyrine Writer")])

    assert search_titles(client, "zephyrine") == ["Zephyrine", "Poems", "Zephyrine Returns", "After Zephyrine"]


def test_search_finds_an_exact_title_among_many_partial_matches(load_dumps, client):
    editions = [create_edition_line(isbn_13=[create_isbn(index)], title=f"Zephyrine {index}") for index in range(300)]
    load_dumps([*editions, create_edition_line(title="Zephyrine")])

    assert search_titles(client, "zephyrine")[0] == "Zephyrine"


def test_search_lists_one_edition_of_a_work(load_dumps, client):
    load_dumps([create_edition_line(isbn_13=[create_isbn(index)], title="Zephyrine") for index in range(3)])

    assert search_titles(client, "zephyrine") == ["Zephyrine"]


def test_the_small_press_list_overrides_a_loaded_edition(load_dumps, client):
    load_dumps([create_edition_line(isbn_13=["9781617755880"])])

    assert search_titles(client, "9781617755880") == ["An Unkindness of Ghosts"]


def test_discover_excludes_loaded_editions(load_dumps, client):
    load_dumps([create_edition_line(publishers=["Example Press"])])

    assert client.get("/catalog/discover", params={"publisher": "Example Press"}).json() == {"books": []}
