"""Values typed items and keeps each user's recent checks."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, inspect, or_, select
from sqlmodel import Session, col, delete, func

from quidflip.checks.errors import SoldPricesUnavailableError
from quidflip.checks.models import ItemCheck
from quidflip.checks.schemas import CheckRequest, CheckResponse
from quidflip.entitlements.service import lock_entitlement
from quidflip.errors import NotFoundError
from quidflip.flips.models import SavedFlip
from quidflip.flips.snapshots import split_evidence
from quidflip.marketplace.sources import SoldSource
from quidflip.matching.results import NoMatch
from quidflip.refresh.sales import fetch_stale_sales
from quidflip.valuation.schemas import ValuationResponse
from quidflip.valuation.service import value_item

MAX_RECENT_CHECK_COUNT = 20
# The app abandons a request after 8 seconds.
SOLD_FEED_TIMEOUT_SECONDS = 6

_CHECKS_QUERY = (
    select(
        *(column for column in inspect(ItemCheck).columns if column.name != "evidence"),
        col(SavedFlip.id).label("saved_flip_id"),
    )
    .outerjoin_from(
        ItemCheck,
        SavedFlip,
        (col(SavedFlip.user_id) == ItemCheck.user_id) & (SavedFlip.id == ItemCheck.id),
    )
    .where(col(ItemCheck.user_id) == bindparam("user_id"))
    .order_by(col(ItemCheck.checked_at).desc())
)
_DETAIL_QUERY = _CHECKS_QUERY.add_columns(col(ItemCheck.evidence)).where(
    col(ItemCheck.id) == bindparam("check_id")
)


def check_item(
    session: Session,
    sold_source: SoldSource | None,
    user_id: UUID,
    request: CheckRequest,
    now: datetime,
) -> CheckResponse:
    result = _fetch_and_value_item(session, sold_source, request, now)
    check = _build_check(user_id, request, result, now)
    lock_entitlement(session, user_id)
    _delete_replaced_checks(session, check)
    session.add(check)
    session.flush()
    return load_check(session, user_id, check.id)


def load_recent_checks(session: Session, user_id: UUID) -> list[CheckResponse]:
    rows = session.connection().execute(_CHECKS_QUERY, {"user_id": user_id})
    return [CheckResponse.model_validate(row._asdict()) for row in rows]


def load_check(session: Session, user_id: UUID, check_id: UUID) -> CheckResponse:
    """Return the check with its valuation's evidence."""
    parameters = {"user_id": user_id, "check_id": check_id}
    row = session.connection().execute(_DETAIL_QUERY, parameters).one_or_none()
    if row is None:
        raise NotFoundError(f"check {check_id} does not exist")
    valuation = row.valuation | row.evidence if row.valuation else None
    return CheckResponse.model_validate(row._asdict() | {"valuation": valuation})


def _fetch_and_value_item(
    session: Session, sold_source: SoldSource | None, request: CheckRequest, now: datetime
) -> ValuationResponse | NoMatch:
    has_current_sales = fetch_stale_sales(
        session, sold_source, [request.title], now, SOLD_FEED_TIMEOUT_SECONDS
    )
    # The fetch locks rows that workers also write, and its sales are worth keeping in any case.
    session.commit()
    result = value_item(session, request.title, request.asking_gbp, now)
    if isinstance(result, NoMatch) and not has_current_sales:
        raise SoldPricesUnavailableError("the sold-price feed failed and no stored sales match")
    return result


def _build_check(
    user_id: UUID, request: CheckRequest, result: ValuationResponse | NoMatch, now: datetime
) -> ItemCheck:
    check = ItemCheck(
        user_id=user_id, title=request.title, asking_gbp=request.asking_gbp, checked_at=now
    )
    if isinstance(result, NoMatch):
        check.no_card_reason = result.reason
        check.suggested_words = list(result.suggested_words)
    else:
        check.valuation, check.evidence = split_evidence(result)
    return check


def _delete_replaced_checks(session: Session, new_check: ItemCheck) -> None:
    """Delete an earlier check of the same item and price, then the oldest beyond the limit."""
    is_own = col(ItemCheck.user_id) == new_check.user_id
    is_different = or_(
        func.lower(ItemCheck.title) != func.lower(new_check.title),
        col(ItemCheck.asking_gbp) != new_check.asking_gbp,
    )
    retained_ids = (
        select(col(ItemCheck.id))
        .where(is_own, is_different)
        .order_by(col(ItemCheck.checked_at).desc())
        .limit(MAX_RECENT_CHECK_COUNT - 1)
    )
    session.exec(delete(ItemCheck).where(is_own, col(ItemCheck.id).not_in(retained_ids)))
