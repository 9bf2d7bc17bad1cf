"""Finds a title's subject: "Mac mini with keyboard" offers a Mac mini, "Mac mini keyboard" not."""

from dataclasses import replace

from quidflip.matching.lexing.terms import (
    FAMILY_ROLES,
    MAKER_ROLES,
    OBJECT_ROLES,
    Role,
    Term,
    Terms,
    get_term,
)
from quidflip.matching.parsing.category_inference import infer_categories, is_component
from quidflip.matching.parsing.extras import find_extra_start, find_other_object
from quidflip.matching.parsing.offers import Offer, OfferKind

_NAME_ROLES = MAKER_ROLES | {Role.NOUN, Role.CODE, Role.WORD}
_JOINED_ROLES = frozenset({Role.WORD, Role.COMMON, Role.COLOUR, Role.FILLER, Role.NEW, Role.SEALED})
_KINDS_BY_ROLE = {
    Role.ACCESSORY: OfferKind.ACCESSORY,
    Role.FITTED_PART: OfferKind.PART,
    Role.PART: OfferKind.PART,
}


def read_offer(terms: Terms) -> Offer:
    terms = _demote_foreign_lines(_drop_preamble(terms))
    end = _find_connector(terms)
    offer = Offer(terms[:end], terms[end:], infer_categories(terms[:end]))
    object_index = find_other_object(offer)
    if object_index is None:
        is_for_product = any(term.role is Role.FOR for term in offer.subject)
        is_accessory = is_for_product and not offer.category.software_category
        return replace(offer, kind=OfferKind.ACCESSORY) if is_accessory else offer
    extra_start = find_extra_start(offer, object_index)
    if extra_start is not None:
        return Offer(terms[:extra_start], terms[extra_start:], offer.categories)
    return _build_object_offer(offer, object_index)


def _build_object_offer(offer: Offer, index: int) -> Offer:
    """Return the offer of the object at index, named by the last noun of its compound."""
    noun = offer.subject[index]
    for term in offer.subject[index + 1 :]:
        if term.role not in OBJECT_ROLES or offer.is_own_noun(term):
            break
        noun = term
    if noun.role is Role.NOUN:
        return replace(offer, categories=noun.categories[:1], noun=noun)
    kind = OfferKind.BOX_ONLY if noun.text == "box" else _KINDS_BY_ROLE[noun.role]
    return replace(offer, kind=kind, noun=noun)


def _drop_preamble(terms: Terms) -> Terms:
    """Drop an opening such as "Mint with strap" that comes before the product's name."""
    for index, term in enumerate(terms):
        if term.role in _NAME_ROLES or term.role in OBJECT_ROLES:
            break
        if term.role in (Role.WITH, Role.WITHOUT):
            starts = (
                start for start in range(index, len(terms)) if terms[start].role in MAKER_ROLES
            )
            return terms[next(starts, 0) :]
    return terms


def _demote_foreign_lines(terms: Terms) -> Terms:
    """Read a line as a word after another maker's model, as in "Netgear GS308 switch"."""
    brand = next((term for term in terms if term.role in MAKER_ROLES), None)
    start = next((index for index, term in enumerate(terms) if term.role is Role.CODE), None)
    if brand is None or brand.role is not Role.BRAND or start is None:
        return terms
    return terms[:start] + tuple(
        Term(term.text, Role.COMMON, term.label)
        if term.role is Role.LINE
        and term.categories[0] not in brand.categories
        and not is_component(brand)
        else term
        for term in terms[start:]
    )


def _find_connector(terms: Terms) -> int:
    """Return the index of the "with", "and" or "for" that ends the subject, or len(terms)."""
    has_name = has_maker = False
    for index, term in enumerate(terms):
        role = term.role
        if role in _NAME_ROLES:
            has_name = True
            has_maker = has_maker or role in MAKER_ROLES
        elif role in (Role.WITH, Role.WITHOUT):
            if has_name:
                return index
        elif role in (Role.FOR, Role.AND):
            # "Keyboard for Mac mini" is named by the product that it is for.
            is_maker_ahead = not has_maker and any(
                later.role in MAKER_ROLES for later in terms[index:]
            )
            if has_name and not is_maker_ahead and not _joins_like_terms(terms, index):
                return index
    return len(terms)


def _joins_like_terms(terms: Terms, index: int) -> bool:
    """Return whether terms[index] is the "and" of "Ratchet and Clank" or "PS4 and PS5 games"."""
    previous_term, next_term = terms[index - 1], get_term(terms, index + 1)
    if terms[index].role is not Role.AND:
        return False
    if next_term.role in FAMILY_ROLES:
        return previous_term.role in FAMILY_ROLES | {Role.NUMBER, Role.VARIANT}
    if next_term.role is Role.NUMBER:
        return (
            previous_term.role is Role.NUMBER and len(previous_term.text) == len(next_term.text) > 1
        )
    return (
        terms[index].text != "+"
        and previous_term.text != "body"
        and previous_term.role in _JOINED_ROLES
        and next_term.role in _JOINED_ROLES
    )
