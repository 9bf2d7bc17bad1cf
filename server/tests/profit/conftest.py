from uuid import uuid4

import pytest

from quidflip.flips.models import FlipStatus, SavedFlip
from tests.factories.accounts import create_auth_headers, create_user
from tests.fakes.clock import START_TIME


@pytest.fixture(autouse=True)
def user(client, session):
    user = create_user(session, email="sam@example.com")
    client.headers.update(create_auth_headers(session, user))
    return user


@pytest.fixture
def create_record(session, user):
    """Store a flip that was estimated at £69.10 and, by default, sold for a profit of £87.82."""

    def create_record(**fields):
        defaults = {
            "user_id": user.id,
            "id": uuid4(),
            "title": "Dyson V8",
            "status": FlipStatus.SOLD,
            "estimated_profit_gbp": "69.10",
            "was_saved_while_subscribed": False,
            "saved_at": START_TIME,
            "paid_gbp": "90",
            "bought_on": "2026-03-01",
            "sold_gbp": "210",
            "sold_on": "2027-01-05",
            "fees_gbp": "27.18",
            "postage_gbp": "5",
            "snapshot": {"asking_gbp": 100},
            "evidence": {},
        }
        session.add(SavedFlip.model_validate(defaults | fields))
        session.commit()

    return create_record
