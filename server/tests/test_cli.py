import json

from tests.support.polling import wait_until
from tests.support.postgres import get_database_url


def test_openapi_prints_the_committed_document_without_settings(stack, pytestconfig):
    result = stack.run_command("openapi", DATABASE_URL="", JWT_SECRET="")

    assert json.loads(result.stdout) == json.loads((pytestconfig.rootpath / "openapi.json").read_text())


def test_serve_names_a_missing_secret(stack):
    result = stack.run_command("serve", JWT_SECRET="")

    assert (result.returncode, result.stderr) == (1, "Invalid settings:\n  JWT_SECRET: Field required\n")


def test_serve_refuses_a_weak_secret_without_printing_it(stack):
    result = stack.run_command("serve", JWT_SECRET="hunter2")

    assert result.returncode == 1
    assert "hunter2" not in result.stderr


def test_serve_runs_several_workers(stack, create_device):
    with stack.run_server(0, 2) as server:
        wait_until(lambda: server.log_path.read_text().count("Application startup complete") == 2)

        assert create_device(server=server).sign_in().pull_records() == []


def test_migrate_needs_only_the_database_url_and_can_be_repeated(stack):
    result = stack.run_command("migrate", JWT_SECRET="")

    assert (result.returncode, result.stdout) == (0, "The database schema is up to date.\n")


def test_migrate_reports_a_missing_database(stack):
    result = stack.run_command("migrate", DATABASE_URL=get_database_url(f"{stack.database_name}_missing"))

    assert result.returncode == 1
    assert result.stderr.endswith("Check that DATABASE_URL names an existing database on a running server.\n")
