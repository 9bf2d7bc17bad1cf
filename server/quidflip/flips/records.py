"""Changes a saved flip's status and its record of the purchase and the sale."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, delete

from quidflip.accounts.models import User
from quidflip.clock import get_london_date
from quidflip.entitlements.service import lock_entitlement
from quidflip.errors import NotFoundError
from quidflip.flips.errors import IncompleteRecordError, InvalidRecordDateError
from quidflip.flips.models import FlipStatus, SavedFlip
from quidflip.flips.saved_flips import load_saved_flip
from quidflip.flips.schemas import SavedFlipResponse, UpdateSavedFlipRequest
from quidflip.flips.snapshots import build_saved_flip
from quidflip.schemas import get_json_field_name
from quidflip.valuation.schemas import ValuationResponse

EARLIEST_RECORD_DATE = date(2000, 1, 1)

_REQUIRED_AMOUNTS_BY_STATUS = {
    FlipStatus.BOUGHT: ("paid_gbp",),
    FlipStatus.SOLD: ("paid_gbp", "sold_gbp", "fees_gbp", "postage_gbp"),
}


def update_flip(
    session: Session, user: User, flip_id: UUID, request: UpdateSavedFlipRequest, now: datetime
) -> SavedFlipResponse:
    lock_entitlement(session, user.id)
    flip = session.get(SavedFlip, (user.id, flip_id))
    if flip is None:
        raise NotFoundError(f"saved flip {flip_id} does not exist")
    flip.sqlmodel_update(request.model_dump(exclude_none=True))
    flip.edited_at = now
    today = get_london_date(now)
    if flip.status is FlipStatus.BOUGHT:
        flip.bought_on = flip.bought_on or today
    elif flip.status is FlipStatus.SOLD:
        flip.sold_on = flip.sold_on or today
        # A purchase that was recorded late has the day of recording, which can follow its sale.
        flip.bought_on = request.bought_on or min(flip.bought_on or today, flip.sold_on)
    _validate_amounts(flip)
    _validate_dates(flip, today)
    return load_saved_flip(session, user, flip_id, now)


def record_checked_purchase(
    session: Session,
    user: User,
    check_id: UUID,
    title: str,
    valuation: ValuationResponse,
    paid_gbp: Decimal,
    now: datetime,
    bought_on: date | None = None,
) -> SavedFlipResponse:
    """Save a checked item as bought, under check_id. A repeat returns the flip unchanged."""
    lock_entitlement(session, user.id)
    if session.get(SavedFlip, (user.id, check_id)) is not None:
        return load_saved_flip(session, user, check_id, now)
    session.add(build_saved_flip(user, check_id, title, valuation, now))
    purchase = UpdateSavedFlipRequest(
        status=FlipStatus.BOUGHT, paid_gbp=paid_gbp, bought_on=bought_on
    )
    return update_flip(session, user, check_id, purchase, now)


def delete_flip(session: Session, user_id: UUID, flip_id: UUID) -> None:
    """Delete the flip if it exists. Its swipe stays, so the listing does not return to the deck."""
    lock_entitlement(session, user_id)
    session.exec(
        delete(SavedFlip).where(col(SavedFlip.user_id) == user_id, col(SavedFlip.id) == flip_id)
    )


def _validate_amounts(flip: SavedFlip) -> None:
    missing_names = [
        get_json_field_name(name)
        for name in _REQUIRED_AMOUNTS_BY_STATUS.get(flip.status, ())
        if getattr(flip, name) is None
    ]
    if missing_names:
        raise IncompleteRecordError(f"status {flip.status} needs {', '.join(missing_names)}")


def _validate_dates(flip: SavedFlip, today: date) -> None:
    for name, value in (("soldOn", flip.sold_on), ("boughtOn", flip.bought_on)):
        if value is not None and not EARLIEST_RECORD_DATE <= value <= today:
            raise InvalidRecordDateError(
                f"{name} must be from {EARLIEST_RECORD_DATE} to {today}, got {value}"
            )
    is_sold = flip.status is FlipStatus.SOLD
    if is_sold and flip.bought_on and flip.sold_on and flip.bought_on > flip.sold_on:
        raise InvalidRecordDateError(
            f"boughtOn must not be after soldOn {flip.sold_on}, got {flip.bought_on}"
        )
