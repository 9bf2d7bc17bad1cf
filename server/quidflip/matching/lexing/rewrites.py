"""The ways in which people type numbers, units and punctuation, each with its normal form.

A rewrite is a pattern, tried at the start of a word of lower-case text, and a template that
receives its groups. The first pattern that matches is used.
"""

from quidflip.matching.lexing.lexicon import UNITS
from quidflip.matching.lexing.vocabulary_files import DETAILS

SEPARATOR_WORD = ","
IGNORED_WORD = "_"

_NUMBER = r"\d+(?:\.\d+)?"
_END = r"(?![a-z0-9])"
_ZOOM_START = "10|11|12|14|16|17|18|24|28|55|70|75|100"
_SIZE_LABEL = r"(?:(?:size|sz)s?[ .:(-]*(?:uk|us|eu)?|uk|eu)"

# A word that skips the rewrites. The lookahead lists those that can start with four letters.
PLAIN_WORD = r"(?!batt|gen|mark|men|size|sz|win|[vx]ii)[a-z]{4}[^\W_]*"

# These all start with a digit, so other words skip them.
NUMBER_REWRITES = (
    # Figures that identify nothing: "8-core", "90% battery", "7,1", "24MP", barcodes, "1080p".
    (rf"\d\d?[ -]?cores?{_END}(?! ?(?:i\d|2 ?duo|ultra))", IGNORED_WORD),
    (rf"\d+ ?% batt(?:ery)?{_END}|\d\d?,\d{_END}(?!,)", IGNORED_WORD),
    (rf"{_NUMBER}[ -]?(?:%|(?:{'|'.join(DETAILS.ignored_units)})s?{_END})", IGNORED_WORD),
    (rf"(?:\d{{8,}}|\d{{3,4}} ?x ?\d{{3,4}}p?|(?:720|1080|1440|2160)p){_END}", IGNORED_WORD),
    # "1:1" is a seller's word for a fake.
    (r"1:1(?![\d.]| macro)", "replica"),
    # "2nd generation", and Sony's "7M3".
    (rf"([79][rsc]?)m([2-5]){_END}", "a{0} gen:{1}"),
    (rf"(\d\d?) ?(?:st|nd|rd|th)(?:[ -]?gen(?:eration)?)?{_END}", "gen:{0}"),
    # Lenses: "24-70 2.8", "50 f1.8", "50mm 1.8", "18-55 mm", "18 55mm", "18-55 kit".
    (rf"({_ZOOM_START})-(\d{{2,3}}) f?([1-5]\.\d|4(?![\d.]| ?[a-km-z]))", "{0}-{1}mm f/{2}"),
    (r"(\d{2,3})(?= f/?[0-5]\.\d)", "{0}mm"),
    (r"(?<=mm )([0-5]\.\d)(?! ?(?:in|\"))", "f/{0}"),
    (r"(\d{1,3})(?: ?mm)? ?- ?(\d{2,3}) ?mm(?<! - \d\dmm)", "{0}-{1}mm"),
    (rf"({_ZOOM_START}) (\d{{2,3}}) ?mm", "{0}-{1}mm"),
    (rf"({_ZOOM_START})-([2-9]\d|\d\d[05])(?= ?(?:f ?/?\d|lens|kit|vr|is\b|$))", "{0}-{1}mm"),
    # Capacities: "64/128/256GB", "8/256GB", "512 SSD", "64G".
    (r"(16|32|64|128|256) ?[/|] ?(\d+) ?[/|] ?(\d+) ?gb", "{0}gb {1}gb {2}gb"),
    (r"(4|6|8|12|16|32|64|128|256)[/|](\d+) ?gb", "{0}gb {1}gb"),
    (r"(128|256|512|120|240|250|500)(?= ?(?:ssd|hdd))", "{0}gb"),
    (rf"(6|8|16|32|64|128|256|512)g{_END}", "{0}gb"),
    # Other measures: "65W", '21 5"', "13in", "9 in 1", "18 volt".
    (rf"(\d{{1,2}}[05]|[1-3]\d\d0)w{_END}", "{0}watt"),
    (rf"(\d\d?)[ -]?in[ -]?1{_END}", "{0}-in-1"),
    (r"([1-3]\d) (\d) ?(?:\"|inch\b)", "{0}.{1}inch"),
    (rf"({_NUMBER})(?:\"|-?in{_END})", "{0}inch"),
    (rf"(?!\d{{4}} ?[a-z]{_END})({_NUMBER})[ -]?({'|'.join(UNITS)}){_END}", "{0}{1}"),
    # Codes of two numbers: a card's "4/102", a shoe's "555088 101" and its colourway "72-10".
    (rf"(\d{{1,3}})/([1-3]\d\d){_END}(?! ?gb|/)", "{0}-{1}"),
    (rf"(\d{{6}})[ -](\d{{3}}){_END}", "{0}-{1}"),
    (rf"([2-9]\d)-([01]\d){_END}", "{0}-{1}"),
    # Counts: "2 x", "2x5Ah", "2xbatteries".
    (rf"(\d\d?) ?x(?:{_END}|(?=\d(?:\.\d)? ?ah|[a-z]{{4}}))", "{0}x"),
)

OTHER_REWRITES = (
    # Figures that identify nothing: "£150", "Windows 11 Pro", "battery 90%".
    (rf"[£$€] ?{_NUMBER}(?:,\d{{3}})?", IGNORED_WORD),
    (rf"win(?:dows)? ?(?:7|8\.1|8|10|11|xp)(?: ?(?:pro|professional|home))?{_END}", IGNORED_WORD),
    (r"batt(?:ery)?[ :-]*\d+ ?%", IGNORED_WORD),
    # Shoe sizes: "5.5Y", "size UK 9", "sz 7-12", "men's & youth".
    (rf"(?:(?:size|sz)[ .:]*)?\d(?:\.5)?y{_END}(?!-1)", "youth"),
    (rf"{_SIZE_LABEL} ?(?:[\d.]+y? ?- ?)?(\d\d?(?:\.5)?){_END}", "size:{0}"),
    (rf"mens? ?(?:&|and|/)? ?(?:gs|youth|boys|kids){_END}", "mens"),
    # Generations: "Mk 2", "III", "A7III", "1210MK2".
    (rf"(?:mk|mark|gen|generation)[ .]?(\d\d?|i{{1,3}}|iv|vi{{0,2}}){_END}(?!\.\d)", "gen:{0}"),
    (rf"(ii|iii|iv|vi|vii|viii|ix|xi|xii|xiii|xiv|xv|xvi){_END}", "gen:{0}"),
    (rf"([a-z]{{0,2}}\d+[a-z]?)(?:mk)?(?<!i)(ii|iii|iv){_END}", "{0} gen:{1}"),
    (rf"([a-z]*\d+[a-z]?)mk(\d){_END}", "{0} gen:{1}"),
    (rf"(a\d[rsc]?)m([2-5]){_END}", "{0} gen:{1}"),
    # Codes in pieces: "DD1391 100", "GSB 18V-55", and "X-100V", which is no voltage.
    (rf"([a-z]{{2}}\d{{4}})[ -](\d{{3}}){_END}", "{0}-{1}"),
    (rf"([a-z]{{3}}) ?(12|18|36) ?v[ -]?(\d{{2,3}}){_END}(?! ?[a-z]{{2}}\b)", "{0}{1}v{2}"),
    (rf"x[ -]?100 ?v{_END}", "x100v"),
    # A battery platform before a model: "M18FID2".
    (r"(m12|m18)(?=[a-z])", "{0}"),
    # A lens mount before a focal length: "RF50mm".
    (r"(ef|rf|xf|xc|fe)(?=\d{2,3}(?:mm|-\d| f/?\d))", "{0}"),
    # Apertures: "F1.8", "1:3.5-5.6", "f/4".
    (r"(?:f ?/? ?|1:)(\d\.\d)(?: ?- ?\d\.\d)?", "f/{0}"),
    (r"f(?:/|(?<=mm f))(\d\d?)(?: ?- ?\d\.\d)?", "f/{0}"),
    # A trading card's grade: "PSA 9".
    (rf"(?:psa|bgs|cgc) ?(\d\d?(?:\.5)?){_END}", "slabbed grade:{0}"),
    # Abbreviations and punctuation.
    (r"(dr|mr|st)\.", "{0}"),
    (r"w/o(?:ut)?\b", "without"),
    (r"(?<=[a-z0-9])\+(?![a-z0-9])", "plus"),
    (r"\+", "+"),
    (r"&", "and"),
    (r"(?!:\d)[,;:()\[\]{}|/*!?~【】•\u2013\u2014]|\.(?= |\.)|(?<= )-|-(?= )", SEPARATOR_WORD),
)
