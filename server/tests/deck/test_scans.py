from decimal import Decimal
from itertools import product
from random import Random
from uuid import uuid4

import pytest
from sqlmodel import select

from quidflip.deck.candidates import list_candidates, plan_rankings
from quidflip.deck.cursor import SortKey
from quidflip.deck.filters import DeckFilters, DeckSort
from quidflip.deck.scans import SampleCounts, Scan, choose_scan
from quidflip.geography.distance import Position, calculate_distance_miles
from quidflip.valuation.models import DeckEntry
from tests.factories.accounts import WESTMINSTER
from tests.factories.deck import create_deck_cards
from tests.fakes.clock import START_TIME


@pytest.mark.parametrize(
    ("in_area", "with_tokens", "expected_scan"),
    [
        pytest.param(400, 2000, Scan.SORT_ORDER, id="city"),
        pytest.param(1, 2000, Scan.AREA, id="countryside"),
        pytest.param(400, 200, Scan.SORT_ORDER, id="common word in a city"),
        pytest.param(5, 200, Scan.AREA, id="common word in the countryside"),
        pytest.param(400, 1, Scan.TOKENS, id="rare word in a city"),
    ],
)
def test_choose_scan_reads_the_fewest_entries(in_area, with_tokens, expected_scan):
    assert choose_scan(SampleCounts(2000, in_area, with_tokens), limit=128) is expected_scan


def rank_entries(entries, filters):
    keys = []
    for entry in entries:
        miles = calculate_distance_miles(filters.position, Position(entry.lat, entry.lng))
        sort_value = {
            DeckSort.SCORE: entry.far_away_score if miles > 30 else entry.flip_score,
            DeckSort.PROFIT: entry.profit_gbp,
            DeckSort.ROI: entry.roi_pct,
        }[filters.sort]
        if (
            miles <= (filters.radius_miles or 1000)
            and (not filters.min_profit_gbp or entry.profit_gbp >= filters.min_profit_gbp)
            and (not filters.query or filters.query in entry.title_tokens)
        ):
            keys.append(SortKey(sort_value, entry.id))
    return sorted(keys, reverse=True)


@pytest.mark.parametrize("scan", [Scan.SORT_ORDER, Scan.AREA, Scan.TOKENS])
def test_scan_matches_a_sort_of_every_entry(session, monkeypatch, scan):
    monkeypatch.setattr("quidflip.deck.candidates.choose_scan", lambda _sample, _limit: scan)
    random = Random(2)
    create_deck_cards(
        session,
        [
            {
                "title": random.choice(("iPhone 12 128GB", "PS5 disc console")),
                "asking_gbp": random.choice((60, 100, 100, 150, 190)),
                "lat": WESTMINSTER.lat + random.gauss(0, 0.35),
                "lng": WESTMINSTER.lng + random.gauss(0, 0.55),
            }
            for _ in range(120)
        ],
    )
    entries = session.exec(select(DeckEntry)).all()

    for radius_miles, min_profit_gbp, sort, query in product(
        (20, 30, 50, None), (0, 30), DeckSort, (None, "iphone")
    ):
        filters = DeckFilters(
            uuid4(), WESTMINSTER, radius_miles, Decimal(min_profit_gbp), sort, query
        )
        rankings = plan_rankings(session, filters, START_TIME)
        first_keys = list_candidates(session, rankings, None, 3)
        other_keys = list_candidates(session, rankings, first_keys[-1], 200)

        assert first_keys + other_keys == rank_entries(entries, filters), filters
