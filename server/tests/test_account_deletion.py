from concurrent.futures import ThreadPoolExecutor

from tests.support.device import get_error
from tests.support.factories import create_jpeg, create_record
from tests.support.polling import wait_until
from tests.support.postgres import count_blocked_queries


def find_tables_with_account(database, device):
    """Return every table in which some column holds the account's id or email address."""
    tables = database.fetch_value("SELECT array_agg(tablename) FROM pg_tables WHERE schemaname = 'public'")
    pattern = f"{device.account_id}|{device.email}"
    return {name for name in tables if database.fetch_value(f"SELECT 1 FROM {name} WHERE {name}::text ~ $1", pattern)}


def test_leaves_no_row(device, database):
    device.push_record(create_record())
    device.upload_cover(create_jpeg())
    assert len(find_tables_with_account(database, device)) == 6

    device.delete_account()

    assert find_tables_with_account(database, device) == set()


def test_leaves_no_file(device, stack):
    account_directory = stack.media_directory / "covers" / device.account_id
    device.upload_cover(create_jpeg())
    assert account_directory.exists()

    device.delete_account()

    assert not account_directory.exists()


def test_leaves_no_file_of_a_concurrent_upload(device, second_device, database, stack):
    database.execute("BEGIN; LOCK TABLE covers")

    with ThreadPoolExecutor() as executor:
        upload = executor.submit(device.request_cover_upload, create_jpeg())
        wait_until(lambda: count_blocked_queries(stack.database_name) == 1)
        executor.submit(second_device.delete_account)
        wait_until(lambda: count_blocked_queries(stack.database_name) == 2)
        database.execute("COMMIT")

    assert upload.result().status_code == 200
    assert not (stack.media_directory / "covers" / device.account_id).exists()


def test_revokes_the_token_of_every_device(device, second_device):
    device.delete_account()

    assert get_error(second_device.request_push(create_record())) == (401, "unauthorized")


def test_a_later_sign_in_creates_a_new_empty_account(device, create_device):
    device.push_record(create_record())
    device.delete_account()

    new_device = create_device(device.email).sign_in()

    assert new_device.account_id != device.account_id
    assert new_device.pull_records() == []
