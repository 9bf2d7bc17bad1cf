from collections import Counter
from dataclasses import replace
from datetime import timedelta

import pytest

from quidflip.entitlements.receipts import ProductId
from tests.fakes.clock import START_TIME
from tests.fakes.receipts import FakeReceiptVerifier
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error
from tests.support.sign_in import sign_in


@pytest.fixture
def store():
    return FakeReceiptVerifier()


@pytest.fixture
def adapters(adapters, store):
    return replace(adapters, receipt_verifier=store)


@pytest.fixture(autouse=True)
def sign_in_client(client, mailer):
    client.headers.update(sign_in(client, mailer))


def issue_monthly_receipt(store, start_time=START_TIME):
    return store.issue_receipt(ProductId.PLUS_MONTHLY, expires_at=start_time + timedelta(days=30))


def issue_yearly_receipt(store, start_time=START_TIME):
    return store.issue_receipt(
        ProductId.PLUS_YEARLY,
        trial_ends_at=start_time + timedelta(days=7),
        expires_at=start_time + timedelta(days=372),
    )


def post_receipt(client, receipt, headers=None):
    return client.post("/entitlements/verify", json={"receipt": receipt}, headers=headers)


def get_entitlement(client):
    return client.get("/account").json()["entitlement"]


def recreate_account(client, mailer):
    client.delete("/account").raise_for_status()
    client.headers.update(sign_in(client, mailer))


def test_monthly_receipt_starts_a_subscription(client, store):
    post_receipt(client, issue_monthly_receipt(store))

    entitlement = get_entitlement(client)
    assert (entitlement["tier"], entitlement["plan"]) == ("plus", "monthly")
    assert entitlement["expiresAt"] == "2027-02-08T12:00:00Z"


def test_yearly_receipt_starts_the_trial(client, store):
    entitlement = post_receipt(client, issue_yearly_receipt(store)).json()

    assert entitlement["trialEndsAt"] == "2027-01-16T12:00:00Z"
    assert not entitlement["trialAvailable"]


def test_second_yearly_receipt_has_no_trial(client, store):
    post_receipt(client, issue_yearly_receipt(store))

    post_receipt(client, issue_yearly_receipt(store, START_TIME + timedelta(days=30)))

    assert get_entitlement(client)["trialEndsAt"] == "2027-01-16T12:00:00Z"


def test_tier_reverts_to_free_at_expiry(client, store, clock):
    post_receipt(client, issue_monthly_receipt(store))

    clock.advance_time(days=30)

    entitlement = get_entitlement(client)
    assert (entitlement["tier"], entitlement["plan"]) == ("free", "none")


def test_renewal_extends_the_subscription(client, store):
    post_receipt(client, issue_monthly_receipt(store))

    post_receipt(client, issue_monthly_receipt(store, START_TIME + timedelta(days=30)))

    assert get_entitlement(client)["expiresAt"] == "2027-03-10T12:00:00Z"


def test_receipt_with_an_earlier_expiry_shortens_nothing(client, store):
    expected_entitlement = post_receipt(client, issue_yearly_receipt(store)).json()

    assert post_receipt(client, issue_monthly_receipt(store)).json() == expected_entitlement


def test_each_single_flip_adds_one_credit(client, store):
    for _ in range(2):
        post_receipt(client, store.issue_receipt(ProductId.SINGLE_FLIP))

    assert get_entitlement(client)["unlockCredits"] == 2


def test_product_and_dates_in_the_request_are_ignored(client, store):
    body = {
        "receipt": store.issue_receipt(ProductId.SINGLE_FLIP),
        "productId": "plus_yearly",
        "expiresAt": "2099-01-01T00:00:00Z",
    }

    assert client.post("/entitlements/verify", json=body).json()["tier"] == "free"


def test_unknown_receipt_is_refused(client):
    assert get_error(post_receipt(client, "unknown")) == (400, "invalid_receipt")


def test_receipt_posted_twenty_times_at_once_grants_once(client, store):
    receipts = [store.issue_receipt(ProductId.SINGLE_FLIP)] * 20

    responses = run_concurrently(lambda receipt: post_receipt(client, receipt), receipts)

    assert {response.status_code for response in responses} == {200}
    assert get_entitlement(client)["unlockCredits"] == 1


def test_simultaneous_purchases_all_count(client, store):
    receipts = [store.issue_receipt(ProductId.SINGLE_FLIP) for _ in range(20)]

    run_concurrently(lambda receipt: post_receipt(client, receipt), receipts)

    assert get_entitlement(client)["unlockCredits"] == 20


def test_another_accounts_receipt_is_a_conflict(client, store, mailer):
    receipt = issue_monthly_receipt(store)
    post_receipt(client, receipt, sign_in(client, mailer, "alex@example.com"))

    assert get_error(post_receipt(client, receipt)) == (409, "transaction_conflict")
    assert get_entitlement(client)["tier"] == "free"


def test_restore_after_deletion_returns_paid_time_without_a_trial(client, store, mailer):
    receipt = issue_yearly_receipt(store)
    post_receipt(client, receipt)
    recreate_account(client, mailer)

    entitlement = post_receipt(client, receipt).json()

    assert (entitlement["plan"], entitlement["expiresAt"]) == ("yearly", "2028-01-16T12:00:00Z")
    assert (entitlement["trialEndsAt"], entitlement["trialAvailable"]) == (None, False)


def test_restore_after_deletion_returns_no_credit(client, store, mailer):
    receipt = store.issue_receipt(ProductId.SINGLE_FLIP)
    post_receipt(client, receipt)
    recreate_account(client, mailer)

    assert post_receipt(client, receipt).json()["unlockCredits"] == 0


def test_deleted_accounts_receipt_restores_to_one_account(client, store, mailer):
    receipt = issue_monthly_receipt(store)
    post_receipt(client, receipt)
    client.delete("/account")
    all_headers = [sign_in(client, mailer, f"user{index}@example.com") for index in range(5)]

    responses = run_concurrently(
        lambda headers: post_receipt(client, receipt, headers), all_headers
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 4}
