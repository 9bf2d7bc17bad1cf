"""Decides whether a sale names the same product as a listing."""

from enum import Enum, auto
from string import ascii_lowercase

from quidflip.matching.lexing.vocabulary_files import UNKNOWN_CATEGORY
from quidflip.matching.parsing.model_codes import is_specific_code
from quidflip.matching.parsing.offers import OfferKind
from quidflip.matching.parsing.product_identity import Product
from quidflip.matching.parsing.software import SOFTWARE_CATEGORIES

MIN_SHARED_WORD_RATIO = 0.75
MIN_FULL_NAME_WORD_COUNT = 2
MIN_BARE_MODEL_LENGTH = 3

# Goods that come in twos are sold with or without this word, so only the price can tell.
_PAIR = frozenset({"pair"})


class Relation(Enum):
    SAME = auto()
    MORE_SPECIFIC = auto()  # The sale has the listing's name and more: "iPad 9" for "iPad".
    UNCERTAIN = auto()  # The sale adds a word, noun or brand that may be only description.
    OTHER_VARIANT = auto()
    OTHER_TYPE = auto()  # Another type of product with the name: "PS5 controller" for "PS5".
    UNRELATED = auto()


def compare_products(product: Product, mentions: frozenset[str], sale: Product) -> Relation:
    """Compare a listing's product and mentions with a sale that has its candidate tokens."""
    if not _is_same_maker(product, sale):
        return Relation.UNRELATED
    relation = _compare_names(product, mentions, sale)
    if not _is_same_type(product, sale):
        is_named = product.models or len(product.distinctive_words) >= MIN_FULL_NAME_WORD_COUNT
        has_same_name = is_named and product.brands and relation is Relation.SAME
        return Relation.UNCERTAIN if has_same_name else Relation.OTHER_TYPE
    # A second brand is a board's maker in "MSI GeForce", but sets the price in "Scuf PS5 pad".
    is_model_decisive = product.category.is_model_sufficient or product.has_specific_model
    has_other_brand = bool(product.brands and sale.brands) and product.brands != sale.brands
    is_uncertain = _list_unshared_variants(product, sale) or (
        has_other_brand and not is_model_decisive
    )
    return Relation.UNCERTAIN if relation is Relation.SAME and is_uncertain else relation


def _compare_names(product: Product, mentions: frozenset[str], sale: Product) -> Relation:
    if product.lines != sale.lines or _list_unshared_variants(product, sale) - _PAIR:
        return Relation.OTHER_VARIANT
    if not product.models:
        return _compare_without_model(product, mentions, sale)
    if not _is_same_model(product, sale):
        return Relation.OTHER_VARIANT
    if _covers_words(mentions, sale):
        return Relation.SAME
    return Relation.UNCERTAIN if _can_omit_words(product) else Relation.OTHER_VARIANT


def _list_unshared_variants(product: Product, sale: Product) -> frozenset[str]:
    """Return the variants that one name lacks. A category may read a variant as a name word."""
    return (product.variants ^ sale.variants).difference(product.words, sale.words)


def _can_omit_words(product: Product) -> bool:
    """Return whether a sale's further words may be description. A game's words never are."""
    if product.categories[0] in SOFTWARE_CATEGORIES or product.category.is_colour_significant:
        return False
    return _has_full_name(product)


def _has_full_name(product: Product) -> bool:
    """Return whether a line or a distinctive word has a brand, a model or a second word."""
    word_count = len(product.distinctive_words) + len(product.lines)
    return word_count + bool(product.brands or product.models) >= MIN_FULL_NAME_WORD_COUNT


def _are_compatible(values: frozenset[str], other_values: frozenset[str]) -> bool:
    return not values or not other_values or not values.isdisjoint(other_values)


def _is_same_model(product: Product, sale: Product) -> bool:
    """Return whether the models are equal, or the listing omits the letters: "Technics 1210"."""
    if product.models == sale.models or not sale.models:
        return bool(sale.models)
    number = sale.models[0].lstrip(ascii_lowercase)
    has_same_brand = not product.brands.isdisjoint(sale.brands)
    return (
        has_same_brand
        and len(number) >= MIN_BARE_MODEL_LENGTH
        and product.models == (number, *sale.models[1:])
    )


def _is_same_maker(product: Product, sale: Product) -> bool:
    if (
        product.category.is_component
        and product.has_specific_model
        and product.categories == sale.categories
    ):
        return True  # A chip's number identifies it, whichever board maker or series is named.
    if not _are_compatible(product.series, sale.series):
        return False
    if bool(product.brands) != bool(sale.brands):
        has_listing_words = bool(sale.brands and product.distinctive_words and product.models)
        return _is_recognisable_without_brand(product) and (
            has_listing_words or _is_recognisable_without_brand(sale)
        )
    return _are_compatible(product.brands, sale.brands)


def _is_recognisable_without_brand(product: Product) -> bool:
    """Return whether the name needs no brand, as "1080 Ti" and "Barista Express" do not."""
    name_length = len(product.distinctive_words) + len(product.models) + len(product.variants)
    if product.series or (product.distinctive_words and name_length >= MIN_FULL_NAME_WORD_COUNT):
        return True
    if not product.has_specific_model:
        return False
    return not product.models[0].isdigit() or bool(
        product.variants or product.nouns or product.brands
    )


def _is_same_type(product: Product, sale: Product) -> bool:
    has_full_name = len(product.distinctive_words) >= MIN_FULL_NAME_WORD_COUNT
    if not (product.brands or product.models or product.lines or has_full_name):
        return product.nouns == sale.nouns
    if not _are_compatible(_list_known_categories(product), _list_known_categories(sale)):
        return False
    return _is_type_implied(product) or _are_compatible(product.nouns, sale.nouns)


def _list_known_categories(product: Product) -> frozenset[str]:
    return frozenset(product.categories) - {UNKNOWN_CATEGORY}


def _is_type_implied(product: Product) -> bool:
    """Return whether the name fixes the type, which "Malm", a desk or a bed, does not."""
    category = product.category
    is_modelled_shoe = category.is_colour_significant and bool(product.models)
    is_model_decisive = category.is_model_sufficient or product.has_specific_model
    return product.kind is OfferKind.ITEM and (is_model_decisive or is_modelled_shoe)


def _covers_words(mentions: frozenset[str], sale: Product) -> bool:
    """Return whether the listing mentions enough of the words in the sale's name."""
    if not sale.brands and not mentions.issuperset(sale.distinctive_words[:1]):
        return False  # The first word may be a brand that no file lists.
    return len(mentions.intersection(sale.words)) >= MIN_SHARED_WORD_RATIO * len(sale.words)


def _compare_without_model(product: Product, mentions: frozenset[str], sale: Product) -> Relation:
    if product.identifiers:
        is_other = product.identifiers.isdisjoint(sale.identifiers)
        return Relation.OTHER_VARIANT if is_other else Relation.SAME
    if sale.identifiers or (sale.series - product.series and not (product.lines or product.words)):
        return Relation.MORE_SPECIFIC
    if sale.models:
        # "LEGO Hogwarts Castle" names the set without its number.
        min_word_count = 1 if product.category.model_pattern else MIN_FULL_NAME_WORD_COUNT
        is_named_in_full = len(product.distinctive_words) >= min_word_count
        if not is_specific_code(sale.models[0]):
            return Relation.MORE_SPECIFIC
        if not is_named_in_full:
            return Relation.UNCERTAIN if _can_omit_words(product) else Relation.MORE_SPECIFIC
    if _covers_words(mentions, sale):
        return Relation.SAME
    return Relation.UNCERTAIN if _can_omit_words(product) else Relation.MORE_SPECIFIC
