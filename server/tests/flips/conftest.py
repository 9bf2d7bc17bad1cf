import pytest

from tests.factories.deck import create_deck_card
from tests.support.user_client import create_free_user, expiring_subscriber, free_user, subscriber

__all__ = ["create_free_user", "expiring_subscriber", "free_user", "subscriber"]


@pytest.fixture
def card(session):
    return create_deck_card(session)
