from sqlmodel import update

from quidflip.deck.candidates import list_candidates, plan_rankings
from quidflip.deck.filters import DeckFilters
from quidflip.deck.query import FIRST_BATCH_SIZE
from quidflip.deck.signature import SIGNATURE_BIT_COUNT, calculate_token_signature
from quidflip.valuation.models import DeckEntry
from tests.factories.accounts import WESTMINSTER
from tests.factories.deck import create_deck_card, create_deck_cards, create_search_id
from tests.fakes.clock import START_TIME


def test_deck_continues_past_whole_batches_of_hidden_entries(session, subscriber):
    first_card, last_card = create_deck_cards(session, [{"asking_gbp": 80}, {"asking_gbp": 150}])
    reposts = create_deck_cards(session, [{"seller_display": "Ana"}] * FIRST_BATCH_SIZE * 6)

    subscriber.swipe_card(reposts[0], "left")

    assert subscriber.list_deck_ids() == [first_card.listing_id, last_card.listing_id]


def test_false_signature_match_makes_no_card(session, subscriber):
    create_deck_card(session)
    session.exec(update(DeckEntry).values(token_signature="1" * SIGNATURE_BIT_COUNT))
    search_id = create_search_id(session, subscriber.user_id, "ps5")

    assert subscriber.list_deck_ids(search=search_id) == []


def test_signature_equals_the_stored_format():
    assert int(calculate_token_signature(["ps5", "disc"]), 2) == 0xC010010002A001004000001220004


def test_swiped_entry_is_not_a_candidate(session, subscriber):
    card, _ = create_deck_cards(session, [{}, {}])
    subscriber.swipe_card(card, "left")

    rankings = plan_rankings(session, DeckFilters(subscriber.user_id, WESTMINSTER, 10), START_TIME)

    assert len(list_candidates(session, rankings, None, FIRST_BATCH_SIZE)) == 1
