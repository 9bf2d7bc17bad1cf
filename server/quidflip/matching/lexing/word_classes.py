"""Gives a term to a word that the lexicon does not list."""

import re
from decimal import Decimal
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from quidflip.matching.lexing.lexicon import LEXICON, UNITS
from quidflip.matching.lexing.rewrites import IGNORED_WORD, SEPARATOR_WORD
from quidflip.matching.lexing.scanner import WORD_CACHE_SIZE
from quidflip.matching.lexing.terms import FILLER, MAKER_ROLES, SEPARATOR, Role, Term

MIN_PLURAL_LENGTH = 4
# Shorter words are too often one edit away from an unrelated word.
MIN_MISSPELT_NAME_LENGTH = 6
MIN_MISSPELT_WORD_LENGTH = 8

_ROMAN_NUMERALS = ("i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x")
_ROMAN_VALUES = {
    tens + numeral: str(10 * len(tens) + value)
    for tens in ("", "x")
    for value, numeral in enumerate(_ROMAN_NUMERALS, start=1)
}
_PUNCTUATION_TERMS = {
    SEPARATOR_WORD: SEPARATOR,
    IGNORED_WORD: FILLER,
    "+": Term("+", Role.AND),
}
_MEASURE_PATTERN = re.compile(rf"(?!\d{{4}}[a-z]$)(\d+(?:\.\d+)?)({'|'.join(UNITS)})")
_DIMENSION_PATTERNS = {
    "zoom": re.compile(r"\d+-\d+mm"),
    "aperture": re.compile(r"f/.+"),
    "grade": re.compile(r"grade:.+"),
    "size": re.compile(r"size:.+"),
    "functions": re.compile(r"\d+-in-1"),
    "year": re.compile(r"19[5-9]\d|20[0-2]\d"),
}
_SPELLING_CHOICES = {
    initial: [key for key in LEXICON if key[0] == initial and key.isalpha()]
    for initial in {key[0] for key in LEXICON}
}


@lru_cache(WORD_CACHE_SIZE)
def classify_word(word: str) -> Term:
    """Return the term for one of scan_words' words."""
    if word in _PUNCTUATION_TERMS:
        return _PUNCTUATION_TERMS[word]
    if word.isalpha():
        label = word.upper() if len(word) <= 2 else word.capitalize()
        return _find_singular(word) or _correct_spelling(word) or Term(word, Role.WORD, label)
    if word.startswith("gen:"):
        numeral = word.removeprefix("gen:")
        return Term(_ROMAN_VALUES.get(numeral, numeral), Role.GENERATION, numeral.upper())
    if measure := _parse_measure(word):
        return measure
    if re.fullmatch(r"\d\d?x", word):
        return Term(word, Role.COUNT, word)
    return Term(word, Role.NUMBER if re.fullmatch(r"[\d.]+", word) else Role.CODE, word.upper())


def _find_singular(word: str) -> Term | None:
    if len(word) < MIN_PLURAL_LENGTH or not word.endswith("s"):
        return None
    is_es_plural = word.endswith(("ches", "shes", "sses", "xes"))
    term = LEXICON.get(word[:-2] if is_es_plural else word[:-1])
    return None if term and term.role is Role.NEW else term  # "Nibs" is no plural of "NIB".


def _correct_spelling(word: str) -> Term | None:
    if len(word) < MIN_MISSPELT_NAME_LENGTH:
        return None
    choices = _SPELLING_CHOICES.get(word[0], [])
    nearest = process.extractOne(word, choices, scorer=OSA.distance, score_cutoff=1)
    if nearest is None:
        return None
    term = LEXICON[nearest[0]]
    return term if term.role in MAKER_ROLES or len(word) >= MIN_MISSPELT_WORD_LENGTH else None


def _parse_measure(word: str) -> Term | None:
    for dimension, pattern in _DIMENSION_PATTERNS.items():
        if pattern.fullmatch(word):
            text = word.removesuffix(".0")
            return Term(text, Role.MEASURE, text, dimension=dimension)
    match = _MEASURE_PATTERN.fullmatch(word)
    if match is None:
        return None
    amount = Decimal(match[1]).normalize()
    dimension, unit = UNITS[match[2]]
    if unit == "gb" and amount in (1000, 1024, 2000, 2048):
        amount, unit = amount // 1000, "tb"
    text = f"{amount:f}{unit}"
    label = text.upper() if dimension in ("capacity", "voltage") else text.replace("inch", '"')
    return Term(text, Role.MEASURE, label, dimension=dimension)
