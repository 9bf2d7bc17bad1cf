"""Finds a title's comparables among the stored sales."""

from dataclasses import replace
from datetime import date, timedelta

from sqlalchemy import bindparam, select
from sqlmodel import Session, col

from quidflip.marketplace.models import Sale
from quidflip.matching.comparing.sales import ParsedSale, parse_sale
from quidflip.matching.matcher import Matcher
from quidflip.matching.results import Comparable, Match, NoMatch

SALE_WINDOW_DAYS = 90
# Bounds the time of one request. A name with more sales than this is valued from the newest.
MAX_CANDIDATE_COUNT = 3_000

_SELECT_CANDIDATES = (
    select(
        col(Sale.id), col(Sale.title), col(Sale.price_gbp), col(Sale.sold_at), col(Sale.condition)
    )
    .where(
        col(Sale.title_tokens).contains(bindparam("tokens")),
        col(Sale.sold_at) >= bindparam("window_start"),
    )
    .order_by(col(Sale.sold_at).desc(), col(Sale.id))
    .limit(bindparam("row_count"))
)


class ComparableFinder:
    """Caches the sales that it reads, so use a new finder to see later changes."""

    def __init__(self, session: Session, today: date) -> None:
        self._session = session
        self._window_start = today - timedelta(days=SALE_WINDOW_DAYS)
        self._today = today
        self._sample_days: int | None = None
        self._matcher = Matcher(self._load_sales)

    def find_comparables(self, title: str) -> Match | NoMatch:
        result = self._matcher.match_title(title)
        if isinstance(result, NoMatch) or self._sample_days is None:
            return result
        return replace(result, sample_days=self._sample_days)

    def suggest_words(self, title: str) -> tuple[str, ...]:
        """Return words that would narrow a title without a match to a product with sales."""
        return self._matcher.suggest_words(title)

    def _load_sales(self, tokens: tuple[str, ...]) -> list[ParsedSale]:
        parameters = {
            "tokens": list(tokens),
            "window_start": self._window_start,
            "row_count": MAX_CANDIDATE_COUNT,
        }
        rows = self._session.connection().execute(_SELECT_CANDIDATES, parameters).all()
        # The matcher holds one set of sales at a time, so this describes its latest result.
        is_truncated = len(rows) == MAX_CANDIDATE_COUNT
        self._sample_days = max(1, (self._today - rows[-1].sold_at).days) if is_truncated else None
        return [
            parse_sale(Comparable(sale_id, title, price_gbp, sold_at), condition)
            for sale_id, title, price_gbp, sold_at, condition in rows
        ]
