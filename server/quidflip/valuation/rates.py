"""The fee and postage tables."""

from dataclasses import dataclass
from decimal import Decimal

from sqlmodel import Session, col, select

from quidflip.marketplace.invalidation import mark_listings_outdated_in_batches
from quidflip.marketplace.models import Listing
from quidflip.matching.categories import ParcelBand, get_parcel_band
from quidflip.valuation.models import DEFAULT_FEE_CATEGORY, FeeRate, PostageRate
from quidflip.valuation.profit import SellingCosts


@dataclass(frozen=True)
class RateTables:
    fee_rate_by_category: dict[str, FeeRate]
    postage_by_band: dict[ParcelBand, Decimal]

    def get_selling_costs(self, category: str) -> SellingCosts:
        default_fee_rate = self.fee_rate_by_category[DEFAULT_FEE_CATEGORY]
        fee_rate = self.fee_rate_by_category.get(category, default_fee_rate)
        parcel_band = get_parcel_band(category)
        return SellingCosts(
            fee_rate.final_value_rate,
            fee_rate.per_order_fee_gbp,
            parcel_band,
            self.postage_by_band[parcel_band],
        )


def load_rate_tables(session: Session) -> RateTables:
    return RateTables(
        {rate.category: rate for rate in session.exec(select(FeeRate))},
        {rate.parcel_band: rate.postage_gbp for rate in session.exec(select(PostageRate))},
    )


def save_rate(session: Session, rate: FeeRate | PostageRate) -> None:
    """Store rate and make every listing that has a card, or is being valued, pending."""
    session.merge(rate)
    mark_listings_outdated_in_batches(
        session, col(Listing.no_card_reason).is_(None) | col(Listing.pending_reason).is_not(None)
    )
