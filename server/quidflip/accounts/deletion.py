"""Account deletion."""

from datetime import datetime

from pydantic import SecretStr
from sqlmodel import Session, col, delete

from quidflip.accounts.models import User
from quidflip.auth.hashing import calculate_hmac
from quidflip.auth.models import SignInCode
from quidflip.database import acquire_advisory_lock
from quidflip.entitlements.service import lock_entitlement
from quidflip.rate_limits.models import RateLimitEvent
from quidflip.refresh.sales import delete_check_fetches
from quidflip.refresh.usage import delete_unused_search_scopes


def delete_user(session: Session, user: User, secret_key: SecretStr, now: datetime) -> None:
    """Delete every row about user. Those with a user_id follow by ON DELETE CASCADE."""
    email_hash = calculate_hmac(secret_key, user.email)
    # Sign-in and the user's other writes take these locks first, so this order cannot deadlock.
    acquire_advisory_lock(session, email_hash)
    lock_entitlement(session, user.id)

    subjects = [email_hash, str(user.id)]
    session.exec(delete(User).where(col(User.id) == user.id))
    session.exec(delete(SignInCode).where(col(SignInCode.email_hash) == email_hash))
    session.exec(delete(RateLimitEvent).where(col(RateLimitEvent.subject).in_(subjects)))
    # These shared rows have no user_id, but hold text that the user typed.
    delete_unused_search_scopes(session, now)
    delete_check_fetches(session)
