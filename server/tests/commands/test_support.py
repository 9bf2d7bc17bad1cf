import os

import psycopg
import pytest

from scripts.databases import build_database_url, drop_database
from scripts.processes import build_environment


def get_error_line(result):
    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    return line


def execute_statement(database_url, statement):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(statement)


@pytest.fixture(params=["SQL_ASCII", "LATIN1"])
def other_encoding_database_url(request):
    database_name = f"quidflip_test_encoding_{os.getpid()}"
    execute_statement(
        build_database_url("postgres"),
        f"CREATE DATABASE {database_name} ENCODING {request.param} LOCALE 'C' TEMPLATE template0",
    )
    yield build_database_url(database_name)
    drop_database(database_name)


@pytest.mark.parametrize(
    ("url", "expected_message"),
    [
        (None, "DATABASE_URL is not set"),
        ("localhost", "DATABASE_URL must have the form"),
        (build_database_url("quidflip_absent"), "the database at DATABASE_URL is unavailable"),
        (build_database_url("postgres"), "run `quidflip migrate`"),
    ],
    ids=["unset", "malformed", "absent", "unmigrated"],
)
def test_unusable_database_is_reported_in_one_line(run_command, url, expected_message):
    result = run_command("export-valuations", database_url=url)

    assert expected_message in get_error_line(result)


def test_migrate_can_be_repeated(run_command):
    assert run_command("migrate").stdout == "The database schema is up to date.\n"


def test_database_with_another_encoding_is_refused(run_command, other_encoding_database_url):
    result = run_command("migrate", database_url=other_encoding_database_url)

    assert "must have the UTF8 encoding" in get_error_line(result)


def test_refused_statement_is_reported_in_one_line(run_command, empty_database_url):
    execute_statement(empty_database_url, "CREATE TABLE listing ()")

    result = run_command("migrate", database_url=empty_database_url)

    assert 'relation "listing" already exists' in get_error_line(result)


@pytest.mark.parametrize("command", ["migrate", "export-valuations"])
def test_schema_of_a_later_release_is_refused(run_command, database_url, command):
    execute_statement(database_url, "UPDATE alembic_version SET version_num = '9999'")

    assert "revision 9999, from a later release" in get_error_line(run_command(command))


@pytest.mark.parametrize("command", ["serve", "run-worker"])
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("LISTING_FEED_URL", "feed"),
        ("PUBLIC_URL", "api.quidflip.example"),
        ("SMTP_PORT", "70000"),
        ("SMTP_SENDER", "Quidflip"),
    ],
)
def test_invalid_setting_is_reported_in_one_line(run_command, command, name, value):
    variables = build_environment(build_database_url("quidflip_absent"), smtp_port=587)

    result = run_command(command, **variables | {name: value})

    assert get_error_line(result).startswith(f"error: {name} is invalid")


def test_empty_secret_key_counts_as_missing(run_command):
    variables = build_environment(build_database_url("quidflip_absent"), smtp_port=587)

    result = run_command("serve", **variables | {"SECRET_KEY": ""})

    assert get_error_line(result) == "error: SECRET_KEY is not set"
