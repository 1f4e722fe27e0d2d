"""Maps Open Library's free-text subjects to the genres of the small-press list."""

import re

MAX_GENRE_COUNT = 3

SUBJECT_PATTERN_BY_GENRE = {
    genre: re.compile(rf"\b(?:{pattern})\b", re.MULTILINE)
    for genre, pattern in {
        "Science Fiction": "science fiction",
        "Fantasy": "fantasy",
        "Romance": "romance(?! languages?)|love stories",
        "Mystery": "mystery|detective",
        "Thriller": "thrillers?|suspense",
        "Horror": "horror",
        "Historical Fiction": "historical fiction|fiction, historical",
        "Literary Fiction": "literary fiction|fiction, literary",
        "Young Adult": "young adult",
        "Comics": "comics|comic books|graphic novels?",
        "Short Stories": "short stories",
        "Poetry": "poetry",
        "Memoir": "memoirs?|autobiography",
        "Essays": "essays",
        "Politics": "^politics|^political science",
        "History": "^history$",
        "Nature": "^nature$|^natural history",
    }.items()
}


def map_genres(subjects: list[str]) -> list[str]:
    subject_lines = "\n".join(subjects).lower()
    return [genre for genre, pattern in SUBJECT_PATTERN_BY_GENRE.items() if pattern.search(subject_lines)][
        :MAX_GENRE_COUNT
    ]
