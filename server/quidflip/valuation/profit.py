"""Fees, profit and ROI. Amounts are rounded before subtraction, so a breakdown always adds up."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from quidflip.matching.categories import ParcelBand
from quidflip.money import round_to_pence


@dataclass(frozen=True, slots=True)
class SellingCosts:
    """The rates that apply to one category."""

    final_value_rate: Decimal
    per_order_fee_gbp: Decimal
    parcel_band: ParcelBand
    postage_gbp: Decimal


def round_to_tenth(value: Decimal) -> Decimal:
    return value.quantize(Decimal("0.1"), ROUND_HALF_UP)


def calculate_fees(sale_price_gbp: Decimal, costs: SellingCosts) -> Decimal:
    return round_to_pence(sale_price_gbp * costs.final_value_rate + costs.per_order_fee_gbp)


def calculate_profit(sale_price_gbp: Decimal, asking_gbp: Decimal, costs: SellingCosts) -> Decimal:
    return sale_price_gbp - calculate_fees(sale_price_gbp, costs) - costs.postage_gbp - asking_gbp


def calculate_roi_pct(profit_gbp: Decimal, asking_gbp: Decimal) -> Decimal | None:
    """Return None when asking_gbp is 0."""
    return round_to_tenth(profit_gbp / asking_gbp * 100) if asking_gbp else None
