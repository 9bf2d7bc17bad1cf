"""Parses a title into what identifies its product and the kind of offer that it makes."""

from functools import lru_cache
from itertools import groupby
from typing import NamedTuple

from quidflip.matching.lexing.lexer import read_terms
from quidflip.matching.lexing.scanner import TITLE_CACHE_SIZE
from quidflip.matching.lexing.terms import FILLER, MODEL_ROLES, WORD_ROLES, Role, Terms, get_term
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


class ParsedTitle(NamedTuple):
    product: Product
    details: Details
    conditions: frozenset[Role]
    category: str
    display_name: str
    unverified_words: frozenset[str]  # They may name an accessory, unless a sale has them too.
    mentions: tuple[str, ...]  # Every word about the subject, whether or not it is in the name.
    wording: frozenset[str] = frozenset()  # mentions, with the sales talk and the extras.


@lru_cache(TITLE_CACHE_SIZE)
def parse_title(title: str) -> ParsedTitle:
    terms = read_terms(title)
    wording = frozenset(term.text for term in terms if term.role in _WORDING_ROLES and term.text)
    # Titles that differ only in their sales talk share the rest of the work.
    masked_terms = (FILLER if term.role is Role.FILLER else term for term in terms)
    return _parse_terms(tuple(term for term, _ in groupby(masked_terms)))._replace(wording=wording)


@lru_cache(TITLE_CACHE_SIZE)
def _parse_terms(terms: Terms) -> ParsedTitle:
    offer = identify_software(read_offer(terms))
    is_software = offer.category_name in SOFTWARE_CATEGORIES
    name = read_software_name(offer) if is_software else read_name(offer)
    details = _build_details(offer, name)
    product = build_product(offer, name, details)
    mentions = (term.text for term in offer.subject if term.role in _MENTION_ROLES)
    return ParsedTitle(
        product=product,
        details=details,
        conditions=_list_conditions(terms),
        category=_get_category(product),
        display_name=_build_display_name(offer, name, details),
        unverified_words=list_unverified_words(offer),
        mentions=tuple(dict.fromkeys(mentions)),
    )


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
