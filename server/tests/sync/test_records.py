import json

import pytest

from tests.support.device import get_error
from tests.support.factories import create_record


def test_preserves_unknown_types_and_fields(device):
    record = create_record(type="bookClub", data={"snake_case": [1, 2.5, None], "nested": {"emoji": "📚", "on": True}})

    device.push_record(record)

    assert device.pull_records() == [record]


def test_keeps_records_of_different_types_with_one_id(device):
    records = [create_record(type="goal", id="goal-2027", updatedAt=2000), create_record(type="note", id="goal-2027")]

    for record in records:
        device.push_record(record)

    assert device.pull_records() == records


def test_accepts_a_child_before_its_book(device):
    assert device.push_record(create_record(type="quote", data={"bookId": "unknown"}))["status"] == "accepted"


def test_keeps_two_shelves_with_one_name(device):
    shelves = [create_record(type="shelf", id=shelf_id, data={"name": "Favorites"}) for shelf_id in ("a", "b")]

    device.push_records(*shelves)

    assert device.pull_records() == shelves


def test_removes_characters_that_jsonb_refuses(device):
    device.push_record(create_record(data={"ti\0tle": "a\0b\ud800c", "notes": ["\udc00📚", "\\u0000"]}))

    assert device.pull_records()[0]["data"] == {"title": "abc", "notes": ["📚", "\\u0000"]}


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"id": ""}, "invalid_record"),
        ({"id": "x" * 129}, "invalid_record"),
        ({"id": "a\0b"}, "invalid_record"),
        ({"id": "\ud800"}, "invalid_record"),
        ({"type": "livré"}, "invalid_record"),
        ({"changeId": "a b"}, "invalid_record"),
        ({"updatedAt": -1}, "invalid_record"),
        ({"data": {"rating": float("nan")}}, "invalid_record"),
        ({"data": {"nested": json.loads("[" * 300 + "]" * 300)}}, "invalid_record"),
        ({"data": {"text": "é" * 128 * 1024}}, "record_too_large"),
    ],
)
def test_an_invalid_record_blocks_no_other(device, overrides, expected_reason):
    valid_record = create_record(id="valid")

    result, _ = device.push_records(create_record(**overrides), valid_record)["results"]

    assert (result["status"], result["reason"]) == ("rejected", expected_reason)
    assert device.pull_records() == [valid_record]


def test_accepts_the_longest_note_in_four_byte_characters(device):
    assert device.push_record(create_record(data={"text": "📚" * 50_000}))["status"] == "accepted"


@pytest.mark.parametrize(("record_count", "expected_status"), [(0, 200), (500, 200), (501, 422)])
def test_limits_a_push_to_500_records(device, record_count, expected_status):
    records = [create_record(id=str(index)) for index in range(record_count)]

    assert device.request_push(*records).status_code == expected_status


def test_limits_a_push_to_five_megabytes(device):
    records = [create_record(id=str(index), data={"text": "x" * 250_000}) for index in range(22)]

    assert get_error(device.request_push(*records)) == (413, "payload_too_large")
