from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from quidflip.checks.errors import NoValuationError
from quidflip.checks.schemas import (
    MAX_TITLE_LENGTH,
    CheckListResponse,
    CheckPurchaseRequest,
    CheckRequest,
    CheckResponse,
    SuggestionListResponse,
)
from quidflip.checks.service import check_item, load_check, load_recent_checks
from quidflip.clock import get_london_date
from quidflip.dependencies import (
    SOLD_FEED_CONCURRENCY_LIMIT,
    AppAdapters,
    AppSettings,
    DatabaseSession,
    RequestTime,
)
from quidflip.entitlements.dependencies import CurrentSubscriber
from quidflip.flips.records import record_checked_purchase
from quidflip.flips.schemas import SavedFlipResponse
from quidflip.rate_limits.service import RateLimit, consume_user_limit
from quidflip.suggestions.service import find_suggestions
from quidflip.valuation.comparable_finder import SALE_WINDOW_DAYS

router = APIRouter(prefix="/checks", tags=["checks"])

CheckId = Annotated[UUID, Path(alias="id")]


@router.post("", dependencies=[SOLD_FEED_CONCURRENCY_LIMIT])
def create_check(
    body: CheckRequest,
    user: CurrentSubscriber,
    session: DatabaseSession,
    settings: AppSettings,
    adapters: AppAdapters,
    now: RequestTime,
) -> CheckResponse:
    """Value a typed item. Errors: `sold_prices_unavailable` (503)."""
    limit = RateLimit("checks_per_user", settings.checks_per_user_per_hour, timedelta(hours=1))
    consume_user_limit(session, limit, user.id, now)
    return check_item(session, adapters.sold_source, user.id, body, now)


@router.get("")
def list_checks(user: CurrentSubscriber, session: DatabaseSession) -> CheckListResponse:
    """List the recent checks, newest first, without soldComparables and saleHistory."""
    return CheckListResponse(items=load_recent_checks(session, user.id))


@router.get("/suggestions")
def list_check_suggestions(
    query: Annotated[str, Query(max_length=MAX_TITLE_LENGTH)],
    _user: CurrentSubscriber,
    session: DatabaseSession,
    now: RequestTime,
) -> SuggestionListResponse:
    """Complete a partly typed name with products that have recent sales."""
    sold_since = get_london_date(now) - timedelta(days=SALE_WINDOW_DAYS)
    return SuggestionListResponse(items=find_suggestions(session, query, sold_since))


@router.get("/{id}")
def get_check(
    check_id: CheckId, user: CurrentSubscriber, session: DatabaseSession
) -> CheckResponse:
    return load_check(session, user.id, check_id)


@router.post("/{id}/purchase")
def record_check_purchase(
    check_id: CheckId,
    body: CheckPurchaseRequest,
    user: CurrentSubscriber,
    session: DatabaseSession,
    now: RequestTime,
) -> SavedFlipResponse:
    """Save the item as a bought flip. A repeat returns that flip. Errors: `no_valuation` (409)."""
    check = load_check(session, user.id, check_id)
    if check.valuation is None:
        raise NoValuationError(f"check {check_id} has no valuation to save")
    return record_checked_purchase(
        session, user, check.id, check.title, check.valuation, body.paid_gbp, now, body.bought_on
    )
