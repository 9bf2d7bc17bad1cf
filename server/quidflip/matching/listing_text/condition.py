"""Whether the seller says that the item is faulty or locked now."""

from quidflip.matching.listing_text.mentions import Mention, find_assertions
from quidflip.matching.listing_text.normalization import NormalizedText, normalize_text
from quidflip.matching.listing_text.phrase_set import load_phrase_set


def has_faulty_words(text: str) -> bool:
    """The first line of text is the title."""
    return any(
        not _is_repaired(mention) and not _is_about_another_item(mention, text.partition("\n")[0])
        for mention in find_assertions(normalize_text(text), "faults", "mentions")
    )


def has_locked_words(text: str) -> bool:
    return any(
        not _find_remedy_clauses(mention, "locks")
        for mention in find_assertions(normalize_text(text), "locks", "mentions")
    )


def _find_remedy_clauses(mention: Mention, file_name: str) -> list[NormalizedText]:
    """Return the clauses after mention that report a remedy as done, not as possible or failed."""
    clauses = mention.list_following_clauses()
    if any(map(load_phrase_set("context", "failed_remedies").has_match, clauses)):
        return []
    remedies = load_phrase_set(file_name, "remedies")
    pending_remedies = load_phrase_set("context", "pending_remedies")
    return [
        clause for clause in clauses if remedies.has_match(pending_remedies.mask_matches(clause))
    ]


def _is_repaired(mention: Mention) -> bool:
    """A repair counts unless it is of another part: a new battery mends no cracked screen."""
    fault_clause = mention.build_clause()
    faulty_parts = _find_parts(fault_clause)
    is_past = load_phrase_set("context", "past_tense").has_match(fault_clause)
    for clause in _find_remedy_clauses(mention, "faults"):
        repaired_parts = _find_parts(clause)
        if not repaired_parts or repaired_parts & faulty_parts or (is_past and not faulty_parts):
            return True
    return False


def _find_parts(clause: NormalizedText) -> set[str]:
    parts = load_phrase_set("words", "part").find_matches(clause)
    if load_phrase_set("words", "screen").has_match(clause):
        parts.add("screen")
    return {part.removesuffix("s") for part in parts}


def _is_about_another_item(mention: Mention, title: str) -> bool:
    """Recognise a fault that is the reason for the sale, as in "selling as my console died"."""
    main_item = load_phrase_set("faults", "included_accessories").mask_matches(
        normalize_text(title)
    )
    is_accessory = load_phrase_set("words", "accessory").has_match(main_item)
    host_device_faults = load_phrase_set("faults", "host_device_faults")
    return is_accessory and host_device_faults.has_match(mention.build_context())
