import pytest
from pydantic import ValidationError

from tests.support.factories import create_settings


@pytest.mark.parametrize("secret", ["too-short", "a" * 64, "change-me-to-a-long-random-value-in-production"])
def test_rejects_a_weak_secret(secret):
    with pytest.raises(ValidationError, match="at least 32 random characters"):
        create_settings(jwt_secret=secret)


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+asyncpg"])
def test_accepts_the_usual_postgresql_schemes(scheme):
    assert create_settings(database_url=f"{scheme}://host/deckle").database_url == "postgresql://host/deckle"


def test_rejects_the_url_of_another_database_system():
    with pytest.raises(ValidationError, match="must start with postgresql://"):
        create_settings(database_url="sqlite:///deckle.db")


def test_reads_cors_origins_as_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.com/, https://b.example.com")

    assert create_settings().cors_origins == ["https://a.example.com", "https://b.example.com"]
