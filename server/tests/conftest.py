import os

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import MetaData, text
from sqlmodel import Session

from quidflip.adapters import Adapters
from quidflip.database import create_database_engine, migrate_database
from quidflip.main import create_app
from quidflip.settings import Settings
from scripts.databases import create_database, drop_database
from tests.fakes.clock import FakeClock
from tests.fakes.mailer import FakeMailer


@pytest.fixture(scope="session")
def database_url():
    database_name = f"quidflip_test_{os.getpid()}"
    yield create_database(database_name)
    drop_database(database_name)


@pytest.fixture
def empty_database_url():
    database_name = f"quidflip_test_empty_{os.getpid()}"
    yield create_database(database_name)
    drop_database(database_name)


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def initial_rows_by_table(migrated_engine):
    metadata = MetaData()
    metadata.reflect(migrated_engine)
    with migrated_engine.connect() as connection:
        return {
            table: connection.execute(table.select()).mappings().all()
            for table in metadata.sorted_tables
        }


@pytest.fixture
def engine(migrated_engine, initial_rows_by_table):
    """The test database, holding only the rows that the migrations insert."""
    with migrated_engine.begin() as connection:
        connection.execute(text("SET LOCAL synchronous_commit = off"))
        for table in reversed(initial_rows_by_table):
            connection.execute(table.delete())
        for table, rows in initial_rows_by_table.items():
            if rows:
                connection.execute(table.insert(), rows)
    return migrated_engine


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key",
        smtp_host="localhost",
        smtp_port=25,
        smtp_sender="hello@quidflip.example",
    )


@pytest.fixture
def adapters(mailer, clock):
    return Adapters(mailer=mailer, clock=clock)


@pytest.fixture
def app(engine, settings, adapters):
    return create_app(settings, adapters)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client
