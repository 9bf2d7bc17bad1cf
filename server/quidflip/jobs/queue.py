"""Defers jobs by name inside the caller's transaction, so a job exists only if its data does."""

from collections.abc import Iterable
from contextlib import suppress
from enum import StrEnum
from uuid import UUID

from procrastinate import App, SyncPsycopgConnector
from procrastinate.exceptions import AlreadyEnqueued
from sqlmodel import Session, text

REFRESH_SCOPE_TASK = "refresh_scope"
SEND_ALERTS_TASK = "send_alerts"


class Queue(StrEnum):
    """Each queue has its own threads in a worker, so slow jobs in one never delay another."""

    URGENT_REFRESH = "urgent_refresh"
    ROUTINE_REFRESH = "routine_refresh"
    VALUATION = "valuation"
    PERIODIC = "periodic"


# This app is never opened: every job is inserted through the caller's connection.
_producer = App(connector=SyncPsycopgConnector())
_DELETE_JOBS_STATEMENT = text(
    "DELETE FROM procrastinate_jobs WHERE lock = ANY(:locks) AND status <> 'doing'"
)


def defer_refresh(
    session: Session, scope_id: UUID, queue: Queue, *, priority: int = 0, is_poll: bool = False
) -> None:
    lock = _build_refresh_lock(scope_id)
    _defer_job(
        session, REFRESH_SCOPE_TASK, queue, lock, priority, scope_id=str(scope_id), is_poll=is_poll
    )


def delete_refresh_jobs(session: Session, scope_ids: Iterable[UUID]) -> None:
    """Delete the scopes' waiting and failed jobs. Its worker deletes a running one."""
    if locks := list(map(_build_refresh_lock, scope_ids)):
        session.connection().execute(_DELETE_JOBS_STATEMENT, {"locks": locks})


def defer_alerts(session: Session) -> None:
    _defer_job(session, SEND_ALERTS_TASK, Queue.PERIODIC, SEND_ALERTS_TASK)


def _build_refresh_lock(scope_id: UUID) -> str:
    return f"{REFRESH_SCOPE_TASK}:{scope_id}"


def _defer_job(
    session: Session,
    task_name: str,
    queue: Queue,
    lock: str,
    priority: int = 0,
    **arguments: str | bool,
) -> None:
    """Defer a job unless one with the same lock is waiting. Such jobs never run together."""
    with suppress(AlreadyEnqueued), session.begin_nested():
        _producer.configure_task(
            task_name,
            queue=queue.value,
            lock=lock,
            queueing_lock=lock,
            priority=priority,
            connection=session.connection().connection.driver_connection,
        ).defer(**arguments)
