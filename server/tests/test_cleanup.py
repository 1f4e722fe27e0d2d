import asyncio
from datetime import UTC, datetime

import pytest
from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED

from deckle.cleanup import schedule_cleanup
from deckle.covers.storage import CoverStorage
from deckle.database import AdvisoryLockId, open_session_pool
from deckle.settings import DatabaseSettings
from tests.support.device import compute_sha256
from tests.support.factories import create_jpeg, create_record, create_wrong_code
from tests.support.polling import TIMEOUT_SECONDS


def run_cleanup(stack):
    """Make the scheduler run its job now, and wait for it."""

    async def run_scheduled_job():
        async with open_session_pool(DatabaseSettings(database_url=stack.database_url)) as pool:
            with schedule_cleanup(pool, CoverStorage(stack.media_directory)) as scheduler:
                job_event = asyncio.Future()
                scheduler.add_listener(job_event.set_result, EVENT_JOB_EXECUTED | EVENT_JOB_ERROR)
                scheduler.get_jobs()[0].modify(next_run_time=datetime.now(UTC))
                return await asyncio.wait_for(job_event, TIMEOUT_SECONDS)

    assert asyncio.run(run_scheduled_job()).exception is None


def count_sessions(database, device):
    return database.fetch_value("SELECT count(*) FROM auth_sessions WHERE account_id = $1", device.account_id)


def count_challenges(database, device):
    return database.fetch_value("SELECT count(*) FROM sign_in_challenges WHERE email = $1", device.email)


def test_deletes_only_expired_sessions(stack, database, device):
    database.execute("UPDATE auth_sessions SET expires_at = 'yesterday' WHERE account_id = $1", device.account_id)
    device.sign_in()

    run_cleanup(stack)

    assert (count_sessions(database, device), device.request_pull().status_code) == (1, 200)


def test_does_nothing_while_another_process_holds_the_lock(stack, database, device):
    database.execute("UPDATE auth_sessions SET expires_at = 'yesterday' WHERE account_id = $1", device.account_id)
    database.execute("SELECT pg_advisory_lock($1)", AdvisoryLockId.CLEANUP.value)

    run_cleanup(stack)

    assert count_sessions(database, device) == 1


def test_deletes_only_expired_challenges(stack, database, create_device):
    expired_device, active_device = create_device(), create_device()
    expired_device.receive_code()
    database.execute("UPDATE sign_in_challenges SET sent_at = 'yesterday'")
    active_device.receive_code()

    run_cleanup(stack)

    assert (count_challenges(database, expired_device), count_challenges(database, active_device)) == (0, 1)


def test_keeps_the_failure_count_of_an_expired_code(stack, database, device):
    device.request_session(create_wrong_code(device.receive_code()))
    database.execute("UPDATE sign_in_challenges SET sent_at = 'yesterday'")

    run_cleanup(stack)

    assert count_challenges(database, device) == 1


@pytest.mark.parametrize(("window_end", "expected_count"), [("yesterday", 0), ("infinity", 1)])
def test_deletes_only_expired_ip_counters(stack, database, window_end, expected_count):
    database.execute("DELETE FROM ip_request_counters")
    database.execute(f"INSERT INTO ip_request_counters VALUES ('network', 1, '{window_end}')")

    run_cleanup(stack)

    assert database.fetch_value("SELECT count(*) FROM ip_request_counters") == expected_count


def test_deletes_old_checkpoints_except_the_newest(stack, database, device):
    checkpoints = [device.push_records()["checkpoint"] for _ in range(2)]
    database.execute("UPDATE checkpoints SET created_at = now() - interval '181 days'")

    run_cleanup(stack)

    assert [device.request_pull(checkpoint=checkpoint).status_code for checkpoint in checkpoints] == [409, 200]


@pytest.mark.parametrize("is_book_deleted", [False, True])
def test_deletes_only_old_covers_that_no_record_references(stack, database, device, is_book_deleted):
    replaced, referenced, recent = create_jpeg(b"replaced"), create_jpeg(b"referenced"), create_jpeg(b"recent")
    device.push_record(create_record(deleted=is_book_deleted, data={"coverHash": compute_sha256(referenced)}))
    device.upload_cover(replaced)
    device.upload_cover(referenced)
    database.execute("UPDATE covers SET uploaded_at = now() - interval '31 days'")
    device.upload_cover(recent)

    run_cleanup(stack)

    paths = (stack.media_directory / "covers" / device.account_id).iterdir()
    assert {path.read_bytes() for path in paths} == {referenced, recent}
