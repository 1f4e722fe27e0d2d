"""The `deckle` command."""

import asyncio
import json
import logging
import sys
from argparse import ArgumentParser, ArgumentTypeError, Namespace
from pathlib import Path

from pydantic import ValidationError

from deckle.api import create_api
from deckle.catalog.open_library.dump import DumpReadError
from deckle.catalog.open_library.loader import load_catalog
from deckle.errors import DatabaseUnavailableError
from deckle.migrations.runner import migrate_database
from deckle.serve import run_server
from deckle.settings import DatabaseSettings, Settings

MAX_PORT = 65535


def run_serve_command(arguments: Namespace) -> None:
    Settings()  # Reports invalid settings once, before any worker starts.
    run_server(
        "deckle.app:create_production_app", host=arguments.host, port=arguments.port, worker_count=arguments.workers
    )


def run_migrate_command(_arguments: Namespace) -> None:
    migrate_database(DatabaseSettings())
    print("The database schema is up to date.")


def run_load_catalog_command(arguments: Namespace) -> None:
    reference_paths = [path for path in (arguments.authors, arguments.works, arguments.redirects) if path is not None]
    summary = asyncio.run(load_catalog(DatabaseSettings(), arguments.editions, reference_paths))
    print(
        f"Loaded {summary.loaded_count} editions. Skipped {summary.skipped_count} without a title or a valid ISBN, "
        f"and {summary.malformed_count} malformed lines."
    )


def run_openapi_command(_arguments: Namespace) -> None:
    print(json.dumps(create_api().openapi(), indent=2))


def parse_positive_integer(text: str) -> int:
    if not text.isdecimal() or int(text) == 0:
        raise ArgumentTypeError(f"{text!r} is not a positive integer")
    return int(text)


def parse_port(text: str) -> int:
    port = parse_positive_integer(text)
    if port > MAX_PORT:
        raise ArgumentTypeError(f"{port} is above {MAX_PORT}")
    return port


def parse_file_path(text: str) -> Path:
    if not Path(text).is_file():
        raise ArgumentTypeError(f"{text!r} is not a file")
    return Path(text)


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="deckle", description="Deckle's server. Settings come from the environment.")
    commands = parser.add_subparsers(required=True, metavar="command")

    serve = commands.add_parser("serve", help="run the API")
    serve.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve.add_argument("--port", type=parse_port, default=8000, help="default: %(default)s")
    serve.add_argument("--workers", type=parse_positive_integer, default=1, help="process count, default: %(default)s")
    serve.set_defaults(run_command=run_serve_command)

    migrate = commands.add_parser("migrate", help="apply pending migrations to DATABASE_URL")
    migrate.set_defaults(run_command=run_migrate_command)

    load = commands.add_parser("load-catalog", help="load Open Library dump files (.txt or .txt.gz) from disk")
    load.add_argument("--editions", type=parse_file_path, required=True)
    load.add_argument("--authors", type=parse_file_path, required=True)
    load.add_argument("--works", type=parse_file_path, help="supplies the authors and genres that an edition lacks")
    load.add_argument("--redirects", type=parse_file_path, help="resolves merged authors and works")
    load.set_defaults(run_command=run_load_catalog_command)

    openapi = commands.add_parser("openapi", help="print the OpenAPI document")
    openapi.set_defaults(run_command=run_openapi_command)
    return parser


def main() -> None:
    arguments = create_parser().parse_args()
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    try:
        arguments.run_command(arguments)
    except ValidationError as error:
        lines = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        sys.exit("\n".join(["Invalid settings:", *lines]))
    except DatabaseUnavailableError:
        sys.exit("Check that DATABASE_URL names an existing database on a running server.")
    except DumpReadError as error:
        sys.exit(str(error))
