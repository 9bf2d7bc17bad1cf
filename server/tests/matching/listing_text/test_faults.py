import pytest

from quidflip.matching.listing_text import has_faulty_words

FAULTS = {
    "component and state": "Road bike\nThe rear derailleur is a bit bent.",
    "component and behaviour": "Bass guitar\nThe volume pot crackles.",
    "unknown component": "Loom\nThe heddle has come adrift.",
    "negated function": "Dehumidifier\nIt doesn't always seem to drain.",
    "negated unknown verb": "Bread maker\nIt refuses to knead.",
    "one function without the next": "Toaster\nIt lights up but nothing else.",
    "missing output": "Steam iron\nThere's no steam at all.",
    "intermittent": "Router\nIt reboots every so often.",
    "unprompted": "Tablet\nIt scrolls by itself.",
    "conditional": "Radio\nIt only works if you hold the lead.",
    "workaround": "Petrol strimmer\nTakes several attempts and a bit of coaxing.",
    "needs a part": "Cooker\nCould do with a new thermostat.",
    "needs work": "Wine fridge\nIt will want regassing.",
    "error code": "Dishwasher\nIt flashes F05.",
    "screen flaw": "Monitor\nThe panel has a yellow patch.",
    "noise": "Extractor\nMakes a horrendous whine.",
    "liquid": "Laptop\nI tipped a cup of tea over it.",
    "idiom": "Hi-fi\nIt finally snuffed it.",
    "untested": "Projector\nIt may or may not work.",
    "concession": "Juicer\nThe only snag is the pulp goes everywhere.",
    "dialect": "Telly\nIt disnae switch on.",
    "typo": "Phone\nScreen is craacked.",
    "failed repair": "Dryer\nIt was faulty, I fitted a new belt and it made no difference.",
    "own item called mine": "Zenfone 9\nMy phone won't charge.",
    "component named like a belonging": "Gaggia Classic\nThe boiler is leaking.",
}

NON_FAULTS = {
    "cosmetic wear": "Laptop\nA dent in the lid and scuffed corners.",
    "concession of wear": "Sander\nWorks well apart from some paint splashes.",
    "concession of a lost accessory": "Soundbar\nThe only issue is the missing remote.",
    "negated list": "Monitor\nNo smears, ghosting or flickering.",
    "negated symptom": "Turntable\nIt never skips.",
    "denial by contrast": "Mixer\nSurplus rather than faulty.",
    "completed repair": "Amp\nThe jack was dodgy, so I had it resoldered.",
    "inspection": "Kayak\nPassed its inspection for cracks and leaks.",
    "purpose of the item": "Stud remover\nExtracts snapped bolts.",
    "faulty items in general": "Phone\nWe never stock faulty handsets or broken ones.",
    "item of another kind": "iPad\nMy mower has died.",
    "reason for the sale": "Telescope\nThe van's gearbox bill is due, as my van broke down.",
    "surroundings": "Lamp\nWatch the broken paving on your way in.",
    "arrangements": "Lamp\nTuesdays don't work.",
    "injury": "Skis\nI fractured my ankle.",
    "person as subject": "Flute\nMy niece has stopped practising.",
    "designed behaviour": "Heater\nIt shuts off after two minutes or so if left on its side.",
    "appearance": "Television\nThe lines across the screen are reflections.",
    "idiom": "Tripod\nDead sturdy and never broke the bank.",
    "product name": "Broken Promises paperback\n",
}


@pytest.mark.parametrize("kind", FAULTS)
def test_fault_is_flagged(kind):
    assert has_faulty_words(FAULTS[kind])


@pytest.mark.parametrize("kind", NON_FAULTS)
def test_wording_without_a_fault_is_not_flagged(kind):
    assert not has_faulty_words(NON_FAULTS[kind])
