"""A signed-in user's calls to the deck and flip routes."""

from datetime import timedelta
from urllib.parse import quote
from uuid import uuid4

import pytest

from tests.factories.accounts import create_auth_headers, create_subscriber, create_user
from tests.fakes.clock import START_TIME

COLLECTION_TIME = START_TIME + timedelta(days=2)


def build_swipe(card, direction="right", **fields):
    return {
        "id": str(uuid4()),
        "listingId": card.listing_id,
        "valuationId": card.valuation_id,
        "direction": direction,
        **fields,
    }


class UserClient:
    """Methods that start with get_ or list_ return parsed data, and the others the response."""

    def __init__(self, client, session, user, now=START_TIME):
        self.user_id = user.id
        self._client = client
        self._headers = create_auth_headers(session, user, now)

    def send_request(self, method, path, **options):
        return self._client.request(method, path, headers=self._headers, **options)

    def get_json(self, path, **params):
        return self.send_request("GET", path, params=params).raise_for_status().json()

    def get_deck(self, **params):
        return self.get_json("/deck", **params)

    def list_deck_ids(self, **params):
        return [card["listingId"] for card in self.get_deck(**params)["cards"]]

    def list_all_pages(self, path, items_key, **params):
        page = self.get_json(path, **params)
        items = page[items_key]
        while page["nextCursor"]:
            page = self.get_json(path, **params, cursor=page["nextCursor"])
            items += page[items_key]
        return items

    def list_saved_flips(self, **params):
        return self.list_all_pages("/saved-flips", "items", **params)

    def get_saved_flip(self, flip_id):
        return self.get_json(f"/saved-flips/{flip_id}")

    def get_remaining_count(self):
        return self.get_deck()["allowance"]["remaining"]

    def get_credit_count(self):
        return self.get_json("/account")["entitlement"]["unlockCredits"]

    def send_swipe(self, swipe):
        return self.send_request("POST", "/swipes", json=swipe)

    def swipe_card(self, card, direction="right"):
        """Send a swipe that must succeed, and return its ID."""
        swipe = build_swipe(card, direction)
        self.send_swipe(swipe).raise_for_status()
        return swipe["id"]

    def undo_swipe(self, swipe_id):
        return self.send_request("DELETE", f"/swipes/{swipe_id}")

    def open_card(self, card):
        return self.send_request("GET", f"/flips/{quote(card.listing_id, safe='')}")

    def unlock_card(self, card=None, request_id=None):
        body = {"id": str(request_id or uuid4()), "listingId": card and card.listing_id}
        return self.send_request("POST", "/unlocks", json=body)

    def contact_seller(self, card, offer_gbp=90, collect_at=COLLECTION_TIME):
        body = {
            "valuationId": card.valuation_id,
            "offerGBP": offer_gbp,
            "collectAt": collect_at.isoformat(),
        }
        path = f"/flips/{quote(card.listing_id, safe='')}/contact"
        return self.send_request("POST", path, json=body)

    def update_flip(self, flip_id, **fields):
        return self.send_request("PATCH", f"/saved-flips/{flip_id}", json=fields)

    def delete_flip(self, flip_id):
        return self.send_request("DELETE", f"/saved-flips/{flip_id}")


@pytest.fixture
def create_free_user(client, session, clock):
    def create_client(**fields):
        return UserClient(client, session, create_user(session, now=clock(), **fields), clock())

    return create_client


@pytest.fixture
def free_user(create_free_user):
    return create_free_user()


@pytest.fixture
def subscriber(client, session):
    return UserClient(client, session, create_subscriber(session))


@pytest.fixture
def expiring_subscriber(client, session):
    """A subscriber whose plan expires one hour after the start of the test."""
    user = create_subscriber(session, expires_at=START_TIME + timedelta(hours=1))
    return UserClient(client, session, user)
