"""Finds an unknown word after a name that a sale must share.

Such a word may be an edition ("V8 Animal") or an accessory that no file lists ("iPhone 13
armband"). Where the rest of the title shows that the name is complete, it is only description.
"""

from itertools import takewhile

from quidflip.matching.lexing.terms import Role, Term, Terms, get_term
from quidflip.matching.parsing.details import is_option
from quidflip.matching.parsing.model_codes import is_specific_code
from quidflip.matching.parsing.offers import Offer

MIN_TRAILING_WORD_LENGTH = 4

_BOUNDARY_ROLES = frozenset({Role.FILLER, Role.SEPARATOR})


def read_edition(model: Term, suffix_words: Terms, offer: Offer) -> Terms:
    """Return the edition among suffix_words, which follow model, or else the trailing word."""
    words = tuple(term for term in suffix_words if term.role in (Role.WORD, Role.VARIANT))
    if words and not is_complete_name(model, offer):
        return words[:1]
    return read_trailing_word(offer)


def read_trailing_word(offer: Offer) -> Terms:
    """Return an unknown word that ends the subject after its noun, as in "chainsaw sprocket"."""
    terms = offer.subject
    noun, word = get_term(terms, len(terms) - 2), get_term(terms, len(terms) - 1)
    # Accessories come in the product's sizes too: "Apple Watch 8 45mm sweatband".
    is_after_size = (
        noun.dimension in ("length", "screen")
        and offer.has_own_line
        and not any(map(offer.is_item_evidence, terms))
    )
    if offer.category.is_colour_significant or not (is_after_size or offer.is_own_noun(noun)):
        return ()
    is_known = is_option(word, offer.category_name) or word.text in offer.category.variant_texts
    is_word = word.role is Role.WORD and len(word.text) >= MIN_TRAILING_WORD_LENGTH
    return (word,) if is_word and not is_known else ()


def list_unverified_words(offer: Offer) -> frozenset[str]:
    """Return the unknown words beside a name, unless the title describes the item itself."""
    terms = offer.subject
    if offer.category.is_colour_significant or any(map(offer.is_item_evidence, terms)):
        return frozenset()
    start = next((index for index, term in enumerate(terms) if term.role not in _BOUNDARY_ROLES), 0)
    phrase = takewhile(lambda term: term.role not in _BOUNDARY_ROLES, terms[start:])
    return frozenset(
        term.text
        for term in phrase
        if term.role is Role.WORD
        and len(term.text) > 2
        and not is_option(term, offer.category_name)
    )


def is_complete_name(model: Term | None, offer: Offer) -> bool:
    category, terms = offer.category, offer.subject
    if category.is_colour_significant or (model and category.model_pattern):
        return True
    is_specific = model is not None and is_specific_code(model.text)
    if not (is_specific or category.is_model_sufficient):
        return False
    if is_specific or offer.has_own_line or category.is_component or category.model_details:
        return any(
            offer.is_item_evidence(term) or is_option(term, offer.category_name) or term.dimension
            for term in terms
        )
    # A short model has editions ("AE-1 Program"), which a noun after them does not rule out.
    return any(term.role is Role.MARKER or term.dimension == "capacity" for term in terms)
