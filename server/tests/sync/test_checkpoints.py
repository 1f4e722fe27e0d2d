from tests.support.device import get_error
from tests.support.factories import create_jpeg, create_record
from tests.support.postgres import restore_database_on_exit


def test_a_pull_returns_the_checkpoint_of_the_newest_push(device, second_device):
    device.push_records(create_record())
    checkpoint = second_device.push_records(create_record(id="book-2"))["checkpoint"]

    assert device.pull_page()["checkpoint"] == checkpoint


def test_an_older_checkpoint_stays_valid(device, second_device):
    checkpoint = device.push_records(create_record())["checkpoint"]
    second_device.push_records(create_record(id="book-2"))

    assert device.request_pull(checkpoint=checkpoint).status_code == 200


def test_a_push_with_an_unknown_checkpoint_stores_nothing(device):
    assert get_error(device.request_push(create_record(), checkpoint="unknown")) == (409, "unknown_checkpoint")
    assert device.pull_records() == []


def test_a_cover_upload_with_an_unknown_checkpoint_stores_nothing(device):
    assert get_error(device.request_cover_upload(create_jpeg(), checkpoint="unknown")) == (409, "unknown_checkpoint")
    assert device.request_cover().status_code == 404


def test_a_restore_that_lost_only_a_cover_is_detected(isolated_stack, isolated_device):
    isolated_device.push_records(create_record())
    with restore_database_on_exit(isolated_stack.database_name):
        checkpoint = isolated_device.upload_cover(create_jpeg())["checkpoint"]

    assert get_error(isolated_device.request_pull(checkpoint=checkpoint)) == (409, "unknown_checkpoint")


def test_a_restore_is_detected_after_sequence_numbers_are_reused(isolated_stack, isolated_device):
    with restore_database_on_exit(isolated_stack.database_name):
        checkpoint = isolated_device.push_records(create_record(id="lost"))["checkpoint"]
    isolated_device.push_records(create_record(id="after-restore"))

    assert get_error(isolated_device.request_pull(since=1, checkpoint=checkpoint)) == (409, "unknown_checkpoint")


def test_a_full_upload_recovers_what_a_restore_lost(isolated_stack, isolated_device):
    backed_up_record, lost_record = create_record(id="backed-up"), create_record(id="lost")
    isolated_device.push_record(backed_up_record)
    with restore_database_on_exit(isolated_stack.database_name):
        isolated_device.push_record(lost_record)
    assert isolated_device.pull_records() == [backed_up_record]

    isolated_device.push_records(backed_up_record, lost_record)

    assert isolated_device.pull_records() == [backed_up_record, lost_record]
