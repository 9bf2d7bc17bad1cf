from datetime import timedelta
from uuid import uuid4

from quidflip.accounts.models import LocationSource
from quidflip.accounts.service import get_or_create_user
from quidflip.auth.sessions import create_session_token
from quidflip.entitlements.allowance import get_next_reset_time
from quidflip.entitlements.models import Plan
from quidflip.geography.distance import Position
from tests.fakes.clock import START_TIME

WESTMINSTER = Position(51.50101, -0.14159)


def create_user(
    session,
    *,
    email=None,
    position=WESTMINSTER,
    plan=Plan.NONE,
    expires_at=None,
    unlock_credits=0,
    daily_free_viewed=0,
    default_radius_miles=10,
    now=START_TIME,
):
    user = get_or_create_user(session, email or f"{uuid4().hex}@example.com", now)
    user.default_radius_miles = default_radius_miles
    if position is not None:
        user.home_lat, user.home_lng = position
        user.location_source = LocationSource.DEVICE
    user.entitlement.plan = plan
    user.entitlement.expires_at = expires_at
    user.entitlement.unlock_credits = unlock_credits
    user.entitlement.daily_free_viewed = daily_free_viewed
    user.entitlement.daily_reset_at = get_next_reset_time(now)
    session.commit()
    return user


def create_subscriber(session, *, now=START_TIME, **overrides):
    """Create a user whose monthly plan expires 30 days after now."""
    defaults = {"plan": Plan.MONTHLY, "expires_at": now + timedelta(days=30)}
    return create_user(session, now=now, **(defaults | overrides))


def create_auth_headers(session, user, now=START_TIME):
    token = create_session_token(session, user.id, now)
    session.commit()
    return {"Authorization": f"Bearer {token}"}
