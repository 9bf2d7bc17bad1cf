"""Splits text into normalised words, however its numbers and units are typed."""

import re
import unicodedata
from functools import lru_cache

from quidflip.matching.lexicon import LEXICON, UNITS
from quidflip.matching.terms import FAMILY_ROLES, Role
from quidflip.matching.vocabulary_files import DETAILS

MAX_TEXT_LENGTH = 300
TITLE_CACHE_SIZE = 12_000
WORD_CACHE_SIZE = 30_000
MIN_STANDALONE_WORD_LENGTH = 4

SEPARATOR_WORD = ","
IGNORED_WORD = "_"

_NUMBER = r"\d+(?:\.\d+)?"
_END = r"(?![a-z0-9])"
_ZOOM_START = "10|11|12|14|16|17|18|24|28|55|70|75|100"

# Patterns are tried in order at the start of each word. A template gives the normalised words.
_NUMBER_REWRITES = (
    (r"(?<=mm )([0-5]\.\d)(?! ?(?:in|\"))", "f/{0}"),
    (rf"\d\d?[ -]?cores?{_END}(?! ?(?:i\d|2 ?duo|ultra))", IGNORED_WORD),
    (rf"\d+ ?% batt(?:ery)?{_END}|\d\d?,\d{_END}(?!,)", IGNORED_WORD),
    (rf"(\d{{1,3}})/([1-3]\d\d){_END}(?! ?gb|/)", "{0}-{1}"),
    (rf"(\d\d?) ?(?:st|nd|rd|th)(?:[ -]?gen(?:eration)?)?{_END}", "gen:{0}"),
    (rf"(\d{{6}})[ -](\d{{3}}){_END}", "{0}-{1}"),
    (r"(\d{1,3})(?: ?mm)? ?- ?(\d{2,3}) ?mm(?<! - \d\dmm)", "{0}-{1}mm"),
    (rf"({_ZOOM_START}) (\d{{2,3}}) ?mm", "{0}-{1}mm"),
    (rf"({_ZOOM_START})-([2-9]\d|\d\d[05])(?= ?(?:f ?/?\d|lens|kit|vr|is\b|$))", "{0}-{1}mm"),
    (r"(16|32|64|128|256) ?[/|] ?(\d+) ?[/|] ?(\d+) ?gb", "{0}gb {1}gb {2}gb"),
    (r"(4|6|8|12|16|32|64|128|256)[/|](\d+) ?gb", "{0}gb {1}gb"),
    (r"(128|256|512|120|240|250|500)(?= ?(?:ssd|hdd))", "{0}gb"),
    (rf"(\d{{1,2}}[05]|[1-3]\d[05]0)w{_END}", "{0}watt"),
    (r"([1-3]\d) (\d) ?(?:\"|inch\b)", "{0}.{1}inch"),
    (rf"(6|8|16|32|64|128|256|512)g{_END}", "{0}gb"),
    (rf"({_NUMBER})(?:\"|-?in{_END})", "{0}inch"),
    (rf"(\d\d?)[ -]?in[ -]?1{_END}", "{0}-in-1"),
    (rf"{_NUMBER}[ -]?(?:%|(?:{'|'.join(DETAILS.ignored_units)})s?{_END})", IGNORED_WORD),
    (rf"(?:\d{{8,}}|\d{{3,4}} ?x ?\d{{3,4}}p?|(?:720|1080|1440|2160)p){_END}", IGNORED_WORD),
    (rf"(?!\d{{4}} ?[a-z]{_END})({_NUMBER})[ -]?({'|'.join(UNITS)}){_END}", "{0}{1}"),
    (rf"([2-9]\d)-([01]\d){_END}", "{0}-{1}"),
    (rf"(\d\d?) ?x(?:{_END}|(?=\d(?:\.\d)? ?ah|[a-z]{{4}}))", "{0}x"),
)
_OTHER_REWRITES = (
    (rf"[£$€] ?{_NUMBER}(?:,\d{{3}})?", IGNORED_WORD),
    (rf"win(?:dows)? ?(?:7|8\.1|8|10|11|xp)(?: ?(?:pro|professional|home))?{_END}", IGNORED_WORD),
    (rf"(?:(?:size|sz)[ .:]*)?\d(?:\.5)?y{_END}(?!-1)", "youth"),
    (
        rf"(?:(?:size|sz)s?[ .:(-]*(?:uk|us|eu)?|uk|eu) ?(?:[\d.]+y? ?- ?)?(\d\d?(?:\.5)?){_END}",
        "size:{0}",
    ),
    (rf"(?:mk|mark|gen|generation)[ .]?(\d\d?|i{{1,3}}|iv|vi{{0,2}}){_END}(?!\.\d)", "gen:{0}"),
    (rf"(ii|iii|iv|vi|vii|viii|ix|xi|xii|xiii|xiv|xv|xvi){_END}", "gen:{0}"),
    (rf"([a-z]{{0,2}}\d+[a-z]?)(?:mk)?(?<!i)(ii|iii|iv){_END}", "{0} gen:{1}"),
    (rf"([a-z]{{2}}\d{{4}})[ -](\d{{3}}){_END}", "{0}-{1}"),
    (r"(?:f ?/? ?|1:)(\d\.\d)(?: ?- ?\d\.\d)?", "f/{0}"),
    (r"f(?:/|(?<=mm f))(\d\d?)(?: ?- ?\d\.\d)?", "f/{0}"),
    (rf"([a-z]*\d+[a-z]?)mk(\d){_END}", "{0} gen:{1}"),
    (rf"([a-z]{{3}}) ?(12|18|36) ?v[ -]?(\d{{2,3}}){_END}(?! ?[a-z]{{2}}\b)", "{0}{1}v{2}"),
    (rf"(?:psa|bgs|cgc) ?(\d\d?(?:\.5)?){_END}", "graded grade:{0}"),
    (r"batt(?:ery)?[ :-]*\d+ ?%", IGNORED_WORD),
    (rf"mens? ?(?:&|and|/)? ?(?:gs|youth|boys|kids){_END}", "mens"),
    (r"(dr|mr|st)\.", "{0}"),
    (r"w/o(?:ut)?\b", "without"),
    (r"(?<=[a-z0-9])\+(?![a-z0-9])", "plus"),
    (r"\+", "+"),
    (r"&", "and"),
    (r"[,;:()\[\]{}|/*!?~【】•\u2013\u2014]|\.(?= |\.)|(?<= )-|-(?= )", SEPARATOR_WORD),
)
_REWRITES = {
    f"rewrite_{index}": (re.compile(pattern), template)
    for index, (pattern, template) in enumerate(_NUMBER_REWRITES + _OTHER_REWRITES)
}
_GROUPS = [f"(?P<{name}>{pattern.pattern})" for name, (pattern, _) in _REWRITES.items()]
_WORD_PATTERN = re.compile(
    rf"(?! )(?:(?=\d)(?:{'|'.join(_GROUPS[: len(_NUMBER_REWRITES)])})"
    rf"|{'|'.join(_GROUPS[len(_NUMBER_REWRITES) :])}|\d+\.\d+|[^\W_]+)"
)
_DELETED_CHARACTER_PATTERN = re.compile(r"(?<=\d)['\u2019]s\b|['`\u2018\u2019\u0300-\u036f]")
_INCH_MARK_PATTERN = re.compile("''|\u201d|\u2033")
_NUMBERED_WORD_PATTERN = re.compile(r"[a-z][aeiou][a-z]\d\d?s?")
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
            first_group = _WORD_PATTERN.groupindex[match.lastgroup]
            values = match.groups()[first_group : first_group + pattern.groups]
            words.extend(template.format(*values).split())
    return tuple(words)


def is_numbered_word(text: str) -> bool:
    """Return whether text is a short word and a number, as "fox3" is and "dhp482" is not."""
    return _NUMBERED_WORD_PATTERN.fullmatch(text) is not None


def _normalise_characters(text: str) -> str:
    text = _INCH_MARK_PATTERN.sub('"', text).replace("™", " ")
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
