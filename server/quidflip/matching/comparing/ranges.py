"""Tells from the sales whether a name is of one product or of a range of products."""

from collections import Counter
from itertools import pairwise

from quidflip.matching.comparing.prices import MIN_SALE_COUNT
from quidflip.matching.comparing.sales import ParsedSale
from quidflip.matching.comparing.versions import select_near_median
from quidflip.matching.lexing.lexicon import is_name_word
from quidflip.matching.parsing.model_codes import is_specific_code
from quidflip.matching.parsing.product_identity import Product
from quidflip.matching.parsing.titles import ParsedTitle

MIN_PLAIN_NAME_COUNT = 2
MIN_DOMINANT_SHARE = 0.8
MIN_AGREEING_SHARE = 0.6


def is_name_incomplete(product: Product, sales: list[ParsedSale]) -> bool:
    """Return whether the models of sales show that product's words omit part of a name."""
    modelled_sales = [sale for sale in sales if sale.title.product.models]
    if product.models or len(sales) - len(modelled_sales) >= MIN_PLAIN_NAME_COUNT:
        return False
    return _has_several_models(modelled_sales) or _has_omitted_word(product, modelled_sales)


def _has_several_models(sales: list[ParsedSale]) -> bool:
    products = [sale.title.product for sale in sales]
    counts = Counter(product.models[0] for product in products if product.has_specific_model)
    # "1210" counts towards "SL1210".
    main_counts = (
        sum(counts[model] for model in counts if main_model.endswith(model))
        for main_model, _ in counts.most_common(2)
    )
    return max(main_counts, default=0) < MIN_DOMINANT_SHARE * counts.total()


def _has_omitted_word(product: Product, sales: list[ParsedSale]) -> bool:
    """Return whether nearly all sales add one word, as "Hogwarts" is added to "LEGO castle"."""
    counts = Counter(word for sale in sales for word in sale.title.mentions)
    return bool(product.words) and any(
        count >= MIN_DOMINANT_SHARE * len(sales)
        for word, count in counts.items()
        if word not in product.words and is_name_word(word)
    )


def find_name_suffix(product: Product, sales: list[ParsedSale]) -> str | None:
    """Return the word that follows a short model in all titles, as "S2" follows "PX7"."""
    if not product.models or product.has_specific_model:
        return None
    titles = {sale.title.mentions: sale.title for sale in sales}
    suffixes = {_read_suffix(title, product.models[-1]) for title in titles.values()}
    return suffixes.pop() if len(suffixes) == 1 < len(titles) else None


def _read_suffix(title: ParsedTitle, model: str) -> str | None:
    word = dict(pairwise(title.mentions)).get(model, "")
    is_submodel = word in title.details.get("submodel", ()) and not is_specific_code(word)
    return word if is_submodel or word in title.details.get("edition", ()) else None


def select_described_sales(product: Product, sales: list[ParsedSale]) -> list[ParsedSale]:
    """Return the sales that add only description to product: words that vary, at one price."""
    sales = [sale for sale in sales if sale.title.product.kind is product.kind]
    if not product.brands:
        # A word before the name may be a brand that no file lists.
        sales = [sale for sale in sales if sale.title.product.words[:1] == product.words[:1]]
    counts = Counter(
        word
        for sale in sales
        for word in _list_name_words(sale.title.product) - _list_name_words(product)
    )
    max_count = min(MIN_SALE_COUNT - 1, len(sales) / 2)
    if len(sales) < MIN_SALE_COUNT or any(count > max_count for count in counts.values()):
        return []
    agreeing_sales = select_near_median(sales, sales)
    return agreeing_sales if len(agreeing_sales) >= MIN_AGREEING_SHARE * len(sales) else []


def _list_name_words(product: Product) -> set[str]:
    return {*product.words, *product.models, *product.variants, *product.brands}
