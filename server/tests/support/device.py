import hashlib
import json
from contextlib import contextmanager

import httpx
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.polling import TIMEOUT_SECONDS


class Device:
    """One installation of the app. `request_*` methods return the raw response; the others expect success."""

    def __init__(self, server, inbox, email):
        self.server = server
        self.inbox = inbox
        self.email = email
        self.client = httpx.Client(base_url=server.url, timeout=TIMEOUT_SECONDS, trust_env=False)
        self.token = None
        self.account_id = None

    def request_code(self):
        return self.client.post("/auth/code", json={"email": self.email})

    def receive_code(self):
        self.request_code().raise_for_status()
        return self.inbox.get_code(self.email)

    def request_session(self, code):
        return self.client.post("/auth/session", json={"email": self.email, "code": code})

    def sign_in(self):
        body = self.request_session(self.receive_code()).raise_for_status().json()
        self.token, self.account_id = body["token"], body["account"]["id"]
        self.client.headers["Authorization"] = f"Bearer {self.token}"
        return self

    def request_push(self, *records, **fields):
        # Unlike httpx's encoder, json.dumps can write lone surrogates and NaN.
        content = json.dumps({"records": records, **fields})
        return self.client.post("/sync/push", content=content, headers={"Content-Type": "application/json"})

    def push_records(self, *records, **fields):
        return self.request_push(*records, **fields).raise_for_status().json()

    def push_record(self, record, **fields):
        """Return the record's result."""
        return self.push_records(record, **fields)["results"][0]

    def request_pull(self, **params):
        return self.client.get("/sync/pull", params=params)

    def pull_page(self, **params):
        return self.request_pull(**params).raise_for_status().json()

    def pull_records(self, **params):
        return self.pull_page(**params)["records"]

    def request_cover_upload(self, content, book_id="book-1", content_hash=None, **params):
        params["hash"] = content_hash or compute_sha256(content)
        return self.client.put(f"/covers/{book_id}", params=params, files={"file": ("cover.jpg", content)})

    def upload_cover(self, content):
        return self.request_cover_upload(content).raise_for_status().json()

    def request_cover(self, book_id="book-1", **params):
        return self.client.get(f"/covers/{book_id}", params=params)

    @contextmanager
    def open_websocket(self, first_message=None):
        with connect(self.server.websocket_url, proxy=None, open_timeout=TIMEOUT_SECONDS) as websocket:
            websocket.send(first_message or json.dumps({"type": "authenticate", "token": self.token}))
            yield websocket

    @contextmanager
    def open_live_updates(self):
        with self.open_websocket() as websocket:
            assert receive_message(websocket) == {"type": "ready"}
            yield websocket

    def sign_out(self):
        self.client.delete("/auth/session").raise_for_status()

    def delete_account(self):
        self.client.delete("/account").raise_for_status()


def compute_sha256(content):
    return hashlib.sha256(content).hexdigest()


def get_error(response):
    return (response.status_code, response.json()["code"])


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_until_closed(websocket):
    """Return the remaining messages and the close code."""
    messages = []
    try:
        while True:
            messages.append(receive_message(websocket))
    except ConnectionClosed as closed:
        return (messages, closed.rcvd.code)
