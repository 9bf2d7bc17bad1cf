import json
from datetime import timedelta

import pytest
from sqlmodel import update

from quidflip.clock import get_current_time, get_london_date
from quidflip.marketplace.models import Sale

SALE_HEADER = "id,title,priceGBP,soldAt"
LISTING_HEADER = "id,sourceUrl,title,askingGBP,postcode,postedAt,description,removed"


@pytest.fixture
def import_lines(run_command, tmp_path):
    def import_lines(command, *lines):
        path = tmp_path / "rows.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return run_command(command, path)

    return import_lines


def build_sale_lines():
    today = get_london_date(get_current_time())
    return [SALE_HEADER] + [
        f"s{days},iPhone 12 128GB,200,{today - timedelta(days)}" for days in range(5)
    ]


def build_listing_lines(description="", removed=""):
    posted_at = get_current_time() - timedelta(days=12)
    return [
        LISTING_HEADER,
        f"l1,https://a.example/l1,iPhone 12 128GB,100,SW1A 1AA,{posted_at},{description},{removed}",
    ]


def export_valuation(run_command):
    return json.loads(run_command("export-valuations").stdout)


def test_imported_files_are_valued_and_exported(run_command, import_lines):
    import_lines("import-sales", *build_sale_lines())
    import_lines("import-listings", *build_listing_lines())

    run_command("compute-valuations")

    assert export_valuation(run_command) == {
        "listingId": "l1",
        "noCardReason": None,
        "soldMedianGBP": 200,
        "profitGBP": 69.1,
        "flipScore": 10,
        "saleIds": ["s0", "s1", "s2", "s3", "s4"],
        "issues": ["no_photo"],
    }


def test_sales_imported_later_reach_a_valued_listing(run_command, import_lines):
    import_lines("import-listings", *build_listing_lines())
    run_command("compute-valuations")

    import_lines("import-sales", *build_sale_lines())
    run_command("compute-valuations")

    assert export_valuation(run_command)["profitGBP"] == 69.1


def test_listing_without_a_card_exports_its_reason_and_text_issues(run_command, import_lines):
    import_lines("import-listings", *build_listing_lines(description="Cracked screen"))
    run_command("compute-valuations")

    valuation = export_valuation(run_command)

    assert valuation["noCardReason"] == "too_few_sales"
    assert valuation["issues"] == ["faulty_words"]


@pytest.mark.parametrize(("removed", "expected_reason"), [("", "not_valued"), ("yes", "removed")])
def test_export_names_the_state_of_an_unvalued_listing(
    run_command, import_lines, removed, expected_reason
):
    import_lines("import-listings", *build_listing_lines(removed=removed))

    assert export_valuation(run_command)["noCardReason"] == expected_reason


def test_reindex_titles_replaces_outdated_tokens(session, run_command, import_lines):
    import_lines("import-sales", *build_sale_lines())
    import_lines("import-listings", *build_listing_lines())
    session.exec(update(Sale).values(title_tokens=["outdated"]))
    session.commit()
    run_command("compute-valuations")

    run_command("reindex-titles")

    assert export_valuation(run_command)["profitGBP"] == 69.1


def test_bad_row_and_progress_go_to_standard_error(import_lines):
    result = import_lines("import-sales", *build_sale_lines(), "s9,PS5,[bold]$300,2 Jan 2026")

    assert result.exit_code == 0
    assert result.stdout == "Rows imported: 5. Rows rejected: 1.\n"
    assert (
        "row 7: priceGBP must be in pounds, not in another currency, got '[bold]$300'"
        in result.stderr
    )
    assert "6/6" in result.stderr


def test_import_fails_when_every_row_is_rejected(import_lines):
    result = import_lines("import-sales", SALE_HEADER, "s1,PS5,$300,2 Jan 2026")

    assert result.exit_code == 1


def test_import_fails_on_a_missing_column(import_lines):
    result = import_lines("import-sales", "title,soldAt", "PS5,2 Jan 2026")

    assert result.exit_code == 1
    assert "nothing was imported from rows.csv: missing column priceGBP" in result.stderr
