import pytest

from tests.support.device import receive_message, receive_until_closed
from tests.support.factories import create_jpeg, create_record


def test_a_push_tells_a_device_on_another_process_to_pull(device, second_device):
    with second_device.open_live_updates() as websocket:
        device.push_record(create_record())

        assert receive_message(websocket) == {"type": "pull"}


def test_a_cover_upload_tells_other_devices_to_pull(device, second_device):
    with second_device.open_live_updates() as websocket:
        device.upload_cover(create_jpeg())

        assert receive_message(websocket) == {"type": "pull"}


def test_a_device_is_not_told_about_its_own_push(device):
    with device.open_live_updates() as websocket:
        device.push_record(create_record())
        device.sign_out()

        assert receive_until_closed(websocket) == ([], 4401)


def test_a_repeated_push_sends_no_message(device, second_device):
    with second_device.open_live_updates() as websocket:
        device.push_record(create_record())
        receive_message(websocket)

        device.push_record(create_record())
        second_device.sign_out()

        assert receive_until_closed(websocket) == ([], 4401)


def test_sign_out_leaves_the_connections_of_other_devices_open(device, second_device, create_device):
    with device.open_live_updates() as websocket:
        create_device(device.email).sign_in().sign_out()
        second_device.push_record(create_record())

        assert receive_message(websocket) == {"type": "pull"}


def test_account_deletion_closes_the_connections_of_other_devices(device, second_device):
    with second_device.open_live_updates() as websocket:
        device.delete_account()

        assert receive_until_closed(websocket) == ([], 4401)


def test_rejects_a_revoked_token(device):
    device.sign_out()

    with device.open_websocket() as websocket:
        assert receive_until_closed(websocket) == ([], 4401)


@pytest.mark.parametrize("message", ["not json", b"binary", "{}", '{"type": "authenticate", "token": "invalid"}'])
def test_rejects_an_invalid_first_message(create_device, message):
    with create_device().open_websocket(message) as websocket:
        assert receive_until_closed(websocket) == ([], 4401)


def test_rejects_an_oversized_message(create_device):
    with create_device().open_websocket("x" * 5000) as websocket:
        assert receive_until_closed(websocket) == ([], 1009)
