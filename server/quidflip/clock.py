"""The injectable clock and the UK calendar."""

from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

Clock = Callable[[], datetime]

LONDON = ZoneInfo("Europe/London")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_london_date(instant: datetime) -> date:
    return instant.astimezone(LONDON).date()
