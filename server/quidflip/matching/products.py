"""Normalised product names, for the sale index, sold-price feeds and caches."""

from quidflip.matching.parsing.offers import OfferKind
from quidflip.matching.parsing.product_identity import Product
from quidflip.matching.parsing.software import SOFTWARE_CATEGORIES
from quidflip.matching.parsing.titles import ParsedTitle, parse_title, read_wording
from quidflip.matching.respelling import list_replacements

MIN_NAME_TERM_COUNT = 2
MIN_DESCRIPTION_TERM_COUNT = 3


def names_product(title: ParsedTitle) -> bool:
    """Return whether title says enough to tell its item from others of the same type."""
    product = title.product
    if product.kind in (OfferKind.BOX_ONLY, OfferKind.REPLICA, OfferKind.LOT):
        return False
    if product.kind is not OfferKind.ITEM and (product.lines or not product.nouns):
        return False  # Accessories of every make and price fit one product line.
    if product.categories[0] in SOFTWARE_CATEGORIES:
        return bool(product.words) or not all(map(str.isdigit, product.models))
    if product.lines:
        return True
    named_terms = (*product.series, *product.words, *product.variants)
    term_count = len(named_terms) + bool(product.brands) + bool(product.nouns)
    if product.models:
        return term_count > 0 or (product.has_specific_model and not product.models[0].isdigit())
    # A brand and a word make a name ("IKEA Kallax"). A word and a noun do not ("coffee table").
    name_term_count = len(product.distinctive_words) + len(product.identifiers)
    if (
        name_term_count
        and name_term_count + bool(product.brands or product.variants) >= MIN_NAME_TERM_COUNT
    ):
        return True
    # In these categories only a model sets the price, so a description names no product.
    if product.category.is_model_sufficient or not (product.nouns or product.distinctive_words):
        return False
    return term_count + len(title.details) >= MIN_DESCRIPTION_TERM_COUNT


def list_candidate_tokens(product: Product) -> tuple[str, ...]:
    """Return index tokens that every sale of product has."""
    tokens = [*sorted(product.lines), *sorted(product.words), *product.models[:1]]
    if not (product.lines or product.distinctive_words or product.has_specific_model):
        makers = product.brands if len(product.brands) == 1 else product.series
        tokens += sorted(makers if product.models else makers | product.nouns)
    return tuple(dict.fromkeys(tokens))


def build_sold_query(title: str) -> str | None:
    """Return the name to ask a sold-price feed for, or None when title names no product."""
    parsed_title = parse_title(title)
    if not names_product(parsed_title):
        return None
    product = parsed_title.product
    is_named = product.lines or product.models or product.distinctive_words
    words = [
        *_list_makers(product),
        *product.words,
        *product.models[:1],
        *sorted(product.variants, reverse=True),
        *sorted(() if is_named and product.kind is OfferKind.ITEM else product.nouns),
    ]
    return " ".join(words)


def _list_makers(product: Product) -> list[str]:
    """Return the line, series or brand that every title of product can be expected to give."""
    if product.lines:
        return sorted(product.lines)
    if product.category.is_component and product.series:
        return [min(sorted(product.series), key=len)]  # "RTX", which titles prefer to "GeForce".
    return sorted(product.brands) + ([] if product.models else sorted(product.series))


def build_product_name(title: str) -> str | None:
    """Return the readable name of the whole item that title offers, or None when it has none."""
    parsed_title = parse_title(title)
    is_item = parsed_title.product.kind is OfferKind.ITEM
    has_choice = len(parsed_title.details.get("capacity", ())) > 1
    return (
        parsed_title.display_name
        if is_item and not has_choice and names_product(parsed_title)
        else None
    )


def build_product_key(title: str) -> str:
    """Return a key that is equal for titles with equal matches and sorts by candidate sales."""
    parsed_title = parse_title(title)
    product = parsed_title.product
    fields = (
        list_candidate_tokens(product),
        *(field if isinstance(field, tuple) else sorted(field) for field in product[:-1]),
        [f"{name}={','.join(sorted(values))}" for name, values in parsed_title.details.items()],
        [product.kind, *sorted(parsed_title.conditions), parsed_title.display_name],
        parsed_title.mentions,
        [replacement for _, replacement in list_replacements(title)],
        sorted(parsed_title.unverified_words),
        [word for word in read_wording(title) if word not in parsed_title.mentions],
    )
    return "|".join(" ".join(field) for field in fields)
