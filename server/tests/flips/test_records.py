import pytest

from tests.support.responses import get_error

SALE = {"status": "sold", "paidGBP": 90, "soldGBP": 210, "feesGBP": 27.18, "postageGBP": 4.5}


@pytest.fixture
def flip_id(card, free_user):
    return free_user.swipe_card(card)


def test_purchase_records_the_price_and_today(free_user, flip_id):
    flip = free_user.update_flip(flip_id, status="bought", paidGBP=92.5).json()

    assert (flip["status"], flip["paidGBP"], flip["boughtOn"]) == ("bought", 92.5, "2027-01-09")


def test_sale_gives_the_actual_profit_beside_the_estimate(free_user, flip_id):
    flip = free_user.update_flip(flip_id, **SALE).json()

    assert (flip["actualProfitGBP"], flip["snapshot"]["profitGBP"]) == (88.32, 69.1)


def test_sale_keeps_the_recorded_purchase(clock, free_user, flip_id):
    free_user.update_flip(flip_id, status="bought", paidGBP=80)
    clock.advance_time(days=3)

    flip = free_user.update_flip(flip_id, **SALE | {"paidGBP": None}).json()

    assert (flip["paidGBP"], flip["boughtOn"], flip["soldOn"]) == (80, "2027-01-09", "2027-01-12")


def test_one_amount_of_a_sale_can_be_corrected(free_user, flip_id):
    free_user.update_flip(flip_id, **SALE)

    assert free_user.update_flip(flip_id, soldGBP=100).json()["actualProfitGBP"] == -21.68


def test_zero_amounts_are_a_complete_record(free_user, flip_id):
    sale = SALE | {"paidGBP": 0, "feesGBP": 0, "postageGBP": 0}

    assert free_user.update_flip(flip_id, **sale).json()["actualProfitGBP"] == 210


def test_changing_the_status_back_loses_no_amount(free_user, flip_id):
    free_user.update_flip(flip_id, **SALE)

    assert free_user.update_flip(flip_id, status="saved").json()["actualProfitGBP"] is None
    assert free_user.update_flip(flip_id, status="sold").json()["actualProfitGBP"] == 88.32


def test_earlier_sale_moves_back_a_purchase_that_was_recorded_late(free_user, flip_id):
    free_user.update_flip(flip_id, status="bought", paidGBP=90)

    flip = free_user.update_flip(flip_id, **SALE, soldOn="2027-01-05").json()

    assert (flip["boughtOn"], flip["soldOn"]) == ("2027-01-05", "2027-01-05")


@pytest.mark.parametrize("fields", [{"status": "bought"}, SALE | {"feesGBP": None}])
def test_incomplete_record_changes_nothing(free_user, flip_id, fields):
    assert get_error(free_user.update_flip(flip_id, **fields)) == (422, "incomplete_record")
    assert free_user.get_saved_flip(flip_id)["status"] == "saved"


@pytest.mark.parametrize(
    "dates",
    [
        {"soldOn": "2027-01-10"},
        {"soldOn": "0027-01-05"},
        {"boughtOn": "2027-01-10"},
        {"boughtOn": "2027-01-08", "soldOn": "2027-01-07"},
    ],
)
def test_impossible_date_is_refused(free_user, flip_id, dates):
    assert get_error(free_user.update_flip(flip_id, **SALE | dates)) == (422, "invalid_record_date")


@pytest.mark.parametrize("paid_gbp", [-1, 1.234, 1e12, "NaN"])
def test_invalid_amount_is_refused(free_user, flip_id, paid_gbp):
    assert free_user.update_flip(flip_id, status="bought", paidGBP=paid_gbp).status_code == 422
