import pytest

from tests.support.device import compute_sha256, get_error
from tests.support.factories import create_jpeg

MAX_PAYLOAD_BYTES = 2 * 1024 * 1024 - len(create_jpeg(b""))


def test_another_device_downloads_an_uploaded_cover(device, second_device):
    device.upload_cover(create_jpeg())

    response = second_device.request_cover(hash=compute_sha256(create_jpeg()))

    assert (response.content, response.headers["Content-Type"]) == (create_jpeg(), "image/jpeg")


def test_a_replacement_is_not_found_until_it_is_uploaded(device):
    replacement = create_jpeg(b"replacement")
    device.upload_cover(create_jpeg(b"original"))
    assert get_error(device.request_cover(hash=compute_sha256(replacement))) == (404, "cover_not_found")

    device.upload_cover(replacement)

    assert device.request_cover(hash=compute_sha256(replacement)).content == replacement


def test_a_late_upload_does_not_overwrite_the_winning_cover(device, second_device):
    winning_cover = create_jpeg(b"winning")
    device.upload_cover(winning_cover)

    second_device.upload_cover(create_jpeg(b"stale"))

    assert second_device.request_cover(hash=compute_sha256(winning_cover)).content == winning_cover


def test_returns_the_newest_upload_without_a_hash(device):
    device.upload_cover(create_jpeg(b"first"))
    device.upload_cover(create_jpeg(b"second"))

    assert device.request_cover().content == create_jpeg(b"second")


def test_a_repeated_upload_leaves_one_file(device, stack):
    device.upload_cover(create_jpeg())
    device.upload_cover(create_jpeg())

    assert [path.suffix for path in (stack.media_directory / "covers" / device.account_id).iterdir()] == [".jpg"]


def test_a_missing_file_is_not_found(device, stack):
    device.upload_cover(create_jpeg())
    next((stack.media_directory / "covers" / device.account_id).iterdir()).unlink()

    assert get_error(device.request_cover()) == (404, "cover_not_found")


def test_rejects_a_file_that_differs_from_its_hash(device):
    response = device.request_cover_upload(create_jpeg()[:-1], content_hash=compute_sha256(create_jpeg()))

    assert get_error(response) == (400, "cover_hash_mismatch")
    assert device.request_cover().status_code == 404


@pytest.mark.parametrize("content", [b"", b"\x89PNG\r\n\x1a\n", b"<svg></svg>"])
def test_rejects_a_file_that_is_not_a_jpeg(device, content):
    assert get_error(device.request_cover_upload(content)) == (415, "unsupported_cover_type")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (100_000, 413)])
def test_limits_a_cover_to_two_megabytes(device, excess_bytes, expected_status):
    content = create_jpeg(bytes(MAX_PAYLOAD_BYTES + excess_bytes))

    assert device.request_cover_upload(content).status_code == expected_status


@pytest.mark.parametrize("book_id", ["%2E%2E", "a%5Cb", "a%00", "a%0Ab", "x" * 129])
def test_rejects_a_book_id_that_is_not_a_plain_file_name(device, book_id):
    assert get_error(device.request_cover_upload(create_jpeg(), book_id)) == (422, "invalid_request")
