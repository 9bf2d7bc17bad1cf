"""Recognises empty boxes, replicas, lots and titles that offer a choice of models."""

import re
from itertools import pairwise

from quidflip.matching.lexing.terms import (
    MAKER_ROLES,
    MODEL_ROLES,
    OBJECT_ROLES,
    Role,
    Term,
    Terms,
    get_term,
)
from quidflip.matching.parsing.details import is_option
from quidflip.matching.parsing.model_codes import is_specific_code
from quidflip.matching.parsing.offers import Offer, OfferKind

MAX_SIBLING_DISTANCE = 3

_COUNT_WORDS = frozenset({"two", "three", "four", "five", "six", "ten"})
_TRAILING_COUNT_PATTERN = re.compile(r"x(?:[2-9]|[1-5]0)")
_OPENING_ROLES = frozenset({Role.FILLER, Role.SEPARATOR, Role.SEALED, Role.NEW, Role.STOP})
_KIND_ROLES = frozenset({Role.NOUN, Role.REPLICA, Role.BOX_ONLY})
_LIST_ROLES = frozenset({Role.SEPARATOR, Role.OR, Role.AND, Role.VARIANT, Role.LINE})


def classify_kind(offer: Offer, model: Term | None) -> OfferKind:
    terms = offer.subject + offer.extras
    for index, term in enumerate(terms):
        if term.role not in _KIND_ROLES:
            continue
        previous_term = get_term(terms, index - 1)
        if previous_term.role is Role.WITHOUT:
            if term.role is Role.NOUN and offer.is_own_noun(term):
                return OfferKind.BOX_ONLY  # "No console".
        elif term.role is Role.REPLICA and get_term(terms, index + 1).role is not Role.CODE:
            return OfferKind.REPLICA
        elif term.role is Role.BOX_ONLY and previous_term.role is not Role.WITH:
            return OfferKind.BOX_ONLY
    if offer.kind is OfferKind.ITEM and _has_unlisted_part(offer):
        return OfferKind.PART
    if offer.kind is OfferKind.ITEM and _has_several_items(offer, model):
        return OfferKind.LOT
    return offer.kind


def _has_unlisted_part(offer: Offer) -> bool:
    """Return whether the subject ends with an unknown word and "only", as in "head only"."""
    word, last_term = (get_term(offer.subject, len(offer.subject) - offset) for offset in (2, 1))
    is_known = is_option(word, offer.category_name) or word.text in offer.category.variant_texts
    return word.role is Role.WORD and last_term.role is Role.ONLY and not is_known


def _has_several_items(offer: Offer, model: Term | None) -> bool:
    return (
        any(term.role is Role.LOT for term in offer.subject)
        or any(term.text in ("job lot", "multipack") for term in offer.extras)
        or _has_leading_count(offer, model)
        or _has_trailing_count(offer.subject, model)
        or _has_counted_line(offer.subject, model)
        or _has_second_code(offer)
        or _has_second_product(offer)
        or (model is not None and _has_second_model(offer, model))
    )


def _has_leading_count(offer: Offer, model: Term | None) -> bool:
    terms = offer.subject
    index = next((i for i, term in enumerate(terms) if term.role not in _OPENING_ROLES), 0)
    term, next_term = get_term(terms, index), get_term(terms, index + 1)
    if (term is model and terms.count(term) == 1) or term.text in ("1", "1x"):
        return False
    if term.role is Role.COUNT or _TRAILING_COUNT_PATTERN.fullmatch(term.text):
        return True
    if (
        index == 0
        and model is None
        and re.fullmatch(r"\d\d?", term.text)
        and not is_option(term, offer.category_name)
    ):
        return next_term.role is not Role.COMMON and next_term.role is not Role.FITTED_PART
    is_small_number = index == 0 and term.role is Role.NUMBER and len(term.text) == 1
    return (
        is_small_number or term.text in _COUNT_WORDS
    ) and next_term.role in MAKER_ROLES | _OPENING_ROLES


def _has_trailing_count(terms: Terms, model: Term | None) -> bool:
    return any(
        term.role is Role.CODE
        and term is not model
        and get_term(terms, index + 1).role in _OPENING_ROLES | {Role.COLOUR}
        and _TRAILING_COUNT_PATTERN.fullmatch(term.text)
        for index, term in enumerate(terms)
    )


def _has_counted_line(terms: Terms, model: Term | None) -> bool:
    """Return whether the title says "2 iPhones"."""
    return any(
        term.role is Role.LINE
        and count is not model
        and re.fullmatch(r"[2-5]x?", count.text)
        and count.role is not Role.GENERATION
        for count, term in pairwise(terms)
    )


def _has_second_code(offer: Offer) -> bool:
    """Return whether "and" adds the code of more than an accessory, as in "DHP482 and DTD152"."""
    connector, code = get_term(offer.extras, 0), get_term(offer.extras, 1)
    if (
        connector.role is not Role.AND
        or code.role is not Role.CODE
        or not (is_specific_code(code.text) and code.text[0].isalpha())
    ):
        return False
    return all(term.role not in (Role.ACCESSORY, Role.FITTED_PART) for term in offer.extras[2:5])


def _has_second_product(offer: Offer) -> bool:
    """Return whether the title names two product lines, as in "PS4 and Xbox One"."""
    if offer.noun or offer.category.is_colour_significant:
        return False
    terms = offer.subject + offer.extras
    lines = [
        term
        for index, term in enumerate(terms)
        if term.role is Role.LINE
        and term.categories[0] != "peripherals"
        and (index < len(offer.subject) or not _is_followed_by_object(terms, index))
    ]
    is_own_line = bool(lines) and offer.category_name in lines[0].categories
    return is_own_line and any(line.text not in lines[0].text for line in lines)


def _is_followed_by_object(terms: Terms, index: int) -> bool:
    return any(term.role in OBJECT_ROLES for term in terms[index + 1 : index + 4])


def _has_second_model(offer: Offer, model: Term) -> bool:
    """Return whether the model starts a list, as in "6/6s", "S22 | S22+" or "7 and iPhone 8"."""
    terms = offer.subject + offer.extras
    if model not in terms or offer.category.is_colour_significant:
        return False
    start = terms.index(model) + 1
    is_in_list = True
    for index in range(start, len(terms)):
        term, previous_term = terms[index], terms[index - 1]
        if term.role in MODEL_ROLES and (is_in_list or previous_term.role in MAKER_ROLES):
            if term.text == model.text:
                if _get_variant(terms, index + 1) != _get_variant(terms, start) and is_in_list:
                    return True
            elif _is_sibling(model, term) and not _is_followed_by_object(terms, index):
                return index > start or term.role is Role.CODE or len(term.text) > 1
        is_in_list = is_in_list and term.role in _LIST_ROLES
    return False


def _get_variant(terms: Terms, index: int) -> str:
    term = get_term(terms, index)
    return term.text if term.role is Role.VARIANT else ""


def _is_sibling(model: Term, term: Term) -> bool:
    """Return whether two models are of one range, as "12" and "13" or "S22" and "S23" are."""
    if model.text.isdecimal() and term.text.isdecimal() and len(model.text) <= 2:
        return (
            abs(int(model.text) - int(term.text)) <= MAX_SIBLING_DISTANCE
            and term.role is Role.NUMBER
        )
    shapes = {re.sub(r"\d", "0", re.sub(r"[a-z]+$", "", text)) for text in (model.text, term.text)}
    return len(shapes) == 1 and term.role is not Role.GENERATION
