from pathlib import Path
from typing import Annotated

from pydantic import DirectoryPath, Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_WORDS = ("changeme", "changethis", "replaceme", "placeholder", "yoursecret")


class DatabaseSettings(BaseSettings):
    """The settings of the commands that need only the database. Each field is read from the environment."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: PositiveInt = 10

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, url: str) -> str:
        scheme, separator, remainder = url.partition("://")
        if not separator or scheme not in ("postgresql", "postgres", "postgresql+asyncpg"):
            raise ValueError("must start with postgresql://")
        return f"postgresql://{remainder}"


class Settings(DatabaseSettings):
    """The settings of the API."""

    jwt_secret: SecretStr

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    media_directory: Path
    web_directory: DirectoryPath | None = None
    cors_origins: Annotated[list[str], NoDecode] = []

    code_resend_interval_seconds: int = Field(default=60, ge=0, le=600)
    code_attempt_limit: PositiveInt = 5
    email_daily_failure_limit: PositiveInt = 20
    ip_hourly_request_limit: PositiveInt = 60

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        letters = "".join(filter(str.isalpha, value.lower()))
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in letters for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters; use `openssl rand -hex 32`")
        return secret

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, list):
            return origins
        return [origin.strip().rstrip("/") for origin in origins.split(",") if origin.strip()]
