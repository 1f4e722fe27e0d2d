import re

SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")
ISBN10_PATTERN = re.compile(r"[0-9]{9}[0-9X]")
ISBN13_PATTERN = re.compile(r"97[89][0-9]{10}")
ISBN13_PREFIX_PATTERN = re.compile(r"97[89][0-9]{1,10}")


def parse_isbn(text: str) -> str | None:
    """Return the ISBN-13 of an ISBN-10 or ISBN-13 with optional separators, or None if `text` is not a valid one."""
    digits = SEPARATOR_PATTERN.sub("", text).upper()
    if ISBN13_PATTERN.fullmatch(digits) and digits == append_check_digit(digits[:12]):
        return digits
    if ISBN10_PATTERN.fullmatch(digits) and _has_isbn10_checksum(digits):
        return append_check_digit(f"978{digits[:9]}")
    return None


def parse_isbn_prefix(text: str) -> str | None:
    """Return the leading ISBN-13 digits that `text` denotes, or None if it is not a whole or partial ISBN."""
    digits = SEPARATOR_PATTERN.sub("", text)
    return digits if ISBN13_PREFIX_PATTERN.fullmatch(digits) else parse_isbn(digits)


def append_check_digit(digits: str) -> str:
    """Complete the first 12 `digits` of an ISBN-13."""
    total = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(digits))
    return f"{digits}{-total % 10}"


def _has_isbn10_checksum(digits: str) -> bool:
    return sum((10 - index) * (10 if digit == "X" else int(digit)) for index, digit in enumerate(digits)) % 11 == 0
