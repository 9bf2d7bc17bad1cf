"""Index tokens for titles and search queries."""

import re

_TOKEN_PATTERN = re.compile(r"[a-z0-9]+")
_PLAYSTATION_PATTERN = re.compile(r"\b(?:play ?station|ps) ?([1-5])\b")


def tokenize_title(title: str) -> list[str]:
    """Return the distinct normalised tokens under which title is indexed."""
    return list(dict.fromkeys(_TOKEN_PATTERN.findall(_PLAYSTATION_PATTERN.sub(r"ps\1", title.lower()))))


def tokenize_query(query: str) -> list[str]:
    """Return the tokens that tokenize_title must yield for a title to match query."""
    return tokenize_title(query)


def get_alias_prefix(query: str, title: str) -> str | None:
    """Return query's name for the product when title matches it only through an alias."""
    query_words = _TOKEN_PATTERN.findall(query.lower())
    missing_words = [word for word in query_words if word not in title.lower()]
    if missing_words and set(tokenize_query(query)) <= set(tokenize_title(title)):
        return " ".join(missing_words).upper()
    return None
