"""Whether an ad offers an item for sale at its stated price."""

import re
from decimal import Decimal

from quidflip.matching.lexing.lexer import read_terms
from quidflip.matching.listing_text.mentions import find_assertions, has_assertion
from quidflip.matching.listing_text.normalization import normalize_text
from quidflip.matching.parsing.titles import parse_title

MAX_NOMINAL_PRICE_GBP = 1
MAX_MEDIAN_FOR_NOMINAL_PRICE_GBP = 50
MAX_PLAUSIBLE_PRICE_RATIO = 2
MIN_PRICE_LIST_LENGTH = 2

# What sellers type when the form demands a price: a run along the keyboard or one repeated digit.
_DIGIT_RUN_PATTERN = re.compile(r"123(?:4(?:5(?:67?)?)?)?|4321|54321")
_REPEATED_DIGIT_PATTERN = re.compile(r"([1-9])\1{3,}|111|999")
_CERTAIN_FILLER_PATTERN = re.compile(r"123\d*|9999|\d{5,}")
_AMOUNT_PATTERN = re.compile(r"£(\d+)")
_STATED_PRICE_PATTERN = re.compile(
    r"\b(?:want|wanting|asking|looking for|after|price is|price:|selling for|will take) £(\d+)"
    r"|£(\d+) ?(?:ono|ovno|no offers|firm|cash)\b"
)


def is_not_for_sale(title: str, description: str) -> bool:
    """Recognise wanted, we-buy, swap-only, hire, service and already-sold ads, and substitutes."""
    if _describes_substitute(title, description):
        return True
    title_text = normalize_text(title)
    full_text = normalize_text(f"{title}\n{description}")
    if has_assertion(title_text, "ads", "titles") or has_assertion(full_text, "ads", "mentions"):
        return True
    return (
        has_assertion(title_text, "ads", "weak_titles")
        or has_assertion(full_text, "ads", "weak_mentions")
        or (
            has_assertion(title_text, "ads", "service_titles")
            and has_assertion(full_text, "ads", "service_cues")
        )
    ) and not has_assertion(full_text, "ads", "sale_offers")


def _describes_substitute(title: str, description: str) -> bool:
    """Return whether description offers only the box or a replica of the item in title."""
    text = normalize_text(description)
    return has_assertion(text, "substitutes", "mentions") or any(
        parse_title(title).category in term.categories
        for absence in find_assertions(text, "substitutes", "absences")
        for term in read_terms(absence.phrase)
    )


def is_placeholder_price(
    title: str, description: str, asking_gbp: Decimal, sold_median_gbp: Decimal | None
) -> bool:
    """Recognise a price that is not the price. sold_median_gbp is None when no sales matched."""
    raw_text = f"{title}\n{description}"
    text = normalize_text(raw_text)
    if has_assertion(text, "prices", "disclaimers"):
        return True
    if asking_gbp <= MAX_NOMINAL_PRICE_GBP:
        return not has_assertion(text, "prices", "giveaways") and (
            (sold_median_gbp or 0) > MAX_MEDIAN_FOR_NOMINAL_PRICE_GBP
            or has_assertion(text, "prices", "offer_requests")
            or has_assertion(text, "prices", "offer_mentions")
            or _states_higher_price(raw_text, asking_gbp)
        )
    return _is_filler_price(raw_text, asking_gbp, sold_median_gbp)


def _is_filler_price(raw_text: str, asking_gbp: Decimal, sold_median_gbp: Decimal | None) -> bool:
    digits = str(int(asking_gbp))
    is_digit_run = _DIGIT_RUN_PATTERN.fullmatch(digits) is not None
    if not is_digit_run and not _REPEATED_DIGIT_PATTERN.fullmatch(digits):
        return False
    text = normalize_text(raw_text)
    requests_offers = has_assertion(text, "prices", "offer_requests")
    if is_digit_run and (requests_offers or has_assertion(text, "prices", "offer_mentions")):
        return True
    # £999 is a real price for an item that sells for about that much.
    if sold_median_gbp is not None and (
        max(asking_gbp / sold_median_gbp, sold_median_gbp / asking_gbp) <= MAX_PLAUSIBLE_PRICE_RATIO
    ):
        return False
    is_repeated_in_text = f"£{digits}" in raw_text.replace(",", "")
    return requests_offers or bool(
        _CERTAIN_FILLER_PATTERN.fullmatch(digits) and not is_repeated_in_text
    )


def _states_higher_price(raw_text: str, asking_gbp: Decimal) -> bool:
    """Recognise a price in the wording, or a price list, that is above asking_gbp."""
    text = raw_text.lower()
    stated_prices = [match[1] or match[2] for match in _STATED_PRICE_PATTERN.finditer(text)]
    amounts = _AMOUNT_PATTERN.findall(text)
    if len(amounts) >= MIN_PRICE_LIST_LENGTH:
        stated_prices.append(min(amounts, key=Decimal))
    return any(Decimal(price) > asking_gbp for price in stated_prices)
