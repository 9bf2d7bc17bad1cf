"""The seven issue flags."""

from decimal import Decimal
from enum import StrEnum

from quidflip.matching.listing_text import has_faulty_words, has_locked_words

MIN_CONFIDENT_SALE_COUNT = 5
TOO_CHEAP_RATIO = Decimal("0.4")
STALE_POST_DAYS = 14
FAR_AWAY_MILES = 30


class Issue(StrEnum):
    """In order of severity, which is the order in which a card shows them."""

    FAULTY_WORDS = "faulty_words"
    LOCKED_WORDS = "locked_words"
    TOO_CHEAP = "too_cheap"
    LOW_SAMPLE = "low_sample"
    NO_PHOTO = "no_photo"
    STALE_POST = "stale_post"
    FAR_AWAY = "far_away"


def find_text_issues(title: str, description: str) -> list[Issue]:
    text = f"{title}\n{description}"
    return _select_raised_issues(
        (Issue.FAULTY_WORDS, has_faulty_words(text)),
        (Issue.LOCKED_WORDS, has_locked_words(text)),
    )


def find_price_issues(
    asking_gbp: Decimal, sold_median_gbp: Decimal, sale_count: int
) -> list[Issue]:
    return _select_raised_issues(
        (Issue.TOO_CHEAP, asking_gbp < sold_median_gbp * TOO_CHEAP_RATIO),
        (Issue.LOW_SAMPLE, sale_count < MIN_CONFIDENT_SALE_COUNT),
    )


def find_viewer_issues(age_days: int, distance_miles: float) -> list[Issue]:
    """Return the issues that depend on when and from where the card is seen."""
    return _select_raised_issues(
        (Issue.STALE_POST, age_days > STALE_POST_DAYS),
        (Issue.FAR_AWAY, distance_miles > FAR_AWAY_MILES),
    )


def _select_raised_issues(*checks: tuple[Issue, bool]) -> list[Issue]:
    return [issue for issue, is_raised in checks if is_raised]
