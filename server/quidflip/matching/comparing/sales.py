"""Completed sales, parsed once so that many listings can be compared with them."""

import math
from dataclasses import dataclass
from functools import lru_cache

from quidflip.matching.lexing.lexer import read_terms
from quidflip.matching.lexing.scanner import TITLE_CACHE_SIZE
from quidflip.matching.lexing.terms import Role
from quidflip.matching.listing_text import has_faulty_words, has_locked_words
from quidflip.matching.parsing.titles import ParsedTitle, parse_title
from quidflip.matching.results import Comparable
from quidflip.money import PENNY


@dataclass(frozen=True, slots=True, eq=False)
class ParsedSale:
    comparable: Comparable
    title: ParsedTitle
    log_price: float
    conditions: frozenset[Role]

    @property
    def is_faulty(self) -> bool:
        return Role.FAULTY in self.conditions or _describes_fault(self.comparable.title)


def parse_sale(comparable: Comparable, condition: str = "") -> ParsedSale:
    """Parse a sale. condition is the marketplace's label, such as "For parts or not working"."""
    title = parse_title(comparable.title)
    return ParsedSale(
        comparable=comparable,
        title=title,
        log_price=math.log(max(comparable.price_gbp, PENNY)),
        conditions=title.conditions | _parse_condition(condition),
    )


@lru_cache
def _parse_condition(condition: str) -> frozenset[Role]:
    roles = {term.role for term in read_terms(condition.replace("(", " "))}
    if Role.PART in roles or _describes_fault(condition):
        roles.add(Role.FAULTY)
    return frozenset(roles & {Role.FAULTY, Role.SEALED, Role.NEW})


@lru_cache(TITLE_CACHE_SIZE)
def _describes_fault(text: str) -> bool:
    return has_faulty_words(text) or has_locked_words(text)
