"""Settings, database access, errors and progress bars for every command."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress
from sqlalchemy import Engine
from sqlalchemy.exc import ArgumentError, OperationalError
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
            problem = (
                "is not set" if details["type"] == "missing" else f"is invalid: {details['msg']}"
            )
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
    try:
        yield engine
    except OperationalError as error:
        cause = str(error.orig).partition("\n")[0]
        exit_with_error(f"the database at DATABASE_URL is unavailable: {cause}")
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


def _require_migrations(engine: Engine) -> None:
    head_revision = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != head_revision:
        exit_with_error(
            f"the database schema must be at revision {head_revision}, got {revision or 'none'};"
            " run `quidflip migrate`"
        )


class ProgressBar:
    def __init__(self, progress: Progress, description: str) -> None:
        self._progress = progress
        self._task_id = progress.add_task(description, total=None)

    def report_progress(self, completed_count: int, total_count: int) -> None:
        self._progress.update(self._task_id, completed=completed_count, total=total_count)

    def report_error(self, message: str) -> None:
        self._progress.console.out(message, highlight=False)


@contextmanager
def show_progress_bar(description: str) -> Iterator[ProgressBar]:
    """Draw on standard error, which leaves standard output to the command's result."""
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    with Progress(*columns, console=Console(stderr=True)) as progress:
        yield ProgressBar(progress, description)
