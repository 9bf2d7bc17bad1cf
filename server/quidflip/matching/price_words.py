"""Learns from a product's sales which words separate their prices."""

import math
from collections import defaultdict

from quidflip.matching.prices import MIN_SALE_COUNT, calculate_median_log_price
from quidflip.matching.sales import ParsedSale

MIN_LOG_PRICE_EFFECT = math.log(1.15)
# A word that lowers the price further than this names other goods, not a worse condition.
MIN_LOG_CONDITION_EFFECT = -math.log(1.7)
MIN_T_STATISTIC = 2.0
# Prices are clipped to this distance from the median, so that one sale cannot make an effect.
MAX_LOG_PRICE_OFFSET = math.log(2)


class PriceWords:
    """The words whose sales fetch clearly more, or less, than the other sales."""

    def __init__(self, sales: list[ParsedSale]) -> None:
        self._sales = sales
        self._sales_by_word: dict[str, set[ParsedSale]] = defaultdict(set)
        for sale in sales:
            for word in sale.title.wording:
                self._sales_by_word[word].add(sale)
        self._effects = _measure_effects(sales, self._sales_by_word)

    def filter_words(self, wording: frozenset[str]) -> frozenset[str]:
        """Return the words of wording that have an effect on the price."""
        return wording.intersection(self._effects)

    def select_sales(self, wording: frozenset[str]) -> list[ParsedSale]:
        """Keep the sales that share wording's price words and have no other that adds value."""
        effects, kept_sales = self._effects, set(self._sales)
        for word in sorted(
            effects, key=lambda word: (word not in wording, -abs(effects[word]), word)
        ):
            if word in wording:
                narrowed_sales = kept_sales & self._sales_by_word[word]
            elif not MIN_LOG_CONDITION_EFFECT < effects[word] < 0:
                narrowed_sales = kept_sales - self._sales_by_word[word]
            else:
                continue
            if len(narrowed_sales) >= _calculate_min_group_size(len(self._sales)):
                kept_sales = narrowed_sales
        return [sale for sale in self._sales if sale in kept_sales]


def _calculate_min_group_size(sale_count: int) -> int:
    """Among many sales, some rare word always differs in price by chance."""
    return max(MIN_SALE_COUNT, math.isqrt(sale_count) // 2)


def _measure_effects(
    sales: list[ParsedSale], sales_by_word: dict[str, set[ParsedSale]]
) -> dict[str, float]:
    """Return each significant difference in mean log price, by a two-sample t-test."""
    median = calculate_median_log_price(sales)
    offsets = {
        sale: min(max(sale.log_price - median, -MAX_LOG_PRICE_OFFSET), MAX_LOG_PRICE_OFFSET)
        for sale in sales
    }
    mean = math.fsum(offsets.values()) / len(sales)
    total_variation = math.fsum((offset - mean) ** 2 for offset in offsets.values())
    effects = {}
    for word, word_sales in sales_by_word.items():
        count, other_count = len(word_sales), len(sales) - len(word_sales)
        if min(count, other_count) < _calculate_min_group_size(len(sales)):
            continue
        word_mean = math.fsum(offsets[sale] for sale in word_sales) / count
        effect = (word_mean - mean) * len(sales) / other_count
        explained_variation = effect**2 * count * other_count / len(sales)
        residual_variance = (total_variation - explained_variation) / (len(sales) - 2)
        if (
            abs(effect) >= MIN_LOG_PRICE_EFFECT
            and explained_variation >= MIN_T_STATISTIC**2 * residual_variance
        ):
            effects[word] = effect
    return effects
