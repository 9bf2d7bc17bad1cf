"""Reduces an ad's text to the form that phrases are matched against."""

import re
import unicodedata
from functools import lru_cache

from quidflip.matching.listing_text.spelling import load_corrections

_APOSTROPHE_PATTERN = re.compile("['`\u00b4\u2018\u2019]")
_WORD_PATTERN = re.compile(r"(\w+)")
_ERROR_CODE_PATTERN = re.compile(r"\b(e|f|err)(?=\d{1,3}\b)")
_DOES_NOT_PATTERN = re.compile(r"\b(?:(?:does|dose|dos|wo)nt|(?:dose|will) not)\b")
_NEGATED_VERB_PATTERN = re.compile(
    r"\b(?:(?:do|did|is|are|was|were|has|have|had|would|could)(?:nt| not)|cant|can ?not|aint)\b"
)
_TOKEN_PATTERN = re.compile(
    r"\d+(?:[.,]\d+)+|[^\W_]+|[.!?;\n,:()\[\]*|/&+£\u2013\u2014]|(?<!\w)-|-(?!\w)"
)
_REPLACEMENTS = {
    **dict.fromkeys("!;\n", "."),
    **dict.fromkeys(":()[]*|-\u2013\u2014", ","),
    "?": "? .",
    "/": "or",
    "&": "and",
    "+": "and",
}
_REPEATED_PUNCTUATION_PATTERN = re.compile(r"(?:[,.] ){2,}")


class NormalizedText:
    """Lower-case tokens, each between two spaces, as phrases/README.md describes them."""

    def __init__(self, value: str) -> None:
        self.value = value
        self.words = frozenset(value.split())


@lru_cache(maxsize=16)
def normalize_text(text: str) -> NormalizedText:
    text = unicodedata.normalize("NFKC", _APOSTROPHE_PATTERN.sub("", text)).lower()
    text = _ERROR_CODE_PATTERN.sub(r"\1 ", _correct_spelling(text))
    text = _NEGATED_VERB_PATTERN.sub("not", _DOES_NOT_PATTERN.sub("does not", text))
    tokens = [
        "#" if token[0].isdigit() and token[-1].isdigit() else _REPLACEMENTS.get(token, token)
        for token in _TOKEN_PATTERN.findall(text)
    ]
    value = " ".join(["", ".", *tokens, ".", ""])
    return NormalizedText(_REPEATED_PUNCTUATION_PATTERN.sub(_merge_punctuation, value))


def _correct_spelling(text: str) -> str:
    corrections = load_corrections()
    return "".join([corrections.get(part, part) for part in _WORD_PATTERN.split(text)])


def _merge_punctuation(match: re.Match[str]) -> str:
    return ". " if "." in match[0] else ", "
