"""Infers the categories that a title can belong to, from its product line, noun or brand."""

from quidflip.matching.lexing.terms import FAMILY_ROLES, OBJECT_ROLES, Role, Term, Terms, get_term
from quidflip.matching.lexing.vocabulary_files import CATEGORIES, UNKNOWN_CATEGORY

_NO_BRAND = Term("", Role.BRAND)
_COMPONENT_CATEGORIES = {name for name, category in CATEGORIES.items() if category.is_component}
_COMPUTER_CATEGORIES = tuple(name for name in CATEGORIES if CATEGORIES[name].has_components)


def infer_categories(terms: Terms) -> tuple[str, ...]:
    """Return the possible categories of the product that terms name, likeliest first."""
    families = [term for term in terms if term.role in FAMILY_ROLES]
    for family in sorted(families, key=lambda term: term.role is not Role.LINE):
        if not is_component(family):
            return family.categories[:1]
    brand = next((term for term in terms if term.role is Role.BRAND), _NO_BRAND)
    if families:
        return _infer_from_component(terms, families[0], brand.categories)
    return (
        _infer_from_model(terms, brand)
        or _infer_from_nouns(terms, brand.categories)
        or _infer_from_brand(brand)
    )


def is_component(term: Term) -> bool:
    """Return whether term names a part that a computer's title lists, such as "GeForce"."""
    return bool(term.categories) and _COMPONENT_CATEGORIES.issuperset(term.categories)


def _infer_from_component(
    terms: Terms, component: Term, brand_categories: tuple[str, ...]
) -> tuple[str, ...]:
    """Tell a component from a computer that contains it."""
    own_category = component.categories[0]
    nouns = [term for term in terms if term.role in OBJECT_ROLES]
    computer_nouns = [
        noun for noun in nouns if _intersect_categories(noun.categories, _COMPUTER_CATEGORIES)
    ]
    components = [term for term in terms if term.role is not Role.BRAND and is_component(term)]
    has_own_noun = any(own_category in noun.categories for noun in nouns)
    has_other_component = any(own_category not in term.categories for term in components)
    if computer_nouns:
        is_noun_first = terms.index(computer_nouns[0]) < terms.index(component)
        if has_other_component or is_noun_first or not has_own_noun:
            return computer_nouns[0].categories[:1]
    brand_computers = _intersect_categories(brand_categories, _COMPUTER_CATEGORIES)
    has_computer_brand = brand_computers and own_category not in brand_categories
    has_screen = any(term.dimension == "screen" for term in terms)
    if has_other_component or ((has_computer_brand or has_screen) and not has_own_noun):
        return brand_computers or _COMPUTER_CATEGORIES
    return (own_category,)


def _infer_from_nouns(terms: Terms, brand_categories: tuple[str, ...]) -> tuple[str, ...]:
    nouns = [
        term
        for index, term in enumerate(terms)
        if term.role in OBJECT_ROLES and get_term(terms, index + 1).role is not Role.NOUN
    ]
    for noun in sorted(nouns, key=lambda term: term.role is not Role.NOUN):
        if shared_categories := _intersect_categories(noun.categories, brand_categories):
            return shared_categories[:1]
    return next((noun.categories[:1] for noun in nouns if noun.role is Role.NOUN), ())


def _infer_from_model(terms: Terms, brand: Term) -> tuple[str, ...]:
    """Recognise a brand's way of naming a category's models: "Samsung S22", "Canon 50mm"."""
    model = next((term for term in terms if term.role in (Role.CODE, Role.MEASURE)), None)
    if model is None:
        return ()
    for name in brand.categories:
        category = CATEGORIES[name]
        pattern = category.brand_models.get(brand.brand or "")
        if model.dimension in category.model_details or (pattern and pattern.fullmatch(model.text)):
            return (name,)
    return ()


def _infer_from_brand(brand: Term) -> tuple[str, ...]:
    if len(brand.categories) == 1:
        return brand.categories
    main_categories = (
        name for name in brand.categories if brand.brand in CATEGORIES[name].main_brands
    )
    return (next(main_categories, UNKNOWN_CATEGORY), *brand.categories)


def _intersect_categories(
    categories: tuple[str, ...], other_categories: tuple[str, ...]
) -> tuple[str, ...]:
    return tuple(name for name in categories if name in other_categories)
