"""Completed sales, parsed once so that many listings can be compared with them."""

import math
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache

from quidflip.matching.lexing.lexer import read_terms
from quidflip.matching.lexing.scanner import SALE_CACHE_SIZE
from quidflip.matching.lexing.terms import Role
from quidflip.matching.listing_text import has_faulty_words, has_locked_words
from quidflip.matching.parsing.titles import ParsedTitle, parse_title, read_wording
from quidflip.matching.results import Comparable
from quidflip.money import PENNY


@dataclass(slots=True, eq=False)
class ParsedSale:
    comparable: Comparable
    title: ParsedTitle
    log_price: float
    conditions: frozenset[Role]

    @property
    def wording(self) -> tuple[str, ...]:
        return read_wording(self.comparable.title)

    @property
    def is_faulty(self) -> bool:
        return Role.FAULTY in self.conditions or _describes_fault(self.comparable.title)


def parse_sale(comparable: Comparable, condition: str = "") -> ParsedSale:
    """Parse a sale. condition is the marketplace's label, such as "For parts or not working"."""
    title = _parse_sale_title(comparable.title)
    return ParsedSale(
        comparable=comparable,
        title=title,
        log_price=math.log(max(comparable.price_gbp, PENNY)),
        conditions=title.conditions | _parse_condition(condition),
    )


def remove_duplicates(sales: list[ParsedSale]) -> list[ParsedSale]:
    """Keep the first of the sales that have one title, price and day."""
    sales_by_key = {_build_duplicate_key(sale.comparable): sale for sale in reversed(sales)}
    return list(sales_by_key.values())


def _build_duplicate_key(comparable: Comparable) -> tuple[str, Decimal, date]:
    return " ".join(comparable.title.casefold().split()), comparable.price_gbp, comparable.sold_at


@lru_cache(SALE_CACHE_SIZE)
def _parse_sale_title(title: str) -> ParsedTitle:
    """Keep sales in a larger cache of their own, which an import of listings does not fill."""
    return parse_title(title)


@lru_cache
def _parse_condition(condition: str) -> frozenset[Role]:
    roles = {term.role for term in read_terms(condition.replace("(", " "))}
    if Role.PART in roles or _describes_fault(condition):
        roles.add(Role.FAULTY)
    return frozenset(roles & {Role.FAULTY, Role.SEALED, Role.NEW})


@lru_cache(SALE_CACHE_SIZE)
def _describes_fault(text: str) -> bool:
    return has_faulty_words(text) or has_locked_words(text)
