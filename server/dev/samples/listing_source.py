import math
from dataclasses import dataclass
from datetime import timedelta
from random import Random

from dev.samples.catalogue import load_catalogue
from quidflip.clock import Clock
from quidflip.marketplace.records import ListingRecord
from quidflip.marketplace.sources import SourceError

ID_PREFIX = "sample_"
MILES_PER_DEGREE_LATITUDE = 69.1
# The worker searches each user's area at this radius, whatever wider radii it also searches.
LOCAL_RADIUS_MILES = 15


@dataclass(frozen=True)
class SampleListingSource:
    """Positions the catalogue around the searched coordinates, dated relative to the clock."""

    public_url: str
    clock: Clock

    def search(
        self, lat: float, lng: float, radius: float | None, query: str | None
    ) -> list[ListingRecord]:
        # Wider searches have other centres, so answering them would repeat every item.
        if radius is None or radius > LOCAL_RADIUS_MILES:
            return []
        return [self._build_listing(index, lat, lng) for index in range(len(load_catalogue()))]

    def get_listing(self, listing_id: str) -> ListingRecord:
        if not listing_id.startswith(ID_PREFIX):
            raise SourceError(f"listing_id must start with {ID_PREFIX!r}, got {listing_id!r}")
        index, lat, lng = listing_id.removeprefix(ID_PREFIX).split("_")
        return self._build_listing(int(index), float(lat), float(lng))

    def _build_listing(self, index: int, centre_lat: float, centre_lng: float) -> ListingRecord:
        item = load_catalogue()[index]
        bearing = Random(index).uniform(0, math.tau)
        offset_degrees = item.distance_miles / MILES_PER_DEGREE_LATITUDE
        picture_url = f"{self.public_url}/samples/pictures/{item.picture}.jpg"
        return ListingRecord(
            id=f"{ID_PREFIX}{index}_{centre_lat:.3f}_{centre_lng:.3f}",
            source_url=f"{self.public_url}/samples/listings/{index}",
            title=item.title,
            photo_url=picture_url if item.picture else None,
            asking_gbp=item.asking_gbp,
            lat=centre_lat + offset_degrees * math.cos(bearing),
            lng=centre_lng
            + offset_degrees * math.sin(bearing) / math.cos(math.radians(centre_lat)),
            posted_at=self.clock() - timedelta(hours=item.age_hours),
            description=item.description,
            seller_display="Private seller",
        )
