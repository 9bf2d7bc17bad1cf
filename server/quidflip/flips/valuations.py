"""Chooses which of a listing's valuations a request uses."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from quidflip.flips.errors import NoValuationError
from quidflip.valuation.models import Valuation

_STORED_VALUATION_QUERY = (
    select(Valuation)
    .where(Valuation.listing_id == bindparam("listing_id"))
    .order_by(
        (col(Valuation.id) == bindparam("valuation_id")).desc(),
        col(Valuation.superseded_at).desc().nulls_first(),
    )
    .limit(1)
)


def load_stored_valuation(
    session: Session, listing_id: str, valuation_id: UUID | None = None
) -> Valuation:
    """Return valuation_id if it is one of the listing's, or else the listing's newest valuation."""
    params = {"listing_id": listing_id, "valuation_id": valuation_id}
    valuation = session.exec(_STORED_VALUATION_QUERY, params=params).one_or_none()
    if valuation is None:
        raise NoValuationError(listing_id)
    return valuation
