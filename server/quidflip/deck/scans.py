"""Chooses the index from which a deck is read.

PostgreSQL's planner assumes that latitude and longitude are independent, and cannot estimate a
signature test. Counting a small sample of the deck gives the real shares.
"""

from enum import Enum, auto
from typing import NamedTuple

from sqlalchemy import func
from sqlmodel import Session, select

from quidflip.deck.indexes import IS_SAMPLED, SAMPLE_INTERVAL
from quidflip.deck.parameters import (
    HAS_QUERY_SIGNATURE,
    IS_IN_BOUNDING_BOX,
    Parameters,
)

# In units of the time to filter one index entry that is inside the bounding box.
TABLE_ROW_COST = 8
OUTSIDE_ENTRY_COST = 0.3


class Scan(Enum):
    SORT_ORDER = auto()  # Read the sort key's index from the top until enough entries match.
    AREA = auto()  # Read every entry in the bounding box, then sort.
    TOKENS = auto()  # Read every entry with the query's tokens, then sort.
    VIEWS = auto()  # Read every entry that the user has viewed, then sort.


class SampleCounts(NamedTuple):
    total: int
    in_area: int
    with_tokens: int


_SAMPLE_QUERY = select(
    func.count(),
    func.count().filter(IS_IN_BOUNDING_BOX),
    func.count().filter(HAS_QUERY_SIGNATURE),
).where(IS_SAMPLED)


def count_sample(session: Session, parameters: Parameters) -> SampleCounts:
    return SampleCounts(*session.connection().execute(_SAMPLE_QUERY, parameters).one())


def choose_scan(sample: SampleCounts, limit: int) -> Scan:
    """Return the scan that is expected to find limit entries at the lowest cost."""
    # Adding 1 accounts for entries that the sample missed.
    total, in_area, with_tokens = (count + 1 for count in sample)
    area_share, token_share = in_area / total, with_tokens / total
    cost_by_scan = {
        Scan.SORT_ORDER: limit / token_share * (1 + OUTSIDE_ENTRY_COST / area_share),
        Scan.AREA: in_area * SAMPLE_INTERVAL,
        Scan.TOKENS: with_tokens * SAMPLE_INTERVAL * TABLE_ROW_COST,
    }
    return min(cost_by_scan, key=lambda scan: cost_by_scan[scan])
