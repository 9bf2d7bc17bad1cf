from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from quidflip.accounts.models import LocationSource, User
from quidflip.entitlements.schemas import EntitlementResponse, build_entitlement_response
from quidflip.schemas import RadiusMiles, Schema, TextInput

MAX_POSTCODE_LENGTH = 32


class PostcodeRequest(Schema):
    model_config = ConfigDict(extra="forbid")

    postcode: Annotated[TextInput, Field(max_length=MAX_POSTCODE_LENGTH)]


class CoordinatesRequest(Schema):
    model_config = ConfigDict(extra="forbid")

    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class UpdateAccountRequest(Schema):
    default_radius_miles: RadiusMiles


class LocationResponse(Schema):
    lat: float
    lng: float
    postcode: str | None
    source: LocationSource


class AccountResponse(Schema):
    id: UUID
    email: str
    location: LocationResponse | None
    default_radius_miles: int
    entitlement: EntitlementResponse


def build_account_response(user: User, now: datetime) -> AccountResponse:
    return AccountResponse(
        id=user.id,
        email=user.email,
        location=_build_location_response(user),
        default_radius_miles=user.default_radius_miles,
        entitlement=build_entitlement_response(user.entitlement, now),
    )


def _build_location_response(user: User) -> LocationResponse | None:
    if user.position is None or user.location_source is None:
        return None
    lat, lng = user.position
    return LocationResponse(lat=lat, lng=lng, postcode=user.postcode, source=user.location_source)
