"""Sources that return fixed records. Set error to make every call raise it."""


class FakeListingSource:
    def __init__(self, records=()):
        self.records = list(records)
        self.error = None
        self.search_calls = []
        self.requested_listing_ids = []

    def search(self, lat, lng, radius, query):
        self.search_calls.append((lat, lng, radius, query))
        if self.error:
            raise self.error
        return list(self.records)

    def get_listing(self, listing_id):
        self.requested_listing_ids.append(listing_id)
        if self.error:
            raise self.error
        return next((record for record in self.records if record.id == listing_id), None)


class FakeSoldSource:
    def __init__(self, records=()):
        self.records = list(records)
        self.error = None
        self.queries = []

    def completed(self, query, days):
        self.queries.append(query)
        if self.error:
            raise self.error
        return list(self.records)
