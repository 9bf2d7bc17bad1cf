"""Maps a user's position, radius and query to the scopes that neighbours share."""

import math
from dataclasses import dataclass
from uuid import UUID, uuid5

RADIUS_BANDS_MILES = (10, 25, 50, 100)
UK_CENTRE = (54.5, -3.5)

# A band's grid cell is about 0.69 of the band on each side at UK latitudes, so a position is
# within 0.49 of the band from its cell's centre and 1.5 bands cover the user's whole circle.
CELL_LAT_DEGREES_PER_MILE = 0.01
CELL_LNG_DEGREES_PER_MILE = 0.015
RADIUS_FACTOR = 1.5

_SCOPE_ID_NAMESPACE = UUID("6f1c1f5e-3c0b-4a39-9d5e-0b8f6f2f7a41")


@dataclass(frozen=True, slots=True)
class ScopeKey:
    """A radius_miles of None covers the whole UK. A query of None covers every listing."""

    lat: float
    lng: float
    radius_miles: int | None
    query: str | None

    @property
    def id(self) -> UUID:
        name = f"{self.lat:.4f},{self.lng:.4f},{self.radius_miles},{self.query or ''}"
        return uuid5(_SCOPE_ID_NAMESPACE, name)


def build_scope_keys(
    lat: float, lng: float, radius_miles: int | None, query: str | None
) -> set[ScopeKey]:
    """Return the scope that covers the circle, and the smallest scope around its centre.

    A refresh reads a bounded number of listings, so a wide scope alone can miss the nearest ones.
    """
    normalized_query = " ".join(query.lower().split()) if query else None
    return {
        _build_scope_key(lat, lng, radius_miles, normalized_query),
        _build_scope_key(lat, lng, RADIUS_BANDS_MILES[0], normalized_query),
    }


def _build_scope_key(
    lat: float, lng: float, radius_miles: int | None, query: str | None
) -> ScopeKey:
    if radius_miles is None:
        return ScopeKey(*UK_CENTRE, radius_miles=None, query=query)
    band_miles = next(band for band in RADIUS_BANDS_MILES if band >= radius_miles)
    return ScopeKey(
        lat=_round_to_step(lat, band_miles * CELL_LAT_DEGREES_PER_MILE),
        lng=_round_to_step(lng, band_miles * CELL_LNG_DEGREES_PER_MILE),
        radius_miles=math.ceil(band_miles * RADIUS_FACTOR),
        query=query,
    )


def _round_to_step(degrees: float, step_degrees: float) -> float:
    return round(round(degrees / step_degrees) * step_degrees, 4)
