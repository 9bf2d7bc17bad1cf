import pytest

from tests.support.responses import PUBLIC_FIGURES

VALUATION_READERS = {
    "deck": lambda user, _card: user.get_deck()["cards"][0]["valuation"],
    "detail": lambda user, card: user.open_card(card).json()["valuation"],
    "contact": lambda user, card: user.contact_seller(card).json()["snapshot"],
    "saved flip": lambda user, card: user.get_saved_flip(user.swipe_card(card))["snapshot"],
    "update": lambda user, card: user.update_flip(user.swipe_card(card)).json()["snapshot"],
}


def list_visible_figures(valuation):
    return {name for name, value in valuation.items() if value is not None}


@pytest.mark.parametrize("response_name", VALUATION_READERS)
def test_free_user_gets_only_public_figures(card, free_user, response_name):
    valuation = VALUATION_READERS[response_name](free_user, card)

    assert list_visible_figures(valuation) == PUBLIC_FIGURES


def test_saved_flip_page_holds_only_public_figures(card, free_user):
    free_user.swipe_card(card)

    [flip] = free_user.list_saved_flips()

    assert list_visible_figures(flip["snapshot"]) == PUBLIC_FIGURES
    assert (flip["locked"], flip["feesGBP"], flip["postageGBP"]) == (True, None, None)


@pytest.mark.parametrize("response_name", VALUATION_READERS)
def test_unlock_reveals_the_breakdown_in_every_response(card, create_free_user, response_name):
    user = create_free_user(unlock_credits=1)
    user.unlock_card(card)

    assert VALUATION_READERS[response_name](user, card)["feesGBP"] == 25.9


@pytest.mark.parametrize("response_name", VALUATION_READERS)
def test_unlock_reveals_nothing_to_other_users(card, create_free_user, response_name):
    create_free_user(unlock_credits=1).unlock_card(card).raise_for_status()

    valuation = VALUATION_READERS[response_name](create_free_user(), card)

    assert list_visible_figures(valuation) == PUBLIC_FIGURES


def test_unlock_reveals_the_evidence_of_an_earlier_snapshot(card, create_free_user):
    user = create_free_user(unlock_credits=1)
    flip_id = user.swipe_card(card)

    user.unlock_card(card)

    assert len(user.get_saved_flip(flip_id)["snapshot"]["soldComparables"]) == 10


def test_flip_saved_while_subscribed_stays_readable(clock, card, expiring_subscriber):
    flip_id = expiring_subscriber.swipe_card(card)

    clock.advance_time(hours=1)

    assert expiring_subscriber.get_saved_flip(flip_id)["snapshot"]["feesGBP"] == 25.9
    assert expiring_subscriber.open_card(card).json()["locked"] is False


def test_card_only_opened_while_subscribed_locks_at_expiry(clock, card, expiring_subscriber):
    expiring_subscriber.open_card(card)

    clock.advance_time(hours=1)

    assert expiring_subscriber.open_card(card).json()["locked"] is True
