"""Opens a command's settings and database, and reports each failure as one line."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import psycopg
import typer
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import Engine, event
from sqlalchemy.exc import ArgumentError, DBAPIError, OperationalError, ProgrammingError
from sqlmodel import Session

from quidflip.database import ALEMBIC_CONFIG_PATH, create_database_engine
from quidflip.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        messages = []
        for details in error.errors():
            name = "_".join(map(str, details["loc"])).upper() or "a setting"
            cause = details["msg"].removeprefix("Value error, ")
            problem = "is not set" if details["type"] == "missing" else f"is invalid: {cause}"
            messages.append(f"{name} {problem}")
        exit_with_error("; ".join(messages))


@contextmanager
def open_engine() -> Iterator[Engine]:
    """Yield an engine for DATABASE_URL, and report a database failure as one line."""
    database_url = load_settings(DatabaseSettings).database_url
    try:
        engine = create_database_engine(database_url)
    except (ArgumentError, ValueError):
        exit_with_error("DATABASE_URL must have the form postgresql://user:password@host/database")
    # Before SQLAlchemy's own first query, which fails on an SQL_ASCII database.
    event.listen(engine, "connect", _require_utf8, insert=True)
    try:
        yield engine
    except OperationalError as error:
        exit_with_error(f"the database at DATABASE_URL is unavailable: {_get_cause(error)}")
    except ProgrammingError as error:
        exit_with_error(f"the database at DATABASE_URL refused a statement: {_get_cause(error)}")
    finally:
        engine.dispose()


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session on the migrated database, and commit it unless the command fails."""
    with open_engine() as engine:
        _require_migrations(engine)
        with Session(engine, expire_on_commit=False) as session:
            yield session
            session.commit()


def check_database() -> None:
    """Exit unless the database is reachable and migrated."""
    with open_engine() as engine:
        _require_migrations(engine)


def require_known_revision(engine: Engine) -> str | None:
    """Return the schema's revision, or exit if a later release has migrated the database."""
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    known_revisions = [script.revision for script in _load_migration_scripts().walk_revisions()]
    if revision is not None and revision not in known_revisions:
        exit_with_error(f"the database schema is at revision {revision}, from a later release")
    return revision


def _require_migrations(engine: Engine) -> None:
    head_revision = _load_migration_scripts().get_current_head()
    revision = require_known_revision(engine)
    if revision != head_revision:
        exit_with_error(
            f"the database schema must be at revision {head_revision}, got {revision or 'none'};"
            " run `quidflip migrate`"
        )


def _load_migration_scripts() -> ScriptDirectory:
    return ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH))


def _require_utf8(connection: psycopg.Connection, _pool_entry: object) -> None:
    encoding = connection.info.parameter_status("server_encoding")
    if encoding != "UTF8":
        connection.close()
        exit_with_error(f"the database at DATABASE_URL must have the UTF8 encoding, got {encoding}")


def _get_cause(error: DBAPIError) -> str:
    return str(error.orig).partition("\n")[0]
