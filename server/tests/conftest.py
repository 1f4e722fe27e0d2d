"""Tests call real `deckle serve` processes. Most share one database, and each uses accounts of its own."""

from contextlib import ExitStack

import pytest

from tests.support.device import Device
from tests.support.factories import create_email
from tests.support.postgres import open_sql_connection
from tests.support.stack import create_stack


@pytest.fixture(scope="session")
def stack():
    with create_stack() as stack:
        yield stack


@pytest.fixture(scope="session")
def server(stack):
    with stack.run_server(CORS_ORIGINS="https://app.example.com") as server:
        yield server


@pytest.fixture(scope="session")
def second_server(stack):
    with stack.run_server() as server:
        yield server


@pytest.fixture
def database(stack):
    with open_sql_connection(stack.database_name) as connection:
        yield connection


@pytest.fixture
def create_device(stack, server):
    """Return a factory of signed-out devices, by default with a new email address."""
    with ExitStack() as exit_stack:

        def create_device(email=None, server=server):
            device = Device(server, stack.inbox, email or create_email())
            exit_stack.callback(device.client.close)
            return device

        yield create_device


@pytest.fixture
def client(create_device):
    return create_device().client


@pytest.fixture
def device(create_device):
    return create_device().sign_in()


@pytest.fixture
def second_device(create_device, device, second_server):
    """A device of the same account as `device`, on another server process."""
    return create_device(device.email, second_server).sign_in()


@pytest.fixture
def other_account_device(create_device):
    return create_device().sign_in()


@pytest.fixture
def isolated_stack():
    """A stack for a test that takes the database down or replaces it."""
    with create_stack() as stack:
        yield stack


@pytest.fixture
def isolated_device(isolated_stack):
    with isolated_stack.run_server() as server:
        device = Device(server, isolated_stack.inbox, create_email())
        with device.client:
            yield device.sign_in()


@pytest.fixture
def anyio_backend():
    return "asyncio"
