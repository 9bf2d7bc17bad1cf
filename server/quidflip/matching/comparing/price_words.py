"""Learns from a product's sales which words separate their prices."""

import math
from collections import defaultdict
from functools import cached_property
from typing import NamedTuple

from quidflip.matching.comparing.prices import MIN_SALE_COUNT, calculate_median_log_price
from quidflip.matching.comparing.sales import ParsedSale

MIN_LOG_PRICE_EFFECT = math.log(1.15)
MIN_T_STATISTIC = 1.5
# Raising a valuation needs stronger evidence than lowering it.
MIN_RAISING_T_STATISTIC = 2.5
MIN_VARIANCE = 1e-6
# A word that lowers the price further than this names other goods, not a worse condition.
MIN_LOG_CONDITION_EFFECT = -math.log(1.7)
# Prices are clipped to this distance from the median, so that one sale cannot make an effect.
MAX_LOG_PRICE_OFFSET = math.log(2)
# Groups grow with the sample, because among many sales some rare word always differs by chance.
GROUP_SIZE_EXPONENT = 0.3
MAX_SPLIT_COUNT = 6


class WordEffect(NamedTuple):
    t_statistic: float
    word: str
    log_price_difference: float

    def applies_to(self, wording: frozenset[str]) -> bool:
        if self.word in wording:
            return self.log_price_difference < 0 or self.t_statistic >= MIN_RAISING_T_STATISTIC
        # A listing that is silent on a flaw may still have it, so the cheaper sales stay.
        return not MIN_LOG_CONDITION_EFFECT < self.log_price_difference < 0


class SaleGroup:
    """A node of a regression tree that splits sales by the words in their titles."""

    def __init__(self, sales: list[ParsedSale], min_size: int | None = None) -> None:
        self.sales = sales
        self._min_size = min_size or max(MIN_SALE_COUNT, round(len(sales) ** GROUP_SIZE_EXPONENT))
        self._children: dict[tuple[str, bool], SaleGroup] = {}

    def find_leaf(self, wording: frozenset[str]) -> "SaleGroup":
        """Return the sales that share wording's price words and have no other that adds value."""
        group = self
        for _ in range(MAX_SPLIT_COUNT):
            word = group._choose_word(wording)
            if word is None:
                break
            group = group._get_child(word, has_word=word in wording)
        return group

    def _choose_word(self, wording: frozenset[str]) -> str | None:
        """Prefer a word of wording, because what a listing says tells more than what it omits."""
        words = (effect.word for effect in self._effects if effect.applies_to(wording))
        return max(words, key=lambda word: word in wording, default=None)

    def _get_child(self, word: str, *, has_word: bool) -> "SaleGroup":
        if (word, has_word) not in self._children:
            sales = [sale for sale in self.sales if (word in sale.wording) == has_word]
            self._children[word, has_word] = SaleGroup(sales, self._min_size)
        return self._children[word, has_word]

    @cached_property
    def _effects(self) -> list[WordEffect]:
        return _measure_effects(self.sales, self._min_size)


def _measure_effects(sales: list[ParsedSale], min_group_size: int) -> list[WordEffect]:
    """Return the differences in mean log price that pass a two-sample t-test, clearest first."""
    offsets = _calculate_offsets(sales)
    offsets_by_word = defaultdict(list)
    for sale, offset in zip(sales, offsets, strict=True):
        for word in sale.wording:
            offsets_by_word[word].append(offset)
    total_variation = math.fsum(offset**2 for offset in offsets)
    effects = []
    for word, word_offsets in offsets_by_word.items():
        count, other_count = len(word_offsets), len(sales) - len(word_offsets)
        if min(count, other_count) < min_group_size:
            continue
        effective_count = count * other_count / len(sales)
        difference = math.fsum(word_offsets) / effective_count
        explained_variation = difference**2 * effective_count
        residual_variance = (total_variation - explained_variation) / (len(sales) - 2)
        t_statistic = math.sqrt(explained_variation / max(residual_variance, MIN_VARIANCE))
        if t_statistic >= MIN_T_STATISTIC and abs(difference) >= MIN_LOG_PRICE_EFFECT:
            effects.append(WordEffect(t_statistic, word, difference))
    return sorted(effects, reverse=True)


def _calculate_offsets(sales: list[ParsedSale]) -> list[float]:
    """Return the clipped log prices of sales, less their mean."""
    median = calculate_median_log_price(sales)
    offsets = [
        min(max(sale.log_price - median, -MAX_LOG_PRICE_OFFSET), MAX_LOG_PRICE_OFFSET)
        for sale in sales
    ]
    mean = math.fsum(offsets) / len(offsets)
    return [offset - mean for offset in offsets]
