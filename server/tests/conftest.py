"""Each test gets its own database: SQLite, or a new one on the server at TEST_POSTGRESQL_URL."""

import os
from contextlib import ExitStack
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import make_url

from homereel_server.settings import Settings
from tests.support.servers import ProcessServer, ThreadServer


@pytest.fixture(autouse=True)
def clear_server_environment(monkeypatch):
    for name in list(os.environ):
        if name == "DATABASE_URL" or name.startswith("HOMEREEL_"):
            monkeypatch.delenv(name)


@pytest.fixture
def database_url():
    admin_url = os.environ.get("TEST_POSTGRESQL_URL")
    if not admin_url:
        yield None
        return
    name = f"homereel_test_{uuid4().hex}"
    with psycopg.connect(admin_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        yield make_url(admin_url).set(database=name).render_as_string(hide_password=False)
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture
def data_dir(tmp_path):
    return tmp_path / "data directory"


@pytest.fixture
def start_server(data_dir, database_url):
    with ExitStack() as stack:

        def start_with_settings(**values):
            server = ThreadServer(Settings(data_dir=data_dir, database_url=database_url, **values))
            stack.callback(server.stop)
            return server

        yield start_with_settings


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def phone(server):
    return server.pair_device("Phone")


@pytest.fixture
def tablet(server):
    return server.pair_device("Tablet")


@pytest.fixture
def process_server(data_dir, database_url):
    server = ProcessServer(data_dir, database_url)
    yield server
    server.kill()
