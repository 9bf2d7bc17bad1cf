"""Splits text into normalised words, however its numbers and units are typed."""

import re
import unicodedata
from functools import lru_cache

from quidflip.matching.lexing.lexicon import LEXICON
from quidflip.matching.lexing.rewrites import NUMBER_REWRITES, OTHER_REWRITES, PLAIN_WORD
from quidflip.matching.lexing.terms import FAMILY_ROLES, Role

MAX_TEXT_LENGTH = 300
TITLE_CACHE_SIZE = 6_000
# Holds the candidate sales of the most popular products, which are read again and again.
SALE_CACHE_SIZE = 50_000
WORD_CACHE_SIZE = 30_000
MIN_STANDALONE_WORD_LENGTH = 4

_REWRITES = {
    f"rewrite_{index}": (re.compile(pattern), template)
    for index, (pattern, template) in enumerate(NUMBER_REWRITES + OTHER_REWRITES)
}
# A named group at the end lets the engine reject a pattern by its first character.
_GROUPS = [f"(?:{pattern.pattern})(?P<{name}>)" for name, (pattern, _) in _REWRITES.items()]
_WORD_PATTERN = re.compile(
    rf"(?! )(?:{PLAIN_WORD}|(?=\d)(?:{'|'.join(_GROUPS[: len(NUMBER_REWRITES)])})"
    rf"|{'|'.join(_GROUPS[len(NUMBER_REWRITES) :])}|\d+\.\d+|[^\W_]+)"
)
_DELETED_CHARACTER_PATTERN = re.compile(r"(?<=\d)['\u2019]s\b|['`\u2018\u2019\u0300-\u036f]")
_INCH_MARK_PATTERN = re.compile("''|\u201d|\u2033")
_NUMBERED_WORD_PATTERN = re.compile(r"[a-z](?:[aeiou][a-z]|[a-z][aeiou])\d\d?s?")
_PIECE_PATTERN = re.compile(r"\d+|\D+")


@lru_cache(TITLE_CACHE_SIZE)
def scan_words(text: str) -> tuple[str, ...]:
    """Return the words of text in lower case, with "128 GB" as "128gb" and "Mk II" as "gen:ii"."""
    text = " ".join(_normalise_characters(text).split())[:MAX_TEXT_LENGTH]
    words: list[str] = []
    for match in _WORD_PATTERN.finditer(text):
        if match.lastgroup is None:
            words.extend(_split_compound(match.group()))
        else:
            pattern, template = _REWRITES[match.lastgroup]
            end_index = _WORD_PATTERN.groupindex[match.lastgroup] - 1
            values = match.groups()[end_index - pattern.groups : end_index]
            words.extend(template.format(*values).split())
    return tuple(words)


def is_numbered_word(text: str) -> bool:
    """Return whether text is a short word and a number, as "fox3" is and "dhp482" is not."""
    return _NUMBERED_WORD_PATTERN.fullmatch(text) is not None


def _normalise_characters(text: str) -> str:
    text = _INCH_MARK_PATTERN.sub('"', text).replace("™", " ").replace("\u03b1", "a")
    return _DELETED_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())


@lru_cache(WORD_CACHE_SIZE)
def _split_compound(word: str) -> tuple[str, ...]:
    """Split "iphone13pro" into its words, and leave a model code such as "e1649fwu" whole."""
    pieces = _PIECE_PATTERN.findall(word)
    if is_numbered_word(word):
        return tuple(pieces)
    spaced_pieces = (
        f" {piece} " if _is_standalone_word(piece, is_first=index == 0) else piece
        for index, piece in enumerate(pieces)
    )
    return tuple("".join(spaced_pieces).split())


def _is_standalone_word(piece: str, *, is_first: bool) -> bool:
    term = LEXICON.get(piece)
    if len(piece) >= MIN_STANDALONE_WORD_LENGTH:
        vowel_count = sum(letter in "aeiouy" for letter in piece)
        return term is not None or vowel_count >= (1 if is_first else 2)
    if term is None:
        return False
    if is_first:
        return term.role in FAMILY_ROLES or (term.role is Role.VARIANT and len(piece) > 2)
    return term.role is Role.VARIANT
