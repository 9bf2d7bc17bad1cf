import pytest

from quidflip.marketplace.importing.csv_reader import InvalidFileError, read_csv_rows
from quidflip.marketplace.importing.rows import SALE_COLUMNS

HEADER = "title,priceGBP,soldAt\n"
ROW = "PS5 disc,310,2027-01-02\n"


@pytest.fixture
def read_rows(tmp_path):
    def read_rows(content, encoding="utf-8"):
        path = tmp_path / "sales.csv"
        path.write_bytes(content.encode(encoding))
        return list(read_csv_rows(path, SALE_COLUMNS))

    return read_rows


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(HEADER + ROW, id="clean"),
        pytest.param("\ufeff" + HEADER + ROW, id="byte order mark"),
        pytest.param((HEADER + ROW).replace("\n", "\r\n"), id="CRLF"),
        pytest.param((HEADER + ROW).replace("\n", "\r"), id="CR"),
        pytest.param((HEADER + ROW).replace(",", ";"), id="semicolons"),
        pytest.param((HEADER + ROW).replace(",", "\t"), id="tabs"),
        pytest.param("TITLE,Price (GBP),sold_at\n" + ROW, id="header spelling"),
        pytest.param("soldAt,title,priceGBP\n2027-01-02,PS5 disc,310", id="column order"),
        pytest.param("notes," + HEADER + "boxed," + ROW, id="extra column"),
        pytest.param(HEADER + "\n,,\n" + ROW + "\n", id="empty rows"),
        pytest.param("January sales; by title\n\n" + HEADER + ROW, id="title above the header"),
        pytest.param(HEADER + ROW.replace("\n", ",\n"), id="trailing delimiter"),
        pytest.param(HEADER + ROW + HEADER, id="repeated header"),
    ],
)
def test_file_reads_like_the_clean_file(read_rows, content):
    [row] = read_rows(content)

    assert row.values == {"title": "PS5 disc", "priceGBP": "310", "soldAt": "2027-01-02"}


def test_rows_are_numbered_as_in_a_spreadsheet(read_rows):
    rows = read_rows("Sales\n" + HEADER + '"PS5\ndisc",310,2027-01-02\n\n' + ROW)

    assert [row.number for row in rows] == [3, 5]


def test_inch_mark_in_an_unquoted_value_stays_text(read_rows):
    [row] = read_rows(HEADER + 'Dell 24" monitor,40,2027-01-02\n')

    assert row.values["title"] == 'Dell 24" monitor'


def test_surplus_value_is_a_row_error(read_rows):
    [row] = read_rows(HEADER + "PS5, boxed,310,2027-01-02\n")

    assert row.error == "must have 3 values, got 4; quote any value that contains ','"


@pytest.mark.parametrize(
    ("header_end", "row_end"), [("", ""), (",id", ","), (",condition", ","), (",condition", "")]
)
def test_unquoted_thousands_separator_is_a_row_error(read_rows, header_end, row_end):
    [row] = read_rows(f"title,soldAt,priceGBP{header_end}\nMacBook,2027-01-02,£1,250{row_end}\n")

    assert row.error == "an amount with a comma must be quoted, got '£1,250'"


def test_amount_before_a_three_digit_id_is_no_error(read_rows):
    [row] = read_rows("title,soldAt,priceGBP,id\nPS5 game,2027-01-02,15,250\n")

    assert (row.values["priceGBP"], row.values["id"]) == ("15", "250")


@pytest.mark.parametrize(
    ("encoding", "price"), [("cp1252", "£310"), ("utf-16", "310"), ("utf-16-le", "310")]
)
def test_other_encoding_is_refused(read_rows, encoding, price):
    with pytest.raises(InvalidFileError, match="encoding must be UTF-8"):
        read_rows(HEADER + f"PS5,{price},2027-01-02\n", encoding)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("title,priceUSD,soldAt\n" + ROW, "missing column priceGBP;"),
        ("", "missing column title, priceGBP, soldAt;"),
        ("title," + HEADER, "one title column, got 2"),
        (HEADER + ROW + '"PS5,310,2027-01-02\n' + ROW, "row 3: a quoted value must end"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(read_rows, content, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        read_rows(content)
