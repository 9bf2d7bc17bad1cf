"""Reduces an ad's text to the form that phrases are matched against."""

import re
import unicodedata
from functools import lru_cache

_APOSTROPHE_PATTERN = re.compile("['`\u00b4\u2018\u2019]")
_NEGATED_VERB_PATTERN = re.compile(
    r"\b(?:(?:do|does|dose|did|is|are|was|were|has|have|had|would|could|wo|ca|ai)nt|cannot"
    r"|(?:do|does|did|is|are|was|were|has|have|had|will|would|could|can) not)\b"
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
    """Lower-case tokens, each between two spaces.

    "." ends a sentence and "," a clause, "#" is any number, and "not" is any negated verb.
    """

    def __init__(self, value: str) -> None:
        self.value = value
        self.words = frozenset(value.split())


@lru_cache(maxsize=16)
def normalize_text(text: str) -> NormalizedText:
    text = unicodedata.normalize("NFKC", _APOSTROPHE_PATTERN.sub("", text)).lower()
    tokens = [
        "#" if token[0].isdigit() and token[-1].isdigit() else _REPLACEMENTS.get(token, token)
        for token in _TOKEN_PATTERN.findall(_NEGATED_VERB_PATTERN.sub("not", text))
    ]
    value = " ".join(["", ".", *tokens, ".", ""])
    return NormalizedText(_REPEATED_PUNCTUATION_PATTERN.sub(_merge_punctuation, value))


def _merge_punctuation(match: re.Match[str]) -> str:
    return ". " if "." in match[0] else ", "
