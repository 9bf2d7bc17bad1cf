"""Tells a game from the console that it runs on: "FIFA 23 PS5" is not a PS5."""

import re

from quidflip.matching.lexing.terms import (
    FAMILY_ROLES,
    MODEL_ROLES,
    WORD_ROLES,
    Role,
    Term,
    get_term,
)
from quidflip.matching.lexing.vocabulary_files import CATEGORIES
from quidflip.matching.parsing.details import is_option
from quidflip.matching.parsing.names import Name
from quidflip.matching.parsing.offers import Offer

SOFTWARE_CATEGORIES = {category.software_category for category in CATEGORIES.values()} - {""}


def identify_software(offer: Offer) -> Offer:
    """Move an offer that names a platform, and words that do not describe it, to its software."""
    terms = offer.subject
    index = next((i for i, term in enumerate(terms) if term.role in FAMILY_ROLES), None)
    if index is None or not (platform := CATEGORIES[terms[index].categories[0]]).software_category:
        return offer
    if offer.noun:
        is_software = (
            offer.noun.role is Role.NOUN and offer.category_name not in platform.hardware_categories
        )
    else:
        is_software = not _is_hardware(offer, index)
    return Offer(terms, offer.extras, (platform.software_category,)) if is_software else offer


def read_software_name(offer: Offer) -> Name:
    terms = [
        term
        for term in offer.subject
        if _is_title_word(term, offer)
        or term.role is Role.COLOUR
        or (term.role is Role.NOUN and offer.category_name not in term.categories)
    ]
    return Name(
        models=tuple(term for term in terms if term.role in MODEL_ROLES),
        words=tuple(term for term in terms if term.role not in MODEL_ROLES),
        variants=tuple(term for term in offer.subject if term.text in offer.category.variant_texts),
    )


def _is_hardware(offer: Offer, platform_index: int) -> bool:
    terms = offer.subject
    word_index = next((i for i, term in enumerate(terms) if _is_title_word(term, offer)), None)
    if word_index is None or any(map(offer.is_item_evidence, terms)):
        return True
    # No game is sold for a "Switch Lite" or a "PS5 Digital Edition" alone.
    return any(
        terms[index].text in offer.category.variant_texts
        or (
            is_option(terms[index], offer.category_name)
            and get_term(terms, index + 1).text == "edition"
        )
        for index in range(platform_index, word_index)
    )


def _is_title_word(term: Term, offer: Offer) -> bool:
    category = offer.category
    if term.text in category.variant_texts | category.feature_texts or is_option(
        term, offer.category_name
    ):
        return False
    is_part_number = re.match(r"[a-z]+\d{3}", term.text) is not None
    return term.role in WORD_ROLES or (term.role in MODEL_ROLES and not is_part_number)
