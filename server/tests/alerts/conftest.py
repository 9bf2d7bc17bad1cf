import pytest

from quidflip.alerts import delivery
from tests.factories.accounts import create_auth_headers, create_subscriber
from tests.factories.searches import create_search
from tests.factories.valuation import create_card


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"public_url": "https://api.quidflip.example"})


@pytest.fixture
def user(session):
    return create_subscriber(session, email="reseller@example.com")


@pytest.fixture
def headers(session, user):
    return create_auth_headers(session, user)


@pytest.fixture
def search(session, user):
    return create_search(session, user, alertsEnabled=True)


@pytest.fixture
def create_new_card(session, clock):
    def create_after_one_second(**fields):
        clock.advance_time(seconds=1)
        return create_card(session, now=clock(), **fields)

    return create_after_one_second


@pytest.fixture
def send_alerts(engine, settings, adapters, mailer, clock):
    """Return a function that advances the clock, runs the job and returns the emails it sent."""

    def send_after(**duration):
        clock.advance_time(**duration)
        earlier_count = len(mailer.messages)
        delivery.send_alerts(engine, settings, adapters)
        return mailer.messages[earlier_count:]

    return send_after
