import pytest

from quidflip.matching.listing_text.normalization import normalize_text


@pytest.mark.parametrize(
    ("typed_text", "standard_text"),
    [
        pytest.param("brokn", "broken", id="dropped vowel"),
        pytest.param("faullty", "faulty", id="doubled letter"),
        pytest.param("batery", "battery", id="undoubled letter"),
        pytest.param("lokced", "locked", id="swapped letters"),
        pytest.param("chargin", "charging", id="dropped g"),
        pytest.param("cannae see owt", "can't see anything", id="dialect"),
    ],
)
def test_spelling_is_corrected(typed_text, standard_text):
    assert normalize_text(typed_text).value == normalize_text(standard_text).value


@pytest.mark.parametrize("word", ["racked", "broker", "sized", "woking", "docked"])
def test_real_word_near_a_keyword_is_kept(word):
    assert word in normalize_text(word).words
