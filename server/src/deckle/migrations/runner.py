from alembic import command
from alembic.config import Config

from deckle.settings import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "deckle:migrations")
    return config


def migrate_database(settings: DatabaseSettings) -> None:
    """Apply every pending migration in one transaction."""
    command.upgrade(create_alembic_config(settings), "head")
