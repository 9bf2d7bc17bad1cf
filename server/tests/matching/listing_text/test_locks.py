import pytest

from quidflip.matching.listing_text import has_faulty_words, has_locked_words

LOCKS = {
    "network": "Phone\nIt only likes Lebara SIMs.",
    "network, with another kind in the title": "Xperia 5 with car charger\nLocked to Voxi.",
    "blacklist": "Phone\nThe IMEI comes up as stolen.",
    "unpaid finance": "Phone\nThe bill went unpaid and it was cut off.",
    "console ban": "Xbox\nMicrosoft banned it.",
    "account": "Tablet\nIt wants someone else's email.",
    "passcode": "Phone\nNone of us know the PIN.",
    "firmware": "Laptop\nThere is a password on the BIOS.",
    "management": "Laptop\nEnrolled with the college.",
}

NON_LOCKS = {
    "negated": "Phone\nThere's no risk of it being blacklisted.",
    "removed": "Phone\nWas tied to Sky, but takes any SIM now.",
    "to be removed": "Tablet\nStill on my account, I will unlink it first.",
    "physical": "Mitre saw\nThe slide is locked by a thumbscrew.",
    "storage": "Laptop\nIt lived in a locked office.",
    "region": "Famicom game\nRegion locked.",
    "buyers": "Phone\nLowballers get blacklisted.",
}


@pytest.mark.parametrize("kind", LOCKS)
def test_lock_is_flagged(kind):
    assert has_locked_words(LOCKS[kind])


@pytest.mark.parametrize("kind", NON_LOCKS)
def test_wording_without_a_lock_is_not_flagged(kind):
    assert not has_locked_words(NON_LOCKS[kind])


def test_effect_of_a_lock_is_no_fault():
    assert not has_faulty_words("Phone\nIt is stuck at the Google verification screen.")
