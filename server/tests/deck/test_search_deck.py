from tests.factories.deck import (
    calculate_lat,
    create_deck_card,
    create_deck_cards,
    create_search_id,
)
from tests.support.responses import get_error

PS5_TITLE = "PS5 disc console"


def test_search_applies_its_query_radius_and_min_profit(session, subscriber):
    card, *_ = create_deck_cards(
        session,
        [
            {"title": PS5_TITLE, "lat": calculate_lat(20)},
            {"title": PS5_TITLE, "lat": calculate_lat(26)},
            {"title": PS5_TITLE, "asking_gbp": 150},
            {},
        ],
    )
    search_id = create_search_id(session, subscriber.user_id, "ps5", min_profit_gbp=30)

    assert subscriber.list_deck_ids(search=search_id) == [card.listing_id]


def test_parameters_override_the_search(session, subscriber):
    search_id = create_search_id(session, subscriber.user_id, "ps5", min_profit_gbp=30)

    assert subscriber.get_deck(search=search_id, radius="uk", sort="roi")["filters"] == {
        "searchId": search_id,
        "name": "ps5",
        "radiusMiles": None,
        "sort": "roi",
        "minProfitGBP": 30,
    }


def test_min_profit_of_zero_includes_losses(session, subscriber):
    create_deck_card(session, asking_gbp=190)
    search_id = create_search_id(session, subscriber.user_id, "iphone")

    [card] = subscriber.get_deck(search=search_id)["cards"]

    assert card["valuation"]["profitGBP"] == -20.9


def test_losses_are_paged(session, subscriber):
    create_deck_cards(session, [{"asking_gbp": 190 + index} for index in range(22)])
    search_id = create_search_id(session, subscriber.user_id, "iphone", sort="profit")

    cards = subscriber.list_all_pages("/deck", "cards", search=search_id)

    assert [card["listing"]["askingGBP"] for card in cards] == list(range(190, 212))


def test_title_is_prefixed_only_when_an_alias_matched(session, subscriber):
    create_deck_cards(session, [{"title": "PlayStation 5 disc"}, {"title": PS5_TITLE}])
    search_id = create_search_id(session, subscriber.user_id, "ps5")

    titles = {card["listing"]["title"] for card in subscriber.get_deck(search=search_id)["cards"]}

    assert titles == {"PS5 · PlayStation 5 disc", PS5_TITLE}


def test_expired_subscriber_cannot_run_a_search(session, clock, expiring_subscriber):
    search_id = create_search_id(session, expiring_subscriber.user_id, "ps5")
    clock.advance_time(hours=1)

    response = expiring_subscriber.send_request("GET", "/deck", params={"search": search_id})

    assert get_error(response) == (403, "subscription_required")


def test_another_users_search_is_not_found(session, subscriber, free_user):
    search_id = create_search_id(session, free_user.user_id, "ps5")

    response = subscriber.send_request("GET", "/deck", params={"search": search_id})

    assert get_error(response) == (404, "not_found")
