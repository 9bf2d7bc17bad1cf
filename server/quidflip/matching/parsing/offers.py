"""What a title offers for sale."""

from dataclasses import dataclass
from enum import StrEnum, auto

from quidflip.matching.lexing.terms import OBJECT_ROLES, Role, Term, Terms
from quidflip.matching.lexing.vocabulary_files import CATEGORIES, Category


class OfferKind(StrEnum):
    ITEM = auto()
    ACCESSORY = auto()
    PART = auto()
    BOX_ONLY = auto()
    LOT = auto()
    REPLICA = auto()


@dataclass(frozen=True, slots=True)
class Offer:
    """subject names what is for sale, and extras is the remainder of the title."""

    subject: Terms
    extras: Terms
    categories: tuple[str, ...]  # The possible categories, likeliest first.
    kind: OfferKind = OfferKind.ITEM
    noun: Term | None = None  # Set when the subject is an object for the product that it names.

    @property
    def category_name(self) -> str:
        return self.categories[0]

    @property
    def category(self) -> Category:
        return CATEGORIES[self.categories[0]]

    @property
    def has_own_line(self) -> bool:
        """Whether the subject is of the line that it names, which a "PS5 controller" is not."""
        return any(
            term.role is Role.LINE and self.category_name in term.categories
            for term in self.subject
        )

    def is_own_noun(self, term: Term) -> bool:
        return term.role in OBJECT_ROLES and self.category_name in term.categories

    def is_foreign_brand(self, term: Term) -> bool:
        """Return whether term is a brand of other goods, as in "Xbox One 2TB Seagate"."""
        is_other_category = term.role is Role.BRAND and self.category_name not in term.categories
        return is_other_category and self.has_own_line and not self.category.has_components

    def is_item_evidence(self, term: Term) -> bool:
        """Return whether term describes the product itself, so that it is not only referred to."""
        return term.role is Role.MARKER or term.dimension == "capacity" or self.is_own_noun(term)
