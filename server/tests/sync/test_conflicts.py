from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.factories import MINUTE_MS, create_record, get_time_ms
from tests.support.polling import wait_until
from tests.support.postgres import count_blocked_queries


def test_an_edit_reaches_the_other_device(device, second_device):
    device.push_record(create_record())
    cursor = second_device.pull_page()["cursor"]
    edit = create_record(updatedAt=2000, data={"rating": 4.25})

    result = device.push_record(edit)

    assert result == {"type": "book", "id": "book-1", "changeId": "change-1", "status": "accepted"}
    assert second_device.pull_records(since=cursor) == [edit]


def test_a_tombstone_outlives_an_older_edit(device, second_device):
    tombstone = create_record(updatedAt=3000, deleted=True)
    device.push_record(tombstone)

    second_device.push_record(create_record(updatedAt=2000))

    assert second_device.pull_records() == [tombstone]


def test_a_slow_clock_wins_with_one_added_millisecond(device, second_device):
    device.push_record(create_record(updatedAt=5000, changeId="z"))
    edit = create_record(updatedAt=5001, changeId="a")

    second_device.push_record(edit)

    assert device.pull_records() == [edit]


def test_accepts_a_clock_up_to_five_minutes_ahead(device):
    assert device.push_record(create_record(updatedAt=get_time_ms() + 5 * MINUTE_MS))["status"] == "accepted"


def test_rejects_a_clock_over_five_minutes_ahead(device):
    result = device.push_record(create_record(updatedAt=get_time_ms() + 7 * MINUTE_MS))

    assert (result["status"], result["reason"]) == ("rejected", "clock_ahead")
    assert device.pull_records() == []


def test_accepts_a_rejected_record_restamped_to_server_time(device):
    server_time = device.push_records(create_record(updatedAt=10**30))["serverTime"]

    assert device.push_record(create_record(updatedAt=server_time))["status"] == "accepted"


def test_a_late_upload_reaches_a_device_that_already_pulled(device, second_device):
    device.push_record(create_record(id="recent", updatedAt=get_time_ms()))
    cursor = device.pull_page()["cursor"]
    offline_edit = create_record(id="offline", updatedAt=get_time_ms() - 120 * MINUTE_MS)

    second_device.push_record(offline_edit)

    assert device.pull_records(since=cursor) == [offline_edit]


def test_a_pull_during_a_slow_commit_skips_nothing(device, second_device, database, stack):
    device.push_record(create_record(id="slow"))
    slow_edit, fast_edit = create_record(id="slow", updatedAt=2000), create_record(id="fast")
    database.execute("BEGIN")
    database.execute("SELECT FROM records WHERE account_id = $1 FOR UPDATE", device.account_id)

    with ThreadPoolExecutor() as executor:
        executor.submit(device.push_record, slow_edit)
        wait_until(lambda: count_blocked_queries(stack.database_name) == 1)
        fast_push = executor.submit(second_device.push_record, fast_edit)
        wait_until(lambda: fast_push.done() or count_blocked_queries(stack.database_name) == 2)
        cursor = device.pull_page()["cursor"]
        database.execute("COMMIT")

    assert device.pull_records(since=cursor) == [slow_edit, fast_edit]


@pytest.mark.parametrize("change_ids", [("B", "a"), ("a", "B")])
def test_equal_timestamps_pick_the_greater_change_id_by_code_point(device, change_ids):
    for change_id in change_ids:
        device.push_record(create_record(changeId=change_id))

    assert device.pull_records() == [create_record(changeId="a")]


def test_an_old_backup_gets_the_newer_record_and_its_own_change_id(device):
    newer_record = create_record(updatedAt=2000, changeId="newer", data={"title": "Edited"})
    device.push_record(newer_record)

    result = device.push_record(create_record(updatedAt=1000, changeId="older"))

    assert result == {"type": "book", "id": "book-1", "changeId": "older", "status": "stale", "record": newer_record}


def test_a_repeat_after_a_lost_response_changes_nothing(device):
    device.push_record(create_record())
    cursor = device.pull_page()["cursor"]

    assert device.push_record(create_record())["status"] == "accepted"
    assert device.pull_records(since=cursor) == []


def test_keeps_a_version_that_the_pushing_device_has_not_pulled(device, second_device):
    device.push_record(create_record())

    result = second_device.push_record(create_record(updatedAt=2000), cursor=0)

    assert (result["status"], result["reason"]) == ("rejected", "cursor_behind")
    assert device.pull_records() == [create_record()]


def test_one_push_with_several_versions_keeps_the_newest(device):
    body = device.push_records(*(create_record(updatedAt=updated_at) for updated_at in (1000, 3000, 2000)))

    assert [result["status"] for result in body["results"]] == ["accepted", "accepted", "stale"]
    assert device.pull_records() == [create_record(updatedAt=3000)]


def test_concurrent_pushes_to_two_processes_keep_the_newest(device, second_device):
    def push_version(updated_at):
        return (device, second_device)[updated_at % 2].push_record(create_record(updatedAt=updated_at))

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(push_version, range(40, 0, -1)))

    assert device.pull_records() == [create_record(updatedAt=40)]
