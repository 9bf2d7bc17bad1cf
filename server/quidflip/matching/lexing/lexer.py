"""Reads text into terms: vocabulary phrases, aliases and model codes."""

from collections.abc import Iterator, Mapping
from functools import lru_cache

from quidflip.matching.lexing.lexicon import LEXICON
from quidflip.matching.lexing.scanner import TITLE_CACHE_SIZE, is_numbered_word, scan_words
from quidflip.matching.lexing.terms import MODEL_ROLES, SEPARATOR, Role, Term, Terms, get_term
from quidflip.matching.lexing.vocabulary_files import ALIASES, CATEGORIES
from quidflip.matching.lexing.word_classes import classify_word

MAX_CODE_PREFIX_LENGTH = 3

_CODE_ROLES = frozenset({Role.NUMBER, Role.CODE})
_CODE_SUFFIXES = frozenset({"r", "s", "x"})
_PLUS = LEXICON["plus"]
_PLUS_SIGN = classify_word("+")
_ROLES_BEFORE_PLUS = frozenset({Role.CODE, Role.NUMBER, Role.WORD, Role.VARIANT})
_ROLES_AFTER_PLUS = frozenset({Role.SEPARATOR, Role.MARKER, Role.COLOUR, Role.VARIANT})
_ROLES_BEFORE_CODE = frozenset({Role.BRAND, Role.SERIES})


class _PhraseTable:
    def __init__(self, terms_by_key: Mapping[str, Terms]) -> None:
        self._terms_by_key = terms_by_key
        self._prefixes = {key[:length] for key in terms_by_key for length in range(1, len(key))}

    def read_phrases(self, words: tuple[str, ...]) -> Iterator[tuple[str, Term]]:
        """Yield the longest phrase at each position, as its typed form and its term."""
        index = 0
        while index < len(words):
            phrase = key = words[index]
            index = end = index + 1
            while key in self._prefixes and end < len(words):
                key += words[end]
                end += 1
                if key in self._terms_by_key:
                    phrase, index = key, end
            for term in self._terms_by_key.get(phrase) or (classify_word(phrase),):
                yield (phrase if phrase in LEXICON else term.text), term


def _build_phrase_table() -> _PhraseTable:
    terms_by_key: dict[str, Terms] = {key: (term,) for key, term in LEXICON.items()}
    lexicon_table = _PhraseTable(dict(terms_by_key))
    for phrase, replacement in ALIASES.items():
        phrases = lexicon_table.read_phrases(scan_words(replacement))
        terms_by_key["".join(scan_words(phrase))] = tuple(term for _, term in phrases)
    return _PhraseTable(terms_by_key)


_PHRASE_TABLE = _build_phrase_table()


@lru_cache(TITLE_CACHE_SIZE)
def read_terms(text: str) -> Terms:
    """Return the terms of text, in order."""
    words = scan_words(text)
    terms = _join_codes(list(_PHRASE_TABLE.read_phrases(words)))
    if "+" in words or "plus" in words:
        return tuple(_resolve_plus(terms, index) for index in range(len(terms)))
    return terms


def _join_codes(phrases: list[tuple[str, Term]]) -> Terms:
    """Join a code that is typed in pieces: "D 3200", "X-T3" or "7 D"."""
    terms: list[Term] = [SEPARATOR, SEPARATOR]
    previous_phrase = ""
    for index, (phrase, term) in enumerate(phrases):
        if term.role in _CODE_ROLES and _is_code_prefix(
            previous_phrase, terms[-1], terms[-2], term
        ):
            terms[-1] = classify_word(previous_phrase + term.text)
        elif len(phrase) == 1 and _is_code_suffix(terms[-1], term, phrases[index + 1 :]):
            terms[-1] = classify_word(terms[-1].text + phrase)
        else:
            terms.append(term)
        previous_phrase = phrase
    return tuple(terms[2:])


def _is_code_prefix(phrase: str, term: Term, previous_term: Term, next_term: Term) -> bool:
    if len(phrase) > MAX_CODE_PREFIX_LENGTH or not phrase.isalpha():
        return False
    if "-" in next_term.text or is_numbered_word(phrase + next_term.text):
        return False
    if not next_term.text[0].isdigit() and (len(phrase) > 1 or next_term.text.startswith(phrase)):
        return False
    if (
        previous_term.role is Role.LINE
        and phrase in CATEGORIES[previous_term.categories[0]].variant_texts
    ):
        return False
    if term.role is Role.WORD or (term.role is Role.COMMON and len(phrase) <= 2):
        return True
    if term.role is Role.VARIANT and len(phrase) <= 2:
        return previous_term.role not in MODEL_ROLES | {Role.LINE}  # "TI-84", but "3060 Ti 8".
    # After a brand, a short word starts a code: "Sennheiser HD 600", "Sony RX 100".
    is_of_same_category = not set(term.categories).isdisjoint(previous_term.categories)
    return len(phrase) <= 2 and previous_term.role in _ROLES_BEFORE_CODE and not is_of_same_category


def _is_code_suffix(previous_term: Term, term: Term, next_phrases: list[tuple[str, Term]]) -> bool:
    starts_code = bool(next_phrases) and next_phrases[0][1].role in _CODE_ROLES
    is_open_code = previous_term.role is Role.CODE and previous_term.text[-1].isdigit()
    takes_suffix = previous_term.role is Role.NUMBER or (
        is_open_code and term.text in _CODE_SUFFIXES
    )
    return takes_suffix and term.role is Role.WORD and not starts_code


def _resolve_plus(terms: Terms, index: int) -> Term:
    """Read "+" and "plus" as the variant in "S20 plus", and as "and" in "PS4 plus games"."""
    term, previous_term = terms[index], get_term(terms, index - 1)
    if term is _PLUS:
        is_variant = previous_term.role in _ROLES_BEFORE_PLUS
    elif term.text == "+":
        next_term, last_term = get_term(terms, index + 1), get_term(terms, index + 2)
        is_own_detail = next_term.text == "5g" or (
            next_term.dimension == "capacity" and last_term.role is not Role.ACCESSORY
        )
        is_variant = previous_term.role in (Role.CODE, Role.NUMBER) and (
            next_term.role in _ROLES_AFTER_PLUS or is_own_detail
        )
    else:
        return term
    return _PLUS if is_variant else _PLUS_SIGN
