"""Accounts for trying each tier. Their sign-in codes appear in the log like any other."""

from datetime import datetime, timedelta

from sqlmodel import Session

from quidflip.accounts.service import get_or_create_user
from quidflip.entitlements.models import Plan
from quidflip.entitlements.service import extend_subscription

TIME_TO_EXPIRY_BY_EMAIL = {
    "free@example.com": None,
    "plus@example.com": timedelta(days=30),
    "expired@example.com": timedelta(days=-3),
}


def create_test_logins(session: Session, now: datetime) -> None:
    for email, time_to_expiry in TIME_TO_EXPIRY_BY_EMAIL.items():
        user = get_or_create_user(session, email, now)
        if time_to_expiry is not None:
            extend_subscription(user.entitlement, Plan.MONTHLY, now + time_to_expiry)
