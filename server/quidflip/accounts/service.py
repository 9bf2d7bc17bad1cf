"""Creates users and stores their locations."""

from datetime import datetime
from http import HTTPStatus
from uuid import uuid4

from sqlmodel import Session, select

from quidflip.accounts.models import LocationSource, User
from quidflip.entitlements.models import Entitlement
from quidflip.errors import QuidflipError
from quidflip.geography.boundary import is_in_uk
from quidflip.geography.distance import Position
from quidflip.geography.errors import OutsideUkError
from quidflip.geography.postcodes import geocode_postcode


class LocationRequiredError(QuidflipError):
    status_code = HTTPStatus.CONFLICT
    code = "location_required"


def find_user(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).one_or_none()


def get_or_create_user(session: Session, email: str, now: datetime) -> User:
    """Return the user with a normalised email. A new user starts on the free tier."""
    user = find_user(session, email)
    if user is None:
        user_id = uuid4()
        entitlement = Entitlement(user_id=user_id, daily_reset_at=now)
        user = User(id=user_id, email=email, created_at=now, entitlement=entitlement)
        session.add(user)
        session.flush()
    return user


def require_position(user: User) -> Position:
    if user.position is None:
        raise LocationRequiredError("set a location with PUT /account/location first")
    return user.position


def set_device_location(user: User, position: Position) -> None:
    if not is_in_uk(position):
        raise OutsideUkError(f"lat and lng must be in the UK, got {position.lat}, {position.lng}")
    user.home_lat, user.home_lng = position
    user.postcode = None
    user.location_source = LocationSource.DEVICE


def set_postcode_location(user: User, postcode: str) -> None:
    geocoded_postcode = geocode_postcode(postcode)
    user.home_lat, user.home_lng = geocoded_postcode.position
    user.postcode = geocoded_postcode.postcode
    user.location_source = LocationSource.POSTCODE
