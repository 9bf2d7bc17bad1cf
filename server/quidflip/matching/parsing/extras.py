"""Tells an object that comes with a product from one that is the item for sale."""

from quidflip.matching.lexing.terms import FAMILY_ROLES, MODEL_ROLES, OBJECT_ROLES, Role, get_term
from quidflip.matching.parsing.category_inference import is_component
from quidflip.matching.parsing.details import is_option
from quidflip.matching.parsing.offers import Offer

_IDENTITY_ROLES = MODEL_ROLES | {Role.LINE}
_CLOSING_ROLES = MODEL_ROLES | {Role.SEPARATOR, Role.MEASURE, Role.COUNT, Role.NEW, Role.ONLY}


def find_other_object(offer: Offer) -> int | None:
    """Return the index of the first object in the subject that is not the product itself."""
    for index, term in enumerate(offer.subject):
        if (
            term.role in OBJECT_ROLES
            and not offer.is_own_noun(term)
            and not _describes_product(offer, index)
        ):
            return index
    return None


def find_extra_start(offer: Offer, index: int) -> int | None:
    """Return where the extras start, if the object at index is one although no "with" says so."""
    previous_term = get_term(offer.subject, index - 1)
    if not _is_extra(offer, index):
        return None
    has_own_capacity = (
        previous_term.dimension == "capacity" and offer.subject[index].text == "memory card"
    )
    return index - 1 if has_own_capacity or _is_counted(offer, index) else index


def _describes_product(offer: Offer, index: int) -> bool:
    """Return whether the object at index is a description, as in "LCD monitor" or "256GB SSD"."""
    terms, category = offer.subject, offer.category
    term = terms[index]
    if term.role is Role.PART:
        return False
    if category.has_components and is_component(term):
        return index > 0
    if term.text in category.feature_texts:
        return any(offer.is_own_noun(other) or other.role is Role.MEASURE for other in terms)
    if offer.is_own_noun(get_term(terms, index + 1)):
        follows_model = any(earlier.role in _IDENTITY_ROLES for earlier in terms[:index])
        return not follows_model or term.role is Role.NOUN or terms[index - 1].role is Role.MEASURE
    if is_component(term) and any(map(offer.is_own_noun, terms[index:])):
        return True
    # "Amp" is a name in "GTX 1080 Amp 8GB", where the description of the product goes on.
    is_possible_name = term.role is Role.NOUN and not (
        is_component(term) or category.software_category
    )
    return is_possible_name and any(map(offer.is_item_evidence, terms[index:]))


def _is_extra(offer: Offer, index: int) -> bool:
    terms, category = offer.subject, offer.category
    term, earlier_terms = terms[index], terms[:index]
    next_role = get_term(terms, index + 1).role
    name_index = next(
        (i for i in range(index) if terms[i].role in _IDENTITY_ROLES | {Role.WORD}), None
    )
    if term.role is Role.PART or next_role is Role.ONLY or name_index is None:
        return False
    if next_role is Role.INCLUDED or any(other.role is Role.MARKER for other in earlier_terms):
        return True
    if term.text in category.kit_words and any(
        other.dimension in category.kit_details for other in terms
    ):
        return any(other.role is Role.CODE or offer.is_own_noun(other) for other in earlier_terms)
    evidence_index = next(
        (i for i in range(name_index, index) if offer.is_item_evidence(terms[i])), None
    )
    if evidence_index is None or term.text == "box":
        return _is_counted(offer, index)
    if term.role is Role.NOUN and not is_component(term) and terms[evidence_index].dimension:
        return True  # A controller has no capacity, so "PS4 1TB controller" is a console.
    # In "camera case" the object ends the product's own phrase, and in "camera, case" it does not.
    return any(
        other.role in _CLOSING_ROLES or other.text in ("body", "on")
        for other in terms[evidence_index + 1 : index]
    )


def _is_counted(offer: Offer, index: int) -> bool:
    """Return whether the object at index has a count after the name, as in "PS4 2 controllers"."""
    count, name_terms = get_term(offer.subject, index - 1), offer.subject[: max(index - 1, 0)]
    if count.role not in (Role.NUMBER, Role.COUNT) or not name_terms:
        return False
    if any(term.role in FAMILY_ROLES for term in name_terms):
        # After a line with numbered models, the number is the model: "iPad 2 case".
        if (
            not offer.category.software_category
            or name_terms[-1].role is Role.WORD
            or name_terms[-1].text == "series"
        ):
            return False
        # "PS4 5 games" may be only games. A second extra or a variant shows that it is a console.
        objects = {term for term in offer.subject + offer.extras if term.role in OBJECT_ROLES}
        has_variant = any(
            term.text in offer.category.variant_texts or is_option(term, offer.category_name)
            for term in name_terms
        )
        return len(count.text) <= 2 and (
            has_variant or sum(term.role is Role.NOUN for term in objects) > 1
        )
    return any(term.role is Role.CODE for term in name_terms)
