"""The vocabulary as a lookup table from phrases to terms."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace

from quidflip.matching.lexing.terms import Role, Term
from quidflip.matching.lexing.vocabulary_files import (
    CATEGORIES,
    DETAILS,
    ROLE_ENTRIES,
    get_entry_text,
)

UNBRANDED = "unbranded"


def build_phrase_key(phrase: str) -> str:
    """Return phrase without spaces or punctuation, so that "i phone" and "iPhone" are equal."""
    return re.sub(r"[^a-z0-9]", "", phrase.lower().replace("&", "and"))


def is_everyday_word(text: str) -> bool:
    """Return whether text is a colour, a noun or a common description, and so no name."""
    term = LEXICON.get(text.replace(" ", ""))
    return term is not None and term.role in (Role.COMMON, Role.COLOUR, Role.NOUN)


def is_colour(text: str) -> bool:
    term = LEXICON.get(text.replace(" ", ""))
    return term is not None and term.role is Role.COLOUR


def is_name_word(text: str) -> bool:
    """Return whether text is a word that the vocabulary gives no other role."""
    key = text.replace(" ", "")
    return key.isalpha() and (key not in LEXICON or LEXICON[key].role is Role.WORD)


def _list_entries() -> Iterator[tuple[str, Role, str | None]]:
    """Yield each entry with its role and brand. The first entry for a phrase has precedence."""
    for category in CATEGORIES.values():
        for role, table in ((Role.LINE, category.lines), (Role.SERIES, category.series)):
            for brand, entries in table.items():
                yield from (
                    (entry, role, None if brand == UNBRANDED else brand) for entry in entries
                )
    for category in CATEGORIES.values():
        yield from ((entry, Role.BRAND, get_entry_text(entry)) for entry in category.brands)
    for role, entries in ROLE_ENTRIES.items():
        yield from ((entry, role, None) for entry in entries)
    for category in CATEGORIES.values():
        yield from ((entry, Role.NOUN, None) for entry in category.nouns)
        yield from ((entry, Role.MARKER, None) for entry in category.markers)
    for category in CATEGORIES.values():
        yield from ((entry, Role.COMMON, None) for entry in category.features)
        yield from ((entry, Role.WORD, None) for entry in category.variants)
    for option in DETAILS.options:
        for entry in option.values:
            has_digit = any(map(str.isdigit, get_entry_text(entry)))
            yield entry, Role.CODE if has_digit else Role.WORD, None


def _index_categories() -> dict[str, list[str]]:
    names_by_text = defaultdict(list)
    for name, category in CATEGORIES.items():
        families = (*category.lines.values(), *category.series.values())
        for entries in (category.nouns, category.brands, *families):
            for entry in entries:
                names_by_text[get_entry_text(entry)].append(name)
    return names_by_text


def _build_lexicon() -> dict[str, Term]:
    category_names = _index_categories()
    lexicon: dict[str, Term] = {}
    for entry, role, brand in _list_entries():
        label, *synonyms = entry.split("|")
        text = get_entry_text(entry)
        new_term = Term(text, role, label, tuple(category_names.get(text, ())), brand)
        term = lexicon.setdefault(build_phrase_key(label), new_term)
        for synonym in synonyms:
            # A synonym with a capital is a sub-brand, which keeps its own name.
            sub_brand = replace(term, text=synonym.lower(), label=synonym)
            lexicon.setdefault(
                build_phrase_key(synonym), sub_brand if synonym[0].isupper() else term
            )
    return lexicon


LEXICON = _build_lexicon()

# Each spelling of a unit, with its dimension and its normalised name.
UNITS = {
    spelling: (dimension, get_entry_text(entry))
    for dimension, entries in DETAILS.units.items()
    for entry in entries
    for spelling in entry.split("|")
}
