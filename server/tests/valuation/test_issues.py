import pytest

from quidflip.valuation.issues import find_text_issues


@pytest.mark.parametrize(
    ("changes", "expected_issue"),
    [
        ({"asking": "79.99"}, "too_cheap"),
        ({"description": "Cracked screen"}, "faulty_words"),
        ({"description": "iCloud locked"}, "locked_words"),
        ({"sale_count": 3}, "low_sample"),
        ({"sale_count": 4}, "low_sample"),
        ({"age_days": 15}, "stale_post"),
        ({"is_photo_missing": True}, "no_photo"),
        ({"distance_miles": 30.1}, "far_away"),
    ],
)
def test_change_raises_its_issue(build_response, changes, expected_issue):
    assert build_response(**changes).issues == [expected_issue]


@pytest.mark.parametrize(
    "changes", [{"asking": "80"}, {"sale_count": 5}, {"age_days": 14}, {"distance_miles": 30}]
)
def test_boundary_value_raises_no_issue(build_response, changes):
    assert build_response(**changes).issues == []


def test_text_issues_come_from_the_title_too():
    assert find_text_issues("Faulty Pixel 7, locked to EE", "") == ["faulty_words", "locked_words"]


def test_negation_in_the_title_does_not_reach_the_description():
    assert find_text_issues("Pixel 7 no scratches", "Broken speaker") == ["faulty_words"]
