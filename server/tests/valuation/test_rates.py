from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

from sqlmodel import Session, text

from quidflip.valuation.models import FeeRate
from quidflip.valuation.rates import load_rate_tables, save_rate
from quidflip.valuation.service import get_current_valuation, value_pending_listings
from tests.factories.marketplace import create_listing, create_sales
from tests.factories.valuation import value_all_listings
from tests.fakes.clock import START_TIME
from tests.support.workers import wait_until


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


def test_fee_change_reaches_a_listing_that_a_worker_is_valuing(engine, session):
    create_sales(session)
    listing = create_listing(session)

    def remove_fees():
        with Session(engine) as operator_session:
            save_rate(operator_session, FeeRate(final_value_rate=0, per_order_fee_gbp=0))
            operator_session.commit()

    def is_blocking_another_session():
        query = "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        return session.scalar(text(query))

    value_pending_listings(session, START_TIME)
    with ThreadPoolExecutor() as executor:
        fee_change = executor.submit(remove_fees)
        wait_until(is_blocking_another_session)
        session.commit()
        fee_change.result()
    value_all_listings(session)

    assert get_current_valuation(session, listing.id).fees_gbp == 0
