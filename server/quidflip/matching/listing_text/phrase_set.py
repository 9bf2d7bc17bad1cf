"""Finds the phrases of phrases/ in normalised text. phrases/README.md explains their syntax."""

import re
import tomllib
from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import cache, cached_property
from pathlib import Path

from quidflip.matching.listing_text.normalization import NormalizedText

PHRASE_DIRECTORY = Path(__file__).with_name("phrases")
MASK_TOKEN = "_"
MAX_REPEAT_COUNT = 12

_ANCHOR_PATTERNS = {"^": r"(?<=[,.] )", "$": r"(?=[,.?] )"}
_GAP_GUARDS = {"~": "!{contrast}", "+": "!{contrast}|{negation}"}
_ENDINGS_PATTERN = re.compile(r"\((.*?)\)")


class Phrase:
    def __init__(self, source: str) -> None:
        self._terms = source.split()

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        """Group 1 is the phrase. The lookahead lets matches share a space and overlap."""
        return re.compile(f" (?=({''.join(map(_compile_term, self._terms))}))")

    @cached_property
    def required_word_sets(self) -> list[frozenset[str]]:
        """A match contains a word of each set, which is far cheaper to test than the pattern."""
        return [
            _find_key_words(term)
            for term in self._terms
            if term[0] not in "~+!"
            and (term == "?" or term[-1] not in "?*")
            and _ANCHOR_PATTERNS.keys().isdisjoint(_expand_options(term))
        ]

    def get_trigger_words(self) -> frozenset[str]:
        """Return the required words to index the phrase by. Long words are rarer, so they win."""
        return max(self.required_word_sets, key=lambda words: (min(map(len, words)), -len(words)))


class PhraseSet:
    def __init__(self, sources: Iterable[str]) -> None:
        self._phrases_by_word: dict[str, list[Phrase]] = defaultdict(list)
        for phrase in map(Phrase, sources):
            for word in phrase.get_trigger_words():
                self._phrases_by_word[word].append(phrase)
        self._trigger_words = frozenset(self._phrases_by_word)

    def find_spans(self, text: NormalizedText) -> Iterator[tuple[int, int]]:
        """Yield each match's start and end in text.value, in no particular order."""
        for word in self._trigger_words & text.words:
            for phrase in self._phrases_by_word[word]:
                if not any(map(text.words.isdisjoint, phrase.required_word_sets)):
                    yield from (match.span(1) for match in phrase.pattern.finditer(text.value))

    def has_match(self, text: NormalizedText) -> bool:
        return any(self.find_spans(text))

    def find_matches(self, text: NormalizedText) -> set[str]:
        return {text.value[start:end].strip() for start, end in self.find_spans(text)}

    def mask_matches(self, text: NormalizedText) -> NormalizedText:
        """Replace each match with a token that no phrase names."""
        parts = []
        position = 0
        for start, end in sorted(self.find_spans(text)):
            if start >= position:
                parts.append(f"{text.value[position:start]}{MASK_TOKEN} ")
            position = max(position, end)
        return NormalizedText("".join(parts) + text.value[position:]) if parts else text


@cache
def load_phrase_set(topic: str, list_name: str) -> PhraseSet:
    return PhraseSet(read_lists(topic)[list_name])


@cache
def read_lists(topic: str) -> dict[str, list[str]]:
    """Join the lists of the same name in the files of the directory phrases/<topic>."""
    lists: dict[str, list[str]] = {}
    for path in sorted((PHRASE_DIRECTORY / topic).glob("*.toml")):
        for list_name, sources in tomllib.loads(path.read_text(encoding="utf-8")).items():
            lists.setdefault(list_name, []).extend(sources)
    return lists


@cache
def _expand_options(term: str) -> tuple[str, ...]:
    options: list[str] = []
    for option in term.split("|"):
        if option.startswith("{"):
            options += _expand_options("|".join(read_lists("words")[option.strip("{}")]))
        elif match := _ENDINGS_PATTERN.search(option):
            endings = match[1].split("/") if "/" in match[1] else ["", match[1]]
            for ending in endings:
                options += _expand_options(option.replace(match[0], ending, 1))
        else:
            options.append(option.replace("_", " "))
    return tuple(options)


@cache
def _find_key_words(term: str) -> frozenset[str]:
    return frozenset(max(option.split(), key=len) for option in _expand_options(term))


def _compile_term(term: str) -> str:
    if term.startswith("~~"):
        return rf"(?:[^ .]+ ){{0,{term[2:]}}}?"
    if term[0] in _GAP_GUARDS:
        return rf"(?:{_compile_term(_GAP_GUARDS[term[0]])}[^ ,.]+ ){{0,{term[1:]}}}?"
    if term.startswith("!"):
        return f"(?!{_compile_term(term[1:])})"
    if len(term) > 1 and term[-1] in "?*":
        return f"(?:{_compile_term(term[:-1])}){{0,{1 if term[-1] == '?' else MAX_REPEAT_COUNT}}}"
    patterns = (
        _ANCHOR_PATTERNS.get(option, re.escape(f"{option} ")) for option in _expand_options(term)
    )
    return f"(?:{'|'.join(patterns)})"
