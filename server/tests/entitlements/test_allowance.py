from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from quidflip.entitlements.allowance import consume_free_view, get_remaining_count
from quidflip.entitlements.errors import DailyLimitReachedError
from quidflip.entitlements.models import Entitlement
from tests.fakes.clock import START_TIME


def build_entitlement(viewed_count, now):
    entitlement = Entitlement(user_id=uuid4(), daily_reset_at=now)
    for _ in range(viewed_count):
        consume_free_view(entitlement, now)
    return entitlement


def test_eleventh_view_is_refused():
    entitlement = build_entitlement(10, START_TIME)

    with pytest.raises(DailyLimitReachedError):
        consume_free_view(entitlement, START_TIME)


@pytest.mark.parametrize(
    ("viewed_at", "expected_reset_at"),
    [
        pytest.param("2027-01-09T12:00Z", "2027-01-10T00:00Z", id="winter"),
        pytest.param("2027-07-09T12:00Z", "2027-07-09T23:00Z", id="summer"),
        pytest.param("2027-03-28T00:00Z", "2027-03-28T23:00Z", id="23-hour day"),
        pytest.param("2027-10-30T23:00Z", "2027-11-01T00:00Z", id="25-hour day"),
    ],
)
def test_allowance_resets_at_london_midnight(viewed_at, expected_reset_at):
    entitlement = build_entitlement(10, datetime.fromisoformat(viewed_at))
    reset_at = datetime.fromisoformat(expected_reset_at)

    assert get_remaining_count(entitlement, reset_at - timedelta(seconds=1)) == 0
    assert get_remaining_count(entitlement, reset_at) == 10


def test_request_delayed_past_midnight_does_not_reset_the_new_day():
    midnight = datetime.fromisoformat("2027-01-10T00:00Z")
    entitlement = build_entitlement(3, midnight)

    consume_free_view(entitlement, midnight - timedelta(seconds=1))

    assert get_remaining_count(entitlement, midnight) == 6
