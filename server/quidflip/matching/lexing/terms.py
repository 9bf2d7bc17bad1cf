"""The units that a title is read into."""

from dataclasses import dataclass
from enum import StrEnum, auto


class Role(StrEnum):
    """What a term does in a title. The vocabulary files explain the roles that they list."""

    BRAND = auto()
    LINE = auto()  # A product line that every title of the product names, such as "iPhone".
    SERIES = auto()  # A range name that titles often omit, such as "EOS".
    NOUN = auto()
    ACCESSORY = auto()
    FITTED_PART = auto()
    PART = auto()
    MARKER = auto()  # Said only of a whole item, such as "unlocked".
    VARIANT = auto()
    QUALIFIER = auto()
    CODE = auto()  # Letters and digits, such as "D3200".
    NUMBER = auto()
    GENERATION = auto()  # "2nd", "Mk 2" or "II".
    COUNT = auto()  # "2x".
    MEASURE = auto()  # A number with a unit, or a year.
    COLOUR = auto()
    COMMON = auto()
    WORD = auto()  # Any other word, which may therefore be part of a product's name.
    FILLER = auto()
    STOP = auto()
    SEPARATOR = auto()
    WITH = auto()
    AND = auto()
    OR = auto()
    FOR = auto()
    WITHOUT = auto()
    ONLY = auto()
    INCLUDED = auto()
    SEALED = auto()
    NEW = auto()
    BOX_ONLY = auto()
    LOT = auto()
    FAULTY = auto()
    REPLICA = auto()


FAMILY_ROLES = frozenset({Role.LINE, Role.SERIES})
MAKER_ROLES = FAMILY_ROLES | {Role.BRAND}
MODEL_ROLES = frozenset({Role.CODE, Role.NUMBER, Role.GENERATION})
OBJECT_ROLES = frozenset({Role.NOUN, Role.ACCESSORY, Role.FITTED_PART, Role.PART})
WORD_ROLES = frozenset({Role.WORD, Role.COMMON, Role.VARIANT})


# Terms are interned by the lexicon and by caches, so they hash by identity, which is fast.
@dataclass(frozen=True, slots=True, eq=False)
class Term:
    """A word or phrase. text is its normalised form and label its display form."""

    text: str
    role: Role
    label: str = ""
    categories: tuple[str, ...] = ()
    brand: str | None = None
    dimension: str = ""


Terms = tuple[Term, ...]

SEPARATOR = Term(",", Role.SEPARATOR)
FILLER = Term("", Role.FILLER)


def get_term(terms: Terms, index: int) -> Term:
    """Return terms[index], or a separator when index is outside terms."""
    return terms[index] if 0 <= index < len(terms) else SEPARATOR
