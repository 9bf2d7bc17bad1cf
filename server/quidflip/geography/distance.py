"""Great-circle distances and the boxes that enclose them."""

from math import asin, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_MILES = 3958.8


class Position(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float


def calculate_distance_miles(origin: Position, destination: Position) -> float:
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(destination.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    return 2 * EARTH_RADIUS_MILES * asin(sqrt(haversine))


def calculate_bounding_box(centre: Position, radius_miles: float) -> BoundingBox:
    """Return the smallest box that holds every position within radius_miles of a UK centre."""
    angular_radius = radius_miles / EARTH_RADIUS_MILES
    lat_delta = degrees(angular_radius)
    lng_delta = degrees(asin(sin(angular_radius) / cos(radians(centre.lat))))
    return BoundingBox(
        min_lat=centre.lat - lat_delta,
        max_lat=centre.lat + lat_delta,
        min_lng=centre.lng - lng_delta,
        max_lng=centre.lng + lng_delta,
    )
