"""Factories of fictitious Open Library dump lines."""

import json

from deckle.catalog.isbn import append_check_digit

EXAMPLE_ISBN = "9781234567897"


def create_isbn(index):
    return append_check_digit(f"9791{index:08}")


def create_line(record_type, key, **fields):
    return "\t".join([f"/type/{record_type}", key, "1", "2026-01-02T03:04:05.678901", json.dumps(fields)])


def create_edition_line(**overrides):
    return create_line("edition", "/books/OL1M", **{"title": "Example", "isbn_13": [EXAMPLE_ISBN], **overrides})


def create_author_line(name="Zoé Writer"):
    return create_line("author", "/authors/OL1A", name=name)
