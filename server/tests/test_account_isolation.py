from tests.support.device import compute_sha256, get_error, receive_until_closed
from tests.support.factories import create_jpeg, create_record


def test_cannot_read_the_records_of_another_account(device, other_account_device):
    device.push_record(create_record())

    assert other_account_device.pull_records() == []


def test_a_push_never_returns_the_record_of_another_account(device, other_account_device):
    device.push_record(create_record(updatedAt=2000))

    assert other_account_device.push_record(create_record(updatedAt=1000))["status"] == "accepted"


def test_cannot_change_the_records_of_another_account(device, other_account_device):
    device.push_record(create_record())

    other_account_device.push_record(create_record(updatedAt=2000, deleted=True))

    assert device.pull_records() == [create_record()]


def test_cannot_use_the_checkpoint_of_another_account(device, other_account_device):
    checkpoint = device.push_records(create_record())["checkpoint"]

    assert get_error(other_account_device.request_pull(checkpoint=checkpoint)) == (409, "unknown_checkpoint")


def test_cannot_read_the_cover_of_another_account(device, other_account_device):
    device.upload_cover(create_jpeg())

    response = other_account_device.request_cover(hash=compute_sha256(create_jpeg()))

    assert get_error(response) == (404, "cover_not_found")


def test_cannot_replace_the_cover_of_another_account(device, other_account_device):
    device.upload_cover(create_jpeg(b"original"))

    other_account_device.upload_cover(create_jpeg(b"replacement"))

    assert device.request_cover().content == create_jpeg(b"original")


def test_receives_no_live_updates_of_another_account(device, other_account_device):
    with other_account_device.open_live_updates() as websocket:
        device.push_record(create_record())
        other_account_device.sign_out()

        assert receive_until_closed(websocket) == ([], 4401)


def test_account_deletion_leaves_another_account_intact(device, other_account_device):
    device.push_record(create_record())
    device.upload_cover(create_jpeg())
    other_account_device.upload_cover(create_jpeg())

    other_account_device.delete_account()

    assert (device.pull_records(), device.request_cover().content) == ([create_record()], create_jpeg())
