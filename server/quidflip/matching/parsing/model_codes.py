"""Finds the model among the numbers and codes of a title."""

import re

from quidflip.matching.lexing.terms import (
    FAMILY_ROLES,
    MAKER_ROLES,
    MODEL_ROLES,
    WORD_ROLES,
    Role,
    Terms,
    get_term,
)
from quidflip.matching.parsing.details import UNITLESS_CAPACITIES
from quidflip.matching.parsing.offers import Offer

_SPECIFIC_CODE_PATTERN = re.compile(r"\d{4,}|(?=.*[a-z-])(?:.*\d{3}.*|[a-z]+0\d|.{5,})")
_ROLES_WITHIN_LINE_NAME = WORD_ROLES | {
    Role.STOP,
    Role.GENERATION,
    Role.COLOUR,
    Role.NOUN,
    Role.SEPARATOR,
}
_ROLES_BEFORE_MODEL = WORD_ROLES | FAMILY_ROLES | {Role.NOUN}


def is_specific_code(text: str) -> bool:
    """Return whether a model is long enough to identify a product: "D3200" is, "V8" is not."""
    return _SPECIFIC_CODE_PATTERN.fullmatch(text) is not None


def find_model_index(terms: Terms, offer: Offer) -> int | None:
    """Return the index of the model in terms, which is offer's subject with details masked."""
    category, has_own_line = offer.category, offer.has_own_line
    if category.software_category and has_own_line:
        return None
    if category.model_details or category.model_pattern:
        return _find_prescribed_model_index(terms, offer)
    start = next((index for index, term in enumerate(terms) if term.role in MAKER_ROLES), 0)
    indexes = [
        index
        for index, term in enumerate(terms)
        if term.role in MODEL_ROLES and "." not in term.text
    ]
    later_indexes = [index for index in indexes if index >= start]
    if has_own_line:
        ranked_indexes = [index for index in later_indexes if _is_line_model(terms, index)]
    else:
        ranked_indexes = [
            *(
                index
                for index in later_indexes
                if category.is_component and get_term(terms, index - 1).role is Role.SERIES
            ),
            *(index for index in later_indexes if _is_model(terms, index)),
            *(index for index in indexes if index < start and len(terms[index].text) > 2),
            *(index for index in later_indexes if get_term(terms, index - 1).role is Role.BRAND),
        ]
    generation_indexes = [index for index in indexes if terms[index].role is Role.GENERATION]
    return next(iter(ranked_indexes + generation_indexes), None)


def _find_prescribed_model_index(terms: Terms, offer: Offer) -> int | None:
    category = offer.category
    for index, term in enumerate(terms):
        is_match = term.role is Role.NUMBER and re.fullmatch(category.model_pattern, term.text)
        if is_match or term.dimension in category.model_details:
            return index
    return None


def _get_previous_role(terms: Terms, index: int, skipped_roles: frozenset[Role]) -> Role:
    roles = (term.role for term in reversed(terms[:index]) if term.role not in skipped_roles)
    return next(roles, Role.SEPARATOR)


def _is_line_model(terms: Terms, index: int) -> bool:
    """Return whether the term at index is the "13" of "iPhone 13", and not a part number."""
    previous_role = _get_previous_role(terms, index, _ROLES_WITHIN_LINE_NAME)
    text = terms[index].text
    return previous_role in MAKER_ROLES and not (
        is_specific_code(text) or text in UNITLESS_CAPACITIES
    )


def _is_model(terms: Terms, index: int) -> bool:
    term = terms[index]
    previous_role = _get_previous_role(terms, index, frozenset({Role.STOP}))
    if term.role is not Role.NUMBER:
        previous_role = _get_previous_role(terms, index, frozenset({Role.STOP, Role.SEPARATOR}))
        return term.role is Role.CODE or previous_role in FAMILY_ROLES | {Role.WORD}
    if term.text.isdigit() and len(term.text) > 2:
        return previous_role is not Role.FILLER or index == 1  # Else it is a stock number.
    # Before a full code, a number of two digits is a size: "Dell Professional 24 P2414H".
    is_size = len(term.text) > 1 and any(
        later.role is Role.CODE and is_specific_code(later.text) and term.text[:2] in later.text
        for later in terms[index:]
    )
    return previous_role in _ROLES_BEFORE_MODEL and not is_size
