"""The free tier's daily allowance of cards, which resets at midnight in Europe/London."""

from datetime import UTC, datetime, time, timedelta

from quidflip.clock import LONDON, get_london_date
from quidflip.entitlements.errors import DailyLimitReachedError
from quidflip.entitlements.models import Entitlement

DAILY_FREE_LIMIT = 10


def get_next_reset_time(now: datetime) -> datetime:
    tomorrow = get_london_date(now) + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, LONDON).astimezone(UTC)


def get_viewed_count(entitlement: Entitlement, now: datetime) -> int:
    return entitlement.daily_free_viewed if now < entitlement.daily_reset_at else 0


def get_remaining_count(entitlement: Entitlement, now: datetime) -> int:
    return DAILY_FREE_LIMIT - get_viewed_count(entitlement, now)


def consume_free_view(entitlement: Entitlement, now: datetime) -> None:
    """Count one card against today's allowance. entitlement must come from lock_entitlement."""
    viewed_count = get_viewed_count(entitlement, now)
    if viewed_count >= DAILY_FREE_LIMIT:
        raise DailyLimitReachedError(f"the free tier allows {DAILY_FREE_LIMIT} cards a day")
    entitlement.daily_free_viewed = viewed_count + 1
    # A request that began before midnight can get the lock after one that began after it.
    entitlement.daily_reset_at = max(entitlement.daily_reset_at, get_next_reset_time(now))
