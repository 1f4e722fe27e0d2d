import re

# A JSON parser joins each valid surrogate pair, so a surrogate left in a Python string is a lone one.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def remove_unstorable_characters(text: str) -> str:
    """Remove U+0000 and lone surrogates, which PostgreSQL refuses in `text` and `jsonb`."""
    return UNSTORABLE_CHARACTER_PATTERN.sub("", text)
