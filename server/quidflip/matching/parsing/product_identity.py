"""A product's identity, built from the name in a title."""

import re
from typing import NamedTuple

from quidflip.matching.lexing.lexicon import is_everyday_word
from quidflip.matching.lexing.terms import MAKER_ROLES, Role, Term
from quidflip.matching.lexing.vocabulary_files import CATEGORIES, Category
from quidflip.matching.parsing.category_inference import is_component
from quidflip.matching.parsing.details import Details
from quidflip.matching.parsing.model_codes import is_specific_code
from quidflip.matching.parsing.names import Name
from quidflip.matching.parsing.offer_kinds import classify_kind
from quidflip.matching.parsing.offers import Offer, OfferKind


class Product(NamedTuple):
    """What two titles must agree on to name one product."""

    categories: tuple[str, ...]
    lines: frozenset[str]
    models: tuple[str, ...]
    variants: frozenset[str]
    words: tuple[str, ...]
    identifiers: frozenset[str]  # Details that stand in for a model, such as a MacBook's year.
    brands: frozenset[str]
    series: frozenset[str]
    nouns: frozenset[str]
    kind: OfferKind

    @property
    def category(self) -> Category:
        return CATEGORIES[self.categories[0]]

    @property
    def distinctive_words(self) -> list[str]:
        return [word for word in self.words if not is_everyday_word(word)]

    @property
    def has_specific_model(self) -> bool:
        return any(map(is_specific_code, self.models))


def build_product(offer: Offer, name: Name, details: Details) -> Product:
    makers = select_makers(offer)
    nouns = [offer.noun] if offer.noun else filter(offer.is_own_noun, offer.subject)
    qualifiers = [
        term
        for term in offer.subject
        if term.role is Role.QUALIFIER and term.text not in offer.category.feature_texts
    ]
    dimensions = offer.category.identifying_details & details.keys()
    return Product(
        categories=offer.categories,
        lines=frozenset(term.text for term in makers if term.role is Role.LINE),
        models=_list_models(offer, name),
        variants=frozenset(term.text for term in (*name.variants, *qualifiers)),
        words=tuple(dict.fromkeys(term.text for term in name.words)),
        identifiers=frozenset(value for dimension in dimensions for value in details[dimension]),
        brands=frozenset(term.brand for term in makers if term.brand),
        series=frozenset(term.text for term in makers if term.role is Role.SERIES),
        nouns=frozenset(term.text for term in nouns),
        kind=classify_kind(offer, name.model),
    )


def select_makers(offer: Offer) -> list[Term]:
    """Return the subject's brands, lines and series, without those of a computer's components."""
    has_components = offer.category.has_components
    makers = [
        term
        for term in offer.subject
        if term.role in MAKER_ROLES
        and not (has_components and is_component(term))
        and not offer.is_foreign_brand(term)
    ]
    # Further brands say which camera a lens fits.
    return makers[:1] if offer.category.has_fit else makers


def _list_models(offer: Offer, name: Name) -> tuple[str, ...]:
    # A first generation is sold without a number until there is a second.
    texts = [term.text for term in name.models if (term.role, term.text) != (Role.GENERATION, "1")]
    if offer.category.is_code_suffix_ignored:
        # The letters after the number give a region, a colour or the contents of a kit.
        texts = [re.sub(r"^([a-z]+\d{3,})[a-z].*", r"\1", text) for text in texts]
    return tuple(dict.fromkeys(texts))
