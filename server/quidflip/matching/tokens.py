"""Index tokens for titles and search queries."""

import re
from functools import lru_cache

from quidflip.matching.lexing.lexer import read_terms
from quidflip.matching.lexing.lexicon import LEXICON, build_phrase_key
from quidflip.matching.lexing.scanner import WORD_CACHE_SIZE, scan_words
from quidflip.matching.lexing.terms import MAKER_ROLES, Role, Term
from quidflip.matching.lexing.vocabulary_files import CATEGORIES, get_entry_text
from quidflip.matching.lexing.word_classes import classify_word

_UNINDEXED_ROLES = frozenset({Role.SEPARATOR, Role.STOP, Role.WITH, Role.AND, Role.OR, Role.FOR})
# Listings type "Mu-so" as "muso".
_HYPHENATED_NAME_PATTERN = re.compile(r"\b([a-z]{1,3})-([a-z]{2,})\b")
_CODE_STEM_PATTERN = re.compile(r"([a-z]+)(\d+)")


def tokenize_title(title: str) -> list[str]:
    """Return the distinct normalised tokens under which title is indexed."""
    words = scan_words(title)
    # The words are indexed singly too, so that "table" finds "table saw".
    word_terms = (LEXICON.get(word) or classify_word(word) for word in words if word.isalpha())
    tokens = {"".join(pieces) for pieces in _HYPHENATED_NAME_PATTERN.findall(title.casefold())}
    for term in {*read_terms(title), *word_terms}:
        tokens.update(_list_term_tokens(term))
    return sorted(tokens)


def tokenize_query(query: str) -> list[str]:
    """Return the tokens that tokenize_title must yield for a title to match query."""
    tokens = sorted({term.text for term in _read_query_terms(query)})
    # An empty list is a subset of every title's tokens, and would match them all.
    return tokens or [query.strip().casefold()]


def get_alias_prefix(query: str, title: str) -> str | None:
    """Return the product name in query when title matches it only through an alias."""
    if not set(tokenize_query(query)) <= set(tokenize_title(title)):
        return None
    query_key, title_text = build_phrase_key(query), " ".join(title.casefold().split())
    labels = [
        term.label
        for term in _read_query_terms(query)
        if term.role in MAKER_ROLES
        and term.text not in title_text
        and (build_phrase_key(term.text) in query_key or query_key not in build_phrase_key(title))
    ]
    return " ".join(dict.fromkeys(labels)) or None


def _read_query_terms(query: str) -> list[Term]:
    """Return the terms of query, without a brand that its other terms make redundant."""
    terms = [term for term in read_terms(query) if _list_term_tokens(term)]
    if any(term.role is Role.CODE for term in terms):
        # "Galaxy S22" also finds "Samsung S22".
        terms = [
            LEXICON[build_phrase_key(term.brand)]
            if term.role is Role.BRAND and term.brand
            else term
            for term in terms
        ]
    implied_brands = {term.brand for term in terms if term.brand != term.text}
    return [term for term in terms if term.text not in implied_brands]


@lru_cache(WORD_CACHE_SIZE)
def _list_term_tokens(term: Term) -> frozenset[str]:
    """Return term's text and the broader tokens that it implies: "xbox one" for "xbox one s"."""
    if term.role in _UNINDEXED_ROLES or not term.text:
        return frozenset()
    words = term.text.split()
    tokens = {" ".join(words[: length + 1]) for length in range(len(words))}
    if term.brand:
        tokens.add(term.brand)
    if term.role is Role.LINE and term.brand:
        tokens.update(
            map(get_entry_text, CATEGORIES[term.categories[0]].series.get(term.brand, ()))
        )
    if term.role is Role.CODE and (stem := _CODE_STEM_PATTERN.match(term.text)):
        tokens.update(part for part in stem.groups() if len(part) >= 3)
        if len(stem[2]) >= 3:
            tokens.update((stem.group(), term.text.removeprefix(stem[1])))
    return frozenset(tokens)
