from io import StringIO

from alembic import command

from deckle.migrations.runner import create_alembic_config
from deckle.settings import DatabaseSettings
from tests.support.postgres import open_sql_connection


def test_migrations_match_the_models(stack):
    config = create_alembic_config(DatabaseSettings(database_url=stack.database_url))
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_removes_every_table(isolated_stack):
    command.downgrade(create_alembic_config(DatabaseSettings(database_url=isolated_stack.database_url)), "base")

    with open_sql_connection(isolated_stack.database_name) as database:
        tables = database.fetch_value("SELECT array_agg(tablename) FROM pg_tables WHERE schemaname = 'public'")
    assert tables == ["alembic_version"]
