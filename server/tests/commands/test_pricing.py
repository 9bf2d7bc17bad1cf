from decimal import Decimal

import pytest
from sqlmodel import select

from quidflip.clock import get_current_time
from quidflip.valuation.models import DeckEntry
from tests.factories.valuation import create_card


@pytest.mark.parametrize(
    ("arguments", "expected_profit"),
    [
        ("set-fee 10% 0.30", "74.70"),
        ("set-fee 10 £0.30", "74.70"),
        ("set-fee 0 0", "95.00"),
        ("set-fee 10% 0.30 --category phones", "74.70"),
        ("set-fee 10% 0.30 --category other", "69.10"),
        ("set-postage small £6.50", "67.60"),
        ("set-postage large 20", "69.10"),
    ],
)
def test_rate_change_reaches_the_cards_that_it_covers(
    session, run_command, arguments, expected_profit
):
    create_card(session, now=get_current_time())

    result = run_command(*arguments.split())

    assert result.exit_code == 0
    assert session.exec(select(DeckEntry.profit_gbp)).one() == Decimal(expected_profit)


@pytest.mark.parametrize(
    ("arguments", "expected_word"),
    [
        ("set-fee 0.128 0.30", "ambiguous"),
        ("set-fee 128 0.30", "percentage"),
        ("set-fee 10 $1", "currency"),
        ("set-fee 10 0 --category phonez", "phonez"),
        ("set-postage huge 5", "huge"),
    ],
)
def test_bad_argument_is_refused_with_its_cause(run_command, arguments, expected_word):
    result = run_command(*arguments.split())

    assert result.exit_code == 2
    assert expected_word in result.stderr
