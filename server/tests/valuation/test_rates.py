from decimal import Decimal

from quidflip.valuation.models import FeeRate
from quidflip.valuation.rates import load_rate_tables, save_rate


def test_initial_fee_is_12_8_percent_plus_30_pence(session):
    costs = load_rate_tables(session).get_selling_costs("phones")

    assert (costs.final_value_rate, costs.per_order_fee_gbp) == (Decimal("0.128"), Decimal("0.30"))


def test_initial_postage_covers_every_band(session):
    assert load_rate_tables(session).postage_by_band == {
        "large_letter": Decimal("2.70"),
        "small": 5,
        "medium": 9,
        "large": 14,
        "collection_only": 0,
    }


def test_unknown_category_is_a_medium_parcel(session):
    assert load_rate_tables(session).get_selling_costs("other").postage_gbp == 9


def test_category_fee_applies_to_that_category_only(session):
    save_rate(
        session, FeeRate(category="phones", final_value_rate=Decimal("0.05"), per_order_fee_gbp=0)
    )

    rate_tables = load_rate_tables(session)

    assert rate_tables.get_selling_costs("phones").final_value_rate == Decimal("0.05")
    assert rate_tables.get_selling_costs("other").final_value_rate == Decimal("0.128")
