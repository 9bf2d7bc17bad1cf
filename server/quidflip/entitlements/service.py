"""Reads, locks and extends entitlements."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlmodel import Session, col

from quidflip.entitlements.errors import SubscriptionRequiredError
from quidflip.entitlements.models import Entitlement, Plan
from quidflip.errors import InvalidSessionError


def lock_entitlement(session: Session, user_id: UUID) -> Entitlement:
    """Reload the entitlement under a row lock, which serialises the user's writes until commit."""
    session.flush()
    entitlement = session.get(Entitlement, user_id, with_for_update=True, populate_existing=True)
    if entitlement is None:
        # The account was deleted after this request was authenticated.
        raise InvalidSessionError
    return entitlement


def is_subscriber(entitlement: Entitlement, now: datetime) -> bool:
    end_times = (entitlement.expires_at, entitlement.trial_ends_at)
    return any(end_time is not None and end_time > now for end_time in end_times)


def build_subscriber_condition(now: datetime) -> ColumnElement[bool]:
    """Return is_subscriber as a condition on the entitlement table."""
    return or_(col(Entitlement.expires_at) > now, col(Entitlement.trial_ends_at) > now)


def require_subscription(entitlement: Entitlement, now: datetime) -> None:
    if not is_subscriber(entitlement, now):
        raise SubscriptionRequiredError("this request needs an active subscription")


def extend_subscription(entitlement: Entitlement, plan: Plan, expires_at: datetime) -> None:
    """Set the plan and its expiry, unless the entitlement already lasts longer."""
    if entitlement.expires_at is None or expires_at > entitlement.expires_at:
        entitlement.plan = plan
        entitlement.expires_at = expires_at
