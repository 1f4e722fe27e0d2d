from concurrent.futures import ThreadPoolExecutor

from tests.support.device import get_error, receive_message, receive_until_closed
from tests.support.factories import create_jpeg, create_record
from tests.support.polling import wait_until
from tests.support.postgres import block_connections, count_blocked_queries
from tests.support.smtp import run_smtp_listener

TERMINATE_BLOCKED_QUERIES = """
SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


def test_answers_503_until_the_database_returns(isolated_stack, isolated_device):
    with block_connections(isolated_stack.database_name):
        assert get_error(isolated_device.client.get("/health")) == (503, "database_unavailable")
        assert get_error(isolated_device.request_pull()) == (503, "database_unavailable")

    assert isolated_device.request_pull().status_code == 200


def test_a_connection_lost_during_a_push_answers_503_and_stores_nothing(device, database, stack):
    database.execute("BEGIN; LOCK TABLE checkpoints")

    with ThreadPoolExecutor() as executor:
        push = executor.submit(device.request_push, create_record())
        wait_until(lambda: count_blocked_queries(stack.database_name) == 1)
        database.execute(f"{TERMINATE_BLOCKED_QUERIES}; COMMIT")

    assert get_error(push.result()) == (503, "database_unavailable")
    assert device.pull_records() == []


def test_live_updates_close_during_a_database_outage_and_resume_after_it(isolated_stack, isolated_device):
    with isolated_device.open_live_updates() as websocket, block_connections(isolated_stack.database_name):
        assert receive_until_closed(websocket) == ([], 1013)

    with isolated_device.open_live_updates() as websocket:
        # A new sign-in replaces the session, so the push comes from a session other than the WebSocket's.
        isolated_device.sign_in().push_record(create_record())

        assert receive_message(websocket) == {"type": "pull"}


def test_answers_503_when_smtp_refuses_the_message(create_device, stack, monkeypatch):
    monkeypatch.setattr(stack.inbox, "is_accepting", False)

    assert get_error(create_device().request_code()) == (503, "mail_unavailable")


def test_answers_503_when_smtp_is_down(create_device, stack):
    with run_smtp_listener() as inbox:
        stopped_listener_port = inbox.port

    with stack.run_server(SMTP_PORT=str(stopped_listener_port)) as server:
        assert get_error(create_device(server=server).request_code()) == (503, "mail_unavailable")


def test_answers_503_when_the_media_directory_is_not_writable(isolated_stack, isolated_device):
    isolated_stack.media_directory.write_text("A file in place of the directory")

    assert get_error(isolated_device.request_cover_upload(create_jpeg())) == (503, "media_unavailable")
