"""Text normalization that makes search ignore case, accents and punctuation."""

import re
import unicodedata

WORD_PATTERN = re.compile(r"[^\W_]+")

# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "æ": "ae", "œ": "oe", "\N{LATIN SMALL LETTER DOTLESS I}": "i"}
)


def split_words(text: str) -> list[str]:
    """Return the alphanumeric runs of `text`, in lower case and without accents."""
    if text.isascii():
        return WORD_PATTERN.findall(text.lower())
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(character for character in decomposed if not unicodedata.combining(character))
    return WORD_PATTERN.findall(unaccented.translate(LETTER_REPLACEMENTS))


def create_match_key(text: str) -> str:
    """Return the words of `text` without separators, so that `Sci-Fi`, `sci fi` and `scifi` are equal."""
    return "".join(split_words(text))


def extract_index_words(*texts: str) -> set[str]:
    """Return the words by which `texts` can be found. `Li-Young` yields `li`, `young` and `liyoung`."""
    index_words: set[str] = set()
    for compound in " ".join(texts).split():
        if words := split_words(compound):
            index_words.update(words, ["".join(words)])
    return index_words
