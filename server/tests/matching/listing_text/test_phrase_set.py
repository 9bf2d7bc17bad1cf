import tomllib

import pytest

from quidflip.matching.listing_text.normalization import normalize_text
from quidflip.matching.listing_text.phrase_set import PHRASE_DIRECTORY, Phrase, PhraseSet


@pytest.mark.parametrize(
    ("phrase", "matching_text", "other_text"),
    [
        ("locked", "EE-locked", "unlocked"),
        ("dead|no_power", "no power", "no box"),
        ("bad {screen}", "bad LCD", "bad photos"),
        ("needs a? repair", "needs repair", "needs no repair"),
        ("is very* loud", "is very very loud", "is never loud"),
        ("sold !as", "sold today", "sold as seen"),
        ("^ sold $", "Sofa (SOLD)", "Sofa sold new"),
        ("fan ~2 noisy", "fan is very noisy", "fan fine, noisy"),
        ("fan ~~2 noisy", "fan fine, noisy", "fan fine. Noisy"),
        ("fan +2 noisy", "fan is very noisy", "fan is not noisy"),
        ("fan(s) rattl(e/es)", "fans rattle", "fans rattl"),
        ("shows e #", "Shows E14", "Shows E1400X"),
        ("does not charge", "Won't charge", "does charge"),
        ("£ # ono", "£1,250.50 ono", "ono"),
    ],
)
def test_phrase_syntax(phrase, matching_text, other_text):
    phrases = PhraseSet([phrase])

    assert phrases.has_match(normalize_text(matching_text))
    assert not phrases.has_match(normalize_text(other_text))


def test_overlapping_matches_are_masked_together():
    phrases = PhraseSet(["kept locked", "locked up"])

    assert phrases.mask_matches(normalize_text("Kept locked up safe")).value == " . _ safe . "


@pytest.mark.parametrize(
    "path", sorted(PHRASE_DIRECTORY.glob("*/*.toml")), ids=lambda path: path.name
)
def test_every_phrase_compiles_and_has_a_trigger_word(path):
    for sources in tomllib.loads(path.read_text(encoding="utf-8")).values():
        for phrase in map(Phrase, sources):
            assert phrase.pattern.groups == 1
            assert phrase.get_trigger_words()
