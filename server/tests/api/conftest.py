from dataclasses import replace

import pytest

from quidflip.marketplace.sources import SourceError
from tests.api.activity import create_activity
from tests.fakes.receipts import FakeReceiptVerifier
from tests.fakes.sources import FakeListingSource


@pytest.fixture
def adapters(adapters):
    # With a listing source, a deck request queues jobs. A failing one removes no listing.
    listing_source = FakeListingSource()
    listing_source.error = SourceError("feed is unavailable")
    return replace(adapters, receipt_verifier=FakeReceiptVerifier(), listing_source=listing_source)


@pytest.fixture
def activity(client, session, adapters, mailer):
    activity = create_activity(client, session, adapters)
    mailer.messages.clear()
    return activity
