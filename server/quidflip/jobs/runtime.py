"""What every task in a worker process shares."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from procrastinate import JobContext
from procrastinate.exceptions import JobAborted
from sqlalchemy import Engine
from sqlmodel import Session

from quidflip.adapters import Adapters
from quidflip.refresh.settings import RefreshSettings
from quidflip.settings import Settings

RUNTIME_CONTEXT_KEY = "runtime"


@dataclass(frozen=True)
class WorkerRuntime:
    engine: Engine
    settings: Settings
    refresh_settings: RefreshSettings
    adapters: Adapters

    @contextmanager
    def open_session(self) -> Iterator[Session]:
        """Yield a session and commit it, unless the block raises."""
        with Session(self.engine, expire_on_commit=False) as session:
            yield session
            session.commit()


def get_runtime(context: JobContext) -> WorkerRuntime:
    runtime: WorkerRuntime = context.additional_context[RUNTIME_CONTEXT_KEY]
    return runtime


def raise_if_aborted(context: JobContext) -> None:
    """End a long job between two commits when its worker is shutting down."""
    if context.should_abort():
        raise JobAborted
