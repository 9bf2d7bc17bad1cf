import os
import subprocess
from io import StringIO

import pytest
from alembic import command
from alembic.config import Config
from procrastinate.schema import SchemaManager
from sqlalchemy import event, inspect

from quidflip.database import ALEMBIC_CONFIG_PATH, create_database_engine, migrate_database
from scripts.processes import COMMAND_PATH
from tests.support.concurrency import run_concurrently


@pytest.fixture
def empty_engine(empty_database_url):
    engine = create_database_engine(empty_database_url)
    yield engine
    engine.dispose()


def list_table_names(engine):
    return sorted(inspect(engine).get_table_names())


def test_models_equal_the_migrations(migrated_engine):
    output = StringIO()

    with migrated_engine.connect() as connection:
        command.check(
            Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes={"connection": connection})
        )

    assert "No new upgrade operations detected" in output.getvalue()


def test_job_queue_enums_equal_those_of_the_library(migrated_engine, empty_engine):
    with empty_engine.begin() as connection:
        connection.exec_driver_sql(
            SchemaManager.get_schema(), execution_options={"no_parameters": True}
        )

    enums = inspect(migrated_engine).get_enums()

    job_queue_enums = [enum for enum in enums if enum["name"].startswith("procrastinate_")]
    assert job_queue_enums == inspect(empty_engine).get_enums()


def test_interrupted_migration_leaves_the_database_empty(empty_engine):
    @event.listens_for(empty_engine, "before_cursor_execute", named=True)
    def interrupt_last_revision(statement, **_arguments):
        if "SET version_num='0003'" in statement:
            raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        migrate_database(empty_engine)

    assert list_table_names(empty_engine) == []


def test_simultaneous_migrations_both_succeed(migrated_engine, empty_database_url, empty_engine):
    def run_migrate_command(_index):
        environment = os.environ | {"DATABASE_URL": empty_database_url}
        return subprocess.run([COMMAND_PATH, "migrate"], env=environment).returncode

    assert run_concurrently(run_migrate_command, range(2)) == [0, 0]
    assert list_table_names(empty_engine) == list_table_names(migrated_engine)
