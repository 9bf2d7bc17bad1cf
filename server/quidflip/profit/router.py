from datetime import timedelta
from http import HTTPStatus

from anyio import from_thread
from fastapi import APIRouter

from quidflip.auth.dependencies import CurrentUser
from quidflip.clock import get_london_date
from quidflip.dependencies import (
    MAIL_CONCURRENCY_LIMIT,
    AppAdapters,
    AppSettings,
    DatabaseSession,
    RequestTime,
)
from quidflip.errors import QuidflipError
from quidflip.profit.export import build_export_email, load_export_rows
from quidflip.profit.schemas import ExportResponse, ProfitSummaryResponse
from quidflip.profit.summary import load_profit_summary
from quidflip.rate_limits.service import RateLimit, consume_user_limit

router = APIRouter(prefix="/profit", tags=["profit"])


class NoRecordsError(QuidflipError):
    status_code = HTTPStatus.CONFLICT
    code = "no_records"


@router.get("")
def get_profit_summary(
    user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> ProfitSummaryResponse:
    """Sum the current UK tax year's sales and the unsold stock."""
    return load_profit_summary(session, user.id, get_london_date(now))


@router.post("/export", dependencies=[MAIL_CONCURRENCY_LIMIT])
def export_profit_records(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    adapters: AppAdapters,
    now: RequestTime,
) -> ExportResponse:
    """Email a CSV of every bought and sold flip.

    Errors: `no_records` (409), `email_refused` (422), `mail_unavailable` (503).
    """
    rows = load_export_rows(session, user.id)
    if not rows:
        raise NoRecordsError("no saved flip has the status bought or sold")
    limit = RateLimit("exports_per_user", settings.exports_per_user_per_hour, timedelta(hours=1))
    consume_user_limit(session, limit, user.id, now)
    message = build_export_email(user.email, rows, get_london_date(now))
    from_thread.run(adapters.mailer.send_message, message)
    return ExportResponse(email=user.email, record_count=len(rows))
