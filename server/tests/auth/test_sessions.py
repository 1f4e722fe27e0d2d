import secrets

import jwt
import pytest

from tests.support.device import get_error
from tests.support.factories import create_record

PROTECTED_ROUTES = [
    ("GET", "/sync/pull"),
    ("POST", "/sync/push"),
    ("GET", "/covers/book-1"),
    ("PUT", "/covers/book-1"),
    ("DELETE", "/auth/session"),
    ("DELETE", "/account"),
]


def replace_token(device, secret, algorithm="HS256", **claim_overrides):
    key = jwt.Key.from_secret(secret, algorithm) if secret else None
    claims = jwt.decode(device.token, options={"verify_signature": False}) | claim_overrides
    device.client.headers["Authorization"] = f"Bearer {jwt.encode(claims, key, algorithm)}"


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_requires_a_token(client, method, path):
    assert get_error(client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize("authorization", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic YTpi"])
def test_rejects_a_malformed_token(client, authorization):
    assert get_error(client.get("/sync/pull", headers={"Authorization": authorization})) == (401, "unauthorized")


def test_rejects_a_token_signed_with_another_secret(device):
    replace_token(device, secrets.token_hex(32))

    assert get_error(device.request_pull()) == (401, "unauthorized")


def test_rejects_an_unsigned_token(device):
    replace_token(device, None, algorithm="none")

    assert get_error(device.request_pull()) == (401, "unauthorized")


def test_rejects_a_session_id_paired_with_another_account(device, other_account_device, stack):
    replace_token(device, stack.jwt_secret, sub=other_account_device.account_id)

    assert get_error(device.request_pull()) == (401, "unauthorized")


def test_sign_out_revokes_the_token(device):
    device.sign_out()

    assert get_error(device.request_pull()) == (401, "unauthorized")


def test_sign_out_leaves_the_library_to_other_devices(device, second_device):
    device.push_record(create_record())

    device.sign_out()

    assert second_device.pull_records() == [create_record()]


def test_rejects_an_expired_session(device, database):
    database.execute("UPDATE auth_sessions SET expires_at = 'yesterday' WHERE account_id = $1", device.account_id)

    assert get_error(device.request_pull()) == (401, "unauthorized")


def test_a_request_extends_the_session(device, database):
    database.execute(
        "UPDATE auth_sessions SET expires_at = now() + interval '1 day' WHERE account_id = $1", device.account_id
    )

    device.pull_page()

    query = "SELECT expires_at > now() + interval '179 days' FROM auth_sessions WHERE account_id = $1"
    assert database.fetch_value(query, device.account_id) is True
