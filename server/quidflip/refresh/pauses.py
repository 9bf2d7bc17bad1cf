"""Applies a source's Retry-After to every worker and API process."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, func, select

from quidflip.marketplace.sources import SourceError
from quidflip.refresh.models import SourceName, SourcePause

MAX_PAUSE_SECONDS = 24 * 60 * 60


def is_source_paused(session: Session, source_name: SourceName, now: datetime) -> bool:
    pauses = select(SourcePause.resume_at).where(
        SourcePause.source_name == source_name, SourcePause.resume_at > now
    )
    return session.exec(pauses).first() is not None


def apply_retry_after(
    session: Session, source_name: SourceName, error: SourceError, now: datetime
) -> None:
    if not error.retry_after_seconds:
        return
    resume_at = now + timedelta(seconds=min(error.retry_after_seconds, MAX_PAUSE_SECONDS))
    session.exec(
        insert(SourcePause)
        .values(source_name=source_name, resume_at=resume_at)
        .on_conflict_do_update(
            index_elements=["source_name"],
            set_={"resume_at": func.greatest(SourcePause.resume_at, resume_at)},
        )
    )
