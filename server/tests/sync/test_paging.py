import pytest

from tests.support.device import get_error
from tests.support.factories import create_record


def test_a_new_account_pulls_an_empty_page(device):
    page = device.pull_page()

    assert (page["records"], page["cursor"], page["hasMore"], page["checkpoint"]) == ([], 0, False, None)


def test_pages_follow_the_order_of_storage(device):
    records = [create_record(id=record_id) for record_id in ("d", "b", "c", "a")]
    device.push_records(*records)

    first_page = device.pull_page(limit=2)
    last_page = device.pull_page(limit=2, since=first_page["cursor"])

    assert (first_page["records"], first_page["hasMore"]) == (records[:2], True)
    assert (last_page["records"], last_page["hasMore"]) == (records[2:], False)


def test_an_empty_page_keeps_the_cursor(device):
    device.push_record(create_record())

    assert device.pull_page(since=1)["cursor"] == 1


def test_a_page_of_large_records_ends_at_two_megabytes(device):
    device.push_records(*(create_record(id=str(index), data={"text": "x" * 250_000}) for index in range(12)))

    page = device.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (9, True)


@pytest.mark.parametrize(
    "params", [{"since": -1}, {"since": 2**63}, {"since": "now"}, {"limit": 0}, {"limit": 1001}, {"checkpoint": "\0"}]
)
def test_rejects_invalid_parameters(device, params):
    assert get_error(device.request_pull(**params)) == (422, "invalid_request")
