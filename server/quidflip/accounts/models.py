from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Relationship, SQLModel

from quidflip.entitlements.models import Entitlement
from quidflip.geography.distance import Position


class LocationSource(StrEnum):
    DEVICE = "device"
    POSTCODE = "postcode"


class User(SQLModel, table=True):
    __tablename__ = "app_user"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    created_at: datetime
    home_lat: float | None = None
    home_lng: float | None = None
    postcode: str | None = None
    location_source: LocationSource | None = None
    default_radius_miles: int = 10

    entitlement: Entitlement = Relationship(passive_deletes="all")

    @property
    def position(self) -> Position | None:
        if self.home_lat is None or self.home_lng is None:
            return None
        return Position(self.home_lat, self.home_lng)
