"""The matched sales that card detail lists and plots."""

from collections.abc import Sequence

from sqlmodel import Session, select

from quidflip.matching.results import Comparable
from quidflip.valuation.models import ComparableSet, Valuation
from quidflip.valuation.schemas import Evidence

LISTED_COMPARABLE_COUNT = 10
MAX_PLOTTED_SALE_COUNT = 60


def build_evidence(comparables: Sequence[Comparable]) -> Evidence:
    """Build the evidence from comparables, which are ordered newest first."""
    return Evidence(
        sold_comparables=comparables[:LISTED_COMPARABLE_COUNT],
        sale_history=_sample_evenly(comparables, MAX_PLOTTED_SALE_COUNT),
    )


def load_evidence(session: Session, valuation: Valuation) -> Evidence:
    query = select(ComparableSet.evidence).where(ComparableSet.id == valuation.comparable_set_id)
    return Evidence.model_validate(session.exec(query).one())


def _sample_evenly(comparables: Sequence[Comparable], max_count: int) -> Sequence[Comparable]:
    if len(comparables) <= max_count:
        return comparables
    last_index = len(comparables) - 1
    return [comparables[index * last_index // (max_count - 1)] for index in range(max_count)]
