"""Fixtures that connect the app and the worker to a local HTTP feed."""

import pytest

from quidflip.adapters import Adapters
from tests.support.feed_server import run_feed_server


@pytest.fixture
def feed():
    with run_feed_server() as feed:
        yield feed


@pytest.fixture
def adapters(feed, mailer, clock):
    return Adapters(
        mailer=mailer,
        clock=clock,
        listing_source=feed.create_listing_source(),
        sold_source=feed.create_sold_source(),
    )
