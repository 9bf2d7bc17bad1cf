"""Whether the seller says that the item is faulty or locked now."""

from collections.abc import Iterator

from quidflip.matching.listing_text.mentions import Mention, find_assertions, has_assertion
from quidflip.matching.listing_text.normalization import NormalizedText, normalize_text
from quidflip.matching.listing_text.other_items import find_item_kinds, is_about_another_item
from quidflip.matching.listing_text.phrase_set import load_phrase_set

LOCKABLE_KINDS = frozenset({"phone", "tablet", "computer", "console", "watch", "camera", "audio"})
LOCK_TYPE_LISTS = ("network_terms", "blacklist_terms", "account_terms")


def has_faulty_words(text: str) -> bool:
    """The first line of text is the title."""
    title = text.partition("\n")[0]
    return any(
        not _is_repaired(mention) and not is_about_another_item(mention, title)
        for mention in _find_faults(normalize_text(text))
    )


def has_locked_words(text: str) -> bool:
    """The first line of text is the title."""
    title = text.partition("\n")[0]
    return any(
        not _is_unlocked(mention) and not _is_physical_lock(mention, title)
        for mention in find_assertions(normalize_text(text), "locks", "mentions")
    )


def _is_physical_lock(mention: Mention, title: str) -> bool:
    """A bare "locked" names no account or network lock on a drill or a pram."""
    title_kinds = find_item_kinds(normalize_text(title))
    return mention.phrase == "locked" and bool(title_kinds) and not title_kinds & LOCKABLE_KINDS


def _find_faults(text: NormalizedText) -> Iterator[Mention]:
    """Yield named faults, then hints such as "otherwise works" that nothing harmless explains."""
    yield from find_assertions(text, "faults", "mentions")
    for hint in find_assertions(text, "faults", "hints"):
        if not has_assertion(text, "faults", "explanations"):
            yield hint


def _find_remedy_clauses(mention: Mention, topic: str) -> list[NormalizedText]:
    """Return the clauses after mention that report a remedy as done, not as possible or failed."""
    clauses = mention.list_following_clauses()
    if any(map(load_phrase_set("context", "failed_remedies").has_match, clauses)):
        return []
    remedies = load_phrase_set(topic, "remedies")
    pending_remedies = load_phrase_set("context", "pending_remedies")
    return [
        clause for clause in clauses if remedies.has_match(pending_remedies.mask_matches(clause))
    ]


def _is_unlocked(mention: Mention) -> bool:
    """A remedy counts unless it is for another lock: "iCloud removed" lifts no network lock."""
    lock_types = _find_lock_types(mention.build_clause())
    remedy_type_sets = map(_find_lock_types, _find_remedy_clauses(mention, "locks"))
    return any(not types or not lock_types or types & lock_types for types in remedy_type_sets)


def _find_lock_types(clause: NormalizedText) -> set[str]:
    return {name for name in LOCK_TYPE_LISTS if load_phrase_set("locks", name).has_match(clause)}


def _is_repaired(mention: Mention) -> bool:
    """A repair clears neither a fault in the present tense nor a fault in another part."""
    fault_clause = mention.build_clause()
    faulty_parts = _find_parts(fault_clause)
    is_past = load_phrase_set("context", "past_tense").has_match(fault_clause)
    if not is_past and load_phrase_set("context", "present_tense").has_match(fault_clause):
        return False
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
