import time
from uuid import uuid4

from deckle.settings import Settings

MINUTE_MS = 60_000


def get_time_ms():
    return time.time_ns() // 1_000_000


def create_email():
    return f"reader-{uuid4().hex}@example.com"


def create_wrong_code(code):
    return "11111111" if code == "00000000" else "00000000"


def create_record(**overrides):
    defaults = {"type": "book", "id": "book-1", "updatedAt": 1000, "changeId": "change-1", "deleted": False}
    return {**defaults, "data": {"title": "Example"}, **overrides}


def create_jpeg(payload=b"cover"):
    """Return `payload` between a JPEG's start and end markers, which add 6 bytes."""
    return b"\xff\xd8\xff\xe0" + payload + b"\xff\xd9"


def create_settings(**overrides):
    defaults = {
        "database_url": "postgresql://127.0.0.1/unused",
        "jwt_secret": "0123456789abcdef" * 4,
        "smtp_host": "127.0.0.1",
        "smtp_sender": "sign-in@example.com",
        "media_directory": "unused",
    }
    return Settings(**defaults | overrides)
