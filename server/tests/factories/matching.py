from datetime import date, timedelta
from decimal import Decimal
from itertools import count

from quidflip.matching.comparing.sales import parse_sale
from quidflip.matching.matcher import Matcher
from quidflip.matching.results import Comparable, Match
from quidflip.matching.tokens import tokenize_title

NEWEST_SALE_DATE = date(2027, 1, 8)

_sale_numbers = count(1)


def build_sales(title, prices_gbp=(300, 310, 320), condition=""):
    """Build one sale a day, going back from NEWEST_SALE_DATE."""
    return [
        parse_sale(
            Comparable(
                id=f"sale-{next(_sale_numbers)}",
                title=title,
                price_gbp=Decimal(price_gbp),
                sold_at=NEWEST_SALE_DATE - timedelta(days=index),
            ),
            condition,
        )
        for index, price_gbp in enumerate(prices_gbp)
    ]


def build_matcher(sales):
    def load_sales(tokens):
        return [sale for sale in sales if set(tokens) <= set(tokenize_title(sale.comparable.title))]

    return Matcher(load_sales)


def match_title(title, sales):
    return build_matcher(sales).match_title(title)


def is_valued_from(listing_title, sale_title):
    """Return whether three sales titled sale_title give the listing a card."""
    return isinstance(match_title(listing_title, build_sales(sale_title)), Match)
