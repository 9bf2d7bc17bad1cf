"""The clock and the sources that browser tests control."""

from datetime import timedelta

from dev.samples.listing_source import SampleListingSource
from dev.samples.sold_source import SampleSoldSource
from quidflip.clock import LONDON, get_current_time


class DaytimeClock:
    """A running clock that starts at noon, away from midnight and the alerts' quiet hours."""

    def __init__(self):
        self.reset_time()

    def __call__(self):
        return get_current_time() + self.offset

    def reset_time(self):
        now = get_current_time()
        self.offset = now.astimezone(LONDON).replace(hour=12, minute=0, second=0) - now

    def advance_time(self, **duration):
        self.offset += timedelta(**duration)


class SwitchableSampleSources:
    """Both source interfaces. Searches return nothing until is_enabled is set."""

    def __init__(self, public_url, clock):
        self.is_enabled = False
        self.listing_source = SampleListingSource(public_url, clock)
        self.sold_source = SampleSoldSource(clock)

    def search(self, lat, lng, radius, query):
        return self.listing_source.search(lat, lng, radius, query) if self.is_enabled else []

    def get_listing(self, listing_id):
        return self.listing_source.get_listing(listing_id)

    def completed(self, query, days):
        return self.sold_source.completed(query, days) if self.is_enabled else []
