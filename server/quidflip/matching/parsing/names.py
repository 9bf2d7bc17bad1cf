"""Finds the terms that make up a product's name: its model, variants and name words."""

import re
from dataclasses import dataclass, replace

from quidflip.matching.lexing.terms import (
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
from quidflip.matching.lexing.word_classes import classify_word
from quidflip.matching.parsing.category_inference import is_component
from quidflip.matching.parsing.details import is_option
from quidflip.matching.parsing.editions import is_complete_name, read_edition, read_trailing_word
from quidflip.matching.parsing.model_codes import find_model_index, is_specific_code
from quidflip.matching.parsing.offers import Offer

MAX_PREFIX_WORD_COUNT = 3

_RUN_ROLES = WORD_ROLES | {Role.STOP, Role.GENERATION}
_VERSION_PATTERN = re.compile(r"(?:series |version |v)([2-9])(?: |$)")
_SKIPPED_TERM = Term("", Role.STOP)


@dataclass(frozen=True, slots=True)
class Name:
    """In "Bugaboo Donkey 5 Mono", words is Donkey, models is 5 and edition is Mono."""

    models: Terms = ()
    words: Terms = ()
    variants: Terms = ()
    edition: Terms = ()
    range_words: Terms = ()  # A word before the name, which titles may omit.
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
    prefix, suffix = _read_prefix(terms, index, offer), _take_run(terms[index + 1 :])
    variants = _select_variants(prefix + suffix, offer)
    suffix_words = tuple(term for term in suffix if term not in variants)
    name = Name(
        models=_read_models(terms, index, offer),
        words=tuple(term for term in prefix if term.role in WORD_ROLES and term not in variants),
        variants=variants,
        edition=read_edition(terms[index], suffix_words, offer),
    )
    if offer.has_own_line or offer.category.is_colour_significant:
        return replace(name, codes=_select_codes(terms[:index] + terms[index + 1 :]))
    next_term = get_term(terms, index + 1)
    if terms[index].role is Role.CODE and name.words and _has_maker(terms):
        # A brand and a code are a name, so "Dyson Animal V8" is read as "Dyson V8 Animal".
        edition = tuple(
            term for term in name.words if term.role is not Role.COMMON and len(term.text) > 2
        )[-1:]
        name = replace(name, words=(), edition=edition or name.edition)
    elif terms[index].role is Role.GENERATION and next_term.role is Role.NUMBER:
        name = replace(name, edition=(next_term,))
    return _add_submodel(_add_range(name, terms, index, offer), next_term)


def _add_range(name: Name, terms: Terms, index: int, offer: Offer) -> Name:
    """Add a word that titles may omit: an unknown brand, or "Precision" in "Precision 5520"."""
    distinctive_count = sum(term.role is Role.WORD for term in name.words)
    if distinctive_count > 1 and not _has_maker(terms):
        return replace(name, range_words=name.words[:1], words=name.words[1:])
    previous_term, category = get_term(terms, index - 1), offer.category
    if name.words or category.is_component or category.model_pattern:
        return name
    has_range = terms[index].role is Role.NUMBER and previous_term.role is Role.WORD
    return replace(name, range_words=(previous_term,)) if has_range else name


def _add_submodel(name: Name, next_term: Term) -> Name:
    is_submodel = (
        next_term.role is Role.CODE and len(name.models) == 1 and next_term is not name.model
    )
    return replace(name, submodel=(next_term,)) if is_submodel else name


def _has_maker(terms: Terms) -> bool:
    return any(term.role in MAKER_ROLES for term in terms)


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


def _read_models(terms: Terms, index: int, offer: Offer) -> Terms:
    """Return the model at index with the generation that follows it, as in "5D Mark III"."""
    model, later_terms = terms[index], terms[index + 1 :]
    if offer.category.is_component or offer.category.model_pattern:
        return (model,)
    if (
        model.role is Role.CODE
        and not is_specific_code(model.text)
        and _is_bare_generation(later_terms, offer)
    ):
        return model, later_terms[0]
    if version := _VERSION_PATTERN.match(" ".join(term.text for term in later_terms[:2])):
        return model, classify_word(f"gen:{version[1]}")
    if model.role is not Role.MEASURE:
        start = 1 if get_term(later_terms, 0) is SEPARATOR else 0
        later_terms = _take_run(later_terms[start:])
    generations = [term for term in later_terms if term.role is Role.GENERATION][:1]
    return (model, *(term for term in generations if term.text != model.text))


def _is_bare_generation(terms: Terms, offer: Offer) -> bool:
    """Return whether terms start with the "3" of "A7 3 camera", which counts nothing."""
    next_term = get_term(terms, 1)
    ends_name = next_term.role in (Role.SEPARATOR, Role.STOP) or offer.is_own_noun(next_term)
    return ends_name and get_term(terms, 0).text in ("2", "3", "4", "5")


def _read_prefix(terms: Terms, index: int, offer: Offer) -> Terms:
    """Return the words that the model at index needs, as "5" needs "Charge" in "JBL Charge 5"."""
    model, category = terms[index], offer.category
    if is_specific_code(model.text) or model.role is Role.MEASURE or category.is_component:
        # Without a known maker, the first distinctive word is taken for the brand.
        words = tuple(term for term in terms[:index] if term.role is Role.WORD)
        is_other_maker = category.has_fit and terms[0].role is Role.WORD  # "Meike 85mm Sony".
        return () if _has_maker(terms) and not is_other_maker else words[:1]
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


def _read_name_without_model(terms: Terms, offer: Offer) -> Name:
    has_own_line = offer.has_own_line
    phrase = _take_first_phrase(terms)
    variants = _select_variants(phrase, offer)
    if has_own_line and is_complete_name(None, offer):
        return Name(
            variants=variants, edition=read_trailing_word(offer), codes=_select_codes(terms)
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
        edition=read_trailing_word(offer),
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
