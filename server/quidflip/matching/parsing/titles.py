"""Parses a title into what identifies its product and the kind of offer that it makes."""

from functools import cached_property, lru_cache
from itertools import groupby

from quidflip.matching.lexing.lexer import read_terms
from quidflip.matching.lexing.scanner import SALE_CACHE_SIZE, TITLE_CACHE_SIZE
from quidflip.matching.lexing.terms import (
    FILLER,
    MODEL_ROLES,
    SEPARATOR,
    WORD_ROLES,
    Role,
    Terms,
    get_term,
)
from quidflip.matching.lexing.vocabulary_files import ACCESSORY_CATEGORY, UNKNOWN_CATEGORY
from quidflip.matching.parsing.details import Details, is_option, read_details
from quidflip.matching.parsing.editions import list_unverified_words
from quidflip.matching.parsing.names import Name, read_name
from quidflip.matching.parsing.offers import Offer, OfferKind
from quidflip.matching.parsing.product_identity import Product, build_product, select_makers
from quidflip.matching.parsing.software import (
    SOFTWARE_CATEGORIES,
    identify_software,
    read_software_name,
)
from quidflip.matching.parsing.subjects import read_offer

_MENTION_ROLES = WORD_ROLES | MODEL_ROLES | {Role.COLOUR, Role.MARKER, Role.BRAND, Role.NOUN}
_WORDING_ROLES = _MENTION_ROLES | {Role.FILLER, Role.ACCESSORY}
_CONDITION_ROLES = frozenset({Role.SEALED, Role.NEW, Role.FAULTY})
_SPARE_ROLES = frozenset({Role.ACCESSORY, Role.FITTED_PART, Role.PART})
_NAMED_DIMENSIONS = frozenset({"capacity", "year", "aperture", "length", "volume", "screen"})


class ParsedTitle:
    """Most candidate sales are dropped on their product alone, so the rest is read on demand."""

    def __init__(self, terms: Terms) -> None:
        self._terms = terms
        self._offer = offer = identify_software(read_offer(terms))
        is_software = offer.category_name in SOFTWARE_CATEGORIES
        self._name = read_software_name(offer) if is_software else read_name(offer)
        details = self.details if offer.category.identifying_details else {}
        self.product = build_product(offer, self._name, details)

    @cached_property
    def details(self) -> Details:
        return _build_details(self._offer, self._name)

    @cached_property
    def conditions(self) -> frozenset[Role]:
        return _list_conditions(self._terms)

    @property
    def category(self) -> str:
        return _get_category(self.product)

    @cached_property
    def display_name(self) -> str:
        return _build_display_name(self._offer, self._name, self.details)

    @cached_property
    def unverified_words(self) -> frozenset[str]:
        """Words that may name an accessory, unless a sale has them too."""
        return list_unverified_words(self._offer)

    @cached_property
    def mentions(self) -> tuple[str, ...]:
        """Every word about the subject, whether or not it is in the name."""
        texts = (term.text for term in self._offer.subject if term.role in _MENTION_ROLES)
        return tuple(dict.fromkeys(texts))


@lru_cache(TITLE_CACHE_SIZE)
def parse_title(title: str) -> ParsedTitle:
    # Titles that differ only in their sales talk share one result.
    masked_terms = (FILLER if term.role is Role.FILLER else term for term in read_terms(title))
    terms = [term for term, _ in groupby(masked_terms)]
    while terms and terms[-1] in (FILLER, SEPARATOR):
        terms.pop()
    return _parse_terms(tuple(terms))


@lru_cache(SALE_CACHE_SIZE)
def read_wording(title: str) -> tuple[str, ...]:
    """Return the distinct words of title, including its sales talk and its extras."""
    texts = {term.text for term in read_terms(title) if term.role in _WORDING_ROLES}
    return tuple(sorted(texts - {""}))


@lru_cache(TITLE_CACHE_SIZE)
def _parse_terms(terms: Terms) -> ParsedTitle:
    return ParsedTitle(terms)


def _build_details(offer: Offer, name: Name) -> Details:
    values = read_details(offer, name.model)
    edition = name.edition or list(filter(offer.is_foreign_brand, offer.subject))[:1]
    values["edition"] = {term.text for term in edition}
    values["submodel"] = {term.text for term in name.submodel}
    values["range"] = {term.text for term in name.range_words}
    values["code"] = {term.text for term in name.codes}
    dimensions = values.keys() - offer.category.ignored_details
    return {name: frozenset(values[name]) for name in sorted(dimensions) if values[name]}


def _list_conditions(terms: Terms) -> frozenset[Role]:
    """Return the conditions of the item itself, of which "new battery" gives none."""
    return frozenset(
        term.role
        for index, term in enumerate(terms)
        if term.role in _CONDITION_ROLES
        and get_term(terms, index - 1).role not in (Role.WITH, Role.WITHOUT)
        and (term.role is Role.FAULTY or get_term(terms, index + 1).role not in _SPARE_ROLES)
    )


def _get_category(product: Product) -> str:
    is_spare = product.kind in (OfferKind.ACCESSORY, OfferKind.PART)
    category = product.categories[0]
    return ACCESSORY_CATEGORY if is_spare and category != UNKNOWN_CATEGORY else category


def _build_display_name(offer: Offer, name: Name, details: Details) -> str:
    name_terms = {*select_makers(offer), *name.models, *name.words, *name.variants, *name.edition}
    is_noun_needed = not name.models and all(term.role is not Role.LINE for term in name_terms)
    labels = (
        term.label
        for term in offer.subject
        if term in name_terms
        or term is offer.noun
        or term.role is Role.QUALIFIER
        or (is_noun_needed and offer.is_own_noun(term))
        or (term.dimension in _NAMED_DIMENSIONS and term.text in details.get(term.dimension, ()))
        or (term in name.codes and not name.models)
        or (offer.category.is_colour_significant and term.role in (Role.WORD, Role.COLOUR))
        or is_option(term, offer.category_name)
    )
    return " ".join(dict.fromkeys(labels))
