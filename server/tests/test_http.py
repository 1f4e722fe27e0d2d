import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.support.device import get_error
from tests.support.polling import TIMEOUT_SECONDS

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_an_unknown_path_has_the_standard_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "No route matches the path."}


def test_an_unsupported_method_has_the_standard_error_body(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[" * 10_000], ids=["truncated", "binary", "nested"])
def test_rejects_malformed_json(client, content):
    assert get_error(client.post("/auth/code", content=content, headers=JSON_HEADERS)) == (422, "invalid_request")


def test_a_validation_error_names_the_field(client):
    assert client.post("/auth/code", json={}).json()["message"] == "body.email: Field required"


def test_refuses_an_oversized_body_before_it_is_sent(client):
    with closing(HTTPConnection(client.base_url.host, client.base_url.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST", "/sync/push", headers={**JSON_HEADERS, "Content-Length": str(10**9)})
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, "payload_too_large")


def test_refuses_an_oversized_body_without_a_content_length(client):
    chunks = (b" " * 1024 for _ in range(17))

    assert get_error(client.post("/auth/code", content=chunks, headers=JSON_HEADERS)) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("origin", "expected_status"), [("https://app.example.com", 200), ("https://example.org", 400)]
)
def test_preflight_allows_only_configured_origins(client, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
    }

    assert client.options("/covers/book-1", headers=headers).status_code == expected_status


def test_a_browser_can_read_an_error_response(client):
    response = client.post("/auth/code", json={"email": "x" * 20_000}, headers={"Origin": "https://app.example.com"})

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (413, "https://app.example.com")
