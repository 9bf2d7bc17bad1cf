import pytest

from tests.factories.accounts import create_auth_headers, create_subscriber
from tests.factories.marketplace import REFERENCE_TITLE, create_sales
from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def sign_in_subscriber(client, session):
    client.headers.update(create_auth_headers(session, create_subscriber(session)))


def post_check(client, title=REFERENCE_TITLE, asking_gbp=100):
    return client.post("/checks", json={"title": title, "askingGBP": asking_gbp})


def post_purchase(client, check, paid_gbp=90):
    return client.post(f"/checks/{check['id']}/purchase", json={"paidGBP": paid_gbp})


def list_checks(client):
    return client.get("/checks").json()["items"]


def test_check_gives_the_same_figures_as_a_card(client, session):
    create_sales(session)

    valuation = post_check(client).json()["valuation"]

    assert (valuation["feesGBP"], valuation["profitGBP"]) == (25.90, 69.10)
    assert (valuation["flipScore"], valuation["issues"]) == (67, [])
    assert len(valuation["soldComparables"]) == 10


def test_reopened_check_is_unchanged(client, session):
    create_sales(session)
    check = post_check(client).json()
    create_sales(session, prices_gbp=[300] * 20)

    assert client.get(f"/checks/{check['id']}").json() == check


def test_two_sales_are_too_few(client, session):
    create_sales(session, prices_gbp=[200, 210])

    check = post_check(client).json()

    assert (check["valuation"], check["noCardReason"]) == (None, "too_few_sales")


def test_vague_title_gets_words_that_complete_it(client, session):
    create_sales(session)

    suggested_words = post_check(client, "iPhone").json()["suggestedWords"]

    assert post_check(client, f"iPhone {suggested_words[0]}").json()["valuation"] is not None


@pytest.mark.parametrize(
    ("title", "asking_gbp"), [(" a ", 1), ("a" * 121, 1), ("PS5", -1), ("PS5", 1.005)]
)
def test_invalid_title_or_price_is_refused(client, title, asking_gbp):
    assert get_error(post_check(client, title, asking_gbp)) == (422, "invalid_request")


def test_recent_checks_are_the_newest_twenty(client, clock):
    for asking_gbp in range(1, 23):
        clock.advance_time(minutes=1)
        post_check(client, asking_gbp=asking_gbp)

    assert [check["askingGBP"] for check in list_checks(client)] == list(range(22, 2, -1))


def test_repeated_check_is_listed_once(client):
    post_check(client, "Dyson V8")
    post_check(client, " dyson v8 ")

    assert [check["title"] for check in list_checks(client)] == ["dyson v8"]


def test_purchase_becomes_a_bought_flip(client, session):
    create_sales(session)
    check = post_check(client).json()

    flip = post_purchase(client, check).json()

    assert (flip["status"], flip["paidGBP"], flip["listingId"]) == ("bought", 90, None)
    assert flip["snapshot"] == check["valuation"]
    assert list_checks(client)[0]["savedFlipId"] == flip["id"]


def test_repeated_purchase_makes_one_flip(client, session):
    create_sales(session)
    check = post_check(client).json()

    post_purchase(client, check)
    post_purchase(client, check).raise_for_status()

    assert len(client.get("/saved-flips").json()["items"]) == 1


def test_check_without_a_card_cannot_be_saved(client):
    assert get_error(post_purchase(client, post_check(client).json())) == (409, "no_valuation")


def test_every_check_route_needs_a_subscription(client, session, clock):
    create_sales(session)
    check = post_check(client).json()
    clock.advance_time(days=30)

    responses = [
        post_check(client),
        post_purchase(client, check),
        client.get("/checks"),
        client.get(f"/checks/{check['id']}"),
        client.get("/checks/suggestions", params={"query": "iph"}),
    ]

    assert set(map(get_error, responses)) == {(403, "subscription_required")}


def test_checks_are_rate_limited(client, settings):
    settings.checks_per_user_per_hour = 1
    post_check(client)

    assert get_error(post_check(client)) == (429, "rate_limited")


def test_suggested_name_gives_a_card(client, session):
    create_sales(session)

    [name] = client.get("/checks/suggestions", params={"query": "iph"}).json()["items"]

    assert post_check(client, name).json()["valuation"]["soldMedianGBP"] == 200
