from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from deckle.auth.rate_limits import get_client_network
from tests.support.device import get_error
from tests.support.factories import create_wrong_code


@pytest.fixture(scope="module")
def limited_server(stack):
    with stack.run_server(CODE_RESEND_INTERVAL_SECONDS="", IP_HOURLY_REQUEST_LIMIT="2") as server:
        yield server


@pytest.fixture
def limited_device(create_device, limited_server, database):
    database.execute("DELETE FROM ip_request_counters")
    return create_device(server=limited_server)


def exhaust_code_attempts(device):
    """Request a code, fail it five times and return it."""
    code = device.receive_code()
    for _ in range(5):
        assert get_error(device.request_session(create_wrong_code(code))) == (400, "invalid_code")
    return code


def exhaust_daily_failures(device):
    for _ in range(4):
        exhaust_code_attempts(device)


def test_rejects_the_correct_code_after_five_failures(device):
    code = exhaust_code_attempts(device)

    assert get_error(device.request_session(code)) == (429, "too_many_attempts")


def test_a_new_code_has_new_attempts(device):
    exhaust_code_attempts(device)

    assert device.request_session(device.receive_code()).status_code == 200


def test_counts_concurrent_attempts_across_processes(device, second_device):
    wrong_code = create_wrong_code(device.receive_code())

    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(lambda sender: sender.request_session(wrong_code), [device, second_device] * 6))

    assert Counter(response.json()["code"] for response in responses) == {"invalid_code": 5, "too_many_attempts": 7}


def test_sends_no_code_after_twenty_failures_in_a_day(device):
    exhaust_daily_failures(device)

    assert get_error(device.request_code()) == (429, "rate_limited")


def test_rejects_an_active_code_after_the_twentieth_failure(device):
    for _ in range(20):
        code = device.receive_code()
        device.request_session(create_wrong_code(code))

    assert get_error(device.request_session(code)) == (429, "rate_limited")


def test_daily_failure_limit_ends_with_its_window(device, database):
    exhaust_daily_failures(device)
    database.execute("UPDATE sign_in_challenges SET failure_window_ends_at = failure_window_ends_at - interval '24h'")

    assert device.request_session(device.receive_code()).status_code == 200


def test_rejects_a_resend_within_the_interval(limited_device):
    assert limited_device.request_code().json() == {"expiresInSeconds": 600, "resendAfterSeconds": 60}

    response = limited_device.request_code()

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"])


def test_allows_a_resend_after_the_interval(limited_device, database):
    limited_device.receive_code()
    database.execute("UPDATE sign_in_challenges SET sent_at = sent_at - interval '60 seconds'")

    assert limited_device.request_code().status_code == 200


def test_a_failed_delivery_does_not_start_the_resend_interval(limited_device, stack, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(stack.inbox, "is_accepting", False)
        assert limited_device.request_code().status_code == 503

    assert limited_device.request_code().status_code == 200


def test_ip_limit_counts_requests_to_every_process(limited_device, create_device):
    create_device().sign_in()

    assert get_error(limited_device.request_code()) == (429, "rate_limited")


def test_ip_limit_ends_with_its_window(limited_device, create_device, database):
    create_device().sign_in()
    database.execute("UPDATE ip_request_counters SET window_ends_at = window_ends_at - interval '1 hour'")

    assert limited_device.request_code().status_code == 200


def test_ip_limit_uses_the_address_forwarded_by_a_local_proxy(limited_device, create_device):
    create_device().sign_in()
    limited_device.client.headers["X-Forwarded-For"] = "203.0.113.7"

    assert limited_device.request_code().status_code == 200


@pytest.mark.parametrize(
    ("host", "expected"),
    [("203.0.113.7", "203.0.113.7"), ("::ffff:203.0.113.7", "203.0.113.7"), ("2001:db8::1:2", "2001:db8::/64")],
)
def test_groups_ip_addresses_by_subscriber(host, expected):
    assert get_client_network(host) == expected
