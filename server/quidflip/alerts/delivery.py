"""Emails the stored alerts. An alert is marked sent only after the mail server accepts it."""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, time, timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import Engine, exists
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, delete, select, update
from sqlmodel.sql.expression import SelectOfScalar

from quidflip.accounts.models import User
from quidflip.adapters import Adapters
from quidflip.alerts.emails import build_alert_email
from quidflip.alerts.matching import list_pending_matches, queue_alerts
from quidflip.alerts.models import Alert
from quidflip.alerts.unsubscribe import build_unsubscribe_url
from quidflip.bulk import is_any_of
from quidflip.clock import LONDON, get_london_date
from quidflip.database import acquire_advisory_lock
from quidflip.mail.mailer import Mailer, MailError, RecipientRefusedError
from quidflip.settings import Settings

MIN_EMAIL_INTERVAL = timedelta(minutes=10)
RETRY_INTERVAL = timedelta(minutes=1)
QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(7)
CONCURRENT_EMAIL_COUNT = 4

logger = logging.getLogger(__name__)


def send_alerts(engine: Engine, settings: Settings, adapters: Adapters) -> None:
    """Queue the new alerts, then email every user who is due one."""
    with Session(engine) as session, session.begin():
        queue_alerts(session, adapters.clock())
        if is_quiet_time(adapters.clock()):
            return
        user_ids = session.exec(_select_due_user_ids(adapters.clock())).all()

    def send_in_transaction(user_id: UUID) -> None:
        with Session(engine) as user_session, user_session.begin():
            _send_user_alerts(user_session, settings, adapters, user_id)

    with ThreadPoolExecutor(CONCURRENT_EMAIL_COUNT) as executor:
        futures = [executor.submit(send_in_transaction, user_id) for user_id in user_ids]
    # Raised only now, so that one user's error stops no other user's email.
    for future in futures:
        future.result()


def is_quiet_time(now: datetime) -> bool:
    return not QUIET_HOURS_END <= now.astimezone(LONDON).time() < QUIET_HOURS_START


def _select_due_user_ids(now: datetime) -> SelectOfScalar[UUID]:
    earlier_alert = aliased(Alert)
    was_emailed_recently = exists().where(
        col(earlier_alert.user_id) == Alert.user_id,
        col(earlier_alert.sent_at) > now - MIN_EMAIL_INTERVAL,
    )
    failed_at = col(Alert.failed_at)
    is_retry_due = failed_at.is_(None) | (failed_at <= now - RETRY_INTERVAL)
    return (
        select(Alert.user_id)
        .where(col(Alert.sent_at).is_(None), is_retry_due, ~was_emailed_recently)
        .distinct()
    )


def _send_user_alerts(
    session: Session, settings: Settings, adapters: Adapters, user_id: UUID
) -> None:
    # Another worker may have emailed this user since the list of due users was read.
    acquire_advisory_lock(session, f"alerts:{user_id}")
    now = adapters.clock()
    is_due = session.exec(_select_due_user_ids(now).where(Alert.user_id == user_id)).first()
    user = session.get(User, user_id)
    if not is_due or is_quiet_time(now) or user is None or user.position is None:
        return

    matches = list_pending_matches(session, user_id, now)
    is_pending = (col(Alert.user_id) == user_id) & col(Alert.sent_at).is_(None)
    is_matched = is_any_of(Alert.listing_id, [match.listing.id for match in matches])
    if matches:
        unsubscribe_url = build_unsubscribe_url(session, settings, user_id)
        message = build_alert_email(
            user.email, user.position, matches, unsubscribe_url, get_london_date(now)
        )
        outcome = (
            {"sent_at": now} if _deliver_email(adapters.mailer, message) else {"failed_at": now}
        )
        session.exec(update(Alert).where(is_pending, is_matched).values(outcome))
    session.exec(delete(Alert).where(is_pending, ~is_matched))


def _deliver_email(mailer: Mailer, message: EmailMessage) -> bool:
    """Return False when the message should be tried again."""
    try:
        asyncio.run(mailer.send_message(message))
    except MailError as error:
        logger.warning("alert email failed: %s", error)
        return isinstance(error, RecipientRefusedError)
    return True
