"""Other spellings of a name that no vocabulary file lists."""

import re
from itertools import pairwise

from quidflip.matching.lexing.lexicon import LEXICON
from quidflip.matching.lexing.terms import WORD_ROLES, Role
from quidflip.matching.parsing.titles import parse_title

# Each respelling costs an index query.
MAX_RESPELLING_COUNT = 2
MAX_NAME_WORD_COUNT = 2
MIN_MISSPELT_WORD_LENGTH = 7

_PIECE_ROLES = WORD_ROLES | {Role.STOP}
_DOUBLED_CONSONANT_PATTERN = re.compile(r"([^aeiou])\1(?=.)")


def list_respellings(title: str) -> list[str]:
    text = " ".join(title.casefold().split())
    return [text.replace(old, new) for old, new in list_replacements(title)]


def list_replacements(title: str) -> list[tuple[str, str]]:
    """Return replacements that join a split name ("air ram") or undo a doubled consonant."""
    product = parse_title(title).product
    if not (product.brands and 0 < len(product.words) <= MAX_NAME_WORD_COUNT):
        return []
    words = title.casefold().split()
    replacements = {
        word: _DOUBLED_CONSONANT_PATTERN.sub(r"\1", word, count=1)
        for word in product.distinctive_words
        if len(word) >= MIN_MISSPELT_WORD_LENGTH and _DOUBLED_CONSONANT_PATTERN.search(word)
    }
    for pieces in pairwise(words):
        if any(piece in product.words for piece in pieces) and all(map(_is_name_piece, pieces)):
            replacements[" ".join(pieces)] = "".join(pieces)
    return list(replacements.items())[:MAX_RESPELLING_COUNT]


def _is_name_piece(word: str) -> bool:
    return word.isalpha() and (word not in LEXICON or LEXICON[word].role in _PIECE_ROLES)
