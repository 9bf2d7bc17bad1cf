"""Decides whether the seller asserts a phrase about this item, or only mentions it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from quidflip.matching.listing_text.normalization import NormalizedText
from quidflip.matching.listing_text.phrase_set import load_phrase_set

CONTEXT_LENGTH = 200

_CLAUSE_BOUNDARY_PATTERN = re.compile(r"(?<= )(?:[,.]|but|however|though|although)(?= )")


@dataclass(frozen=True)
class Mention:
    """A phrase with the start of its sentence and the text that follows it."""

    before: str
    phrase: str
    after: str

    def build_context(self) -> NormalizedText:
        """Return the surrounding text with "@" in place of the phrase."""
        return NormalizedText(f" .{self.before}@{self.after}")

    def build_clause(self) -> NormalizedText:
        clause_start = _CLAUSE_BOUNDARY_PATTERN.split(self.before)[-1]
        clause_end = _CLAUSE_BOUNDARY_PATTERN.split(self.after)[0]
        return NormalizedText(f" ,{clause_start}{self.phrase}{clause_end}, ")

    def list_following_clauses(self) -> list[NormalizedText]:
        """Return the clauses up to the end of the next sentence."""
        sentences = ".".join(self.after.split(".")[:2])
        return [
            NormalizedText(f" ,{clause}, ") for clause in _CLAUSE_BOUNDARY_PATTERN.split(sentences)
        ]


def find_assertions(text: NormalizedText, topic: str, list_name: str) -> Iterator[Mention]:
    """Yield the mentions of a list's phrases that are not negated, hypothetical or harmless."""
    phrases = load_phrase_set(topic, list_name)
    if not phrases.has_match(text):
        return
    text = load_phrase_set(topic, "harmless").mask_matches(text)
    dismissal_sets = [load_phrase_set(name, "dismissals") for name in ("context", topic)]
    for start, end in set(phrases.find_spans(text)):
        mention = Mention(
            before=text.value[max(start - CONTEXT_LENGTH, 0) : start].rpartition(".")[2],
            phrase=text.value[start : end - 1],
            after=text.value[end - 1 : end + CONTEXT_LENGTH],
        )
        context = mention.build_context()
        if not any(dismissals.has_match(context) for dismissals in dismissal_sets):
            yield mention


def has_assertion(text: NormalizedText, topic: str, list_name: str) -> bool:
    return any(find_assertions(text, topic, list_name))
