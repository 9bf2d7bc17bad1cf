"""Reduces an ad's text to the form that phrases are matched against."""

import re
import unicodedata
from functools import lru_cache

from quidflip.matching.listing_text.spelling import load_corrections

TOKEN_CACHE_SIZE = 2**14

_APOSTROPHE_PATTERN = re.compile("['`\u00b4\u2018\u2019]")
_ERROR_CODE_PATTERN = re.compile(r"^(e|f|err)\d{1,3}$")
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
    value = " ".join(["", ".", *map(_normalize_token, _TOKEN_PATTERN.findall(text)), ".", ""])
    # Most titles have no negation, and the substring test is far cheaper than the patterns.
    if "nt " in value or "not " in value:
        value = _NEGATED_VERB_PATTERN.sub("not", _DOES_NOT_PATTERN.sub("does not", value))
    return NormalizedText(_REPEATED_PUNCTUATION_PATTERN.sub(_merge_punctuation, value))


@lru_cache(TOKEN_CACHE_SIZE)
def _normalize_token(token: str) -> str:
    if token[0].isdigit() and token[-1].isdigit():
        return "#"
    replacement = _REPLACEMENTS.get(token) or load_corrections().get(token)
    return replacement or _ERROR_CODE_PATTERN.sub(r"\1 #", token)


def _merge_punctuation(match: re.Match[str]) -> str:
    return ". " if "." in match[0] else ", "
