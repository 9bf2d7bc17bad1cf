"""A subscriber who has used every feature, and so has a row in every table about users."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from quidflip.alerts.matching import queue_alerts
from quidflip.entitlements.receipts import ProductId
from tests.api.operations import SALE_BODY, SEARCH_BODY
from tests.factories.marketplace import REFERENCE_TITLE
from tests.factories.valuation import create_card
from tests.support.sign_in import receive_code, sign_in

EMAIL = "owner@example.com"
POSTCODE = "SW1P 3PA"
SEARCH_QUERY = "128GB IPHONE"
CHECK_ASKING_GBP = 73.19
PAID_GBP = 81.37
PRIVATE_VALUES = (EMAIL, POSTCODE, SEARCH_QUERY, str(CHECK_ASKING_GBP), str(PAID_GBP))


@dataclass(frozen=True)
class Activity:
    headers: dict
    user_id: str
    email: str
    code: str
    receipt: str
    listing_id: str
    valuation_id: str
    saved_flip_id: str
    search_id: str
    check_id: str


def create_activity(client, session, adapters):
    clock, store = adapters.clock, adapters.receipt_verifier
    headers = sign_in(client, adapters.mailer, EMAIL)

    def call_api(method, path, body=None):
        return client.request(method, path, json=body, headers=headers).raise_for_status().json()

    listing, valuation = create_card(session)
    account = call_api("PUT", "/account/location", {"postcode": POSTCODE})
    call_api("GET", "/deck")
    saved_flip_id = save_flip(client, headers, listing.id, str(valuation.id))
    call_api("PATCH", f"/saved-flips/{saved_flip_id}", SALE_BODY | {"paidGBP": PAID_GBP})

    credit_receipt = store.issue_receipt(ProductId.SINGLE_FLIP)
    call_api("POST", "/entitlements/verify", {"receipt": credit_receipt})
    call_api("POST", "/unlocks", {"id": str(uuid4()), "listingId": listing.id})
    client.delete(f"/swipes/{uuid4()}", headers=headers).raise_for_status()

    receipt = store.issue_receipt(ProductId.PLUS_MONTHLY, expires_at=clock.now + timedelta(days=30))
    call_api("POST", "/entitlements/verify", {"receipt": receipt})
    check = call_api("POST", "/checks", {"title": REFERENCE_TITLE, "askingGBP": CHECK_ASKING_GBP})
    search_body = SEARCH_BODY | {"query": SEARCH_QUERY, "alertsEnabled": True}
    search = call_api("POST", "/searches", search_body)
    call_api("GET", f"/deck?search={search['id']}")

    clock.advance_time(minutes=1)
    create_card(session, now=clock.now)
    queue_alerts(session, clock.now)
    session.commit()

    return Activity(
        headers=headers,
        user_id=account["id"],
        email=EMAIL,
        code=receive_code(client, adapters.mailer, EMAIL),
        receipt=receipt,
        listing_id=listing.id,
        valuation_id=str(valuation.id),
        saved_flip_id=saved_flip_id,
        search_id=search["id"],
        check_id=check["id"],
    )


def save_flip(client, headers, listing_id, valuation_id):
    swipe = {
        "id": str(uuid4()),
        "listingId": listing_id,
        "valuationId": valuation_id,
        "direction": "right",
    }
    return client.post("/swipes", json=swipe, headers=headers).json()["savedFlipId"]
