"""Finds the terms that make up a product's name: its model, variants and name words."""

import re
from dataclasses import dataclass

from quidflip.matching.category_inference import is_component
from quidflip.matching.details import is_option
from quidflip.matching.model_codes import find_model_index, is_specific_code
from quidflip.matching.offers import Offer
from quidflip.matching.terms import (
    MAKER_ROLES,
    MODEL_ROLES,
    OBJECT_ROLES,
    SEPARATOR,
    WORD_ROLES,
    Role,
    Term,
    Terms,
    get_term,
)
from quidflip.matching.word_classes import classify_word

MAX_PREFIX_WORD_COUNT = 3

_RUN_ROLES = WORD_ROLES | {Role.STOP, Role.GENERATION}
_SKIPPED_TERM = Term("", Role.STOP)


@dataclass(frozen=True, slots=True)
class Name:
    """In "Bugaboo Donkey 5 Mono", words is Donkey, models is 5 and edition is Mono."""

    models: Terms = ()
    words: Terms = ()
    variants: Terms = ()
    edition: Terms = ()
    range_words: Terms = ()  # The word before a long number, which titles may omit.
    submodel: Terms = ()  # A second code that continues the model.
    codes: Terms = ()  # Part numbers and style codes, which most titles omit.

    @property
    def model(self) -> Term | None:
        return self.models[0] if self.models else None


def read_name(offer: Offer) -> Name:
    terms = _mask_details(offer)
    index = find_model_index(terms, offer)
    if index is None:
        return _read_name_without_model(terms, offer)
    model, next_term = terms[index], get_term(terms, index + 1)
    prefix, suffix = _read_prefix(terms, index, offer), _take_run(terms[index + 1 :])
    variants = _select_variants(prefix + suffix, offer)
    models = _read_models(terms, index)
    suffix_words = tuple(
        term for term in suffix if term.role in (Role.WORD, Role.VARIANT) and term not in variants
    )
    edition = () if _is_complete_name(model, offer) else suffix_words[:1]
    has_part_numbers = offer.has_own_line or offer.category.is_colour_significant
    has_submodel = next_term.role is Role.CODE and len(models) == 1 and not has_part_numbers
    has_range = model.role is Role.NUMBER and not (
        prefix or offer.category.is_component or offer.category.model_pattern or has_part_numbers
    )
    return Name(
        models=models,
        words=tuple(term for term in prefix if term.role in WORD_ROLES and term not in variants),
        variants=variants,
        edition=edition or _read_trailing_word(terms, offer),
        range_words=tuple(
            term for term in terms[:index][-1:] if has_range and term.role is Role.WORD
        ),
        submodel=(next_term,) if has_submodel and next_term is not model else (),
        codes=tuple(
            code for code in _select_codes(terms) if has_part_numbers and code is not model
        ),
    )


def _mask_details(offer: Offer) -> Terms:
    """Return the subject with its options, its features and a computer's components masked."""
    terms = list(offer.subject)
    category_name, category = offer.category_name, offer.category
    for index, term in enumerate(offer.subject):
        if category.has_components and term.role is Role.SERIES and is_component(term):
            terms[index] = SEPARATOR
            if get_term(offer.subject, index + 1).role in MODEL_ROLES:
                terms[index + 1] = SEPARATOR
        elif is_option(term, category_name) or term.text in category.feature_texts:
            terms[index] = _SKIPPED_TERM
    return tuple(terms)


def _take_run(terms: Terms) -> Terms:
    """Return the leading terms that continue a name, without stop words."""
    length = next((i for i, term in enumerate(terms) if term.role not in _RUN_ROLES), len(terms))
    return tuple(term for term in terms[:length] if term.role is not Role.STOP)


def _read_models(terms: Terms, index: int) -> Terms:
    """Return the model at index with the generation that follows it, as in "5D Mark III"."""
    model, later_terms = terms[index], terms[index + 1 :]
    version = re.fullmatch(
        r"(?:series |version |v)([2-9])(?: .*)?", " ".join(term.text for term in later_terms[:2])
    )
    if version:
        return model, classify_word(f"gen:{version[1]}")
    if model.role is not Role.MEASURE:
        later_terms = _take_run(
            later_terms[1:] if get_term(later_terms, 0) is SEPARATOR else later_terms
        )
    generations = [term for term in later_terms if term.role is Role.GENERATION][:1]
    return (model, *(term for term in generations if term.text != model.text))


def _read_prefix(terms: Terms, index: int, offer: Offer) -> Terms:
    """Return the words that the model at index needs, as "5" needs "Charge" in "JBL Charge 5"."""
    model, category = terms[index], offer.category
    if is_specific_code(model.text) or model.role is Role.MEASURE or category.is_component:
        has_maker = any(term.role in MAKER_ROLES for term in terms)
        # Without a known maker, the first distinctive word is taken for the brand.
        return (
            () if has_maker else tuple(term for term in terms[:index] if term.role is Role.WORD)[:1]
        )
    if category.is_colour_significant and (offer.has_own_line or model.role is Role.CODE):
        return ()
    if model.role is Role.GENERATION or get_term(terms, index - 1).role is Role.NOUN:
        earlier_name = _read_name_without_model(terms[:index], offer)
        return earlier_name.words + earlier_name.variants
    return _take_run(terms[:index][::-1])[:MAX_PREFIX_WORD_COUNT][::-1]


def _select_variants(name_terms: Terms, offer: Offer) -> Terms:
    """Return the category's variants in the whole subject, or else the general ones in the name."""
    if variant_texts := offer.category.variant_texts:
        return tuple(term for term in offer.subject if term.text in variant_texts)
    return tuple(term for term in name_terms if term.role is Role.VARIANT)


def _select_codes(terms: Terms) -> Terms:
    return tuple(term for term in terms if term.role is Role.CODE and is_specific_code(term.text))


def _is_complete_name(model: Term | None, offer: Offer) -> bool:
    """Return whether an unknown word after the name is only description.

    Elsewhere it may be an edition ("V8 Animal") or an unlisted accessory ("iPhone 13 lanyard").
    """
    category = offer.category
    if category.is_colour_significant or (model and category.model_pattern):
        return True
    if model and not (
        is_specific_code(model.text)
        or model.dimension
        or category.is_component
        or offer.has_own_line
    ):
        # A short model has editions ("AE-1 Program"), which a noun after them does not rule out.
        has_evidence = any(
            term.role is Role.MARKER or term.dimension == "capacity" for term in offer.subject
        )
        return category.is_model_sufficient and has_evidence
    is_model_sufficient = category.is_model_sufficient or (model and is_specific_code(model.text))
    return bool(is_model_sufficient) and any(
        offer.is_item_evidence(term) or is_option(term, offer.category_name) or term.dimension
        for term in offer.subject
    )


def _read_trailing_word(terms: Terms, offer: Offer) -> Terms:
    """Return an unknown word that ends the subject after its noun, as in "chainsaw sprocket"."""
    is_trailing = get_term(terms, len(terms) - 1).role is Role.WORD and offer.is_own_noun(
        get_term(terms, len(terms) - 2)
    )
    return (
        terms[-1:]
        if is_trailing and len(terms[-1].text) > 3 and not offer.category.is_colour_significant
        else ()
    )


def _read_name_without_model(terms: Terms, offer: Offer) -> Name:
    has_own_line = offer.has_own_line
    phrase = _take_first_phrase(terms)
    variants = _select_variants(phrase, offer)
    if has_own_line and _is_complete_name(None, offer):
        return Name(
            variants=variants, edition=_read_trailing_word(terms, offer), codes=_select_codes(terms)
        )
    is_distinctive = any(term.role in (Role.WORD, Role.LINE) for term in phrase)
    words = tuple(
        term
        for index, term in enumerate(phrase)
        if term.role in WORD_ROLES
        and term not in variants
        and not (is_distinctive and _is_description(phrase, index))
    )
    return Name(
        words=words,
        variants=variants,
        edition=_read_trailing_word(terms, offer),
        codes=_select_codes(terms),
    )


def _take_first_phrase(terms: Terms) -> Terms:
    """Return terms up to the noun or sales talk that follows the first distinctive word."""
    is_distinctive = False
    for index, term in enumerate(terms):
        if is_distinctive and (term.role in OBJECT_ROLES or term.role is Role.FILLER):
            return terms[: index + 1]
        is_distinctive = is_distinctive or term.role in (Role.WORD, Role.LINE)
    return terms


def _is_description(terms: Terms, index: int) -> bool:
    """Return whether a common word describes the item, as "office" does in "Aeron office chair"."""
    follows_name = get_term(terms, index - 1).role in MAKER_ROLES | {Role.WORD}
    precedes_noun = get_term(terms, index + 1).role in OBJECT_ROLES | {Role.COMMON}
    return terms[index].role is Role.COMMON and (precedes_noun or not follows_name)
