"""Finds the phrases of phrases/*.toml in normalised text. words.toml explains their syntax."""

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


class Phrase:
    def __init__(self, source: str) -> None:
        self._terms = source.split()

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        """Group 1 is the phrase. The lookahead lets matches share a space and overlap."""
        return re.compile(f" (?=({''.join(map(_compile_term, self._terms))}))")

    def get_trigger_words(self) -> set[str]:
        """Return words of which a match must contain one. Long words are rarer, so they win."""
        word_sets = [
            {max(option.split(), key=len) for option in _expand_options(term)}
            for term in self._terms
            if term[0] not in "^$~!" and term[-1] not in "?*"
        ]
        return max(word_sets, key=lambda words: (min(map(len, words)), -len(words)))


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
                for match in phrase.pattern.finditer(text.value):
                    yield match.span(1)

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
def load_phrase_set(file_name: str, list_name: str) -> PhraseSet:
    return PhraseSet(_read_lists(file_name)[list_name])


@cache
def _read_lists(file_name: str) -> dict[str, list[str]]:
    return tomllib.loads((PHRASE_DIRECTORY / f"{file_name}.toml").read_text(encoding="utf-8"))


@cache
def _expand_options(term: str) -> tuple[str, ...]:
    options: list[str] = []
    for option in term.split("|"):
        if option.startswith("{"):
            options += _expand_options("|".join(_read_lists("words")[option.strip("{}")]))
        else:
            options.append(option.replace("_", " "))
    return tuple(options)


def _compile_term(term: str) -> str:
    if term.startswith("~~"):
        return rf"(?:[^ .]+ ){{0,{term[2:]}}}?"
    if term.startswith("~"):
        return rf"(?:{_compile_term('!{contrast}')}[^ ,.]+ ){{0,{term[1:]}}}?"
    if term.startswith("!"):
        return f"(?!{_compile_term(term[1:])})"
    if len(term) > 1 and term[-1] in "?*":
        return f"(?:{_compile_term(term[:-1])}){{0,{1 if term[-1] == '?' else MAX_REPEAT_COUNT}}}"
    patterns = (
        _ANCHOR_PATTERNS.get(option, re.escape(f"{option} ")) for option in _expand_options(term)
    )
    return f"(?:{'|'.join(patterns)})"
