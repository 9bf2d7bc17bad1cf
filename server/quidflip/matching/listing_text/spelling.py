"""Maps the slang and typos of spellings.toml to their standard spelling."""

import tomllib
from collections.abc import Iterator
from functools import cache
from pathlib import Path

SPELLINGS_PATH = Path(__file__).with_name("spellings.toml")
VOWELS = "aeiou"


@cache
def load_corrections() -> dict[str, str]:
    spellings = tomllib.loads(SPELLINGS_PATH.read_text(encoding="utf-8"))
    corrections = {typo: word for word in spellings["keywords"] for typo in _generate_typos(word)}
    for word, variants in spellings["variants"].items():
        corrections.update(dict.fromkeys(variants, word))
    return corrections


def _generate_typos(word: str) -> Iterator[str]:
    if word.endswith("ing"):
        yield word[:-1]
    # A slip in the first or last letter often gives another real word: "racked", "fault".
    for index in range(1, len(word) - 1):
        prefix, letter, suffix = word[:index], word[index], word[index + 1 :]
        yield prefix + letter * 2 + suffix
        if letter in VOWELS or letter == suffix[0]:
            yield prefix + suffix
        if len(suffix) > 1:
            yield prefix + suffix[0] + letter + suffix[1:]
