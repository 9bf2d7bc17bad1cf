from hypothesis import example, given, settings
from hypothesis import strategies as st

from quidflip.matching.lexing.lexer import read_terms
from quidflip.matching.lexing.lexicon import LEXICON
from quidflip.matching.lexing.scanner import MAX_TEXT_LENGTH
from quidflip.matching.parsing.titles import parse_title
from quidflip.matching.products import list_candidate_tokens
from quidflip.matching.results import Match, NoMatch
from quidflip.matching.tokens import tokenize_title
from tests.factories.matching import build_sales, match_title

TITLES = [
    "iPhone 14 Pro 128GB with case",
    "iPhone 14 Pro 256GB unlocked",
    "iPhone 14 Pro",
    "PS5 disc + 2 controllers",
    "Canon EF 50mm f/1.8 STM",
    "Makita DHP482 body only",
    "Nike Dunk Low Panda size 9",
    "LEGO 10294 Titanic",
]
SALES = [
    sale
    for index, title in enumerate(TITLES * 2)
    for sale in build_sales(title, [200, 210 + 10 * index, 230 + 10 * index, 900])
]
TITLE_PIECES = [
    *sorted({term.label for term in LEXICON.values()}),
    *["for", "with", "and", "+", ",", "2", "13", "x2", "64gb", "d750", "mk2", "18-55mm", '13"']
    * 100,
]

seeded = settings(derandomize=True, deadline=None, database=None, max_examples=200)
titles = st.sampled_from(TITLES)
any_text = st.text() | st.lists(st.sampled_from(TITLE_PIECES), max_size=12).map(" ".join)


@seeded
@given(titles, st.randoms())
def test_letter_case_never_changes_the_result(title, random):
    retyped_title = "".join(random.choice([letter.lower(), letter.upper()]) for letter in title)

    assert match_title(retyped_title, SALES) == match_title(title, SALES)


@seeded
@given(titles, st.text(" \t\n\u00a0", min_size=1, max_size=4))
def test_spacing_never_changes_the_result(title, space):
    retyped_title = space + title.replace(" ", space) + space

    assert match_title(retyped_title, SALES) == match_title(title, SALES)


@seeded
@given(titles, st.permutations(SALES))
def test_order_of_sales_never_changes_the_result(title, sales):
    assert match_title(title, sales) == match_title(title, SALES)


@seeded
@given(any_text)
def test_any_text_gets_a_result(text):
    assert isinstance(match_title(text, build_sales(text)), Match | NoMatch)


@seeded
@given(any_text)
def test_title_is_indexed_under_its_own_candidate_tokens(text):
    assert set(list_candidate_tokens(parse_title(text).product)) <= set(tokenize_title(text))


@seeded
@given(any_text)
@example("\ufdfa")
def test_work_is_bounded_for_text_of_any_length(text):
    assert len(read_terms(text * 1000)) <= MAX_TEXT_LENGTH
