import pytest
from sqlmodel import select

from quidflip.marketplace.importing import service
from quidflip.marketplace.importing.csv_reader import InvalidFileError
from quidflip.marketplace.importing.service import import_listing_file, import_sale_file
from quidflip.marketplace.models import Listing, Sale
from tests.fakes.clock import START_TIME

SALE_HEADER = "id,title,priceGBP,soldAt"
LISTING_HEADER = "id,sourceUrl,title,askingGBP,postedAt,lat,lng,postcode,removed"
LISTING_START = "l1,https://classifieds.example/l1,PS5 disc,£250 ono,2 Jan 2027"


class RecordingReporter:
    def __init__(self):
        self.errors = []
        self.progress = []

    def report_progress(self, completed_count, total_count):
        self.progress.append((completed_count, total_count))

    def report_error(self, message):
        self.errors.append(message)


class InterruptingReporter(RecordingReporter):
    def report_progress(self, completed_count, total_count):
        raise KeyboardInterrupt


@pytest.fixture
def run_import(session, tmp_path, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)

    def run_import(import_file, *lines, reporter_class=RecordingReporter):
        path = tmp_path / "rows.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        reporter = reporter_class()
        import_file(session, path, START_TIME, reporter)
        return reporter

    return run_import


def build_sale_lines(*dates):
    return [SALE_HEADER, *(f"s{index},PS5 disc,310,{date}" for index, date in enumerate(dates))]


def list_sale_ids(session):
    return list(session.exec(select(Sale.id).order_by(Sale.id)))


def test_bad_row_is_reported_and_the_good_rows_load(session, run_import):
    reporter = run_import(
        import_sale_file,
        SALE_HEADER,
        "a,PS5,300,2027-01-02",
        "b,PS5,lots,2027-01-02",
        "c,PS5,320,2027-01-02",
    )

    assert reporter.errors == ["row 3: priceGBP must be an amount, got 'lots'"]
    assert list_sale_ids(session) == ["a", "c"]


def test_progress_is_reported_after_each_batch(run_import):
    reporter = run_import(import_sale_file, *build_sale_lines(*["2027-01-02"] * 3))

    assert reporter.progress == [(2, 3), (3, 3)]


def test_interrupted_import_can_be_run_again(session, run_import):
    lines = build_sale_lines(*["2027-01-02"] * 3)
    with pytest.raises(KeyboardInterrupt):
        run_import(import_sale_file, *lines, reporter_class=InterruptingReporter)

    run_import(import_sale_file, *lines)

    assert list_sale_ids(session) == ["s0", "s1", "s2"]


def test_future_sale_is_rejected(run_import):
    reporter = run_import(import_sale_file, *build_sale_lines("01/02/2027"))

    assert reporter.errors == ["row 2: soldAt must not be in the future, got '01/02/2027'"]


def test_month_first_file_loads_nothing(session, run_import):
    with pytest.raises(InvalidFileError, match="row 4: soldAt must have the day before the month"):
        run_import(import_sale_file, *build_sale_lines("12/01/2026", "12/02/2026", "12/25/2026"))

    assert list_sale_ids(session) == []


def test_one_month_first_date_in_a_day_first_file_loses_only_its_row(session, run_import):
    run_import(import_sale_file, *build_sale_lines("01/12/2026", "24/12/2026", "12/25/2026"))

    assert list_sale_ids(session) == ["s0", "s1"]


def test_importing_listings_twice_changes_nothing(session, run_import):
    lines = (LISTING_HEADER, f"{LISTING_START},51.5,-0.12,,")
    run_import(import_listing_file, *lines)
    expected_fields = session.exec(select(Listing)).one().model_dump()

    run_import(import_listing_file, *lines)

    assert session.exec(select(Listing)).one().model_dump() == expected_fields


def test_postcode_gives_the_position_when_coordinates_are_empty(session, run_import):
    run_import(import_listing_file, LISTING_HEADER, f"{LISTING_START},,,sw1a1aa,")

    listing = session.get_one(Listing, "l1")
    assert (listing.lat, listing.lng) == pytest.approx((51.501, -0.142), abs=0.01)


def test_postcode_outside_the_uk_is_rejected(run_import):
    reporter = run_import(import_listing_file, LISTING_HEADER, f"{LISTING_START},,,JE2 3AB,")

    assert reporter.errors == ["row 2: postcode must be in the UK, got 'JE2 3AB'"]


@pytest.mark.parametrize(
    ("value", "expected_removed_at"),
    [("TRUE", START_TIME), ("yes ", START_TIME), ("0", None), ("", None)],
)
def test_removed_column_marks_the_listing(session, run_import, value, expected_removed_at):
    run_import(import_listing_file, LISTING_HEADER, f"{LISTING_START},51.5,-0.12,,{value}")

    assert session.get_one(Listing, "l1").removed_at == expected_removed_at
