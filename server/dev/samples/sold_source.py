from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from dev.samples.catalogue import SampleItem, load_catalogue
from quidflip.clock import Clock, get_london_date
from quidflip.marketplace.records import SaleRecord
from quidflip.matching.tokens import tokenize_query, tokenize_title

TITLE_SUFFIXES = ("", " - good condition", ", used", " - excellent condition", ", tested")
# Sales that a valuation must exclude, with their price as a fraction of the item's.
EXCLUDED_SALES = ((" - faulty", 0.35), (" - spares or repair", 0.3), (" - box only", 0.06))


def build_sales(item: SampleItem, today: date, days: int) -> list[SaleRecord]:
    random = Random(item.title)
    comparable_sales = [
        (random.choice(TITLE_SUFFIXES), random.triangular(0.85, 1.15))
        for _ in range(item.sale_count)
    ]
    return [
        SaleRecord(
            id=f"sample_{item.title}_{index}",
            title=item.title + suffix,
            price_gbp=round(item.sold_gbp * Decimal(price_ratio), 0),
            sold_at=today - timedelta(days=random.randrange(days)),
        )
        for index, (suffix, price_ratio) in enumerate([*comparable_sales, *EXCLUDED_SALES])
    ]


@dataclass(frozen=True)
class SampleSoldSource:
    """Generates the same sales for a catalogue item on every call, dated relative to the clock."""

    clock: Clock

    def completed(self, query: str, days: int) -> list[SaleRecord]:
        query_tokens = set(tokenize_query(query))
        return [
            sale
            for item in load_catalogue()
            if query_tokens.issubset(tokenize_title(item.title))
            for sale in build_sales(item, get_london_date(self.clock()), days)
        ]
