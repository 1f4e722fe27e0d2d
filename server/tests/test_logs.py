from tests.support.device import get_error
from tests.support.factories import create_record
from tests.support.polling import wait_until
from tests.support.postgres import open_sql_connection

PRIVATE_TEXT = "confidential"


def test_logs_hold_no_code_token_address_or_library_text(isolated_stack, isolated_device):
    log_path = isolated_device.server.log_path
    with isolated_device.open_live_updates():
        isolated_device.push_record(create_record(data={"title": PRIVATE_TEXT}))
        isolated_device.request_push(create_record(data=PRIVATE_TEXT))
        isolated_device.client.get("/catalog/search", params={"q": PRIVATE_TEXT})
        isolated_device.client.get(f"/catalog/isbn/{PRIVATE_TEXT}")
        isolated_device.client.get(f"/{PRIVATE_TEXT}")
        isolated_device.pull_page()
    wait_until(lambda: "GET /sync/pull 200" in log_path.read_text())

    code = isolated_stack.inbox.get_code(isolated_device.email)
    private_values = [code, isolated_device.token, isolated_device.email, PRIVATE_TEXT]
    assert [value for value in private_values if value in log_path.read_text()] == []


def test_a_database_error_is_logged_without_the_row_that_it_quotes(isolated_stack, isolated_device):
    with open_sql_connection(isolated_stack.database_name) as database:
        database.execute("ALTER TABLE records ADD CHECK (false)")

    response = isolated_device.request_push(create_record(data={"title": PRIVATE_TEXT}))

    log = isolated_device.server.log_path.read_text()
    assert get_error(response) == (500, "internal_error")
    assert "Unhandled IntegrityError (SQLSTATE 23514)" in log
    assert PRIVATE_TEXT not in log
