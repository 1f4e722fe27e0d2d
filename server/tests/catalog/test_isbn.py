import pytest

from deckle.catalog.isbn import parse_isbn


@pytest.mark.parametrize("text", ["9781234567897", "978-1-234-56789-7", "123456789X", "1 234 56789 x"])
def test_converts_a_valid_isbn_to_13_digits(text):
    assert parse_isbn(text) == "9781234567897"


@pytest.mark.parametrize("text", ["", "9781234567890", "1234567890", "4006381333931", "97812345678977", "X234567891"])
def test_rejects_an_invalid_isbn(text):
    assert parse_isbn(text) is None
