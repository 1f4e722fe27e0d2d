import httpx
import pytest

from tests.support.polling import TIMEOUT_SECONDS

INDEX_HTML = "<title>Deckle</title>"


@pytest.fixture(scope="module")
def web_client(stack, tmp_path_factory):
    web_directory = tmp_path_factory.mktemp("web")
    (web_directory / "index.html").write_text(INDEX_HTML)
    (web_directory / "sqlite.wasm").write_bytes(b"\0asm")
    with (
        stack.run_server(WEB_DIRECTORY=str(web_directory)) as server,
        httpx.Client(base_url=server.url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        yield client


@pytest.mark.parametrize("path", ["/", "/book/0b9d6c1e", "/account"])
def test_a_navigation_to_an_app_route_gets_the_index_page(web_client, path):
    assert web_client.get(path, headers={"Accept": "text/html"}).text == INDEX_HTML


@pytest.mark.parametrize("path", ["/", "/book/0b9d6c1e", "/account"])
def test_a_cached_index_page_must_be_revalidated(web_client, path):
    assert web_client.get(path, headers={"Accept": "text/html"}).headers["Cache-Control"] == "no-cache"


def test_serves_an_asset_with_its_media_type(web_client):
    assert web_client.get("/sqlite.wasm").headers["Content-Type"] == "application/wasm"


def test_a_missing_asset_is_not_found(web_client):
    assert web_client.get("/missing.js").status_code == 404


def test_api_routes_take_precedence(web_client):
    assert web_client.get("/health", headers={"Accept": "text/html"}).json() == {"status": "ok"}
