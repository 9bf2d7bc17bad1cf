"""Matches titles against completed sales."""

from collections.abc import Callable, Iterable
from dataclasses import replace
from functools import lru_cache

from quidflip.matching.comparing.candidates import CandidateSales, ProductSales
from quidflip.matching.comparing.prices import MIN_SALE_COUNT
from quidflip.matching.comparing.sales import ParsedSale
from quidflip.matching.comparing.selection import (
    Version,
    get_max_price_spread,
    select_version_sales,
    value_selection,
)
from quidflip.matching.comparing.suggestions import suggest_words
from quidflip.matching.parsing.offers import OfferKind
from quidflip.matching.parsing.titles import ParsedTitle, parse_title, read_wording
from quidflip.matching.products import list_candidate_tokens, names_product
from quidflip.matching.respelling import list_respellings
from quidflip.matching.results import Match, NoMatch, NoMatchReason

STEP_CACHE_SIZE = 128
# A name that more sales than this share is not misspelt.
MAX_MISSPELT_CANDIDATE_COUNT = 10

# Returns the sales whose index tokens include all the given ones.
SaleLoader = Callable[[tuple[str, ...]], Iterable[ParsedSale]]


class Matcher:
    """Caches each step for the latest candidate sales, so sort titles by their product key."""

    def __init__(self, load_sales: SaleLoader) -> None:
        self._load_sales = load_sales
        self._candidate_tokens: tuple[str, ...] = ()
        self._candidates = CandidateSales(())
        self._select_product = lru_cache(STEP_CACHE_SIZE)(CandidateSales.select_product)
        self._select_version = lru_cache(STEP_CACHE_SIZE)(select_version_sales)
        self._value_selection = lru_cache(STEP_CACHE_SIZE)(value_selection)

    def match_title(self, title: str) -> Match | NoMatch:
        result = self._match_spelling(title)
        has_too_few = isinstance(result, NoMatch) and result.reason is NoMatchReason.TOO_FEW_SALES
        if not has_too_few or len(self._candidates.sales) > MAX_MISSPELT_CANDIDATE_COUNT:
            return result
        results = map(self._match_spelling, list_respellings(title))
        return next((match for match in results if isinstance(match, Match)), result)

    def _match_spelling(self, title: str) -> Match | NoMatch:
        listing = parse_title(title)
        if listing.product.kind is OfferKind.LOT:
            return NoMatch(NoMatchReason.MULTIPLE_ITEMS)
        if not names_product(listing):
            return NoMatch(NoMatchReason.NO_PRODUCT)
        product_sales = self._find_product_sales(listing)
        if product_sales.is_product_range:
            return NoMatch(NoMatchReason.NO_PRODUCT)
        if product_sales.name_suffix not in (None, *listing.mentions):
            return NoMatch(NoMatchReason.TOO_FEW_SALES)
        selection = self._select_version(product_sales, Version.from_title(listing))
        if len(selection.sales) < MIN_SALE_COUNT:
            return NoMatch(NoMatchReason.TOO_FEW_SALES, len(selection.sales))
        group = selection.price_tree.find_leaf(frozenset(read_wording(title)))
        result = self._value_selection(selection, group, get_max_price_spread(listing.product))
        if isinstance(result, NoMatch):
            return result
        if not product_sales.has_words(listing.unverified_words, result.median_gbp):
            return NoMatch(NoMatchReason.TOO_FEW_SALES)
        return replace(result, matched_query=listing.display_name, category=listing.category)

    def suggest_words(self, title: str) -> tuple[str, ...]:
        """Return words to add to a title that has no match."""
        listing = parse_title(title)
        candidates = self._load_candidates(list_candidate_tokens(listing.product))
        return suggest_words(listing, candidates.sales)

    def _find_product_sales(self, listing: ParsedTitle) -> ProductSales:
        candidates = self._load_candidates(list_candidate_tokens(listing.product))
        return self._select_product(
            candidates, listing.product, candidates.name_words.intersection(listing.mentions)
        )

    def _load_candidates(self, tokens: tuple[str, ...]) -> CandidateSales:
        if tokens != self._candidate_tokens:
            self._candidates = CandidateSales(self._load_sales(tokens) if tokens else ())
            self._candidate_tokens = tokens
            self._select_product.cache_clear()
            self._select_version.cache_clear()
            self._value_selection.cache_clear()
        return self._candidates
