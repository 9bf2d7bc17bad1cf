"""Recognises a fault in something other than the item for sale."""

from quidflip.matching.listing_text.mentions import Mention
from quidflip.matching.listing_text.normalization import NormalizedText, normalize_text
from quidflip.matching.listing_text.phrase_set import load_phrase_set, read_lists


def is_about_another_item(mention: Mention, title: str) -> bool:
    title_text = normalize_text(title)
    return _is_about_host_device(mention, title_text) or _is_about_belonging(mention, title_text)


def _is_about_host_device(mention: Mention, title: NormalizedText) -> bool:
    """Recognise "the console died" in an ad for a controller."""
    main_item = load_phrase_set("faults", "included_accessories").mask_matches(title)
    is_accessory = load_phrase_set("words", "accessory").has_match(main_item)
    host_device_faults = load_phrase_set("faults", "host_device_faults")
    return is_accessory and host_device_faults.has_match(mention.build_context())


def _is_about_belonging(mention: Mention, title: NormalizedText) -> bool:
    """Recognise "my van has broken down" in an ad for anything but a vehicle."""
    clause = mention.build_clause()
    subjects = load_phrase_set("faults", "belongings").find_matches(clause)
    subject_kinds = find_item_kinds(NormalizedText(f" {' , '.join(subjects)} "))
    title_kinds = find_item_kinds(title)
    if not subject_kinds or subject_kinds & title_kinds:
        return False
    # When the title's kind is unknown, "my phone" may be the item itself.
    reasons = load_phrase_set("faults", "reasons")
    return bool(title_kinds) or any(map(reasons.has_match, (clause, mention.build_context())))


def find_item_kinds(text: NormalizedText) -> set[str]:
    return {kind for kind in read_lists("items") if load_phrase_set("items", kind).has_match(text)}
