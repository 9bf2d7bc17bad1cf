"""Reads the details that distinguish versions of a product: capacity, size, year, kit."""

import re
from collections import defaultdict
from collections.abc import Mapping

from quidflip.matching.lexing.terms import MODEL_ROLES, OBJECT_ROLES, Role, Term, Terms, get_term
from quidflip.matching.lexing.vocabulary_files import CATEGORIES, DETAILS, get_entry_text
from quidflip.matching.parsing.category_inference import is_component
from quidflip.matching.parsing.offers import Offer

# The values that a title states, by dimension.
Details = Mapping[str, frozenset[str]]

MAX_COMPUTER_MEMORY_GB = 64
MAX_DEVICE_MEMORY_GB = 16
MIN_STORAGE_TO_MEMORY_RATIO = 8

_CODE_SUFFIX_PATTERN = re.compile(r"[a-z]+\d{3,}([a-z].*)")
UNITLESS_CAPACITIES = frozenset({"32", "64", "128", "256", "512"})
_OPTION_DIMENSIONS = {
    (name, get_entry_text(value)): [
        other.dimension
        for other in DETAILS.options
        if value in other.values and name in other.categories
    ]
    for option in DETAILS.options
    for name in option.categories
    for value in option.values
}


def is_option(term: Term, category_name: str) -> bool:
    """Return whether term is a detail in category_name, as "disc" and a bare "13.3" can be."""
    is_screen_size = (
        term.role is Role.NUMBER and term.text in CATEGORIES[category_name].screen_sizes
    )
    return is_screen_size or (category_name, term.text) in _OPTION_DIMENSIONS


def parse_capacity_gb(text: str) -> float:
    return float(text[:-2]) * (1000 if text.endswith("tb") else 1)


def read_details(offer: Offer, model: Term | None) -> dict[str, set[str]]:
    values = _read_values(offer.subject, offer, model)
    for dimension, extra_values in _read_values(_list_own_details(offer), offer, model).items():
        values.setdefault(dimension, extra_values)
    if "capacity" in values:
        values["memory"], values["capacity"] = _split_capacities(values["capacity"], offer)
    values["size"] = _band_sizes(values.get("size", set()), offer.category.max_junior_size)
    values["bundle"] = {
        term.text for term in offer.extras if term.role is Role.LINE and term not in offer.subject
    }
    if offer.category.has_fit:
        brands = [term.brand for term in offer.subject + offer.extras if term.brand]
        values["fit"] = set(brands) - set(brands[:1])
    if offer.category.kit_words and not offer.noun:
        values.update(_read_kit(offer, model, values))
    return values


def _list_own_details(offer: Offer) -> Terms:
    """Return the product's details among the extras, which "with 64GB SD card" has none of."""
    is_computer = offer.category.has_components
    terms = []
    for index, term in enumerate(offer.extras):
        is_own_option = (
            (is_computer or offer.category.has_fit)  # "With M1 chip", "for Sony E-mount".
            and term.role is not Role.NUMBER
            and is_option(term, offer.category_name)
        )
        describes_extra = any(
            later.role in OBJECT_ROLES and not (is_computer and is_component(later))
            for later in offer.extras[index + 1 : index + 3]
        )
        if (is_own_option or term.dimension == "capacity") and not describes_extra:
            terms.append(term)
    return tuple(terms)


def _read_values(terms: Terms, offer: Offer, model: Term | None) -> dict[str, set[str]]:
    values = defaultdict(set)
    category_name, category = offer.category_name, offer.category
    has_line = any(term.role is Role.LINE for term in terms)
    for index, term in enumerate(terms):
        if term is model:
            continue
        if term.role is Role.MEASURE:
            values[term.dimension].add(term.text)
        elif term.role is Role.NUMBER and term.text in category.screen_sizes:
            values["screen"].add(f"{term.text}inch")
        elif has_line and term.text in UNITLESS_CAPACITIES:
            values["capacity"].add(f"{term.text}gb")
        elif category.has_components and term.categories == ("graphics_cards",):
            next_term = get_term(terms, index + 1)
            if next_term.role in MODEL_ROLES:
                values["graphics"].add(next_term.text)
        for dimension in _OPTION_DIMENSIONS.get((category_name, term.text), ()):
            values[dimension].add(term.text)
    return dict(values)


def _split_capacities(capacities: set[str], offer: Offer) -> tuple[set[str], set[str]]:
    """Return the memory sizes and the storage sizes among capacities."""
    sizes_gb = {text: parse_capacity_gb(text) for text in capacities}
    if offer.category.has_components:
        max_memory_gb = float(MAX_COMPUTER_MEMORY_GB)
    else:
        max_memory_gb = min(
            MAX_DEVICE_MEMORY_GB, max(sizes_gb.values()) / MIN_STORAGE_TO_MEMORY_RATIO
        )
    memory_sizes = {text for text, size_gb in sizes_gb.items() if size_gb <= max_memory_gb}
    return memory_sizes, capacities - memory_sizes


def _band_sizes(sizes: set[str], max_junior_size: float | None) -> set[str]:
    """Return whether a shoe size is a junior's. Prices differ little within each band."""
    if max_junior_size is None or not sizes:
        return set()
    largest_size = max(float(text.removeprefix("size:")) for text in sizes)
    return {"junior" if largest_size <= max_junior_size else "adult"}


def _read_kit(offer: Offer, model: Term | None, values: dict[str, set[str]]) -> dict[str, set[str]]:
    """Return whether a camera comes with a lens, or a tool with a battery, and with which."""
    category = offer.category
    kit_terms: list[Term] = []
    is_negated = lacks_kit = False
    for term in offer.subject + offer.extras:
        if term.role in (Role.WITHOUT, Role.WITH, Role.SEPARATOR):
            is_negated = term.role is Role.WITHOUT
        elif term.text in category.kit_words or term.dimension in category.kit_details:
            lacks_kit = lacks_kit or is_negated
            if not is_negated:
                kit_terms.append(term)
    if kit_terms:
        contents = " ".join(sorted({term.text for term in kit_terms if term.dimension}))
        return {"configuration": {"kit"}, "kit": {contents} - {""}} | {
            dimension: set() for dimension in category.kit_details
        }
    suffix = (
        _CODE_SUFFIX_PATTERN.fullmatch(model.text) if model and category.body_suffixes else None
    )
    if lacks_kit or (suffix and suffix[1] in category.body_suffixes):
        return {"configuration": {"body"}}
    is_kit_code = suffix and len(suffix[1]) > 1 and "configuration" not in values
    return {"configuration": {"kit"}} if is_kit_code else {}
