from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.device import compute_sha256, get_error
from tests.support.factories import create_wrong_code


@pytest.fixture
def new_device(create_device):
    return create_device()


def test_signs_in_with_the_emailed_code(new_device):
    response = new_device.request_session(new_device.receive_code())

    assert response.json()["account"]["email"] == new_device.email


def test_sends_the_code_from_the_configured_sender(new_device, stack):
    new_device.request_code()

    message = stack.inbox.message_by_recipient[new_device.email]
    assert (message["From"], message["Subject"]) == ("Deckle <sign-in@example.com>", "Your Deckle sign-in code")


def test_accepts_a_code_that_another_process_sent(new_device, create_device, second_server):
    code = new_device.receive_code()

    assert create_device(new_device.email, second_server).request_session(code).status_code == 200


def test_compares_addresses_in_lower_case(device, create_device):
    assert create_device(device.email.upper()).sign_in().account_id == device.account_id


def test_answers_known_and_unknown_addresses_identically(device, new_device):
    known, unknown = device.request_code(), new_device.request_code()

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_creates_no_account_before_the_code_is_verified(new_device, database):
    new_device.receive_code()

    assert database.fetch_value("SELECT count(*) FROM accounts WHERE email = $1", new_device.email) == 0


def test_rejects_a_wrong_code(new_device):
    response = new_device.request_session(create_wrong_code(new_device.receive_code()))

    assert get_error(response) == (400, "invalid_code")


def test_rejects_the_code_of_another_address(new_device, create_device):
    response = create_device().request_session(new_device.receive_code())

    assert get_error(response) == (400, "code_expired")


def test_accepts_a_code_once_under_concurrent_use(new_device):
    code = new_device.receive_code()

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(new_device.request_session, [code] * 4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_rejects_a_code_after_ten_minutes(new_device, database):
    code = new_device.receive_code()
    database.execute(
        "UPDATE sign_in_challenges SET sent_at = sent_at - interval '10 minutes' WHERE email = $1", new_device.email
    )

    assert get_error(new_device.request_session(code)) == (400, "code_expired")


def test_resend_invalidates_the_previous_code(new_device):
    previous_code = new_device.receive_code()
    new_device.receive_code()

    assert get_error(new_device.request_session(previous_code)) == (400, "invalid_code")


def test_stores_neither_the_code_nor_its_unkeyed_hash(new_device, database):
    code = new_device.receive_code()

    row = database.fetch_value("SELECT row::text FROM sign_in_challenges AS row WHERE email = $1", new_device.email)
    assert code not in row
    assert compute_sha256(code.encode()) not in row


@pytest.mark.parametrize("email", ["reader", "a@example.com\r\nBcc: b@example.com", f"{'a' * 300}@example.com"])
def test_rejects_a_malformed_address(create_device, email):
    assert get_error(create_device(email).request_code()) == (422, "invalid_request")


@pytest.mark.parametrize("code", ["", "1234567", "123456789", "abcdefgh"])
def test_rejects_a_malformed_code(new_device, code):
    assert get_error(new_device.request_session(code)) == (422, "invalid_request")
