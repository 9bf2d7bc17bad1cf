import codecs
import csv
import io

import pytest

from quidflip.flips.models import FlipStatus
from quidflip.mail.mailer import MailError
from tests.support.responses import get_error


def export_attachment(client, mailer):
    client.post("/profit/export").raise_for_status()
    [attachment] = mailer.messages[-1].iter_attachments()
    return attachment


def export_rows(client, mailer):
    content = export_attachment(client, mailer).get_payload(decode=True)
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def test_export_goes_to_the_accounts_email(client, mailer, create_record):
    create_record()

    response = client.post("/profit/export")

    assert response.json() == {"email": "sam@example.com", "recordCount": 1}
    assert mailer.messages[0]["To"] == "sam@example.com"


def test_attachment_is_a_csv_with_a_byte_order_mark(client, mailer, create_record):
    create_record()

    attachment = export_attachment(client, mailer)

    assert attachment.get_filename() == "quidflip-records-2027-01-09.csv"
    assert attachment.get_payload(decode=True).startswith(codecs.BOM_UTF8)


def test_sale_row_holds_the_users_figures(client, mailer, create_record):
    create_record(sold_gbp=100, sold_on="2026-04-05")

    assert export_rows(client, mailer) == [
        {
            "Item": "Dyson V8",
            "Status": "Sold",
            "Date bought": "2026-03-01",
            "Price paid (£)": "90.00",
            "Date sold": "2026-04-05",
            "Sale price (£)": "100.00",
            "Fees (£)": "27.18",
            "Postage (£)": "5.00",
            "Profit (£)": "-22.18",
            "Estimated profit at asking price (£)": "69.10",
            "Tax year": "2025/26",
        }
    ]


def test_only_bought_and_sold_flips_are_exported(client, mailer, create_record):
    for status in FlipStatus:
        create_record(status=status)

    profits = {row["Status"]: row["Profit (£)"] for row in export_rows(client, mailer)}

    assert profits == {"Bought": "", "Sold": "87.82"}


@pytest.mark.parametrize(
    "title", ["=SUM(A1:A9)", "+44 SIM", "-PS5-", "@home desk", "\t=1+1", "10294", "1/18", "1E5"]
)
def test_formula_or_number_in_a_title_stays_text(client, mailer, create_record, title):
    create_record(title=title)

    assert export_rows(client, mailer)[0]["Item"] == f"'{title}"


def test_ordinary_title_is_unchanged(client, mailer, create_record):
    title = '32" TV, Pokémon edition; £5 off 🎮\nboxed'
    create_record(title=title)

    assert export_rows(client, mailer)[0]["Item"] == title


def test_export_without_records_is_refused(client):
    assert get_error(client.post("/profit/export")) == (409, "no_records")


def test_failed_send_is_reported(client, mailer, create_record):
    create_record()
    mailer.error = MailError("SMTP delivery failed")

    assert get_error(client.post("/profit/export")) == (503, "mail_unavailable")


def test_exports_are_rate_limited(client, settings, create_record):
    create_record()
    settings.exports_per_user_per_hour = 1
    client.post("/profit/export")

    assert get_error(client.post("/profit/export")) == (429, "rate_limited")
